import {z} from 'zod';

import {chapterReadRowSchema} from '@/features/bible/habit/chapterReads';
import {
  bookmarkSchema,
  highlightSchema,
} from '@/features/bible/marks/markSchemas';
import {checkInRowSchema, fastRowSchema} from '@/features/fasting/data/rows';
import {listJournalDrafts} from '@/features/journal/data/draftRepository';
import {
  journalDraftSchema,
  journalEntrySchema,
} from '@/features/journal/data/entry';
import {listJournalEntries} from '@/features/journal/data/entryRepository';
import {articleReadSchema} from '@/features/learn/articleReadRepository';
import {readingPlanProgressRowSchema} from '@/features/reading-plans/progressRepository';
import type {SqlReader} from '@/lib/database/types';

/** The user's tables. A table follows those that it references. */
export const tablesSchema = z.object({
  fasts: z.array(fastRowSchema),
  checkIns: z.array(checkInRowSchema),
  journalEntries: z.array(journalEntrySchema),
  journalDrafts: z.array(journalDraftSchema),
  chapterReads: z.array(chapterReadRowSchema),
  highlights: z.array(highlightSchema),
  bookmarks: z.array(bookmarkSchema),
  readingPlanProgress: z.array(readingPlanProgressRowSchema),
  articleReads: z.array(articleReadSchema),
});

export type Tables = z.infer<typeof tablesSchema>;
export type TableName = keyof Tables;
export type TableRow<Name extends TableName> = Tables[Name][number];
export type RowCounts = Record<TableName, number>;

export const TABLE_NAMES = tablesSchema.keyof().options;

/** A copy of the server's data, and the search index that triggers derive from the journal. */
export const UNEXPORTED_TABLE_NAMES = ['serverCache', 'journalWords'];

interface TableColumns<Row> {
  keyColumns: (keyof Row)[];
  /** Text that an export holds only when the user asks for it. */
  privateColumns: (keyof Row)[];
}

export const TABLE_COLUMNS: {
  [Name in TableName]: TableColumns<TableRow<Name>>;
} = {
  fasts: {
    keyColumns: ['id'],
    privateColumns: ['intention', 'nonFoodSubject', 'reflection'],
  },
  checkIns: {keyColumns: ['id'], privateColumns: ['note']},
  // The journal's rows are private as a whole.
  journalEntries: {keyColumns: ['id'], privateColumns: []},
  journalDrafts: {keyColumns: ['id'], privateColumns: []},
  chapterReads: {
    keyColumns: ['localDate', 'book', 'chapter'],
    privateColumns: [],
  },
  highlights: {keyColumns: ['book', 'chapter', 'verse'], privateColumns: []},
  bookmarks: {keyColumns: ['id'], privateColumns: ['note']},
  readingPlanProgress: {keyColumns: ['planId'], privateColumns: []},
  articleReads: {keyColumns: ['articleId'], privateColumns: []},
};

/** Pass a transaction for a consistent snapshot. */
export async function readTables(database: SqlReader): Promise<Tables> {
  // rowid orders check-ins that share a timestamp, so an import must insert in the same order.
  const listRows = <Name extends TableName>(name: Name) =>
    database.getAll<TableRow<Name>>(`SELECT * FROM ${name} ORDER BY rowid`);
  return {
    fasts: await listRows('fasts'),
    checkIns: await listRows('checkIns'),
    journalEntries: await listJournalEntries(database),
    journalDrafts: await listJournalDrafts(database),
    chapterReads: await listRows('chapterReads'),
    highlights: await listRows('highlights'),
    bookmarks: await listRows('bookmarks'),
    readingPlanProgress: await listRows('readingPlanProgress'),
    articleReads: await listRows('articleReads'),
  };
}

export async function countStoredRows(database: SqlReader): Promise<RowCounts> {
  const columns = TABLE_NAMES.map(
    name => `(SELECT count(*) FROM ${name}) AS ${name}`,
  );
  const rowCounts = await database.getFirst<RowCounts>(
    `SELECT ${columns.join(', ')}`,
  );
  if (!rowCounts) throw new Error('A SELECT without FROM must return one row');
  return rowCounts;
}

export function countRows(tables: Tables): number {
  return TABLE_NAMES.reduce((total, name) => total + tables[name].length, 0);
}

function clearPrivateColumns<Name extends TableName>(
  name: Name,
  rows: TableRow<Name>[],
): TableRow<Name>[] {
  return rows.map(row => {
    // A null `nonFoodSubject` marks a fast from food, so null stays null.
    const columns = TABLE_COLUMNS[name].privateColumns.filter(
      column => row[column] !== null,
    );
    return {...row, ...Object.fromEntries(columns.map(column => [column, '']))};
  });
}

export function removePrivateText(tables: Tables): Tables {
  return {
    ...tables,
    fasts: clearPrivateColumns('fasts', tables.fasts),
    checkIns: clearPrivateColumns('checkIns', tables.checkIns),
    bookmarks: clearPrivateColumns('bookmarks', tables.bookmarks),
    journalEntries: [],
    journalDrafts: [],
  };
}
