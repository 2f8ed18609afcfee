import {getFastingDay, getFastingIntervals} from './fastingIntervals';
import {DAY_MS, HOUR_MS} from './time';

const fast = {startAt: 0, durationDays: 3, pauseStartTimes: []};

describe('getFastingIntervals', () => {
  test('returns one interval for a fast without pauses', () => {
    expect(getFastingIntervals(fast)).toEqual([
      {startAt: 0, endAt: 3 * DAY_MS},
    ]);
  });

  test('leaves out a pause and ends 24 h later', () => {
    expect(getFastingIntervals({...fast, pauseStartTimes: [HOUR_MS]})).toEqual([
      {startAt: 0, endAt: HOUR_MS},
      {startAt: 25 * HOUR_MS, endAt: 4 * DAY_MS},
    ]);
  });

  test('returns no empty interval between consecutive pauses', () => {
    expect(
      getFastingIntervals({...fast, pauseStartTimes: [0, DAY_MS]}),
    ).toEqual([{startAt: 2 * DAY_MS, endAt: 5 * DAY_MS}]);
  });

  test('ignores a pause after the end', () => {
    expect(
      getFastingIntervals({...fast, pauseStartTimes: [3 * DAY_MS]}),
    ).toEqual(getFastingIntervals(fast));
  });

  test('ends Lent at Easter midnight when one of its Sundays lasts 23 h', () => {
    const sundays = [
      ['02-14T00:00-05:00', '02-15T00:00-05:00'],
      ['02-21T00:00-05:00', '02-22T00:00-05:00'],
      ['02-28T00:00-05:00', '03-01T00:00-05:00'],
      ['03-07T00:00-05:00', '03-08T00:00-05:00'],
      ['03-14T00:00-05:00', '03-15T00:00-04:00'],
      ['03-21T00:00-04:00', '03-22T00:00-04:00'],
    ];

    const intervals = getFastingIntervals({
      startAt: Date.parse('2027-02-10T00:00-05:00'),
      durationDays: 40,
      pauseStartTimes: [],
      restIntervals: sundays.map(([start, end]) => ({
        startAt: Date.parse(`2027-${start}`),
        endAt: Date.parse(`2027-${end}`),
      })),
    });

    expect(intervals.at(-1).endAt).toBe(Date.parse('2027-03-28T00:00-04:00'));
  });
});

describe('getFastingDay with a pause from hour 30 to hour 54', () => {
  const intervals = getFastingIntervals({
    ...fast,
    pauseStartTimes: [30 * HOUR_MS],
  });

  test.each([
    [-1, null],
    [0, 1],
    [24, 2],
    [30, null],
    [54, 2],
    [72, 3],
    [96, null],
  ])('at hour %d returns %j', (hour, expectedDay) => {
    expect(getFastingDay(intervals, hour * HOUR_MS)).toBe(expectedDay);
  });
});
