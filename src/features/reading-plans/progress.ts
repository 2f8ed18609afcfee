import type {ReadingPlan} from '@/content/readingPlans';

/** Days are numbered from 1. */
export interface StoredProgress {
  planId: string;
  startedAt: number;
  doneDays: number[];
  updatedAt: number;
}

export interface PlanProgress {
  plan: ReadingPlan;
  isStarted: boolean;
  doneDays: number[];
  /** The first day that is not done, or null when the plan is finished. */
  currentDay: number | null;
  /** The OSIS chapters that were read since the plan started. */
  readChapters: string[];
  /** The time of the latest change or read. */
  lastActiveAt: number;
}

/**
 * A day is done if it is stored as done, or if all its chapters were read since `startedAt` and
 * one of them after `updatedAt`. The second condition lets a day that was unchecked stay unchecked.
 */
export function getPlanProgress(
  plan: ReadingPlan,
  stored: StoredProgress | undefined,
  lastReadTimes: ReadonlyMap<string, number>,
): PlanProgress {
  if (!stored) {
    return {
      plan,
      isStarted: false,
      doneDays: [],
      currentDay: 1,
      readChapters: [],
      lastActiveAt: 0,
    };
  }
  const {startedAt, updatedAt} = stored;
  const storedDays = new Set(stored.doneDays);
  const getReadAt = (chapter: string) => lastReadTimes.get(chapter) ?? 0;
  const isRead = (chapter: string) => getReadAt(chapter) > startedAt;
  const doneFlags = plan.days.map(
    (chapters, index) =>
      storedDays.has(index + 1) ||
      (chapters.every(isRead) &&
        chapters.some(chapter => getReadAt(chapter) > updatedAt)),
  );
  const readChapters = plan.days.flat().filter(isRead);
  return {
    plan,
    isStarted: true,
    doneDays: doneFlags.flatMap((isDone, index) => (isDone ? [index + 1] : [])),
    currentDay: doneFlags.includes(false) ? doneFlags.indexOf(false) + 1 : null,
    readChapters,
    lastActiveAt: Math.max(updatedAt, ...readChapters.map(getReadAt)),
  };
}

export function getDayChapters(plan: ReadingPlan, day: number): string[] {
  return plan.days[day - 1] ?? [];
}

/** Returns the first unread chapter of `day`, or its first chapter if all are read. */
export function getChapterToRead(
  {plan, readChapters}: PlanProgress,
  day: number,
): string {
  const chapters = getDayChapters(plan, day);
  const chapter =
    chapters.find(candidate => !readChapters.includes(candidate)) ??
    chapters[0];
  if (!chapter) {
    throw new RangeError(
      `day must be from 1 to ${plan.days.length}, received ${day}`,
    );
  }
  return chapter;
}

export type PlanStatus = 'inProgress' | 'notStarted' | 'finished';

export function getPlanStatus(progress: PlanProgress): PlanStatus {
  if (!progress.isStarted) {
    return 'notStarted';
  }
  return progress.currentDay === null ? 'finished' : 'inProgress';
}
