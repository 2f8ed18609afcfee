import {addLocalDays} from '@/lib/dates/localDate';
import {DAY_MS} from '@contracts/time';
import {
  createCompletedFast,
  createFast,
  parseLocalTimestamp,
} from '@test/fixtures/fasts';

import {canPauseFast} from './fastRules';
import {getLentDates} from './lent';
import {getDaysDone, getFastProgress} from './progress';

describe.each([
  {
    ashWednesday: '2027-02-10',
    holySaturday: '2027-03-27',
    firstSunday: '2027-02-14',
  },
  {
    ashWednesday: '2028-03-01',
    holySaturday: '2028-04-15',
    firstSunday: '2028-03-05',
  },
])('Lent from $ashWednesday', ({ashWednesday, holySaturday, firstSunday}) => {
  const getMidnight = (date, timeZone?) =>
    parseLocalTimestamp(`${date} 00:00`, timeZone);
  const fast = createFast({planId: 'lent', startAt: getMidnight(ashWednesday)});

  it('runs from Ash Wednesday through Holy Saturday', () => {
    expect(getLentDates(holySaturday)).toEqual({ashWednesday, holySaturday});
  });

  it('rests from local midnight to local midnight on six Sundays', () => {
    const expectedIntervals = [0, 7, 14, 21, 28, 35].map(dayOffset => ({
      startAt: getMidnight(addLocalDays(firstSunday, dayOffset)),
      endAt: getMidnight(addLocalDays(firstSunday, dayOffset + 1)),
    }));
    expect(fast.restIntervals).toEqual(expectedIntervals);
  });

  it('is paused on a Sunday', () => {
    expect(
      getFastProgress(fast, parseLocalTimestamp(`${firstSunday} 12:00`)).phase,
    ).toBe('paused');
  });

  it('is on day 40 on Holy Saturday', () => {
    expect(getFastProgress(fast, getMidnight(holySaturday)).currentDay).toBe(
      40,
    );
  });

  // Jerusalem changes its clocks on a Friday, and Santiago at the midnight after a Saturday.
  it.each([
    'America/New_York',
    'Europe/London',
    'Australia/Sydney',
    'Asia/Jerusalem',
    'America/Santiago',
  ])('ends at local midnight before Easter in %s', timeZone => {
    const startAt = getMidnight(ashWednesday, timeZone);
    expect(createFast({planId: 'lent', startAt, timeZone}).plannedEndAt).toBe(
      getMidnight(addLocalDays(holySaturday, 1), timeZone),
    );
  });

  it('cannot be paused', () => {
    expect(canPauseFast(fast, fast.startAt + DAY_MS)).toBe(false);
  });
});

it('returns the next Lent from Easter Sunday on', () => {
  expect(getLentDates('2027-03-28').ashWednesday).toBe('2028-03-01');
});

describe('a late start', () => {
  const startAt = parseLocalTimestamp('2027-02-20 10:00');

  it('takes the day of the season, with no elapsed time', () => {
    expect(
      getFastProgress(createFast({planId: 'lent', startAt}), startAt),
    ).toMatchObject({phase: 'active', currentDay: 10, elapsedMs: 0});
  });

  it('counts no day before the start as done', () => {
    const fast = createCompletedFast({planId: 'lent', startAt});
    expect(getDaysDone(fast, fast.plannedEndAt)).toBe(31);
  });
});
