import {getBook, isBookId, type BookId, type ChapterReference} from './books';

/** An inclusive range within one book. The verses are both null for whole chapters, or both set. */
export interface Passage {
  book: BookId;
  startChapter: number;
  startVerse: number | null;
  endChapter: number;
  endVerse: number | null;
}

const ENDPOINT_PATTERN = /^(\w+)\.([1-9]\d{0,2})(?:\.([1-9]\d{0,2}))?$/;

function parseEndpoint(osis: string) {
  const [, book, chapter, verse] = ENDPOINT_PATTERN.exec(osis) ?? [];
  if (!book || !isBookId(book)) return null;
  if (Number(chapter) > getBook(book).chapterCount) return null;
  return {book, chapter: Number(chapter), verse: verse ? Number(verse) : null};
}

/**
 * Parses `Dan.3`, `Dan.1-Dan.3`, `Dan.10.2` or `Dan.10.2-Dan.10.3`; returns null for any other form.
 * Verse numbers have no upper bound here, because verse counts differ between translations.
 */
export function parsePassage(osis: string): Passage | null {
  const endpoints = osis.split('-').map(parseEndpoint);
  const [start, end = start] = endpoints;
  if (!start || !end || endpoints.length > 2) return null;
  if (start.book !== end.book) return null;
  if ((start.verse === null) !== (end.verse === null)) return null;

  const order =
    end.chapter - start.chapter || (end.verse ?? 0) - (start.verse ?? 0);
  if (order < 0) return null;
  return {
    book: start.book,
    startChapter: start.chapter,
    startVerse: start.verse,
    endChapter: end.chapter,
    endVerse: end.verse,
  };
}

function joinChapterAndVerse(
  chapter: number,
  verse: number | null,
  separator: string,
): string {
  return verse === null ? `${chapter}` : `${chapter}${separator}${verse}`;
}

/** Returns the OSIS string that `parsePassage` reads back as `passage`. */
export function serializePassage(passage: Passage): string {
  const start = `${passage.book}.${joinChapterAndVerse(passage.startChapter, passage.startVerse, '.')}`;
  const end = `${passage.book}.${joinChapterAndVerse(passage.endChapter, passage.endVerse, '.')}`;
  return start === end ? start : `${start}-${end}`;
}

/** Returns a label such as "Daniel 10:2–3" or "Psalm 23". An invalid `osis` is returned unchanged. */
export function formatReference(osis: string): string {
  const passage = parsePassage(osis);
  if (!passage) return osis;

  const {book, startChapter, startVerse, endChapter, endVerse} = passage;
  const isSingleChapter = startChapter === endChapter;
  const name = book === 'Ps' && isSingleChapter ? 'Psalm' : getBook(book).name;
  const start = `${name} ${joinChapterAndVerse(startChapter, startVerse, ':')}`;
  if (!isSingleChapter) {
    return `${start}–${joinChapterAndVerse(endChapter, endVerse, ':')}`;
  }
  return startVerse === endVerse ? start : `${start}–${endVerse}`;
}

/** Returns every chapter that `passage` overlaps, in order. */
export function listPassageChapters({
  book,
  startChapter,
  endChapter,
}: Passage): ChapterReference[] {
  return Array.from({length: endChapter - startChapter + 1}, (_, index) => ({
    book,
    chapter: startChapter + index,
  }));
}
