import type {SqlReader, SqlWriter} from '@/lib/database/types';

import type {JournalDraft} from './entry';
import {EXISTING_FAST_ID_SQL, parseRow, type StoredRow} from './rows';

/** Returns every draft, most recently changed first. */
export async function listJournalDrafts(
  database: SqlReader,
): Promise<JournalDraft[]> {
  const rows = await database.getAll<StoredRow<JournalDraft>>(
    'SELECT * FROM journalDrafts ORDER BY updatedAt DESC, id',
  );
  return rows.map(parseRow);
}

export async function findJournalDraft(
  database: SqlReader,
  id: string,
): Promise<JournalDraft | null> {
  const row = await database.getFirst<StoredRow<JournalDraft>>(
    'SELECT * FROM journalDrafts WHERE id = ?',
    [id],
  );
  return row && parseRow(row);
}

/** Inserts `draft`, or replaces the draft with its `id`. */
export async function upsertJournalDraft(
  transaction: SqlWriter,
  draft: JournalDraft,
): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO journalDrafts
       (id, type, promptId, fastId, verseRefs, updatedAt, title, body)
     VALUES (?, ?, ?, ${EXISTING_FAST_ID_SQL}, ?, ?, ?, ?)`,
    [
      draft.id,
      draft.type,
      draft.promptId,
      draft.fastId,
      JSON.stringify(draft.verseRefs),
      draft.updatedAt,
      draft.title,
      draft.body,
    ],
  );
}

export async function deleteJournalDraft(
  transaction: SqlWriter,
  id: string,
): Promise<void> {
  await transaction.run('DELETE FROM journalDrafts WHERE id = ?', [id]);
}
