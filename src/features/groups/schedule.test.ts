import {getPlan} from '@/content/plans/catalog';
import {getFastProgress} from '@/features/fasting/progress';

import {
  buildGroupFast,
  findHomeGroup,
  findStartDateError,
  getLastDate,
  getStartDate,
  partitionGroups,
} from './schedule';

const TODAY = '2027-01-10';

describe('buildGroupFast', () => {
  test('starts at midnight in the viewer’s time zone', () => {
    const fast = buildGroupFast(
      {planId: 'daniel-7', startDate: TODAY},
      'America/New_York',
    );
    expect(fast.startAt).toBe(Date.parse('2027-01-10T05:00:00Z'));
  });

  test('skips the Sunday when it counts the days of Lent', () => {
    const fast = buildGroupFast(
      {planId: 'lent', startDate: '2027-02-10'},
      'UTC',
    );
    const firstMonday = Date.parse('2027-02-15T12:00:00Z');
    expect(getFastProgress(fast, firstMonday).currentDay).toBe(5);
  });

  test('returns null for an unknown planId', () => {
    expect(
      buildGroupFast({planId: 'advent', startDate: TODAY}, 'UTC'),
    ).toBeNull();
  });
});

test.each([
  ['daniel-7', '2027-03-10', '2027-03-16'],
  ['lent', '2027-02-10', '2027-03-27'],
])('getLastDate of %s from %s is %s', (planId, startDate, expected) => {
  expect(getLastDate(getPlan(planId), startDate)).toBe(expected);
});

test.each([
  ['2027-01-10', '2027-02-10'],
  ['2027-03-27', '2027-02-10'],
  ['2027-03-28', '2028-03-01'],
])('getStartDate of Lent on %s is %s', (today, expected) => {
  expect(getStartDate(getPlan('lent'), '2027-06-01', today)).toBe(expected);
});

test.each([
  ['2027-01-03', 'startTooEarly'],
  ['2027-01-04', null],
  ['2028-01-10', null],
  ['2028-01-11', 'startTooLate'],
])(
  'findStartDateError of a 7-day plan from %s is %s',
  (startDate, expected) => {
    expect(findStartDateError(getPlan('daniel-7'), startDate, TODAY)).toBe(
      expected,
    );
  },
);

test('partitionGroups orders current groups by earliest start and finished ones by latest', () => {
  const [oldest, finished, running, upcoming] = [
    '2026-11-01',
    '2027-01-03',
    '2027-01-04',
    '2027-02-01',
  ].map(startDate => ({planId: 'daniel-7', startDate}));
  expect(partitionGroups([upcoming, oldest, running, finished], TODAY)).toEqual(
    {
      currentGroups: [running, upcoming],
      finishedGroups: [finished, oldest],
    },
  );
});

test.each([
  ['an upcoming group over a finished one', ['2027-01-03', '2027-02-01'], 1],
  ['a group that finished 7 days ago', ['2026-12-28'], 0],
  ['no group that finished 8 days ago', ['2026-12-27'], -1],
])('findHomeGroup returns %s', (_description, startDates, expectedIndex) => {
  const groups = startDates.map(startDate => ({planId: 'daniel-7', startDate}));
  expect(findHomeGroup(groups, TODAY)).toBe(groups[expectedIndex]);
});
