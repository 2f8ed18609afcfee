import {z} from 'zod';

import {FAST_PLANS} from '@/content/plans/catalog';
import type {SqlWriter} from '@/lib/database/types';
import {isKnownTimeZone} from '@/lib/dates/timeZone';
import {intervalSchema} from '@contracts/fastingIntervals';
import {POST_MESSAGE_LIMITS} from '@contracts/feed';
import {idSchema} from '@contracts/identifiers';
import {createTextSchema} from '@contracts/text';
import {epochMsSchema} from '@contracts/time';

import {
  CHECK_IN_NOTE_LIMITS,
  INTENTION_LIMITS,
  MAX_PAUSE_COUNT,
  NON_FOOD_SUBJECT_LIMITS,
  REFLECTION_LIMITS,
} from '../limits';
import {MOODS, type CheckIn, type Fast} from '../types';

export const localTimeSchema = z.iso.time({precision: -1});
const flagSchema = z.literal([0, 1]);

/** Accepts a string that holds JSON matching `schema`, and leaves it a string. */
function createJsonColumnSchema(schema: z.ZodType) {
  return z.string().refine(json => {
    try {
      return schema.safeParse(JSON.parse(json)).success;
    } catch {
      return false;
    }
  });
}

export const fastRowSchema = z
  .object({
    id: idSchema,
    userId: idSchema.nullable(),
    planId: z.enum(FAST_PLANS.map(plan => plan.id)),
    groupId: idSchema.nullable(),
    startAt: epochMsSchema,
    seasonStartAt: epochMsSchema.nullable(),
    durationDays: z.int(),
    pauseStartTimes: createJsonColumnSchema(
      z.array(epochMsSchema).max(MAX_PAUSE_COUNT),
    ),
    restIntervals: createJsonColumnSchema(z.array(intervalSchema).max(6)),
    plannedEndAt: epochMsSchema,
    timeZone: z.string().refine(isKnownTimeZone),
    eatingWindowStart: localTimeSchema.nullable(),
    eatingWindowEnd: localTimeSchema.nullable(),
    intention: createTextSchema(INTENTION_LIMITS),
    nonFoodSubject: createTextSchema(NON_FOOD_SUBJECT_LIMITS).nullable(),
    status: z.enum(['active', 'completed', 'ended_early']),
    endedAt: epochMsSchema.nullable(),
    endAnswer: z.enum(['completed', 'ended_early']).nullable(),
    fastingMs: z.int().nonnegative(),
    unpausedMs: z.int().nonnegative(),
    reflection: createTextSchema(REFLECTION_LIMITS),
    isCompletionSeen: flagSchema,
    isShared: flagSchema,
    feedMessage: createTextSchema(POST_MESSAGE_LIMITS).nullable(),
    updatedAt: epochMsSchema,
  })
  .refine(row => (row.endedAt === null) === (row.status === 'active'), {
    path: ['endedAt'],
    error: 'endedAt must be null exactly when status is "active"',
  })
  .refine(row => row.endedAt === null || row.endedAt >= row.startAt, {
    path: ['endedAt'],
    error: 'endedAt must be >= startAt',
  })
  .refine(
    ({planId, durationDays}) =>
      FAST_PLANS.some(
        plan => plan.id === planId && plan.durationDays === durationDays,
      ),
    {path: ['durationDays'], error: 'durationDays must match the plan'},
  );
export type FastRow = z.infer<typeof fastRowSchema>;

export const checkInRowSchema = z.object({
  id: idSchema,
  fastId: idSchema,
  at: epochMsSchema,
  mood: z.literal(MOODS),
  note: createTextSchema(CHECK_IN_NOTE_LIMITS),
  updatedAt: epochMsSchema,
});

export function fromFastRow(row: FastRow): Fast {
  const {eatingWindowStart: start, eatingWindowEnd: end, ...fields} = row;
  return {
    ...fields,
    pauseStartTimes: JSON.parse(row.pauseStartTimes),
    restIntervals: JSON.parse(row.restIntervals),
    eatingWindow: start && end ? {start, end} : null,
    isCompletionSeen: row.isCompletionSeen === 1,
    isShared: row.isShared === 1,
  };
}

export function toFastRow({eatingWindow, ...fast}: Fast): FastRow {
  return {
    ...fast,
    pauseStartTimes: JSON.stringify(fast.pauseStartTimes),
    restIntervals: JSON.stringify(fast.restIntervals),
    eatingWindowStart: eatingWindow?.start ?? null,
    eatingWindowEnd: eatingWindow?.end ?? null,
    isCompletionSeen: fast.isCompletionSeen ? 1 : 0,
    isShared: fast.isShared ? 1 : 0,
  };
}

// INSERT OR REPLACE would delete the old row, and with it the rows that reference it.
async function upsertRow(
  transaction: SqlWriter,
  table: 'fasts' | 'checkIns',
  row: FastRow | CheckIn,
): Promise<void> {
  const columns = Object.keys(row);
  const assignments = columns.map(column => `${column} = excluded.${column}`);
  await transaction.run(
    `INSERT INTO ${table} (${columns.join(', ')})
     VALUES (${columns.map(() => '?').join(', ')})
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}

/** Inserts or updates the row. It checks the row's schema and no rule between fasts. */
export function saveFast(transaction: SqlWriter, fast: Fast): Promise<void> {
  return upsertRow(transaction, 'fasts', fastRowSchema.parse(toFastRow(fast)));
}

export function saveCheckIn(
  transaction: SqlWriter,
  checkIn: CheckIn,
): Promise<void> {
  return upsertRow(transaction, 'checkIns', checkInRowSchema.parse(checkIn));
}
