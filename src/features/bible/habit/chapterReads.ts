import {z} from 'zod';

import type {SqlReader, SqlWriter} from '@/lib/database/types';
import {addLocalDays, toLocalDate, type LocalDate} from '@/lib/dates/localDate';
import {
  BOOKS,
  getBook,
  type BookId,
  type ChapterReference,
} from '@/lib/scripture/books';
import {epochMsSchema} from '@contracts/time';

import {translationIdSchema} from '../translations/translation';

export const chapterReadRowSchema = z
  .object({
    localDate: z.iso.date(),
    book: z.enum(BOOKS.map(({id}) => id)),
    chapter: z.int().positive(),
    translation: translationIdSchema,
    readAt: epochMsSchema,
    updatedAt: epochMsSchema,
  })
  .refine(({book, chapter}) => chapter <= getBook(book).chapterCount, {
    path: ['chapter'],
  });

export interface ChapterRead extends ChapterReference {
  /** The id of the translation. */
  translation: string;
}

/** Stores the date in `timeZone`, so that a later change of zone does not move the read. */
export async function saveChapterRead(
  transaction: SqlWriter,
  {book, chapter, translation}: ChapterRead,
  now: number,
  timeZone: string,
): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO chapterReads (localDate, book, chapter, translation, readAt, updatedAt)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [toLocalDate(now, timeZone), book, chapter, translation, now, now],
  );
}

export async function listReadChapters(
  database: SqlReader,
  book: BookId,
): Promise<number[]> {
  const rows = await database.getAll<{chapter: number}>(
    'SELECT DISTINCT chapter FROM chapterReads WHERE book = ? ORDER BY chapter',
    [book],
  );
  return rows.map(row => row.chapter);
}

export interface ReadingDay {
  localDate: LocalDate;
  chapterCount: number;
}

export function listReadingDays(database: SqlReader): Promise<ReadingDay[]> {
  return database.getAll<ReadingDay>(
    'SELECT localDate, count(*) AS chapterCount FROM chapterReads GROUP BY localDate',
  );
}

/** Returns the `current` of `calculateReadingStreak`, with one index lookup per day of the streak. */
export async function loadCurrentStreak(
  database: SqlReader,
  today: LocalDate,
): Promise<number> {
  const row = await database.getFirst<{dayCount: number}>(
    `WITH RECURSIVE streak (streakDate) AS (
       SELECT max(localDate) FROM chapterReads WHERE localDate BETWEEN ? AND ?
       UNION ALL
       SELECT date(streakDate, '-1 day') FROM streak
       WHERE EXISTS (SELECT 1 FROM chapterReads WHERE localDate = date(streakDate, '-1 day'))
     )
     SELECT count(streakDate) AS dayCount FROM streak`,
    [addLocalDays(today, -1), addLocalDays(today, 1)],
  );
  return row?.dayCount ?? 0;
}

/** Returns the time of the latest read of each OSIS chapter in `references` that has one. */
export async function loadLastReadTimes(
  database: SqlReader,
  references: readonly string[],
): Promise<Map<string, number>> {
  const rows = await database.getAll<{reference: string; readAt: number}>(
    `SELECT value AS reference, (
       SELECT max(readAt) FROM chapterReads
       WHERE book = substr(value, 1, instr(value, '.') - 1)
         AND chapter = CAST(substr(value, instr(value, '.') + 1) AS INTEGER)
     ) AS readAt
     FROM json_each(?) WHERE readAt IS NOT NULL`,
    [JSON.stringify(references)],
  );
  return new Map(rows.map(row => [row.reference, row.readAt]));
}
