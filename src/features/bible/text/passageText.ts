import type {SqlReader} from '@/lib/database/types';
import type {VerseReference} from '@/lib/scripture/books';
import type {Passage} from '@/lib/scripture/passage';

import {selectVerseRows} from './verseRows';

export interface Verse extends VerseReference {
  /** Plain text without notes or titles. Empty if the translation omits the verse. */
  text: string;
  footnotes: string[];
}

/** Returns the verses of `passage` that the translation numbers, in order. */
export async function loadPassageVerses(
  database: SqlReader,
  passage: Passage,
): Promise<Verse[]> {
  const rows = await selectVerseRows(database, passage);
  return rows.map(({chapter, verse, text, layout}) => ({
    book: passage.book,
    chapter,
    verse,
    text,
    footnotes: layout.flatMap(mark => (mark[1] === 'note' ? [mark[2]] : [])),
  }));
}

/** Returns the plain text of `passage`, or an empty string if the translation has none of it. */
export async function loadPassageText(
  database: SqlReader,
  passage: Passage,
): Promise<string> {
  const rows = await selectVerseRows(database, passage);
  return rows
    .map(row => row.text)
    .filter(Boolean)
    .join(' ');
}

/** Returns one verse with its footnotes, or null if the translation has no such verse number. */
export async function loadVerse(
  database: SqlReader,
  {book, chapter, verse}: VerseReference,
): Promise<Verse | null> {
  const verses = await loadPassageVerses(database, {
    book,
    startChapter: chapter,
    startVerse: verse,
    endChapter: chapter,
    endVerse: verse,
  });
  return verses[0] ?? null;
}
