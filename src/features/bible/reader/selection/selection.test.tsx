import {screen, waitFor} from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import {createTestServices} from '@test/fakes/createTestServices';
import {seedMarks} from '@test/fixtures/bible';
import {findVerse, selectVerses} from '@test/reader';
import {fillField, pressControl, renderApp} from '@test/renderApp';

jest.mock('expo-clipboard', () => ({setStringAsync: jest.fn()}));

function openPsalm23(options) {
  return renderApp({url: '/passage/Ps.23', ...options});
}

function seedSampleMarks(transaction) {
  return seedMarks(transaction, 0);
}

function waitForSelectionToClear() {
  return waitFor(() =>
    expect(screen.queryByLabelText('Clear selection')).toBeNull(),
  );
}

test('a second press deselects a verse', async () => {
  await openPsalm23();

  await selectVerses(3, 1, 2, 2);

  expect(screen.getByRole('heading', {name: 'Psalm 23:1, 3'})).toBeVisible();
});

test('a color highlights every selected verse', async () => {
  await openPsalm23();
  await selectVerses(1, 3);

  await pressControl('Highlight green');

  await waitForSelectionToClear();
  expect(screen.getAllByLabelText(/Highlighted green/)).toHaveLength(2);
});

test('the applied color removes the highlight', async () => {
  await openPsalm23({seed: seedSampleMarks});
  await selectVerses(1);

  await pressControl('Remove yellow highlight');

  await waitForSelectionToClear();
  expect(await findVerse(1)).not.toHaveAccessibleName(/Highlighted/);
});

test('a highlight shows in another translation', async () => {
  const services = createTestServices();
  services.mediaStore.install('bibles/kjv.sqlite');
  await openPsalm23({seed: seedSampleMarks, services});

  await pressControl('WEB, choose a translation');
  await pressControl(/^King James/, 'radio');

  expect(
    await screen.findByLabelText(/I shall not want\. Highlighted yellow/),
  ).toBeOnTheScreen();
});

test('a saved bookmark opens again with its note', async () => {
  await openPsalm23();
  await selectVerses(1);
  await pressControl('Bookmark');
  await fillField('Note (optional)', 'Enough for today');
  await pressControl('Save bookmark');
  await screen.findByText('Bookmark saved');

  await selectVerses(1);
  await pressControl('Bookmark');

  expect(await screen.findByDisplayValue('Enough for today')).toBeVisible();
});

test('a failed save keeps the note', async () => {
  const services = await openPsalm23();
  await selectVerses(1);
  await pressControl('Bookmark');
  await fillField('Note (optional)', 'Enough for today');
  services.databaseFiles.failNextWrite();

  await pressControl('Save bookmark');

  await screen.findByText(/could not be saved/);
  expect(screen.getByDisplayValue('Enough for today')).toBeVisible();
});

test('Journal opens a new entry that cites the selection', async () => {
  await openPsalm23();
  await selectVerses(1, 2);

  await pressControl('Journal');

  expect(await screen.findByText('Psalm 23:1–2 · WEB')).toBeVisible();
});

test('Copy joins separate verses with an ellipsis and cites them', async () => {
  await openPsalm23();
  await selectVerses(1, 3);

  await pressControl('Copy');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith(
    'Yahweh is my shepherd; I shall lack nothing. … He restores my soul. He guides me in the paths of righteousness for his name’s sake.\n\nPsalm 23:1, 3 (WEB)',
  );
});

test('shares the selection as text', async () => {
  const {sharing} = await openPsalm23();
  await selectVerses(1);

  await pressControl('Share');
  await pressControl('Share as text');

  await screen.findByLabelText('Clear selection');
  expect(sharing.sharedTexts).toEqual([
    'Yahweh is my shepherd; I shall lack nothing.\n\nPsalm 23:1 (WEB)',
  ]);
});

test('shares the selection as an image', async () => {
  const {sharing} = await openPsalm23();
  await selectVerses(1);

  await pressControl('Share');
  await pressControl('Share as image');

  await screen.findByLabelText('Clear selection');
  expect(sharing.sharedImageCount).toBe(1);
});

test('a failed share shows an error in the sheet', async () => {
  const {sharing} = await openPsalm23();
  sharing.error = new Error('share failed');
  await selectVerses(1);

  await pressControl('Share');
  await pressControl('Share as text');

  expect(await screen.findByText(/could not be shared/)).toBeVisible();
});

test('a failed highlight keeps the selection', async () => {
  const {databaseFiles} = await renderApp({url: '/passage/Ps.117'});
  await selectVerses(1);
  databaseFiles.failNextWrite();

  await pressControl('Highlight yellow');

  expect(await screen.findByText(/could not be saved/)).toBeVisible();
  expect(await findVerse(1)).toBeChecked();
});
