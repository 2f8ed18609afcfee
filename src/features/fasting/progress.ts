import {
  getElapsedFastingMs,
  getFastingIntervals,
  type FastSchedule,
  type Interval,
} from '@contracts/fastingIntervals';
import {DAY_MS} from '@contracts/time';

export type FastPhase =
  'scheduled' | 'active' | 'paused' | 'completed' | 'ended_early';

export interface FastTiming extends FastSchedule {
  endedAt: number | null;
  seasonStartAt?: number | null;
}

export interface FastProgress {
  phase: FastPhase;
  /** From 1 to `durationDays`. */
  currentDay: number;
  /** Unpaused time since `startAt`. */
  elapsedMs: number;
  /** Unpaused time until `plannedEndAt`. */
  remainingMs: number;
  plannedEndAt: number;
  /** When the current pause or rest day ends. Null unless `phase` is `paused`. */
  resumeAt: number | null;
}

/** Returns the schedule from which days count. A late start of Lent counts from the season's start. */
export function getFastSchedule(fast: FastTiming): FastSchedule {
  const {durationDays, pauseStartTimes, restIntervals} = fast;
  const startAt = fast.seasonStartAt ?? fast.startAt;
  return {startAt, durationDays, pauseStartTimes, restIntervals};
}

export function getPlannedEndAt(fast: FastTiming): number {
  const intervals = getFastingIntervals(getFastSchedule(fast));
  return Math.max(...intervals.map(({endAt}) => endAt));
}

/** Returns the unpaused intervals from `startAt` to `endedAt`, or to the planned end while open. */
export function listUnpausedIntervals(fast: FastTiming): Interval[] {
  return getFastingIntervals(getFastSchedule(fast))
    .map(({startAt, endAt}) => ({
      startAt: Math.max(startAt, fast.startAt),
      endAt: Math.min(endAt, fast.endedAt ?? endAt),
    }))
    .filter(({startAt, endAt}) => startAt < endAt);
}

/** Returns the day of the fast on which `timestamp` falls, from 1 to `durationDays`. */
export function getFastDay(fast: FastTiming, timestamp: number): number {
  const intervals = getFastingIntervals(getFastSchedule(fast));
  const elapsedMs = getElapsedFastingMs(intervals, timestamp);
  return Math.min(Math.floor(elapsedMs / DAY_MS) + 1, fast.durationDays);
}

export function getFastProgress(fast: FastTiming, now: number): FastProgress {
  const intervals = getFastingIntervals(getFastSchedule(fast));
  const plannedEndAt = getPlannedEndAt(fast);
  // An ended fast ignores `now`, so moving the clock back cannot reopen it.
  const measuredAt = Math.max(fast.endedAt ?? now, fast.startAt);
  const scheduleElapsedMs = getElapsedFastingMs(intervals, measuredAt);
  const progress = {
    currentDay: getFastDay(fast, measuredAt),
    elapsedMs: scheduleElapsedMs - getElapsedFastingMs(intervals, fast.startAt),
    remainingMs: fast.durationDays * DAY_MS - scheduleElapsedMs,
    plannedEndAt,
    resumeAt: null,
  };

  const nextInterval = intervals.find(({endAt}) => endAt > measuredAt);
  if (!nextInterval) return {...progress, phase: 'completed'};
  if (fast.endedAt !== null) return {...progress, phase: 'ended_early'};
  if (now < fast.startAt) return {...progress, phase: 'scheduled'};
  if (now < nextInterval.startAt) {
    return {...progress, phase: 'paused', resumeAt: nextInterval.startAt};
  }
  return {...progress, phase: 'active'};
}

/** Counts whole unpaused days. A completed Lent also counts the day on which the user joined. */
export function getDaysDone(fast: FastTiming, now: number): number {
  const {phase, elapsedMs} = getFastProgress(fast, now);
  const dayCount = elapsedMs / DAY_MS;
  return phase === 'completed' ? Math.ceil(dayCount) : Math.floor(dayCount);
}
