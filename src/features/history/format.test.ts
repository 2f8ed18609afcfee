import {HOUR_MS} from '@contracts/time';

import {formatDateRange, formatDays, formatHours} from './format';

it.each([
  [0, '0 h'],
  [0.5, '30 min'],
  [18.9, '18 h'],
  [1200, '1,200 h'],
])('formatHours formats %d h as %s', (hourCount, expected) => {
  expect(formatHours(hourCount * HOUR_MS)).toBe(expected);
});

it.each([
  [18, '18 h'],
  [71, '2 d'],
])('formatDays formats %d h as %s', (hourCount, expected) => {
  expect(formatDays(hourCount * HOUR_MS)).toBe(expected);
});

it.each([
  ['2027-01-01', '2027-01-01', 'Jan 1'],
  ['2027-01-01', '2027-01-03', 'Jan 1–3'],
  ['2027-01-30', '2027-02-02', 'Jan 30 – Feb 2'],
])('formatDateRange formats %s to %s as %s', (first, last, expected) => {
  expect(formatDateRange(first, last)).toBe(expected);
});
