import {toFastRow} from '@/features/fasting/data/rows';
import {listJournalEntries} from '@/features/journal/data/entryRepository';
import {DAY_MS} from '@contracts/time';
import {createTestDatabase} from '@test/database';
import {createBackupJson, createTables} from '@test/fixtures/backup';
import {
  createCheckIn,
  createCompletedFast,
  createFast,
} from '@test/fixtures/fasts';
import {createJournalDraft, createJournalEntry} from '@test/fixtures/journal';

import {parseBackup} from './backupFile';
import {mergeTables} from './mergeTables';
import {countRows, readTables} from './tables';
import {upsertTables} from './writeTables';

const NOW = Date.parse('2027-01-10T15:00:00Z');
const PARTIAL = {hasPrivateText: false};
const SHARING = {
  userId: 'user-1',
  groupId: 'group-1',
  isShared: true,
  feedMessage: 'Pray with me',
};

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function createEndedRow(id: string, daysAgo: number, fields = {}) {
  return toFastRow(
    createCompletedFast({id, startAt: NOW - daysAgo * DAY_MS, ...fields}),
  );
}

function createFastRow(id: string, daysAgo: number, fields = {}) {
  return toFastRow(
    createFast({id, startAt: NOW - daysAgo * DAY_MS, ...fields}),
  );
}

function storeTables(tables) {
  return database.write(transaction =>
    upsertTables(transaction, createTables(tables)),
  );
}

function importTables(tables, fields = {}) {
  const backup = parseBackup(createBackupJson(tables, fields));
  return database.write(transaction =>
    mergeTables(transaction, backup.tables, NOW),
  );
}

async function listFasts() {
  return (await readTables(database)).fasts;
}

describe('versions of one record', () => {
  test.each([
    [300, 'imported'],
    [200, 'stored'],
    [100, 'stored'],
  ])(
    'with updatedAt %i against 200, keeps the %s one',
    async (updatedAt, expectedBody) => {
      await storeTables({
        journalEntries: [createJournalEntry({body: 'stored', updatedAt: 200})],
      });

      await importTables({
        journalEntries: [createJournalEntry({body: 'imported', updatedAt})],
      });

      expect(await listJournalEntries(database)).toMatchObject([
        {body: expectedBody},
      ]);
    },
  );

  test('keeps the newer of two in the same file', async () => {
    await importTables({
      journalEntries: [
        createJournalEntry({body: 'newer', updatedAt: 2}),
        createJournalEntry({body: 'older', updatedAt: 1}),
      ],
    });

    expect(await listJournalEntries(database)).toMatchObject([{body: 'newer'}]);
  });

  test('keeps the stored check-ins of a replaced fast', async () => {
    const fast = createEndedRow('a', 20);
    const checkIns = [createCheckIn({fastId: 'a', at: fast.startAt})];
    await storeTables({fasts: [fast], checkIns});

    await importTables({fasts: [{...fast, updatedAt: NOW}]});

    expect((await readTables(database)).checkIns).toEqual(checkIns);
  });
});

describe('private text', () => {
  const fast = createEndedRow('a', 20, {
    intention: 'For peace',
    nonFoodSubject: 'News',
    reflection: 'First thoughts',
  });
  const newerFast = {
    ...fast,
    reflection: 'Second thoughts',
    endAnswer: 'completed',
    updatedAt: NOW,
  };

  test('survives a newer file without it', async () => {
    await storeTables({fasts: [fast]});

    await importTables({fasts: [newerFast]}, PARTIAL);

    expect(await listFasts()).toMatchObject([
      {
        intention: 'For peace',
        nonFoodSubject: 'News',
        reflection: 'First thoughts',
        endAnswer: 'completed',
      },
    ]);
  });

  test('is not a change when that file is imported again', async () => {
    await storeTables({fasts: [fast]});
    await importTables({fasts: [newerFast]}, PARTIAL);

    const {changes} = await importTables({fasts: [newerFast]}, PARTIAL);

    expect(countRows(changes)).toBe(0);
  });

  test('is brought up to date by a full file of the same version', async () => {
    await storeTables({fasts: [fast]});
    await importTables({fasts: [newerFast]}, PARTIAL);

    await importTables({fasts: [newerFast]});

    expect(await listFasts()).toEqual([newerFast]);
  });

  test('is filled in from an older full file', async () => {
    await importTables({fasts: [newerFast]}, PARTIAL);

    await importTables({fasts: [fast]});

    expect(await listFasts()).toEqual([
      {...newerFast, reflection: 'First thoughts'},
    ]);
  });
});

describe('conflicting fasts', () => {
  test.each([
    ['secondOpenFast', createFastRow('imported', -20)],
    ['overlap', createEndedRow('imported', 8)],
  ])('skips one with reason %s', async (reason, importedFast) => {
    const storedFast = createFastRow('stored', 2);
    await storeTables({fasts: [storedFast]});

    const {skippedFasts} = await importTables({fasts: [importedFast]});

    expect(skippedFasts).toMatchObject([{reason, fast: {id: 'imported'}}]);
    expect(await listFasts()).toEqual([storedFast]);
  });

  test('skips the check-ins of a skipped fast and unlinks its entries', async () => {
    await storeTables({fasts: [createEndedRow('stored', 20)]});

    const plan = await importTables({
      fasts: [createEndedRow('imported', 18)],
      checkIns: [createCheckIn({fastId: 'imported', at: NOW - 17 * DAY_MS})],
      journalEntries: [createJournalEntry({fastId: 'imported'})],
    });

    expect(plan.skippedCheckInCount).toBe(1);
    expect(await readTables(database)).toMatchObject({
      checkIns: [],
      journalEntries: [{fastId: null}],
    });
  });

  test('accepts a fast that starts when another ends', async () => {
    await storeTables({fasts: [createEndedRow('stored', 20)]});

    await importTables({fasts: [createEndedRow('imported', 13)]});

    expect(await listFasts()).toHaveLength(2);
  });

  test('accepts an open fast that precedes, in the file, the end of the stored one', async () => {
    await storeTables({fasts: [createFastRow('first', 4)]});

    await importTables({
      fasts: [
        createFastRow('second', 1),
        createFastRow('first', 4, {endedAt: NOW - 2 * DAY_MS}),
      ],
    });

    expect(await listFasts()).toMatchObject([
      {id: 'first', status: 'ended_early'},
      {id: 'second', status: 'active'},
    ]);
  });
});

describe('an imported open fast', () => {
  test('is neither shared nor linked to a group', async () => {
    await importTables({fasts: [createFastRow('a', 2, SHARING)]});

    expect(await listFasts()).toMatchObject([
      {userId: null, groupId: null, isShared: 0, feedMessage: null},
    ]);
  });

  test.each([true, false])(
    'keeps the stored sharing choice %s',
    async isShared => {
      await storeTables({
        fasts: [createFastRow('a', 2, {...SHARING, isShared})],
      });

      await importTables({
        fasts: [
          createFastRow('a', 2, {
            ...SHARING,
            isShared: !isShared,
            updatedAt: NOW,
          }),
        ],
      });

      expect(await listFasts()).toMatchObject([
        {isShared: Number(isShared), updatedAt: NOW},
      ]);
    },
  );

  test('is completed if its planned end has passed', async () => {
    await importTables({fasts: [createFastRow('a', 30)]});

    expect(await listFasts()).toMatchObject([
      {status: 'completed', fastingMs: 7 * DAY_MS},
    ]);
  });

  test('takes its real end from a later export', async () => {
    await importTables({fasts: [createFastRow('a', 30)]});

    await importTables({
      fasts: [createFastRow('a', 30, {endedAt: NOW - 28 * DAY_MS})],
    });

    expect(await listFasts()).toMatchObject([
      {status: 'ended_early', fastingMs: 2 * DAY_MS},
    ]);
  });
});

test('recomputes the totals of a fast from its timestamps', async () => {
  await importTables({fasts: [{...createEndedRow('a', 20), fastingMs: 1}]});

  expect(await listFasts()).toMatchObject([{fastingMs: 7 * DAY_MS}]);
});

test('skips a draft whose entry was saved since', async () => {
  await storeTables({
    journalEntries: [createJournalEntry({id: 'a', updatedAt: 2})],
  });

  await importTables({
    journalDrafts: [createJournalDraft({id: 'a', updatedAt: 1})],
  });

  expect((await readTables(database)).journalDrafts).toEqual([]);
});

test('makes imported entries searchable', async () => {
  await importTables({
    journalEntries: [createJournalEntry({body: 'Oración por José'})],
  });

  expect(await listJournalEntries(database, {searchText: 'jose'})).toHaveLength(
    1,
  );
});
