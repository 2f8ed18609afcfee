import fc from 'fast-check';

import {isKnownTimeZone, toWallClock} from './timeZone';

test.each([
  'America/New_York',
  'Asia/Kolkata',
  'Africa/Cairo',
  'Australia/Lord_Howe',
  'UTC',
])("toWallClock agrees with Node's Intl in %s", timeZone => {
  const timestamps = fc.integer({
    min: Date.parse('2001-01-01'),
    max: Date.parse('2060-01-01'),
  });
  fc.assert(
    fc.property(timestamps, timestamp => {
      // The Swedish locale formats as YYYY-MM-DD HH:mm:ss.
      const expected = new Date(timestamp)
        .toLocaleString('sv', {timeZone})
        .replace(' ', 'T');
      expect(toWallClock(timestamp, timeZone).toISOString().slice(0, 19)).toBe(
        expected,
      );
    }),
    {seed: 2027},
  );
});

test("the data holds every zone of Node's Intl", () => {
  expect(
    Intl.supportedValuesOf('timeZone').filter(
      timeZone => !isKnownTimeZone(timeZone),
    ),
  ).toEqual([]);
});
