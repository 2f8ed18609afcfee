import {getPlan} from '@/content/plans/catalog';
import type {PlanId} from '@/content/plans/types';
import {DAY_MS} from '@contracts/time';

import {deriveFastFields} from './derivedFields';
import {getLentSchedule} from './lent';
import {MAX_PAUSE_COUNT, MAX_START_DELAY_MS} from './limits';
import {allowsEatingWindow} from './planRules';
import {getFastProgress} from './progress';
import type {Fast} from './types';

/** The choices that the user makes when starting a fast or adding a past one. */
export interface FastOptions extends Partial<
  Pick<
    Fast,
    | 'userId'
    | 'groupId'
    | 'eatingWindow'
    | 'intention'
    | 'nonFoodSubject'
    | 'isShared'
    | 'feedMessage'
  >
> {
  planId: PlanId;
  timeZone: string;
}

/** Lent takes the season that contains `startAt`, or else the next one. */
export function buildFast(
  id: string,
  startAt: number,
  options: FastOptions,
): Fast {
  const {planId, timeZone, nonFoodSubject = null} = options;
  const plan = getPlan(planId);
  const hasEatingWindow = allowsEatingWindow(plan) && nonFoodSubject === null;
  return deriveFastFields({
    id,
    userId: options.userId ?? null,
    planId,
    groupId: options.groupId ?? null,
    startAt,
    durationDays: plan.durationDays,
    pauseStartTimes: [],
    ...(planId === 'lent'
      ? getLentSchedule(startAt, timeZone)
      : {seasonStartAt: null, restIntervals: []}),
    timeZone,
    eatingWindow: hasEatingWindow ? (options.eatingWindow ?? null) : null,
    intention: options.intention ?? '',
    nonFoodSubject,
    endedAt: null,
    endAnswer: null,
    reflection: '',
    isCompletionSeen: false,
    isShared: options.isShared ?? false,
    feedMessage: options.feedMessage ?? null,
    updatedAt: 0,
  });
}

/** Like `buildFast`, but a start before Ash Wednesday moves to it. */
export function buildOpenFast(
  id: string,
  startAt: number,
  options: FastOptions,
): Fast {
  const fast = buildFast(id, startAt, options);
  return {...fast, startAt: Math.max(startAt, fast.seasonStartAt ?? startAt)};
}

export function findStartRefusalReason(
  fast: Pick<Fast, 'startAt' | 'plannedEndAt'>,
  now: number,
): 'startTooLate' | 'startTooEarly' | null {
  if (fast.startAt > now + MAX_START_DELAY_MS) return 'startTooLate';
  return fast.plannedEndAt <= now ? 'startTooEarly' : null;
}

/** Lent has none, because its Sundays replace pauses. */
export function getRemainingPauseCount(fast: Fast): number {
  return fast.seasonStartAt === null
    ? MAX_PAUSE_COUNT - fast.pauseStartTimes.length
    : 0;
}

export function canPauseFast(fast: Fast, now: number): boolean {
  return (
    getRemainingPauseCount(fast) > 0 &&
    getFastProgress(fast, now).phase === 'active' &&
    // After the clock moves back, a stored pause can lie ahead of `now`.
    fast.pauseStartTimes.every(pauseStartAt => pauseStartAt + DAY_MS <= now)
  );
}

/** Returns `fast` with new bounds, and without the pauses that start outside them. */
export function moveFastBounds(
  fast: Fast,
  startAt: number,
  endedAt: number | null,
): Fast {
  const pauseStartTimes: number[] = [];
  let movedFast = deriveFastFields({
    ...fast,
    startAt,
    endedAt,
    pauseStartTimes,
  });
  for (const pauseStartAt of fast.pauseStartTimes) {
    const endAt = movedFast.endedAt ?? movedFast.plannedEndAt;
    if (pauseStartAt >= startAt && pauseStartAt < endAt) {
      pauseStartTimes.push(pauseStartAt);
      movedFast = deriveFastFields({
        ...fast,
        startAt,
        endedAt,
        pauseStartTimes,
      });
    }
  }
  return movedFast;
}
