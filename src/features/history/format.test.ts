import {HOUR_MS} from '@contracts/time';

import {formatDateRange, formatDays, formatHours} from './format';

it.each([
  [0, '0\u00a0h'],
  [0.5, '30\u00a0min'],
  [18.9, '18\u00a0h'],
  [1200, '1,200\u00a0h'],
])('formatHours formats %d h as %s', (hourCount, expected) => {
  expect(formatHours(hourCount * HOUR_MS)).toBe(expected);
});

it.each([
  [18, '18\u00a0h'],
  [71, '2\u00a0d'],
])('formatDays formats %d h as %s', (hourCount, expected) => {
  expect(formatDays(hourCount * HOUR_MS)).toBe(expected);
});

it.each([
  ['2027-01-01', '2027-01-01', 'Jan\u00a01'],
  ['2027-01-01', '2027-01-03', 'Jan\u00a01–3'],
  ['2027-01-30', '2027-02-02', 'Jan\u00a030 – Feb\u00a02'],
])('formatDateRange formats %s to %s as %s', (first, last, expected) => {
  expect(formatDateRange(first, last)).toBe(expected);
});
