import {
  addLocalDays,
  getDayOfYear,
  getMonthStart,
  listLocalDates,
  toLocalDate,
  toLocalTime,
  toTimestamp,
} from './localDate';

const TIME_ZONE = 'America/New_York';

test('toLocalDate returns the date in timeZone, not in UTC', () => {
  expect(toLocalDate(Date.parse('2027-01-11T02:00Z'), TIME_ZONE)).toBe(
    '2027-01-10',
  );
});

test('toTimestamp moves a time that DST skips forward by one hour', () => {
  const timestamp = toTimestamp('2027-03-14', '02:30', TIME_ZONE);

  expect(toLocalTime(timestamp, TIME_ZONE)).toBe('03:30');
});

test('addLocalDays crosses a year boundary', () => {
  expect(addLocalDays('2027-01-01', -1)).toBe('2026-12-31');
});

test('getMonthStart does not skip a month shorter than the day of date', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});

test('listLocalDates lists the date of a DST change once', () => {
  expect(listLocalDates('2027-03-13', '2027-03-15')).toEqual([
    '2027-03-13',
    '2027-03-14',
    '2027-03-15',
  ]);
});

test('getDayOfYear returns 366 for the last date of a leap year', () => {
  expect(getDayOfYear('2028-12-31')).toBe(366);
});
