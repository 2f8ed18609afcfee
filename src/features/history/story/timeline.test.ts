import {saveChapterRead} from '@/features/bible/habit/chapterReads';
import {HOUR_MS} from '@contracts/time';
import {createTestDatabase} from '@test/database';
import {
  createCheckIn,
  createCompletedFast,
  insertFasts,
} from '@test/fixtures/fasts';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';

import {loadFastStory} from '../data/story';
import {buildTimeline} from './timeline';

const FAST = createCompletedFast({
  planId: 'water-3',
  startAt: Date.parse('2027-01-04T18:00-05:00'),
});
const getTimeAfter = hourCount => FAST.startAt + hourCount * HOUR_MS;

async function loadTimeline(seed) {
  const database = await createTestDatabase();
  await database.write(async transaction => {
    await insertFasts(transaction, [FAST]);
    await seed(transaction);
  });
  return buildTimeline(await loadFastStory(database, FAST.id));
}

function loadTimelineOfReads(reads) {
  return loadTimeline(async transaction => {
    for (const [hourCount, book, chapter] of reads) {
      const read = {book, chapter, translation: 'web'};
      await saveChapterRead(transaction, read, getTimeAfter(hourCount), 'UTC');
    }
  });
}

it('lists the days that have a record, with check-ins oldest first', async () => {
  const checkIns = [1, 20, 50].map(hourCount =>
    createCheckIn({fastId: FAST.id, at: getTimeAfter(hourCount)}),
  );

  const timeline = await loadTimeline(transaction =>
    insertFasts(transaction, [], checkIns),
  );

  expect(timeline).toMatchObject([
    {day: 1, checkIns: checkIns.slice(0, 2)},
    {day: 3, checkIns: checkIns.slice(2)},
  ]);
});

it('joins consecutive chapters into one reading', async () => {
  const timeline = await loadTimelineOfReads([
    [1, 'Dan', 1],
    [2, 'Dan', 2],
    [3, 'Ps', 3],
  ]);

  expect(timeline[0].readings).toEqual(['Dan.1-Dan.2', 'Ps.3']);
});

it('omits reads before and after the fast', async () => {
  expect(
    await loadTimelineOfReads([
      [-1, 'Dan', 1],
      [73, 'Dan', 2],
    ]),
  ).toEqual([]);
});

it('joins consecutive verses into one highlight', async () => {
  const timeline = await loadTimeline(async transaction => {
    for (const verse of [17, 16, 33]) {
      await transaction.run(
        "INSERT INTO highlights VALUES ('Matt', 6, ?, 'yellow', ?, 0)",
        [verse, getTimeAfter(30)],
      );
    }
  });

  expect(timeline).toMatchObject([
    {day: 2, highlights: ['Matt.6.16-Matt.6.17', 'Matt.6.33']},
  ]);
});

it.each([
  ['an unlinked entry written during the fast on its day', null, 30, [2]],
  ['a linked entry written afterward on the last day', FAST.id, 100, [3]],
  ['an unlinked entry written afterward on no day', null, 100, []],
])('lists %s', async (_, fastId, hourCount, expectedDays) => {
  const entry = createJournalEntry({
    fastId,
    createdAt: getTimeAfter(hourCount),
  });

  const timeline = await loadTimeline(transaction =>
    insertJournalEntries(transaction, [entry]),
  );

  expect(timeline.map(({day}) => day)).toEqual(expectedDays);
});
