import {getElapsedFastingMs} from '@contracts/fastingIntervals';

import {listEatingIntervals} from './eatingWindow';
import {
  getFastProgress,
  getPlannedEndAt,
  listUnpausedIntervals,
} from './progress';
import type {Fast} from './types';

type FastSource = Omit<
  Fast,
  'plannedEndAt' | 'status' | 'fastingMs' | 'unpausedMs'
>;

/** Returns unpaused time minus eating windows, up to `endedAt` or else `now`. */
export function getFastingMs(fast: FastSource, now: number): number {
  const {elapsedMs} = getFastProgress(fast, now);
  if (!fast.eatingWindow || elapsedMs === 0) return elapsedMs;

  const endedAt = Math.min(fast.endedAt ?? now, getPlannedEndAt(fast));
  const unpausedIntervals = listUnpausedIntervals({...fast, endedAt});
  const eatingIntervals = listEatingIntervals(
    fast.eatingWindow,
    {startAt: fast.startAt, endAt: endedAt},
    fast.timeZone,
  );
  return eatingIntervals.reduce(
    (fastingMs, {startAt, endAt}) =>
      fastingMs -
      getElapsedFastingMs(unpausedIntervals, endAt) +
      getElapsedFastingMs(unpausedIntervals, startAt),
    elapsedMs,
  );
}

/** Computes the stored fields that follow from the timestamps. It caps `endedAt` at `plannedEndAt`. */
export function deriveFastFields(fast: FastSource): Fast {
  const plannedEndAt = getPlannedEndAt(fast);
  if (fast.endedAt === null) {
    return {
      ...fast,
      plannedEndAt,
      status: 'active',
      fastingMs: 0,
      unpausedMs: 0,
    };
  }
  const endedAt = Math.min(fast.endedAt, plannedEndAt);
  return {
    ...fast,
    plannedEndAt,
    endedAt,
    status: endedAt === plannedEndAt ? 'completed' : 'ended_early',
    fastingMs: getFastingMs(fast, endedAt),
    unpausedMs: getFastProgress(fast, endedAt).elapsedMs,
  };
}
