import fc from 'fast-check';

import {createTestDatabase} from '@test/database';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';

import {deleteEntryRecords, listJournalEntries} from './entryRepository';
import {
  buildSearchText,
  findSearchRange,
  splitSearchTerms,
} from './searchIndex';

const PROPERTY_OPTIONS = {seed: 20_270_110, numRuns: 200};

/** A small alphabet makes words repeat. It holds the characters that JSON and SQL escape. */
function createTextArbitrary(maxLength: number) {
  return fc.string({
    unit: fc.constantFrom(...'aÉ1  \n",\\%\'[🙏\u0001'),
    maxLength,
  });
}

const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd');
const changeArbitrary = fc.record({
  operation: fc.constantFrom('upsert', 'upsert', 'update', 'delete'),
  id: idArbitrary,
  body: createTextArbitrary(12),
  createdAt: fc.nat(9),
});

function applyChange(transaction, {operation, ...fields}) {
  const entry = createJournalEntry({...fields, title: ''});
  switch (operation) {
    case 'upsert':
      return insertJournalEntries(transaction, [entry]);
    case 'delete':
      return deleteEntryRecords(transaction, entry.id);
    default:
      // An import updates a stored entry in place.
      return transaction.run(
        'UPDATE journalEntries SET body = ?, searchText = ?, createdAt = ? WHERE id = ?',
        [entry.body, buildSearchText(entry), entry.createdAt, entry.id],
      );
  }
}

async function assertForRandomChanges(check) {
  const database = await createTestDatabase();
  await fc.assert(
    fc.asyncProperty(
      fc.array(changeArbitrary, {maxLength: 12}),
      createTextArbitrary(3),
      async (changes, searchText) => {
        await database.write(async transaction => {
          await transaction.run('DELETE FROM journalEntries');
          for (const change of changes) {
            await applyChange(transaction, change);
          }
        });
        await check(database, await listJournalEntries(database), searchText);
      },
    ),
    PROPERTY_OPTIONS,
  );
}

test('a search finds the same entries as a substring test of each one', () =>
  assertForRandomChanges(async (database, entries, searchText) => {
    const terms = splitSearchTerms(searchText);
    const expectedEntries = entries.filter(entry =>
      terms.every(term => buildSearchText(entry).includes(term)),
    );

    expect(await listJournalEntries(database, {searchText})).toEqual(
      expectedEntries,
    );
  }));

test('the index keeps no word of an edited or deleted entry', () =>
  assertForRandomChanges(async (database, entries) => {
    const expectedWords = entries.flatMap(({body}) => splitSearchTerms(body));

    const rows = await database.getAll(
      "SELECT word FROM journalWords WHERE word <> ''",
    );

    expect(new Set(rows.map(({word}) => word))).toEqual(new Set(expectedWords));
  }));

test.each([
  [['zebra'], null],
  [['amen', 'zebra'], null],
  [['amen'], {minCreatedAt: 1, maxCreatedAt: 3}],
  [['amen', 'broth'], {minCreatedAt: 2, maxCreatedAt: 2}],
])('the range of %j is %j', async (terms, expectedRange) => {
  const database = await createTestDatabase();
  const entries = ['Amen', 'My brother. Amen.', 'Amen'].map((body, index) =>
    createJournalEntry({id: `entry-${index}`, body, createdAt: index + 1}),
  );
  await database.write(transaction =>
    insertJournalEntries(transaction, entries),
  );

  expect(await findSearchRange(database, terms)).toEqual(expectedRange);
});
