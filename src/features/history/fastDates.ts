import {listUnpausedIntervals} from '@/features/fasting/progress';
import type {Fast} from '@/features/fasting/types';
import {
  listLocalDates,
  toLocalDate,
  type LocalDate,
} from '@/lib/dates/localDate';
import type {Interval} from '@contracts/fastingIntervals';

type FastDateKind = 'fasted' | 'planned';

function listIntervalDates(
  intervals: Interval[],
  timeZone: string,
): LocalDate[] {
  return intervals.flatMap(({startAt, endAt}) =>
    listLocalDates(
      toLocalDate(startAt, timeZone),
      toLocalDate(endAt - 1, timeZone),
    ),
  );
}

/** Returns the local dates with unpaused time. Those that an open fast has not reached are `planned`. */
export function getFastDates(
  fasts: Fast[],
  now: number,
  timeZone: string,
): Map<LocalDate, FastDateKind> {
  const intervals = fasts.flatMap(listUnpausedIntervals);
  const elapsedIntervals = fasts.flatMap(fast =>
    // `endedAt` is exclusive, and `now` itself has been fasted.
    listUnpausedIntervals({...fast, endedAt: fast.endedAt ?? now + 1}),
  );
  const fastedDates = new Set(listIntervalDates(elapsedIntervals, timeZone));
  return new Map(
    listIntervalDates(intervals, timeZone).map(date => [
      date,
      fastedDates.has(date) ? 'fasted' : 'planned',
    ]),
  );
}
