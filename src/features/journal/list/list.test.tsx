import {screen, waitFor} from '@testing-library/react-native';

import {createCompletedFast, insertFasts} from '@test/fixtures/fasts';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';
import {fillField, pressControl, renderApp} from '@test/renderApp';

function renderJournal(entries, fasts = []) {
  return renderApp({
    url: '/journal',
    seed: async transaction => {
      await insertFasts(transaction, fasts);
      await insertJournalEntries(transaction, entries);
    },
  });
}

test('an empty journal opens the editor with the daily prompt', async () => {
  await renderJournal([]);
  await pressControl(/^Today’s prompt/);
  expect(
    await screen.findByRole('button', {name: 'Remove prompt'}),
  ).toBeOnTheScreen();
});

test('filters by fast', async () => {
  const fast = createCompletedFast({startAt: Date.parse('2026-03-02T12:00Z')});
  await renderJournal(
    [
      createJournalEntry({id: 'linked', title: 'Linked', fastId: fast.id}),
      createJournalEntry({id: 'unlinked', title: 'Unlinked'}),
    ],
    [fast],
  );
  await screen.findByText('Unlinked');
  await pressControl('Filter by fast');
  await pressControl('Daniel Fast, Mar 2, 2026', 'radio');
  await waitFor(() => expect(screen.queryByText('Unlinked')).toBeNull());
  expect(screen.getByText('Linked')).toBeOnTheScreen();
});

test('a search without a match offers to show all entries', async () => {
  await renderJournal([createJournalEntry()]);
  await fillField('Search your journal', 'zebra');
  await pressControl('Show all entries');
  expect(await screen.findByText('For a quiet heart')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const {databaseFiles} = await renderJournal([createJournalEntry()]);
  await screen.findByText('For a quiet heart');
  databaseFiles.setReadError(new Error('disk I/O error'));
  await pressControl('Prayers', 'radio');
  await screen.findByText('This could not be loaded');
  databaseFiles.setReadError(null);
  await pressControl('Try again');
  expect(await screen.findByText('For a quiet heart')).toBeOnTheScreen();
});
