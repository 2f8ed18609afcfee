import {HOUR_MS} from '@contracts/time';
import {createTestDatabase} from '@test/database';
import {
  createCompletedFast,
  createFast,
  insertFasts,
} from '@test/fixtures/fasts';

import {loadFastTotals} from './totals';

const getStartAt = date => Date.parse(`2027-${date}T06:00-05:00`);

const FASTS = [
  // 72 h, with a pause day that does not count.
  createCompletedFast({
    planId: 'water-3',
    startAt: getStartAt('01-01'),
    pauseStartTimes: [getStartAt('01-02')],
  }),
  // 18 h.
  createFast({
    planId: 'water-3',
    startAt: getStartAt('01-10'),
    endedAt: getStartAt('01-10') + 18 * HOUR_MS,
    endAnswer: 'completed',
  }),
  // 168 h minus 7 windows of 6 h is 126 h.
  createCompletedFast({
    planId: 'daniel-7',
    startAt: getStartAt('01-15'),
    eatingWindow: {start: '12:00', end: '18:00'},
  }),
  // 72 h.
  createCompletedFast({
    planId: 'water-3',
    startAt: getStartAt('02-01'),
    nonFoodSubject: 'Social media',
  }),
  // Open, so 0 h.
  createFast({planId: 'wilderness-40', startAt: getStartAt('02-10')}),
];

async function loadTotals(fasts = FASTS) {
  const database = await createTestDatabase();
  await database.write(transaction => insertFasts(transaction, fasts));
  return loadFastTotals(database);
}

it('counts completed fasts by status, not by the end answer', async () => {
  expect((await loadTotals()).completedCount).toBe(3);
});

it('sums fasting time without pauses and eating windows', async () => {
  expect((await loadTotals()).fastingMs).toBe(288 * HOUR_MS);
});

it('includes eating windows in the longest fast', async () => {
  expect((await loadTotals()).longestMs).toBe(168 * HOUR_MS);
});

it('breaks the time down by type, with non-food apart', async () => {
  expect((await loadTotals()).breakdown).toEqual([
    {category: 'water', fastingMs: 90 * HOUR_MS},
    {category: 'daniel', fastingMs: 126 * HOUR_MS},
    {category: 'nonFood', fastingMs: 72 * HOUR_MS},
  ]);
});

it('returns zeros without fasts', async () => {
  expect(await loadTotals([])).toEqual({
    completedCount: 0,
    fastingMs: 0,
    longestMs: 0,
    breakdown: [],
  });
});
