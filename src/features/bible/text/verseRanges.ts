import type {ChapterReference} from '@/lib/scripture/books';
import {
  formatReference,
  serializePassage,
  type Passage,
} from '@/lib/scripture/passage';

/** Inclusive verse numbers within one chapter. */
export interface VerseRange {
  startVerse: number;
  endVerse: number;
}

export function serializeChapter({book, chapter}: ChapterReference): string {
  return `${book}.${chapter}`;
}

export function formatChapter(chapter: ChapterReference): string {
  return formatReference(serializeChapter(chapter));
}

/** Returns `formatChapter` without the number, such as "Psalm". */
export function getChapterBookName(chapter: ChapterReference): string {
  return formatChapter(chapter).replace(/ \d+$/, '');
}

/** Returns the OSIS string of the smallest range that holds all of `verses`. */
export function serializeVerses(
  {book, chapter}: ChapterReference,
  verses: readonly number[],
): string {
  return serializePassage({
    book,
    startChapter: chapter,
    startVerse: Math.min(...verses),
    endChapter: chapter,
    endVerse: Math.max(...verses),
  });
}

/** Splits `verses` into ascending ranges of consecutive numbers. */
export function groupVerseRanges(verses: readonly number[]): VerseRange[] {
  const ranges: VerseRange[] = [];
  for (const verse of [...verses].sort((first, second) => first - second)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endVerse === verse - 1) lastRange.endVerse = verse;
    else ranges.push({startVerse: verse, endVerse: verse});
  }
  return ranges;
}

/** Returns a label such as "Matthew 6:16–18, 21". */
export function formatVerses(
  chapter: ChapterReference,
  verses: readonly number[],
): string {
  const rangeLabels = groupVerseRanges(verses).map(({startVerse, endVerse}) =>
    startVerse === endVerse ? startVerse : `${startVerse}–${endVerse}`,
  );
  return `${formatChapter(chapter)}:${rangeLabels.join(', ')}`;
}

export function isInRange(range: VerseRange | null, verse: number): boolean {
  return range !== null && verse >= range.startVerse && verse <= range.endVerse;
}

/** Returns the verses of `passage` in a chapter, or null if it names none there. */
export function getRangeInChapter(
  passage: Passage,
  {book, chapter}: ChapterReference,
): VerseRange | null {
  const {startChapter, startVerse, endChapter, endVerse} = passage;
  if (startVerse === null || endVerse === null) return null;
  if (book !== passage.book || chapter < startChapter || chapter > endChapter)
    return null;
  return {
    startVerse: chapter === startChapter ? startVerse : 1,
    endVerse: chapter === endChapter ? endVerse : Infinity,
  };
}
