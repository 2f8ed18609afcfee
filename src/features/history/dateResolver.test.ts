import fc from 'fast-check';

import {toLocalDate} from '@/lib/dates/localDate';

import {createDateResolver} from './dateResolver';

it.each([
  'America/New_York',
  'America/Santiago',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
])('equals toLocalDate in %s', timeZone => {
  const resolveDate = createDateResolver(timeZone);
  const timestamps = fc.integer({
    min: Date.parse('2026-01-01'),
    max: Date.parse('2028-01-01'),
  });

  fc.assert(
    fc.property(timestamps, timestamp => {
      expect(resolveDate(timestamp)).toBe(toLocalDate(timestamp, timeZone));
    }),
    {seed: 1, numRuns: 500},
  );
});

it.each([
  ['2027-03-13T23:30-05:00', '2027-03-13'],
  ['2027-03-15T00:30-04:00', '2027-03-15'],
  ['2027-11-07T00:30-04:00', '2027-11-07'],
  ['2027-11-07T23:30-05:00', '2027-11-07'],
])('resolves %s, in a week when the offset changes', (time, expectedDate) => {
  expect(createDateResolver('America/New_York')(Date.parse(time))).toBe(
    expectedDate,
  );
});
