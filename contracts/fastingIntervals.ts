import {z} from 'zod';

import {DAY_MS, epochMsSchema} from './time';

/** Includes `startAt` and excludes `endAt`. */
export const intervalSchema = z
  .object({startAt: epochMsSchema, endAt: epochMsSchema})
  .refine(({startAt, endAt}) => startAt < endAt, 'endAt must be > startAt');
export type Interval = z.infer<typeof intervalSchema>;

export interface FastSchedule {
  startAt: number;
  durationDays: number;
  /** Each starts a pause of 24 h. */
  pauseStartTimes: number[];
  restIntervals?: Interval[];
}

/** Returns the unpaused intervals of a fast in order. They total `durationDays` × 24 h. */
export function getFastingIntervals(fast: FastSchedule): Interval[] {
  const pauses = [
    ...fast.pauseStartTimes.map(startAt => ({
      startAt,
      endAt: startAt + DAY_MS,
    })),
    ...(fast.restIntervals ?? []),
  ].sort((first, second) => first.startAt - second.startAt);

  const intervals: Interval[] = [];
  let startAt = fast.startAt;
  let remainingMs = fast.durationDays * DAY_MS;
  for (const pause of pauses) {
    if (pause.startAt >= startAt + remainingMs) break;
    if (pause.startAt > startAt) {
      intervals.push({startAt, endAt: pause.startAt});
      remainingMs -= pause.startAt - startAt;
    }
    startAt = Math.max(startAt, pause.endAt);
  }
  return [...intervals, {startAt, endAt: startAt + remainingMs}];
}

export function getElapsedFastingMs(
  intervals: Interval[],
  now: number,
): number {
  return intervals.reduce(
    (totalMs, {startAt, endAt}) =>
      totalMs + Math.max(0, Math.min(now, endAt) - startAt),
    0,
  );
}

export function findCurrentInterval(intervals: Interval[], now: number) {
  return intervals.find(({startAt, endAt}) => startAt <= now && now < endAt);
}

/** Returns the 1-based day of the fast, or null when no interval contains `now`. */
export function getFastingDay(
  intervals: Interval[],
  now: number,
): number | null {
  if (!findCurrentInterval(intervals, now)) return null;
  return Math.floor(getElapsedFastingMs(intervals, now) / DAY_MS) + 1;
}
