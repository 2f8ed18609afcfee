import type {PlanId} from '@/content/plans/types';
import type {SqlParams, SqlReader} from '@/lib/database/types';

import type {CheckIn, Fast} from '../types';
import {fromFastRow, type FastRow} from './rows';

async function findFirstFast(
  database: SqlReader,
  clauses: string,
  params?: SqlParams,
): Promise<Fast | null> {
  const row = await database.getFirst<FastRow>(
    `SELECT * FROM fasts ${clauses} LIMIT 1`,
    params,
  );
  return row && fromFastRow(row);
}

export function findFast(database: SqlReader, id: string) {
  return findFirstFast(database, 'WHERE id = ?', [id]);
}

export function findOpenFast(database: SqlReader) {
  return findFirstFast(database, "WHERE status = 'active'");
}

export function findLastEndedFast(database: SqlReader) {
  return findFirstFast(
    database,
    'WHERE endedAt IS NOT NULL ORDER BY endedAt DESC',
  );
}

/** Returns the open fast, or else the one that ended last. One statement, because Home's hero waits for it. */
export function findLatestFast(database: SqlReader) {
  return findFirstFast(
    database,
    `WHERE id = coalesce(
       (SELECT id FROM fasts WHERE status = 'active'),
       (SELECT id FROM fasts WHERE endedAt IS NOT NULL ORDER BY endedAt DESC LIMIT 1)
     )`,
  );
}

/** Returns the latest ended fast of the plan that has an intention or a reflection. */
export function findLastAnnotatedFast(database: SqlReader, planId: PlanId) {
  return findFirstFast(
    database,
    `WHERE planId = ? AND status != 'active' AND (intention != '' OR reflection != '')
     ORDER BY startAt DESC`,
    [planId],
  );
}

/** Returns the last-starting other fast that overlaps `fast`. An open fast extends to its planned end. */
export function findOverlappingFast(database: SqlReader, fast: Fast) {
  return findFirstFast(
    database,
    `WHERE id != ? AND startAt < ? AND coalesce(endedAt, plannedEndAt) > ?
     ORDER BY startAt DESC`,
    [fast.id, fast.endedAt ?? fast.plannedEndAt, fast.startAt],
  );
}

/** Returns the newest check-in first. */
export function listCheckIns(database: SqlReader, fastId: string) {
  return database.getAll<CheckIn>(
    'SELECT * FROM checkIns WHERE fastId = ? ORDER BY at DESC, rowid DESC',
    [fastId],
  );
}

export function findLentFastEndingAfter(
  database: SqlReader,
  timestamp: number,
) {
  return findFirstFast(database, "WHERE planId = 'lent' AND plannedEndAt > ?", [
    timestamp,
  ]);
}
