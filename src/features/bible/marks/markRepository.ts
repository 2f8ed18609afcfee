import type {SqlReader, SqlWriter} from '@/lib/database/types';
import type {ChapterReference} from '@/lib/scripture/books';

import {serializeChapter} from '../text/verseRanges';
import type {Bookmark, Highlight, HighlightColor} from './markSchemas';

export interface ChapterMarks {
  highlights: Highlight[];
  bookmarks: Bookmark[];
}

/** Consecutive verses that were highlighted together. */
export interface HighlightGroup extends ChapterReference {
  verses: number[];
  color: HighlightColor;
  createdAt: number;
}

interface HighlightChange extends ChapterReference {
  verses: readonly number[];
  /** Null removes the highlights. */
  color: HighlightColor | null;
  createdAt?: number;
}

export async function loadChapterMarks(
  database: SqlReader,
  reference: ChapterReference,
): Promise<ChapterMarks> {
  const osis = serializeChapter(reference);
  const [highlights, bookmarks] = await Promise.all([
    database.getAll<Highlight>(
      'SELECT * FROM highlights WHERE book = ? AND chapter = ?',
      [reference.book, reference.chapter],
    ),
    // "/" follows "." in ASCII, so the bounds select the prefix through the index.
    database.getAll<Bookmark>(
      'SELECT * FROM bookmarks WHERE reference > ? AND reference < ?',
      [`${osis}.`, `${osis}/`],
    ),
  ]);
  return {highlights, bookmarks};
}

export async function saveHighlights(
  transaction: SqlWriter,
  {book, chapter, verses, color, createdAt}: HighlightChange,
  now: number,
): Promise<void> {
  const versesJson = JSON.stringify(verses);
  if (color === null) {
    await transaction.run(
      'DELETE FROM highlights WHERE book = ? AND chapter = ? AND verse IN (SELECT value FROM json_each(?))',
      [book, chapter, versesJson],
    );
    return;
  }
  await transaction.run(
    `INSERT OR REPLACE INTO highlights (book, chapter, verse, color, createdAt, updatedAt)
     SELECT ?, ?, value, ?, ?, ? FROM json_each(?)`,
    [book, chapter, color, createdAt ?? now, now, versesJson],
  );
}

/** Returns the groups newest first. */
export async function listHighlightGroups(
  database: SqlReader,
): Promise<HighlightGroup[]> {
  const highlights = await database.getAll<Highlight>(
    'SELECT * FROM highlights ORDER BY createdAt DESC, book, chapter, verse',
  );
  const groups: HighlightGroup[] = [];
  for (const {book, chapter, verse, color, createdAt} of highlights) {
    const group = groups.at(-1);
    const isContinuation =
      group?.createdAt === createdAt &&
      group.book === book &&
      group.chapter === chapter &&
      group.color === color &&
      group.verses.at(-1) === verse - 1;
    if (isContinuation) group.verses.push(verse);
    else groups.push({book, chapter, verses: [verse], color, createdAt});
  }
  return groups;
}

export function listBookmarks(database: SqlReader): Promise<Bookmark[]> {
  return database.getAll<Bookmark>(
    'SELECT * FROM bookmarks ORDER BY createdAt DESC, id',
  );
}

/** Inserts the bookmark, or updates the note of the one with its `id`. */
export async function saveBookmark(
  transaction: SqlWriter,
  {
    id,
    reference,
    note,
    createdAt,
  }: Pick<Bookmark, 'id' | 'reference' | 'note'> & {createdAt?: number},
  now: number,
): Promise<void> {
  await transaction.run(
    `INSERT INTO bookmarks (id, reference, note, createdAt, updatedAt) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET note = excluded.note, updatedAt = excluded.updatedAt`,
    [id, reference, note, createdAt ?? now, now],
  );
}

export async function deleteBookmark(
  transaction: SqlWriter,
  bookmarkId: string,
): Promise<void> {
  await transaction.run('DELETE FROM bookmarks WHERE id = ?', [bookmarkId]);
}
