import fc from 'fast-check';

import {addLocalDays, listLocalDates} from '@/lib/dates/localDate';
import {createTestDatabase} from '@test/database';
import {
  insertChapterRead,
  insertReadingDays,
} from '@test/fixtures/bibleLibrary';

import {calculateReadingStreak} from '../streak';
import {
  chapterReadRowSchema,
  listReadChapters,
  listReadingDays,
  loadCurrentStreak,
  loadLastReadTimes,
} from './chapterReads';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function saveRead(chapter, time, timeZone?) {
  return database.write(transaction =>
    insertChapterRead(transaction, chapter, time, timeZone),
  );
}

describe('saveChapterRead', () => {
  it('stores the date of the time zone in which the chapter was read', async () => {
    await saveRead('John.3', '2027-01-10T23:30-08:00', 'America/Los_Angeles');

    expect(await listReadingDays(database)).toEqual([
      {localDate: '2027-01-10', chapterCount: 1},
    ]);
  });

  it('counts a chapter once per date', async () => {
    await saveRead('John.3', '2027-01-10T08:00-05:00');
    await saveRead('John.3', '2027-01-10T20:00-05:00');

    expect(await listReadingDays(database)).toMatchObject([{chapterCount: 1}]);
  });
});

describe('chapterReadRowSchema', () => {
  async function loadRow() {
    await saveRead('John.21', '2027-01-10T08:00Z');
    return database.getFirst('SELECT * FROM chapterReads');
  }

  it('accepts a stored row', async () => {
    const row = await loadRow();

    expect(chapterReadRowSchema.parse(row)).toEqual(row);
  });

  it('rejects a chapter that the book lacks', async () => {
    const row = {...(await loadRow()), chapter: 22};

    expect(chapterReadRowSchema.safeParse(row).success).toBe(false);
  });
});

describe('listReadChapters', () => {
  it('returns each read chapter of the book once', async () => {
    await saveRead('John.3', '2027-01-09T12:00Z');
    await saveRead('John.3', '2027-01-10T12:00Z');
    await saveRead('1John.1', '2027-01-10T12:00Z');

    expect(await listReadChapters(database, 'John')).toEqual([3]);
  });
});

describe('loadLastReadTimes', () => {
  it('returns the latest read of the requested chapters that have one', async () => {
    await saveRead('1John.3', '2027-01-09T12:00Z');
    await saveRead('1John.3', '2027-01-10T12:00Z');
    await saveRead('Gen.1', '2027-01-10T12:00Z');

    expect(await loadLastReadTimes(database, ['1John.3', 'John.3'])).toEqual(
      new Map([['1John.3', Date.parse('2027-01-10T12:00Z')]]),
    );
  });
});

describe('loadCurrentStreak', () => {
  it('adds one day for two reads on the date when DST ends', async () => {
    await database.write(transaction =>
      insertReadingDays(
        transaction,
        listLocalDates('2027-11-03', '2027-11-06'),
      ),
    );
    await saveRead('John.1', '2027-11-07T00:30-04:00');
    await saveRead('John.2', '2027-11-07T23:45-05:00');

    expect(await loadCurrentStreak(database, '2027-11-07')).toBe(5);
  });

  it('equals the current streak of calculateReadingStreak', async () => {
    const today = '2027-03-02';
    const dayOffsets = fc.subarray([-6, -5, -4, -3, -2, -1, 0, 1, 2, 3]);
    await fc.assert(
      fc.asyncProperty(dayOffsets, async offsets => {
        const dates = offsets.map(offset => addLocalDays(today, offset));
        await database.write(async transaction => {
          await transaction.run('DELETE FROM chapterReads');
          await insertReadingDays(transaction, dates);
        });

        expect(await loadCurrentStreak(database, today)).toBe(
          calculateReadingStreak(dates, today).current,
        );
      }),
      {seed: 1},
    );
  });
});
