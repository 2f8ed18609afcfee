import type {Fast} from '@/features/fasting/types';
import type {SqlReader} from '@/lib/database/types';

export type FastChoice = Pick<Fast, 'id' | 'planId' | 'startAt'>;

/** `linked` keeps only the fasts that have an entry. */
export type FastScope = 'all' | 'linked';

/** Returns the latest `limit` fasts in `scope`, newest first. */
export function listFastChoices(
  database: SqlReader,
  scope: FastScope,
  limit: number,
): Promise<FastChoice[]> {
  return database.getAll<FastChoice>(
    `SELECT id, planId, startAt FROM fasts
     WHERE ? = 'all' OR EXISTS (SELECT 1 FROM journalEntries WHERE fastId = fasts.id)
     ORDER BY startAt DESC LIMIT ?`,
    [scope, limit],
  );
}
