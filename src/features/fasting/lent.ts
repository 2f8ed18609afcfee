import {gregorianEaster} from 'date-easter';

import {
  addLocalDays,
  toLocalDate,
  toTimestamp,
  type LocalDate,
} from '@/lib/dates/localDate';
import type {Interval} from '@contracts/fastingIntervals';
import {DAY_MS} from '@contracts/time';

import {MAX_START_DELAY_MS} from './limits';

const SUNDAY_COUNT = 6;
const DAYS_FROM_ASH_WEDNESDAY_TO_EASTER = 46;
const FIRST_WEEK_MS = 4 * DAY_MS;
const FULL_WEEK_MS = 6 * DAY_MS;

export interface LentDates {
  ashWednesday: LocalDate;
  holySaturday: LocalDate;
}

function getLentDatesOfYear(year: number): LentDates {
  const easter = gregorianEaster(year).toString();
  return {
    ashWednesday: addLocalDays(easter, -DAYS_FROM_ASH_WEDNESDAY_TO_EASTER),
    holySaturday: addLocalDays(easter, -1),
  };
}

/** Returns the Western Lent that contains `date`, or else the next one. */
export function getLentDates(date: LocalDate): LentDates {
  const year = Number(date.slice(0, 4));
  const dates = getLentDatesOfYear(year);
  return date <= dates.holySaturday ? dates : getLentDatesOfYear(year + 1);
}

/** Returns the first date on which the user can schedule the Lent of `dates`. */
export function getLentOpeningDate({ashWednesday}: LentDates): LocalDate {
  return addLocalDays(ashWednesday, -MAX_START_DELAY_MS / DAY_MS);
}

/** Returns the start and the Sundays of the Lent that contains `timestamp`, or else the next one. */
export function getLentSchedule(
  timestamp: number,
  timeZone: string,
): {seasonStartAt: number; restIntervals: Interval[]} {
  const {ashWednesday} = getLentDates(toLocalDate(timestamp, timeZone));
  const getMidnight = (dayOffset: number) =>
    toTimestamp(addLocalDays(ashWednesday, dayOffset), '00:00', timeZone);
  const seasonStartAt = getMidnight(0);
  const holyWeekStartAt =
    getMidnight(DAYS_FROM_ASH_WEDNESDAY_TO_EASTER) - FULL_WEEK_MS;

  // A fast day lasts 24 h, so the Sundays absorb every DST change, also one on a weekday.
  const restIntervals: Interval[] = [];
  let startAt = seasonStartAt + FIRST_WEEK_MS;
  for (let index = 0; index < SUNDAY_COUNT; index += 1) {
    const mondayOffset = 5 + 7 * index;
    const endAt =
      index === SUNDAY_COUNT - 1 ? holyWeekStartAt : getMidnight(mondayOffset);
    restIntervals.push({startAt, endAt});
    startAt = endAt + FULL_WEEK_MS;
  }
  return {seasonStartAt, restIntervals};
}
