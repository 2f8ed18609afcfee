import {buildSearchText} from '@/features/journal/data/searchIndex';
import type {SqlValue, SqlWriter} from '@/lib/database/types';

import {
  TABLE_COLUMNS,
  TABLE_NAMES,
  UNEXPORTED_TABLE_NAMES,
  type TableName,
  type Tables,
} from './tables';

/** Each statement is a native call. 500 rows of the widest table stay under SQLite's 32,766 parameters. */
const BATCH_ROW_COUNT = 500;

type SqlRow = Record<string, SqlValue>;

async function upsertRows(
  transaction: SqlWriter,
  name: TableName,
  rows: SqlRow[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = columns.map(column => `${column} = excluded.${column}`);
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    const batch = rows.slice(index, index + BATCH_ROW_COUNT);
    // INSERT OR REPLACE would delete a replaced fast's check-ins.
    await transaction.run(
      `INSERT INTO ${name} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (${TABLE_COLUMNS[name].keyColumns.join(', ')})
       DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap(row => columns.map(column => row[column] ?? null)),
    );
  }
}

/** Inserts or updates every row, in order. Column names come from the rows, so parse them first. */
export async function upsertTables(
  transaction: SqlWriter,
  tables: Tables,
): Promise<void> {
  const sqlTables: Record<TableName, SqlRow[]> = {
    ...tables,
    journalEntries: tables.journalEntries.map(entry => ({
      ...entry,
      verseRefs: JSON.stringify(entry.verseRefs),
      searchText: buildSearchText(entry),
    })),
    journalDrafts: tables.journalDrafts.map(draft => ({
      ...draft,
      verseRefs: JSON.stringify(draft.verseRefs),
    })),
  };
  for (const name of TABLE_NAMES) {
    await upsertRows(transaction, name, sqlTables[name]);
  }
}

export async function deleteAllRows(transaction: SqlWriter): Promise<void> {
  // In reverse, no deletion has to cascade, and the journal's trigger finds no word to update.
  for (const name of [...TABLE_NAMES, ...UNEXPORTED_TABLE_NAMES].reverse()) {
    await transaction.run(`DELETE FROM ${name}`);
  }
}
