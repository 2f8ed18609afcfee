import type {SqlReader, SqlWriter} from '@/lib/database/types';

import {mergeFasts, type SkippedFast} from './mergeFasts';
import {listChangedRows} from './mergeRows';
import {readTables, type TableName, type TableRow, type Tables} from './tables';
import {upsertTables} from './writeTables';

export interface MergePlan {
  /** The rows to insert or update. */
  changes: Tables;
  skippedFasts: SkippedFast[];
  /** Check-ins whose fast is skipped or missing. */
  skippedCheckInCount: number;
  /** Whether the import adds an open fast that the phone did not have. */
  hasNewOpenFast: boolean;
}

/** Works out what an import of `imported` would change, without writing. */
export async function planMerge(
  database: SqlReader,
  imported: Tables,
  now: number,
): Promise<MergePlan> {
  const stored = await readTables(database);
  const {changedFasts, skippedFasts} = mergeFasts(
    stored.fasts,
    imported.fasts,
    now,
  );
  const fastIds = new Set([...stored.fasts, ...changedFasts].map(({id}) => id));
  const checkIns = imported.checkIns.filter(({fastId}) => fastIds.has(fastId));
  const storedOpenFast = stored.fasts.find(({status}) => status === 'active');
  const entryTimes = new Map(
    stored.journalEntries.map(({id, updatedAt}) => [id, updatedAt]),
  );
  // The editor opens a draft in place of its entry, so an outdated one would hide newer text.
  const drafts = imported.journalDrafts.filter(
    ({id, updatedAt}) => updatedAt >= (entryTimes.get(id) ?? 0),
  );

  function unlinkMissingFast<Row extends {fastId: string | null}>(
    row: Row,
  ): Row {
    return row.fastId === null || fastIds.has(row.fastId)
      ? row
      : {...row, fastId: null};
  }

  function listChanges<Name extends TableName>(
    name: Name,
    rows: TableRow<Name>[] = imported[name],
  ) {
    return listChangedRows(name, stored[name], rows);
  }

  return {
    changes: {
      fasts: changedFasts,
      checkIns: listChanges('checkIns', checkIns),
      journalEntries: listChanges('journalEntries').map(unlinkMissingFast),
      journalDrafts: listChanges('journalDrafts', drafts).map(
        unlinkMissingFast,
      ),
      chapterReads: listChanges('chapterReads'),
      highlights: listChanges('highlights'),
      bookmarks: listChanges('bookmarks'),
      readingPlanProgress: listChanges('readingPlanProgress'),
      articleReads: listChanges('articleReads'),
    },
    skippedFasts,
    skippedCheckInCount: imported.checkIns.length - checkIns.length,
    hasNewOpenFast: changedFasts.some(
      ({id, status}) => status === 'active' && id !== storedOpenFast?.id,
    ),
  };
}

export async function mergeTables(
  transaction: SqlWriter,
  imported: Tables,
  now: number,
): Promise<MergePlan> {
  const plan = await planMerge(transaction, imported, now);
  await upsertTables(transaction, plan.changes);
  return plan;
}
