import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, TextInput} from 'react-native';

import {getPromptForDay} from '@/content/prompts';
import {setAppState} from '@test/appState';
import {createCompletedFast, insertFasts} from '@test/fixtures/fasts';
import {
  createJournalDraft,
  createJournalEntry,
  insertJournalEntries,
} from '@test/fixtures/journal';
import {fillField, pressControl, renderApp} from '@test/renderApp';

import {listJournalDrafts, upsertJournalDraft} from '../data/draftRepository';
import {listJournalEntries} from '../data/entryRepository';

async function openEditor(options = {}) {
  const services = await renderApp({url: '/journal', ...options});
  await pressControl('New entry');
  return services;
}

async function saveEntry({databaseFiles}) {
  await pressControl('Save');
  await screen.findByText('Saved to your journal');
  const [entry] = await listJournalEntries(databaseFiles.userConnection);
  return entry;
}

async function listDraftBodies({databaseFiles}) {
  const drafts = await listJournalDrafts(databaseFiles.userConnection);
  return drafts.map(draft => draft.body).sort();
}

test('saves the prompt, passage and type of the route', async () => {
  const services = await renderApp({
    url: '/entry/new?promptId=day-005&reference=John.11.35&type=prayer',
  });
  await screen.findByText(getPromptForDay(5).text);
  await screen.findByText('Jesus wept.');
  await fillField('Your entry', 'Amen');
  expect(await saveEntry(services)).toMatchObject({
    promptId: 'day-005',
    verseRefs: ['John.11.35'],
    type: 'prayer',
  });
});

test('the title wraps', async () => {
  await openEditor();
  expect(await screen.findByLabelText('Title')).toHaveProp('multiline', true);
});

test('a line break pasted into the title becomes a space', async () => {
  const services = await openEditor();
  await fillField('Title', 'For a\r\nquiet heart');
  expect(await saveEntry(services)).toMatchObject({title: 'For a quiet heart'});
});

test('ignores invalid route parameters', async () => {
  const services = await renderApp({
    url: '/entry/new?promptId=x&reference=John.99&type=poem',
  });
  await fillField('Your entry', 'Amen');
  expect(await saveEntry(services)).toMatchObject({
    promptId: null,
    verseRefs: [],
    type: 'prayer',
  });
});

test('adds a typed reference', async () => {
  const services = await openEditor();
  await fillField('Your entry', 'Amen');
  await pressControl('Add a verse');
  await fillField('Bible reference', 'jn 11:35');
  await pressControl('Add');
  await screen.findByRole('button', {name: 'Remove John 11:35'});
  expect((await saveEntry(services)).verseRefs).toEqual(['John.11.35']);
});

test('explains a refused reference', async () => {
  await openEditor();
  await pressControl('Add a verse');
  await fillField('Bible reference', 'John 22');
  await pressControl('Add');
  expect(await screen.findByText('John has 21 chapters.')).toBeOnTheScreen();
});

test('links a past fast', async () => {
  const fast = createCompletedFast({startAt: Date.parse('2026-03-02T12:00Z')});
  const services = await openEditor({
    seed: transaction => insertFasts(transaction, [fast]),
  });
  await fillField('Your entry', 'Amen');
  await pressControl('Link a fast');
  await pressControl('Daniel Fast, Mar 2, 2026', 'radio');
  expect((await saveEntry(services)).fastId).toBe(fast.id);
});

test('refuses an entry without text', async () => {
  await openEditor();
  await pressControl('Save');
  expect(await screen.findByText('Write a few words first.')).toBeOnTheScreen();
});

test('keeps an over-limit paste whole as a draft, and does not save it', async () => {
  const body = '🙏'.repeat(10_005);
  const services = await openEditor();
  await fillField('Your entry', body);
  await pressControl('Save');
  await screen.findByText('Draft saved');

  expect(
    screen.getByText('That is 5 characters over the limit of 10,000.'),
  ).toBeOnTheScreen();
  expect(await listDraftBodies(services)).toEqual([body]);
  expect(
    await listJournalEntries(services.databaseFiles.userConnection),
  ).toEqual([]);
});

test('the keyboard scrolls a long body back to its caret', async () => {
  await openEditor();
  await fillField('Your entry', 'a'.repeat(10_000));
  fireEvent(screen.getByLabelText('Your entry'), 'selectionChange', {
    nativeEvent: {selection: {start: 9000, end: 9000}},
  });
  const setSelection = jest.fn();
  Object.assign(screen.UNSAFE_getAllByType(TextInput).at(-1).instance, {
    isFocused: () => true,
    setSelection,
  });

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: {screenY: 508, height: 336},
    }),
  );

  expect(setSelection).toHaveBeenCalledWith(9000, 9000);
});

describe('drafts', () => {
  test('an autosave reloads no query', async () => {
    const services = await openEditor();
    await fillField('Your entry', 'First');
    await screen.findByText('Draft saved');
    const initialQueryCount = services.databaseFiles.queryCount;

    await fillField('Your entry', 'Second');
    await act(async () => setAppState('background'));

    await waitFor(async () =>
      expect(await listDraftBodies(services)).toEqual(['Second']),
    );
    // BEGIN, INSERT and COMMIT.
    expect(services.databaseFiles.queryCount - initialQueryCount).toBe(3);
  });

  test('leaving right after typing shows the draft in the list', async () => {
    await openEditor();
    await fillField('Your entry', 'Half a thought');
    await pressControl('Back');
    expect(
      await screen.findByRole('button', {name: /^Half a thought, Draft/}),
    ).toBeOnTheScreen();
  });

  test('saving right after typing leaves no draft', async () => {
    const services = await openEditor();
    await fillField('Your entry', 'Amen');
    await saveEntry(services);
    expect(await listDraftBodies(services)).toEqual([]);
  });

  test('a new entry does not overwrite another draft', async () => {
    const services = await openEditor({
      seed: transaction =>
        upsertJournalDraft(transaction, createJournalDraft({body: 'First'})),
    });
    await fillField('Your entry', 'Second');
    await screen.findByText('Draft saved');
    expect(await listDraftBodies(services)).toEqual(['First', 'Second']);
  });

  test('reopening an edited entry continues its draft', async () => {
    await renderApp({
      url: '/entry/entry-1',
      seed: transaction =>
        insertJournalEntries(transaction, [createJournalEntry()]),
    });
    await pressControl('Edit entry');
    await fillField('Your entry', 'Changed');
    await pressControl('Back');
    await pressControl('Continue writing');
    expect(await screen.findByLabelText('Your entry')).toHaveDisplayValue(
      'Changed',
    );
  });

  test('discarding can be undone', async () => {
    const services = await openEditor();
    await fillField('Your entry', 'Amen');
    await pressControl('Discard draft');
    await screen.findByText('Draft discarded');
    expect(await listDraftBodies(services)).toEqual([]);

    await pressControl('Undo');
    expect(
      await screen.findByRole('button', {name: /^Amen, Draft/}),
    ).toBeOnTheScreen();
  });

  test('leaving after a failed autosave asks first', async () => {
    const services = await openEditor();
    await screen.findByLabelText('Your entry');
    services.databaseFiles.failNextWrite();
    await fillField('Your entry', 'Amen');
    await screen.findByText(/^This draft could not be saved/);
    await pressControl('Back');
    await pressControl('Keep writing');
    expect(screen.getByLabelText('Your entry')).toHaveDisplayValue('Amen');
  });
});
