import type {SqlReader, SqlValue, SqlWriter} from '@/lib/database/types';

import {
  deleteJournalDraft,
  findJournalDraft,
  upsertJournalDraft,
} from './draftRepository';
import type {
  EntryContent,
  EntryType,
  JournalDraft,
  JournalEntry,
} from './entry';
import {EXISTING_FAST_ID_SQL, parseRow, type StoredRow} from './rows';
import {
  buildSearchText,
  findSearchRange,
  splitSearchTerms,
} from './searchIndex';

const ENTRY_COLUMNS =
  'id, type, promptId, fastId, verseRefs, answeredAt, createdAt, updatedAt, title, answerNote, body';

export interface EntryFilter {
  /** Each whitespace-separated term must occur in the entry, as literal text. */
  searchText?: string;
  type?: EntryType | null;
  fastId?: string | null;
}

export type EntryCursor = Pick<JournalEntry, 'createdAt' | 'id'>;

interface EntryQuery extends EntryFilter {
  /** The last entry of the previous page. */
  cursor?: EntryCursor | null;
  limit?: number;
}

const NO_LIMIT = -1;

/** Returns the matching entries, newest first. Without `query` it returns them all. */
export async function listJournalEntries(
  database: SqlReader,
  {searchText = '', type, fastId, cursor, limit = NO_LIMIT}: EntryQuery = {},
): Promise<JournalEntry[]> {
  const conditions = ['TRUE'];
  const params: SqlValue[] = [];
  function addCondition(sql: string, ...values: SqlValue[]) {
    conditions.push(sql);
    params.push(...values);
  }

  if (type) {
    addCondition('type = ?', type);
  }
  if (fastId) {
    addCondition('fastId = ?', fastId);
  }
  if (cursor) {
    addCondition('(createdAt, id) < (?, ?)', cursor.createdAt, cursor.id);
  }
  const terms = splitSearchTerms(searchText);
  if (terms.length > 0) {
    const range = await findSearchRange(database, terms);
    if (!range) {
      return [];
    }
    addCondition(
      'createdAt BETWEEN ? AND ?',
      range.minCreatedAt,
      range.maxCreatedAt,
    );
    // instr has no wildcards, and one JSON parameter holds any number of terms.
    addCondition(
      'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(searchText, value) = 0)',
      JSON.stringify(terms),
    );
  }

  const rows = await database.getAll<StoredRow<JournalEntry>>(
    `SELECT ${ENTRY_COLUMNS} FROM journalEntries WHERE ${conditions.join(' AND ')}
     ORDER BY createdAt DESC, id DESC LIMIT ?`,
    [...params, limit],
  );
  return rows.map(parseRow);
}

export async function findJournalEntry(
  database: SqlReader,
  id: string,
): Promise<JournalEntry | null> {
  const row = await database.getFirst<StoredRow<JournalEntry>>(
    `SELECT ${ENTRY_COLUMNS} FROM journalEntries WHERE id = ?`,
    [id],
  );
  return row && parseRow(row);
}

/** Inserts `entry`, or replaces the entry with its `id`, and derives its `searchText`. */
export async function upsertJournalEntry(
  transaction: SqlWriter,
  entry: JournalEntry,
): Promise<void> {
  // INSERT OR REPLACE would skip the trigger that removes the old words from journalWords.
  await transaction.run('DELETE FROM journalEntries WHERE id = ?', [entry.id]);
  await transaction.run(
    `INSERT INTO journalEntries (${ENTRY_COLUMNS}, searchText)
     VALUES (?, ?, ?, ${EXISTING_FAST_ID_SQL}, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      entry.id,
      entry.type,
      entry.promptId,
      entry.fastId,
      JSON.stringify(entry.verseRefs),
      entry.answeredAt,
      entry.createdAt,
      entry.updatedAt,
      entry.title,
      entry.answerNote,
      entry.body,
      buildSearchText(entry),
    ],
  );
}

/** Creates or updates the entry `id` with the editor's `content`, and deletes its draft. */
export async function saveEntryContent(
  transaction: SqlWriter,
  {id, content}: {id: string; content: EntryContent},
  now: number,
): Promise<void> {
  const storedEntry = await findJournalEntry(transaction, id);
  await upsertJournalEntry(transaction, {
    ...content,
    id,
    answeredAt:
      content.type === 'answered' ? (storedEntry?.answeredAt ?? now) : null,
    answerNote: storedEntry?.answerNote ?? '',
    createdAt: storedEntry?.createdAt ?? now,
    updatedAt: now,
  });
  await deleteJournalDraft(transaction, id);
}

/** Marks the entry `id` answered, or with a null `answeredAt` makes it a prayer again. */
export async function saveEntryAnswer(
  transaction: SqlWriter,
  {
    id,
    answeredAt,
    answerNote,
  }: Pick<JournalEntry, 'id' | 'answeredAt' | 'answerNote'>,
  now: number,
): Promise<void> {
  const storedEntry = await findJournalEntry(transaction, id);
  if (!storedEntry) {
    throw new Error(`id must identify a journal entry, received ${id}`);
  }
  const type = answeredAt === null ? 'prayer' : 'answered';
  await upsertJournalEntry(transaction, {
    ...storedEntry,
    type,
    answeredAt,
    answerNote,
    updatedAt: now,
  });
  // Otherwise saving an older draft of this entry would revert the type.
  await transaction.run('UPDATE journalDrafts SET type = ? WHERE id = ?', [
    type,
    id,
  ]);
}

/** The records that share one id. Either can be missing. */
export interface EntryRecords {
  entry: JournalEntry | null;
  draft: JournalDraft | null;
}

export async function findEntryRecords(
  database: SqlReader,
  id: string,
): Promise<EntryRecords> {
  return {
    entry: await findJournalEntry(database, id),
    draft: await findJournalDraft(database, id),
  };
}

/** Deletes the entry `id` and its draft, and returns them for `restoreEntryRecords`. */
export async function deleteEntryRecords(
  transaction: SqlWriter,
  id: string,
): Promise<EntryRecords> {
  const records = await findEntryRecords(transaction, id);
  await transaction.run('DELETE FROM journalEntries WHERE id = ?', [id]);
  await deleteJournalDraft(transaction, id);
  return records;
}

export async function restoreEntryRecords(
  transaction: SqlWriter,
  {entry, draft}: EntryRecords,
): Promise<void> {
  if (entry) {
    await upsertJournalEntry(transaction, entry);
  }
  if (draft) {
    await upsertJournalDraft(transaction, draft);
  }
}
