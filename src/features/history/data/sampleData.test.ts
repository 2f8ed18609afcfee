import {createTestDatabase} from '@test/database';
import {insertSampleData} from '@test/fixtures/sampleData';

const OPTIONS = {
  now: Date.parse('2027-01-10T15:00:00Z'),
  timeZone: 'America/New_York',
  scale: 0.1,
};

async function createSampleDatabase() {
  const database = await createTestDatabase();
  await database.write(transaction => insertSampleData(transaction, OPTIONS));
  return database;
}

it.each([
  ['fasts', 10],
  ['checkIns', 150],
  ['journalEntries', 100],
  ['chapterReads', 200],
])('scales the rows of %s to %d', async (table, rowCount) => {
  const database = await createSampleDatabase();

  expect(
    await database.getFirst(`SELECT count(*) AS rowCount FROM ${table}`),
  ).toEqual({rowCount});
});

it('writes equal rows for equal options', async () => {
  const first = await createSampleDatabase();
  const second = await createSampleDatabase();

  const sql = 'SELECT * FROM journalEntries';
  expect(await first.getAll(sql)).toEqual(await second.getAll(sql));
});
