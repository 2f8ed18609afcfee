import {randomUUID} from 'expo-crypto';

import type {SqlWriter} from '@/lib/database/types';
import {MINUTE_MS} from '@contracts/time';

import {deriveFastFields} from '../derivedFields';
import {
  buildFast,
  buildOpenFast,
  canPauseFast,
  findStartRefusalReason,
  moveFastBounds,
  type FastOptions,
} from '../fastRules';
import {MIN_START_AT} from '../limits';
import type {CheckIn, EndAnswer, Fast} from '../types';
import {findFast, findOpenFast, findOverlappingFast} from './fastQueries';
import {FastRefusal} from './FastRefusal';
import {saveCheckIn, saveFast} from './rows';

async function requireFast(transaction: SqlWriter, id: string): Promise<Fast> {
  const fast = await findFast(transaction, id);
  if (!fast) throw new FastRefusal('notFound');
  return fast;
}

async function storeFast(
  transaction: SqlWriter,
  fast: Fast,
  now: number,
): Promise<Fast> {
  const updatedAt = Math.max(now, fast.updatedAt + 1);
  const storedFast = deriveFastFields({...fast, updatedAt});
  await saveFast(transaction, storedFast);
  return storedFast;
}

/** Stores `fast` with the given bounds, or throws the FastRefusal that they violate. */
async function storeWithBounds(
  transaction: SqlWriter,
  fast: Fast,
  {startAt, endedAt}: Pick<Fast, 'startAt' | 'endedAt'>,
  now: number,
): Promise<Fast> {
  if (startAt < MIN_START_AT) throw new FastRefusal('startBeforeMinimum');
  let movedFast = moveFastBounds(fast, startAt, endedAt);
  if (
    startAt < (fast.seasonStartAt ?? 0) ||
    startAt >= movedFast.plannedEndAt
  ) {
    throw new FastRefusal('outsideSeason');
  }
  if (endedAt === null) {
    const reason = findStartRefusalReason(movedFast, now);
    if (reason) throw new FastRefusal(reason);
  } else {
    if (endedAt <= startAt) throw new FastRefusal('endBeforeStart');
    if (endedAt > now) throw new FastRefusal('endInFuture');
    // Pickers omit seconds, so the minute of the planned end means the planned end.
    if (movedFast.plannedEndAt - endedAt < MINUTE_MS) {
      movedFast = moveFastBounds(fast, startAt, movedFast.plannedEndAt);
    }
  }

  const otherFast = await findOverlappingFast(transaction, movedFast);
  if (!otherFast) return storeFast(transaction, movedFast, now);
  // Likewise, the minute in which another fast ended means its end.
  if (otherFast.endedAt !== null && otherFast.endedAt - startAt < MINUTE_MS) {
    const bounds = {startAt: otherFast.endedAt, endedAt};
    return storeWithBounds(transaction, fast, bounds, now);
  }
  throw new FastRefusal('overlap', otherFast.id);
}

/** Completes the open fast if its planned end has passed. */
export async function settleElapsedFast(
  transaction: SqlWriter,
  now: number,
): Promise<void> {
  const fast = await findOpenFast(transaction);
  if (fast && fast.plannedEndAt <= now) {
    await storeFast(transaction, {...fast, endedAt: fast.plannedEndAt}, now);
  }
}

/** `startAt` defaults to `now`. */
export async function startFast(
  transaction: SqlWriter,
  input: FastOptions & {startAt?: number},
  now: number,
): Promise<Fast> {
  await settleElapsedFast(transaction, now);
  const openFast = await findOpenFast(transaction);
  if (openFast) throw new FastRefusal('alreadyOpen', openFast.id);

  const fast = buildOpenFast(randomUUID(), input.startAt ?? now, input);
  return storeWithBounds(transaction, fast, fast, now);
}

/** An `endedAt` after the planned end is stored as the planned end. */
export async function addPastFast(
  transaction: SqlWriter,
  input: FastOptions & {startAt: number; endedAt: number},
  now: number,
): Promise<Fast> {
  const fast = buildFast(randomUUID(), input.startAt, input);
  return storeWithBounds(
    transaction,
    {...fast, isCompletionSeen: true},
    input,
    now,
  );
}

/** An omitted bound stays as it is. Giving an open fast an `endedAt` ends it. */
export async function correctFast(
  transaction: SqlWriter,
  input: {id: string; startAt?: number; endedAt?: number},
  now: number,
): Promise<Fast> {
  await settleElapsedFast(transaction, now);
  const fast = await requireFast(transaction, input.id);
  const startAt = input.startAt ?? fast.startAt;
  const endedAt = input.endedAt ?? fast.endedAt;
  return storeWithBounds(
    transaction,
    {...fast, isCompletionSeen: endedAt !== null},
    {startAt, endedAt},
    now,
  );
}

export async function pauseFast(
  transaction: SqlWriter,
  id: string,
  now: number,
): Promise<Fast> {
  const fast = await requireFast(transaction, id);
  if (!canPauseFast(fast, now)) throw new FastRefusal('pauseUnavailable');
  const pauseStartTimes = [...fast.pauseStartTimes, now];
  return storeFast(transaction, {...fast, pauseStartTimes}, now);
}

/** A fast that has already ended keeps its `endedAt`. The caller shows the completion screen. */
export async function endFast(
  transaction: SqlWriter,
  {id, endAnswer}: {id: string; endAnswer: EndAnswer},
  now: number,
): Promise<Fast> {
  const fast = await requireFast(transaction, id);
  const endedAt = fast.endedAt ?? now;
  if (endedAt < fast.startAt) throw new FastRefusal('notStarted');
  return storeFast(
    transaction,
    {...fast, endedAt, endAnswer, isCompletionSeen: true},
    now,
  );
}

/** Also deletes the fast's check-ins, and clears `fastId` on journal entries. */
export async function deleteFast(
  transaction: SqlWriter,
  id: string,
): Promise<void> {
  await transaction.run('DELETE FROM fasts WHERE id = ?', [id]);
}

/** Deletes a fast that has not started. */
export async function cancelFast(
  transaction: SqlWriter,
  id: string,
  now: number,
): Promise<void> {
  const fast = await requireFast(transaction, id);
  if (fast.endedAt !== null || fast.startAt <= now) {
    throw new FastRefusal('alreadyStarted');
  }
  await deleteFast(transaction, id);
}

type FastChanges = Partial<
  Pick<
    Fast,
    | 'reflection'
    | 'isCompletionSeen'
    | 'groupId'
    | 'userId'
    | 'isShared'
    | 'feedMessage'
  >
>;

/** Changes fields that have no effect on the fast's timing. */
export async function updateFast(
  transaction: SqlWriter,
  {id, ...changes}: {id: string} & FastChanges,
  now: number,
): Promise<Fast> {
  const fast = await requireFast(transaction, id);
  return storeFast(transaction, {...fast, ...changes}, now);
}

type CheckInInput = Pick<CheckIn, 'fastId' | 'mood' | 'note'> & {
  /** A repeated `id` updates that check-in. */
  id?: string;
};

/** A fast that ended while the user was typing takes the check-in at its end. */
export async function addCheckIn(
  transaction: SqlWriter,
  {id = randomUUID(), fastId, mood, note}: CheckInInput,
  now: number,
): Promise<CheckIn> {
  const fast = await requireFast(transaction, fastId);
  if (now < fast.startAt) throw new FastRefusal('notStarted');
  const at = Math.min(now, fast.endedAt ?? fast.plannedEndAt);
  const checkIn = {id, fastId, at, mood, note, updatedAt: now};
  await saveCheckIn(transaction, checkIn);
  // The new `updatedAt` tells observers of the fast, such as the feed, to refresh.
  await storeFast(transaction, fast, now);
  return checkIn;
}
