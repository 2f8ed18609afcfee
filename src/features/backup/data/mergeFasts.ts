import {
  fromFastRow,
  toFastRow,
  type FastRow,
} from '@/features/fasting/data/rows';
import {deriveFastFields} from '@/features/fasting/derivedFields';

import {listChangedRows} from './mergeRows';

export interface SkippedFast {
  fast: FastRow;
  reason: 'overlap' | 'secondOpenFast';
}

/** Recomputes the totals, and completes an open fast whose planned end has passed. */
function normalizeFast(row: FastRow, now: number): FastRow {
  const fast = deriveFastFields(fromFastRow(row));
  if (fast.endedAt !== null || fast.plannedEndAt > now) return toFastRow(fast);
  // `updatedAt` stays, so that a later export with the real end replaces this one.
  return toFastRow(
    deriveFastFields({
      ...fast,
      endedAt: fast.plannedEndAt,
      isCompletionSeen: true,
    }),
  );
}

/** The open fast is the only one that the server hears of, and a file is not consent to that. */
function resetSharing(fast: FastRow, storedFast: FastRow | undefined): FastRow {
  if (fast.status !== 'active') return fast;
  if (storedFast?.status !== 'active') {
    return {
      ...fast,
      userId: null,
      groupId: null,
      isShared: 0,
      feedMessage: null,
    };
  }
  const {userId, groupId, isShared, feedMessage} = storedFast;
  return {...fast, userId, groupId, isShared, feedMessage};
}

function getEndAt(fast: FastRow): number {
  return fast.endedAt ?? fast.plannedEndAt;
}

function findConflict(
  fast: FastRow,
  otherFasts: Iterable<FastRow>,
): SkippedFast['reason'] | null {
  for (const otherFast of otherFasts) {
    if (otherFast.id === fast.id) continue;
    if (fast.status === 'active' && otherFast.status === 'active')
      return 'secondOpenFast';
    if (
      fast.startAt < getEndAt(otherFast) &&
      otherFast.startAt < getEndAt(fast)
    )
      return 'overlap';
  }
  return null;
}

/**
 * Skips an imported fast that would overlap another or be a second open one. Writing
 * `changedFasts` in order never makes two fasts open at once.
 */
export function mergeFasts(
  storedFasts: FastRow[],
  importedFasts: FastRow[],
  now: number,
) {
  const fastsById = new Map(storedFasts.map(fast => [fast.id, fast]));
  let pendingFasts = listChangedRows(
    'fasts',
    storedFasts,
    importedFasts.map(fast =>
      resetSharing(normalizeFast(fast, now), fastsById.get(fast.id)),
    ),
  );
  const changedFasts: FastRow[] = [];

  // Ending or moving one fast can resolve the conflict of an earlier one, so repeat until none does.
  while (true) {
    const skippedFasts: SkippedFast[] = [];
    for (const fast of pendingFasts) {
      const reason = findConflict(fast, fastsById.values());
      if (reason) {
        skippedFasts.push({fast, reason});
      } else {
        fastsById.set(fast.id, fast);
        changedFasts.push(fast);
      }
    }
    if (skippedFasts.length === pendingFasts.length)
      return {changedFasts, skippedFasts};
    pendingFasts = skippedFasts.map(({fast}) => fast);
  }
}
