import {HOUR_MS} from '@contracts/time';
import {parseLocalTimestamp} from '@test/fixtures/fasts';

import {getEatingWindowMs, getEatingWindowState} from './eatingWindow';

const OVERNIGHT_WINDOW = {start: '22:00', end: '02:00'};

it('measures a window that crosses midnight', () => {
  expect(getEatingWindowMs(OVERNIGHT_WINDOW)).toBe(4 * HOUR_MS);
});

it.each([
  ['2027-01-10 21:59', false, '2027-01-10 22:00'],
  ['2027-01-10 22:00', true, '2027-01-11 02:00'],
  ['2027-01-11 01:00', true, '2027-01-11 02:00'],
  ['2027-01-11 02:00', false, '2027-01-11 22:00'],
])('at %s returns isOpen %s until %s', (now, isOpen, changeAt) => {
  expect(
    getEatingWindowState(
      OVERNIGHT_WINDOW,
      parseLocalTimestamp(now),
      'America/New_York',
    ),
  ).toEqual({
    isOpen,
    changeAt: parseLocalTimestamp(changeAt),
  });
});
