import {listUnpausedIntervals} from '@/features/fasting/progress';
import type {Fast} from '@/features/fasting/types';
import type {LocalDate} from '@/lib/dates/localDate';

import {listIntervalDates, type DateResolver} from './dateResolver';

export type FastDateKind = 'fasted' | 'planned';

/** Returns the local dates with unpaused time. Those that an open fast has not reached are `planned`. */
export function getFastDates(
  fasts: Fast[],
  now: number,
  resolveDate: DateResolver,
): Map<LocalDate, FastDateKind> {
  const intervals = fasts.flatMap(listUnpausedIntervals);
  const elapsedIntervals = fasts.flatMap(fast =>
    // `endedAt` is exclusive, and `now` itself has been fasted.
    listUnpausedIntervals({...fast, endedAt: fast.endedAt ?? now + 1}),
  );
  const fastedDates = new Set(listIntervalDates(elapsedIntervals, resolveDate));
  return new Map(
    listIntervalDates(intervals, resolveDate).map(date => [
      date,
      fastedDates.has(date) ? 'fasted' : 'planned',
    ]),
  );
}
