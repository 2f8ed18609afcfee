import type {SqlReader} from '@/lib/database/types';

/** Returns the number of distinct read chapters by book id. A book without reads has no entry. */
export async function countReadChapters(
  database: SqlReader,
): Promise<Record<string, number>> {
  const rows = await database.getAll<{book: string; readCount: number}>(
    'SELECT book, count(DISTINCT chapter) AS readCount FROM chapterReads GROUP BY book',
  );
  return Object.fromEntries(rows.map(row => [row.book, row.readCount]));
}
