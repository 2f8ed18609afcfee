import {z} from 'zod';

import {READING_PLANS, type ReadingPlan} from '@/content/readingPlans';
import {loadLastReadTimes} from '@/features/bible/habit/chapterReads';
import type {SqlReader, SqlWriter} from '@/lib/database/types';
import {epochMsSchema} from '@contracts/time';

import {
  getPlanProgress,
  type PlanProgress,
  type StoredProgress,
} from './progress';

const MAX_DAY_COUNT = 366;
const doneDaysSchema = z
  .array(z.int().min(1).max(MAX_DAY_COUNT))
  .max(MAX_DAY_COUNT);

function isDoneDaysJson(json: string): boolean {
  try {
    return doneDaysSchema.safeParse(JSON.parse(json)).success;
  } catch {
    return false;
  }
}

export const readingPlanProgressRowSchema = z.object({
  planId: z.string().min(1).max(64),
  startedAt: epochMsSchema,
  /** A JSON array of day numbers. */
  doneDays: z.string().refine(isDoneDaysJson),
  updatedAt: epochMsSchema,
});

type ProgressRow = z.infer<typeof readingPlanProgressRowSchema>;

export async function loadPlanProgress(
  database: SqlReader,
  plan: ReadingPlan,
): Promise<PlanProgress> {
  const row = await database.getFirst<ProgressRow>(
    'SELECT * FROM readingPlanProgress WHERE planId = ?',
    [plan.id],
  );
  if (!row) {
    return getPlanProgress(plan, undefined, new Map());
  }
  const stored: StoredProgress = {
    ...row,
    doneDays: doneDaysSchema.parse(JSON.parse(row.doneDays)),
  };
  const lastReadTimes = await loadLastReadTimes(database, plan.days.flat());
  return getPlanProgress(plan, stored, lastReadTimes);
}

/** Returns every plan, most recently active first, then in the order of READING_PLANS. */
export async function listPlanProgress(
  database: SqlReader,
): Promise<PlanProgress[]> {
  const progressList = await Promise.all(
    READING_PLANS.map(plan => loadPlanProgress(database, plan)),
  );
  return progressList.sort(
    (first, second) => second.lastActiveAt - first.lastActiveAt,
  );
}

/** Keeps the progress of a plan that is already started. */
export async function startPlan(
  transaction: SqlWriter,
  plan: ReadingPlan,
  now: number,
): Promise<void> {
  await transaction.run(
    `INSERT OR IGNORE INTO readingPlanProgress (planId, startedAt, doneDays, updatedAt)
     VALUES (?, ?, '[]', ?)`,
    [plan.id, now, now],
  );
}

export async function stopPlan(
  transaction: SqlWriter,
  plan: ReadingPlan,
): Promise<void> {
  await transaction.run('DELETE FROM readingPlanProgress WHERE planId = ?', [
    plan.id,
  ]);
}

export async function restartPlan(
  transaction: SqlWriter,
  plan: ReadingPlan,
  now: number,
): Promise<void> {
  await stopPlan(transaction, plan);
  await startPlan(transaction, plan, now);
}

export interface DayChange {
  plan: ReadingPlan;
  day: number;
  isDone: boolean;
}

/** Starts the plan if needed. Also stores the days that reading finished, since `updatedAt` moves past their reads. */
export async function setDayDone(
  transaction: SqlWriter,
  {plan, day, isDone}: DayChange,
  now: number,
): Promise<void> {
  await startPlan(transaction, plan, now);
  const {doneDays} = await loadPlanProgress(transaction, plan);
  const otherDays = doneDays.filter(doneDay => doneDay !== day);
  await transaction.run(
    'UPDATE readingPlanProgress SET doneDays = ?, updatedAt = ? WHERE planId = ?',
    [JSON.stringify(isDone ? [...otherDays, day] : otherDays), now, plan.id],
  );
}
