import {createTestDatabase} from '@test/database';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {
  createJournalDraft,
  createJournalEntry,
  generateJournalEntries,
  insertJournalEntries,
} from '@test/fixtures/journal';

import {findJournalDraft, upsertJournalDraft} from './draftRepository';
import {entryContentSchema} from './entry';
import {
  deleteEntryRecords,
  findEntryRecords,
  findJournalEntry,
  listJournalEntries,
  restoreEntryRecords,
  saveEntryAnswer,
  saveEntryContent,
} from './entryRepository';

const NOW = Date.parse('2027-02-01T12:00:00Z');

async function createDatabase(entries) {
  const database = await createTestDatabase();
  await database.write(transaction =>
    insertJournalEntries(transaction, entries),
  );
  return database;
}

async function listIds(database, query) {
  const entries = await listJournalEntries(database, query);
  return entries.map(entry => entry.id);
}

describe('search', () => {
  const ENTRIES = [
    createJournalEntry({id: 'accent', title: '', body: 'Oración por José'}),
    createJournalEntry({id: 'percent', title: '', body: '100% sure'}),
    createJournalEntry({id: 'apostrophe', title: 'God’s time', body: ''}),
    createJournalEntry({id: 'verse', verseRefs: ['Phil.4.6']}),
    createJournalEntry({id: 'note', type: 'answered', answerNote: 'Hired'}),
    createJournalEntry({id: 'hidden-note', answerNote: 'Hired'}),
  ];

  test.each([
    ['jose', ['accent']],
    ['JOSÉ', ['accent']],
    ['Jose\u0301', ['accent']],
    [' jose  oracion ', ['accent']],
    ['jose sure', []],
    ['%', ['percent']],
    ['_', []],
    ['\\', []],
    ['" OR *', []],
    ["god's", ['apostrophe']],
    ['philippians 4:6', ['verse']],
    ['hired', ['note']],
  ])('%j finds %j', async (searchText, expectedIds) => {
    const database = await createDatabase(ENTRIES);
    expect(await listIds(database, {searchText})).toEqual(expectedIds);
  });

  test('accepts thousands of terms', async () => {
    const database = await createDatabase(ENTRIES);
    expect(await listIds(database, {searchText: 'sure '.repeat(5000)})).toEqual(
      ['percent'],
    );
  });
});

test('filters by type, newest first', async () => {
  const database = await createDatabase(generateJournalEntries(4));
  expect(await listIds(database, {type: 'prayer'})).toEqual([
    'entry-3',
    'entry-1',
  ]);
});

test('a cursor continues within entries that share a createdAt', async () => {
  const entries = ['a', 'b', 'c'].map(id => createJournalEntry({id}));
  const database = await createDatabase(entries);
  expect(await listIds(database, {cursor: entries[2], limit: 1})).toEqual([
    'b',
  ]);
});

test('stores a fastId of a missing fast as null', async () => {
  const database = await createDatabase([
    createJournalEntry({fastId: 'deleted'}),
  ]);
  expect(await findJournalEntry(database, 'entry-1')).toMatchObject({
    fastId: null,
  });
});

test('deleting a fast unlinks its entries', async () => {
  const fast = createFast({startAt: NOW});
  const database = await createDatabase([]);
  await database.write(async transaction => {
    await insertFasts(transaction, [fast]);
    await insertJournalEntries(transaction, [
      createJournalEntry({fastId: fast.id}),
    ]);
    await transaction.run('DELETE FROM fasts');
  });
  expect(await findJournalEntry(database, 'entry-1')).toMatchObject({
    fastId: null,
  });
});

describe('saveEntryContent', () => {
  function saveContent(database, entry) {
    const content = entryContentSchema.parse(entry);
    return database.write(transaction =>
      saveEntryContent(transaction, {id: entry.id, content}, NOW),
    );
  }

  test('keeps createdAt and the answer of an edited entry', async () => {
    const entry = createJournalEntry({type: 'answered', answerNote: 'Hired'});
    const database = await createDatabase([entry]);
    await saveContent(database, {...entry, body: 'Edited'});
    expect(await findJournalEntry(database, entry.id)).toEqual({
      ...entry,
      body: 'Edited',
      updatedAt: NOW,
    });
  });

  test('sets answeredAt to now for a new answered prayer', async () => {
    const database = await createDatabase([]);
    await saveContent(database, createJournalEntry({type: 'answered'}));
    expect(await findJournalEntry(database, 'entry-1')).toMatchObject({
      answeredAt: NOW,
    });
  });

  test('deletes the draft', async () => {
    const database = await createDatabase([]);
    await database.write(transaction =>
      upsertJournalDraft(transaction, createJournalDraft({id: 'entry-1'})),
    );
    await saveContent(database, createJournalEntry());
    expect(await findJournalDraft(database, 'entry-1')).toBeNull();
  });
});

test('saveEntryAnswer sets the type of the entry and of its draft', async () => {
  const database = await createDatabase([createJournalEntry()]);
  await database.write(async transaction => {
    await upsertJournalDraft(transaction, createJournalDraft({id: 'entry-1'}));
    await saveEntryAnswer(
      transaction,
      {id: 'entry-1', answeredAt: NOW, answerNote: ''},
      NOW,
    );
  });
  expect(await findEntryRecords(database, 'entry-1')).toMatchObject({
    entry: {type: 'answered', answeredAt: NOW},
    draft: {type: 'answered'},
  });
});

test('restoreEntryRecords reverses deleteEntryRecords', async () => {
  const entry = createJournalEntry({verseRefs: ['Ps.63.1']});
  const draft = createJournalDraft({id: entry.id});
  const database = await createDatabase([entry]);
  await database.write(async transaction => {
    await upsertJournalDraft(transaction, draft);
    await restoreEntryRecords(
      transaction,
      await deleteEntryRecords(transaction, entry.id),
    );
  });
  expect(await findEntryRecords(database, entry.id)).toEqual({entry, draft});
});
