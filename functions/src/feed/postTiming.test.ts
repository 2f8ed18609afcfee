import {DAY_MS, HOUR_MS, MINUTE_MS} from '@contracts/time';

import {getPostTiming} from './postTiming';

const week = [{startAt: 0, endAt: 7 * DAY_MS}];

test('returns day 3 and a 24 h lifetime at hour 50', () => {
  expect(getPostTiming(week, 50 * HOUR_MS)).toEqual({
    day: 3,
    nextDayAt: 72 * HOUR_MS,
    expiresAt: 74 * HOUR_MS,
  });
});

test('expires at the planned end when that comes first', () => {
  expect(getPostTiming(week, 6.5 * DAY_MS).expiresAt).toBe(7 * DAY_MS);
});

test('expires when a rest day starts', () => {
  const intervals = [
    {startAt: 0, endAt: 4 * DAY_MS},
    {startAt: 5 * DAY_MS, endAt: 11 * DAY_MS},
  ];

  expect(getPostTiming(intervals, 3.5 * DAY_MS).expiresAt).toBe(4 * DAY_MS);
});

test('returns day 1 when the phone clock is a minute ahead', () => {
  expect(getPostTiming(week, -MINUTE_MS)).toMatchObject({
    day: 1,
    nextDayAt: DAY_MS,
  });
});

test.each([
  ['before the start', -HOUR_MS],
  ['at the end', 7 * DAY_MS],
])('returns null %s', (_description, now) => {
  expect(getPostTiming(week, now)).toBeNull();
});
