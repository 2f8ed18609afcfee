import {findPlan} from '@/content/plans/catalog';
import type {FastPlan} from '@/content/plans/types';
import {buildFast} from '@/features/fasting/fastRules';
import {getLentDates} from '@/features/fasting/lent';
import type {Fast} from '@/features/fasting/types';
import {
  addLocalDays,
  countDaysBetween,
  toLocalDate,
  toTimestamp,
  type LocalDate,
} from '@/lib/dates/localDate';
import {MAX_START_DAYS_AHEAD, type Group} from '@contracts/groups';

/** How long Home keeps a finished group, for its last note and its next fast. */
const FINISHED_GROUP_DAY_COUNT = 7;

export type GroupSchedule = Pick<Group, 'planId' | 'startDate'>;

/**
 * Returns the unstored fast that the group's days count from. It starts at midnight in the
 * viewer's `timeZone`. Null when this version of the app lacks `planId`.
 */
export function buildGroupFast(
  {planId, startDate}: GroupSchedule,
  timeZone: string,
): Fast | null {
  const plan = findPlan(planId);
  if (!plan) return null;
  const startAt = toTimestamp(startDate, '00:00', timeZone);
  return buildFast('group', startAt, {planId: plan.id, timeZone});
}

/**
 * Returns whether `fast` has yet to start, with another plan or date than `groupFast`.
 * Once the group has started, a later date is the member's own choice.
 */
export function isOffGroupSchedule(
  fast: Fast,
  groupFast: Fast,
  now: number,
  timeZone: string,
): boolean {
  const isOtherDate =
    toLocalDate(fast.startAt, timeZone) !==
    toLocalDate(groupFast.startAt, timeZone);
  return (
    fast.startAt > now &&
    (fast.planId !== groupFast.planId ||
      (isOtherDate && groupFast.startAt > now))
  );
}

export function getLastDate(plan: FastPlan, startDate: LocalDate): LocalDate {
  return plan.id === 'lent'
    ? getLentDates(startDate).holySaturday
    : addLocalDays(startDate, plan.durationDays - 1);
}

/** Returns Ash Wednesday for Lent, and otherwise `chosenDate`. */
export function getStartDate(
  plan: FastPlan,
  chosenDate: LocalDate,
  today: LocalDate,
): LocalDate {
  return plan.id === 'lent' ? getLentDates(today).ashWednesday : chosenDate;
}

export function findStartDateError(
  plan: FastPlan,
  startDate: LocalDate,
  today: LocalDate,
): 'startTooEarly' | 'startTooLate' | null {
  // The server counts from the UTC date, which can be one day behind `today`.
  if (countDaysBetween(today, startDate) >= MAX_START_DAYS_AHEAD) {
    return 'startTooLate';
  }
  return getLastDate(plan, startDate) < today ? 'startTooEarly' : null;
}

/** Returns the groups whose fast has not finished, earliest start first, then the rest, latest first. */
export function partitionGroups<Item extends GroupSchedule>(
  groups: readonly Item[],
  today: LocalDate,
): {currentGroups: Item[]; finishedGroups: Item[]} {
  const isFinished = ({planId, startDate}: Item) => {
    const plan = findPlan(planId);
    return plan !== undefined && getLastDate(plan, startDate) < today;
  };
  const sortedGroups = [...groups].sort((first, second) =>
    countDaysBetween(second.startDate, first.startDate),
  );
  return {
    currentGroups: sortedGroups.filter(group => !isFinished(group)),
    finishedGroups: sortedGroups.filter(isFinished).reverse(),
  };
}

/** Returns the group whose fast is running or next, or else one that has just finished. */
export function findHomeGroup<Item extends GroupSchedule>(
  groups: readonly Item[],
  today: LocalDate,
): Item | undefined {
  const cutoffDate = addLocalDays(today, -FINISHED_GROUP_DAY_COUNT);
  return (
    partitionGroups(groups, today).currentGroups[0] ??
    partitionGroups(groups, cutoffDate).currentGroups.at(-1)
  );
}
