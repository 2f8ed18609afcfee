import {
  addLocalDays,
  listLocalDates,
  toLocalDate,
  toTimestamp,
} from '@/lib/dates/localDate';
import type {Interval} from '@contracts/fastingIntervals';
import {DAY_MS} from '@contracts/time';

import type {EatingWindow} from './types';

/** Returns the wall-clock length, which is 0 when `start` equals `end`. */
export function getEatingWindowMs({start, end}: EatingWindow): number {
  const differenceMs =
    Date.parse(`2000-01-01T${end}Z`) - Date.parse(`2000-01-01T${start}Z`);
  return (differenceMs + DAY_MS) % DAY_MS;
}

/** Returns each daily occurrence of `window` that overlaps `range`, unclipped and in order. */
export function listEatingIntervals(
  {start, end}: EatingWindow,
  range: Interval,
  timeZone: string,
): Interval[] {
  const dates = listLocalDates(
    addLocalDays(toLocalDate(range.startAt, timeZone), -1),
    toLocalDate(range.endAt, timeZone),
  );
  return dates
    .map(date => ({
      startAt: toTimestamp(date, start, timeZone),
      endAt: toTimestamp(
        end < start ? addLocalDays(date, 1) : date,
        end,
        timeZone,
      ),
    }))
    .filter(
      ({startAt, endAt}) =>
        // DST can skip a whole window.
        startAt < endAt && startAt < range.endAt && endAt > range.startAt,
    );
}

/** Returns whether `window` is open at `now`, and when it next opens or closes. */
export function getEatingWindowState(
  window: EatingWindow,
  now: number,
  timeZone: string,
): {isOpen: boolean; changeAt: number} {
  const range = {startAt: now, endAt: now + 2 * DAY_MS};
  const [interval = range] = listEatingIntervals(window, range, timeZone);
  const isOpen = interval.startAt <= now;
  return {isOpen, changeAt: isOpen ? interval.endAt : interval.startAt};
}
