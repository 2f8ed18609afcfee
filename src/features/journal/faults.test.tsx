import {screen, waitFor} from '@testing-library/react-native';

import {createTestServices} from '@test/fakes/createTestServices';
import {dumpTables, failStatement} from '@test/fixtures/backup';
import {
  createJournalDraft,
  createJournalEntry,
  insertJournalEntries,
} from '@test/fixtures/journal';
import {fillField, pressControl, renderApp} from '@test/renderApp';

import {upsertJournalDraft} from './data/draftRepository';

const NOW = Date.parse('2027-01-10T15:00:00Z');
const NOTE_LABEL = /^What happened/;

function renderWithEntries(url: string) {
  return renderApp({
    url,
    services: createTestServices({now: NOW}),
    seed: async transaction => {
      await insertJournalEntries(transaction, [
        createJournalEntry({id: 'prayer'}),
        createJournalEntry({id: 'answered', type: 'answered', updatedAt: NOW}),
      ]);
      await upsertJournalDraft(transaction, createJournalDraft({id: 'prayer'}));
    },
  });
}

/** Fails the statement for `event` while the control is pressed, and waits for the error. */
async function pressWithFailure({databaseFiles}, name: string, event: string) {
  await failStatement(databaseFiles.userConnection, event);
  await pressControl(name);
  await screen.findByText(/^That could not be saved/);
}

// Each event is the last statement of its transaction, so the earlier ones must roll back.
test.each([
  ['Save', '/entry/edit/prayer', 'DELETE ON journalDrafts'],
  ['Discard draft', '/entry/edit/prayer', 'DELETE ON journalDrafts'],
  ['Delete entry', '/entry/prayer', 'DELETE ON journalDrafts'],
  ['Still praying', '/entry/answered', 'INSERT ON journalEntries'],
])('a failed "%s" changes no record', async (name, url, event) => {
  const services = await renderWithEntries(url);
  const {userConnection} = services.databaseFiles;
  const expectedRows = await dumpTables(userConnection);

  await pressWithFailure(services, name, event);

  expect(await dumpTables(userConnection)).toEqual(expectedRows);
});

test('a failed save keeps the text in the editor', async () => {
  const services = await renderWithEntries('/entry/new');
  await fillField('Your entry', 'Amen');

  await pressWithFailure(services, 'Save', 'INSERT ON journalEntries');

  expect(screen.getByLabelText('Your entry')).toHaveDisplayValue('Amen');
});

test('a failed answer keeps the note in the sheet', async () => {
  const services = await renderWithEntries('/entry/prayer');
  await pressControl('Mark as answered');
  await fillField(NOTE_LABEL, 'Hired');

  await pressWithFailure(services, 'Save', 'UPDATE ON journalDrafts');

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Hired');
});

test.each([
  ['Delete entry', '/entry/prayer'],
  ['Discard draft', '/entry/edit/prayer'],
  ['Still praying', '/entry/answered'],
])('a failed Undo of "%s" can be tried again', async (name, url) => {
  const {databaseFiles} = await renderWithEntries(url);
  const expectedRows = await dumpTables(databaseFiles.userConnection);
  await pressControl(name);
  await screen.findByRole('button', {name: 'Undo'});
  databaseFiles.failNextWrite();
  await pressControl('Undo');
  await screen.findByText('That could not be restored.');

  await pressControl('Try again');

  await waitFor(async () =>
    expect(await dumpTables(databaseFiles.userConnection)).toEqual(
      expectedRows,
    ),
  );
});
