import type {Highlight} from '@/features/bible/marks/markSchemas';
import {findFast, listCheckIns} from '@/features/fasting/data/fastQueries';
import type {CheckIn, Fast} from '@/features/fasting/types';
import type {JournalEntry} from '@/features/journal/data/entry';
import {parseRow, type StoredRow} from '@/features/journal/data/rows';
import type {SqlReader} from '@/lib/database/types';
import type {ChapterReference} from '@/lib/scripture/books';

/** The records of one fast. Each list is oldest first. */
export interface FastStory {
  fast: Fast;
  checkIns: CheckIn[];
  chapterReads: (ChapterReference & {readAt: number})[];
  /** Linked to the fast, or written during it and linked to none. */
  entries: JournalEntry[];
  highlights: Highlight[];
}

export async function loadFastStory(
  database: SqlReader,
  fastId: string,
): Promise<FastStory | null> {
  const fast = await findFast(database, fastId);
  if (!fast) return null;

  const bounds = [fast.startAt, fast.endedAt ?? fast.plannedEndAt];
  const [checkIns, chapterReads, entryRows, highlights] = await Promise.all([
    listCheckIns(database, fastId),
    database.getAll<FastStory['chapterReads'][number]>(
      'SELECT book, chapter, readAt FROM chapterReads WHERE readAt BETWEEN ? AND ? ORDER BY readAt',
      bounds,
    ),
    database.getAll<StoredRow<JournalEntry>>(
      `SELECT * FROM journalEntries
       WHERE fastId = ? OR (fastId IS NULL AND createdAt BETWEEN ? AND ?) ORDER BY createdAt`,
      [fastId, ...bounds],
    ),
    database.getAll<Highlight>(
      'SELECT * FROM highlights WHERE createdAt BETWEEN ? AND ? ORDER BY createdAt, verse',
      bounds,
    ),
  ]);
  return {
    fast,
    checkIns: checkIns.reverse(),
    chapterReads,
    entries: entryRows.map(parseRow),
    highlights,
  };
}
