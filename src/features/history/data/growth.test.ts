import {saveChapterRead} from '@/features/bible/habit/chapterReads';
import {HOUR_MS} from '@contracts/time';
import {createTestDatabase} from '@test/database';
import {
  createCheckIn,
  createCompletedFast,
  createFast,
  insertFasts,
} from '@test/fixtures/fasts';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';

import {loadOverview} from './overview';
import {
  countActiveDays,
  loadYearActivity,
  PRACTICES,
  sumPractice,
} from './yearActivity';

const TIME_ZONE = 'America/New_York';
const parseWinterTime = time => Date.parse(`${time}-05:00`);
const NOW = parseWinterTime('2027-01-10T12:00');

async function insertHistory(transaction) {
  const fasts = [
    // Jan 30 to Feb 2, of which only February is in the year.
    createCompletedFast({
      planId: 'water-3',
      startAt: parseWinterTime('2026-01-30T18:00'),
    }),
    // Dec 30 to Jan 2.
    createCompletedFast({
      planId: 'water-3',
      startAt: parseWinterTime('2026-12-30T18:00'),
    }),
    // Jan 9 and 10 so far.
    createFast({startAt: parseWinterTime('2027-01-09T06:00')}),
  ];
  const moodsByFast = [
    [3, 1],
    [4, 2],
    [5, 3],
  ];
  const checkIns = fasts.flatMap((fast, fastIndex) =>
    moodsByFast[fastIndex].map((mood, dayIndex) =>
      createCheckIn({
        fastId: fast.id,
        at: fast.startAt + dayIndex * 25 * HOUR_MS,
        mood,
      }),
    ),
  );
  await insertFasts(transaction, fasts, checkIns);

  for (const [time, book, chapter] of [
    ['2026-12-05T08:00', 'Gen', 1],
    ['2026-12-05T09:00', 'Gen', 2],
    ['2027-01-01T08:00', 'Gen', 1],
    ['2027-01-05T08:00', 'Jude', 1],
  ]) {
    const read = {book, chapter, translation: 'web'};
    await saveChapterRead(transaction, read, parseWinterTime(time), TIME_ZONE);
  }

  await insertJournalEntries(transaction, [
    createJournalEntry({
      id: 'answered-last',
      type: 'answered',
      createdAt: parseWinterTime('2026-11-30T23:30'),
      answeredAt: parseWinterTime('2027-01-08T10:00'),
    }),
    createJournalEntry({
      id: 'answered-first',
      type: 'answered',
      createdAt: parseWinterTime('2027-01-01T10:00'),
    }),
    createJournalEntry({
      id: 'prayer',
      createdAt: parseWinterTime('2027-01-01T11:00'),
    }),
  ]);
}

let database;
beforeAll(async () => {
  database = await createTestDatabase();
  await database.write(insertHistory);
});

describe('the year from February 2026', () => {
  const loadYear = () =>
    loadYearActivity(database, '2026-02-01', NOW, TIME_ZONE);

  it.each([
    ['fasting', [2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 4]],
    ['reading', [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 2]],
    ['journaling', [0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0, 2]],
  ])('sums %s by local month', async (practice, expectedSums) => {
    const months = await loadYear();

    expect(months.map(month => sumPractice(month, practice))).toEqual(
      expectedSums,
    );
  });

  it.each([
    ['fasting', 8],
    ['reading', 3],
    ['journaling', 2],
  ])('counts the days of %s', async (practice, expectedCount) => {
    expect(countActiveDays(await loadYear(), [practice])).toBe(expectedCount);
  });

  it('counts January 1, which has all three practices, once', async () => {
    expect(countActiveDays(await loadYear(), PRACTICES)).toBe(11);
  });
});

describe('loadOverview', () => {
  it('counts a reread chapter once', async () => {
    expect((await loadOverview(database)).bibleCoverage).toEqual({
      whole: {readCount: 3, chapterCount: 1189},
      old: {readCount: 2, chapterCount: 929},
      new: {readCount: 1, chapterCount: 260},
      finishedBookCount: 1,
    });
  });

  it('counts answered prayers and returns the last one answered', async () => {
    expect((await loadOverview(database)).answeredPrayers).toMatchObject({
      count: 2,
      latestEntry: {id: 'answered-last'},
    });
  });

  it('averages the mood of each day across fasts', async () => {
    expect((await loadOverview(database)).typicalMood).toEqual({
      fastCount: 3,
      dayMoods: [
        {day: 1, mood: 4},
        {day: 2, mood: 2},
      ],
    });
  });

  it('returns the time of the earliest record', async () => {
    expect((await loadOverview(database)).firstActivityAt).toBe(
      parseWinterTime('2026-01-30T18:00'),
    );
  });

  it('returns no figures for an empty database', async () => {
    expect(await loadOverview(await createTestDatabase())).toMatchObject({
      firstActivityAt: null,
      answeredPrayers: null,
      typicalMood: {dayMoods: []},
    });
  });
});
