import {fromFastRow, type FastRow} from '@/features/fasting/data/rows';
import type {JournalEntry} from '@/features/journal/data/entry';
import {findJournalEntry} from '@/features/journal/data/entryRepository';
import type {SqlReader} from '@/lib/database/types';
import {BOOKS, type BookId, type Testament} from '@/lib/scripture/books';

import {getTypicalDayMoods, type DayMood} from '../mood';

/** Bounds the check-ins that the typical mood reads, and keeps it recent. */
const MAX_MOOD_FAST_COUNT = 50;

interface ChapterCounts {
  readCount: number;
  chapterCount: number;
}

export type BibleCoverage = Record<Testament | 'whole', ChapterCounts> & {
  finishedBookCount: number;
};

export interface AnsweredPrayers {
  count: number;
  latestEntry: JournalEntry;
}

interface TypicalMood {
  fastCount: number;
  dayMoods: DayMood[];
}

/** A chapter counts once, however often and in whichever translation it was read. */
async function loadBibleCoverage(database: SqlReader): Promise<BibleCoverage> {
  const rows = await database.getAll<{book: BookId; readCount: number}>(
    'SELECT book, count(DISTINCT chapter) AS readCount FROM chapterReads GROUP BY book',
  );
  const readCounts = new Map(rows.map(row => [row.book, row.readCount]));
  const books = BOOKS.map(book => ({
    ...book,
    readCount: readCounts.get(book.id) ?? 0,
  }));

  function sumChapters(counts: ChapterCounts[]): ChapterCounts {
    return {
      readCount: counts.reduce((sum, book) => sum + book.readCount, 0),
      chapterCount: counts.reduce((sum, book) => sum + book.chapterCount, 0),
    };
  }
  return {
    whole: sumChapters(books),
    old: sumChapters(books.filter(book => book.testament === 'old')),
    new: sumChapters(books.filter(book => book.testament === 'new')),
    finishedBookCount: books.filter(
      book => book.readCount === book.chapterCount,
    ).length,
  };
}

async function loadAnsweredPrayers(
  database: SqlReader,
): Promise<AnsweredPrayers | null> {
  // Beside max(), SQLite takes the bare column `id` from the row that holds the maximum.
  const row = await database.getFirst<{id: string | null; count: number}>(
    "SELECT id, max(answeredAt), count(*) AS count FROM journalEntries WHERE type = 'answered'",
  );
  if (!row?.id) return null;
  const latestEntry = await findJournalEntry(database, row.id);
  return latestEntry && {count: row.count, latestEntry};
}

async function loadTypicalMood(database: SqlReader): Promise<TypicalMood> {
  const rows = await database.getAll<FastRow & {checkInsJson: string}>(
    `SELECT *, (
       SELECT json_group_array(json_object('at', at, 'mood', mood)) FROM checkIns WHERE fastId = fasts.id
     ) AS checkInsJson
     FROM fasts WHERE EXISTS (SELECT 1 FROM checkIns WHERE fastId = fasts.id)
     ORDER BY startAt DESC LIMIT ?`,
    [MAX_MOOD_FAST_COUNT],
  );
  const fasts = rows.map(({checkInsJson, ...row}) => ({
    fast: fromFastRow(row),
    checkIns: JSON.parse(checkInsJson),
  }));
  return {fastCount: fasts.length, dayMoods: getTypicalDayMoods(fasts)};
}

/** Returns the time of the earliest fast, read or entry, or null when there is none. */
async function loadFirstActivityAt(database: SqlReader) {
  const row = await database.getFirst<{firstAt: number | null}>(
    `SELECT min(at) AS firstAt FROM (
       SELECT min(startAt) AS at FROM fasts
       UNION ALL SELECT min(readAt) FROM chapterReads
       UNION ALL SELECT min(createdAt) FROM journalEntries
     )`,
  );
  return row?.firstAt ?? null;
}

/** Loads the figures of Growth that do not depend on the chosen year. */
export async function loadOverview(database: SqlReader) {
  return {
    firstActivityAt: await loadFirstActivityAt(database),
    bibleCoverage: await loadBibleCoverage(database),
    answeredPrayers: await loadAnsweredPrayers(database),
    typicalMood: await loadTypicalMood(database),
  };
}

export type Overview = Awaited<ReturnType<typeof loadOverview>>;
