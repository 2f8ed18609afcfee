import {createCompletedFast, createFast} from '@test/fixtures/fasts';

import {getFastDates} from './fastDates';

function listDates(fast, kind = 'fasted', now = '2027-12-01') {
  return [...getFastDates([fast], Date.parse(now), 'America/New_York')]
    .filter(([, dateKind]) => dateKind === kind)
    .map(([date]) => date.slice(5));
}

it('marks the local date of the start, not the UTC date', () => {
  const fast = createCompletedFast({startAt: Date.parse('2027-01-11T02:00Z')});

  expect(listDates(fast)[0]).toBe('01-10');
});

it('marks four dates for three days from an evening', () => {
  const fast = createCompletedFast({
    planId: 'water-3',
    startAt: Date.parse('2027-01-30T18:00-05:00'),
  });

  expect(listDates(fast)).toEqual(['01-30', '01-31', '02-01', '02-02']);
});

it('omits the date that begins when the fast ends', () => {
  const fast = createCompletedFast({
    planId: 'water-3',
    startAt: Date.parse('2027-01-04T00:00-05:00'),
  });

  expect(listDates(fast)).toEqual(['01-04', '01-05', '01-06']);
});

it('marks each date once across the start of DST', () => {
  const fast = createCompletedFast({
    startAt: Date.parse('2027-03-10T00:00-05:00'),
  });

  expect(listDates(fast).join(' ')).toBe(
    '03-10 03-11 03-12 03-13 03-14 03-15 03-16 03-17',
  );
});

it('omits the Sundays of Lent', () => {
  const fast = createCompletedFast({
    planId: 'lent',
    startAt: Date.parse('2027-02-10T00:00-05:00'),
  });

  expect(listDates(fast)).toHaveLength(40);
  expect(listDates(fast)).not.toContain('02-14');
});

it('splits an open fast into fasted and planned dates at now', () => {
  const fast = createFast({
    planId: 'water-3',
    startAt: Date.parse('2027-01-04T18:00-05:00'),
  });
  const now = '2027-01-05T09:00-05:00';

  expect(listDates(fast, 'fasted', now)).toEqual(['01-04', '01-05']);
  expect(listDates(fast, 'planned', now)).toEqual(['01-06', '01-07']);
});

it('marks no date as fasted for a scheduled fast', () => {
  const fast = createFast({startAt: Date.parse('2027-01-04T18:00-05:00')});

  expect(listDates(fast, 'fasted', '2027-01-04T09:00-05:00')).toEqual([]);
});
