import {calculateReadingStreak} from './streak';

const FOUR_DATES = ['2027-11-03', '2027-11-04', '2027-11-05', '2027-11-06'];

test('returns zeros without reads', () => {
  expect(calculateReadingStreak([], '2027-11-07')).toEqual({
    current: 0,
    best: 0,
    lastDate: null,
  });
});

test('counts two reads on the day that DST ends as one day', () => {
  const readDates = [...FOUR_DATES, '2027-11-07', '2027-11-07'];
  expect(calculateReadingStreak(readDates, '2027-11-07')).toEqual({
    current: 5,
    best: 5,
    lastDate: '2027-11-07',
  });
});

test('holds the streak through the day after the last read', () => {
  expect(calculateReadingStreak(FOUR_DATES, '2027-11-07').current).toBe(4);
});

test('resets current but not best two days after the last read', () => {
  expect(calculateReadingStreak(FOUR_DATES, '2027-11-08')).toMatchObject({
    current: 0,
    best: 4,
  });
});

test('restarts the streak after a missed day', () => {
  expect(
    calculateReadingStreak([...FOUR_DATES, '2027-11-08'], '2027-11-08').current,
  ).toBe(1);
});

test('accepts unsorted dates across a leap day', () => {
  const readDates = ['2028-03-01', '2028-02-28', '2028-02-29'];
  expect(calculateReadingStreak(readDates, '2028-03-01').current).toBe(3);
});

test('keeps the streak when westward travel moves today before the last read', () => {
  expect(calculateReadingStreak(FOUR_DATES, '2027-11-05').current).toBe(4);
});

test('ignores a read in the distant future when computing current', () => {
  expect(
    calculateReadingStreak([...FOUR_DATES, '2030-01-01'], '2027-11-06').current,
  ).toBe(4);
});
