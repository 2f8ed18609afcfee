import {BOOKS, getBook, type VerseReference} from './books';
import type {Passage} from './passage';

const BOOK_FACTOR = 1_000_000;
const CHAPTER_FACTOR = 1_000;

/** Returns the integer key of a verse (John 3:16 is 43003016), which sorts in canonical order. */
export function encodeVerseId({book, chapter, verse}: VerseReference): number {
  return getBook(book).number * BOOK_FACTOR + chapter * CHAPTER_FACTOR + verse;
}

export function decodeVerseId(verseId: number): VerseReference {
  const book = BOOKS[Math.floor(verseId / BOOK_FACTOR) - 1];
  if (!book) {
    throw new Error(
      `verseId must encode a book number from 1 to 66, received ${verseId}`,
    );
  }
  return {
    book: book.id,
    chapter: Math.floor((verseId % BOOK_FACTOR) / CHAPTER_FACTOR),
    verse: verseId % CHAPTER_FACTOR,
  };
}

/** Returns the inclusive bounds of the verse ids in `passage`. */
export function getVerseIdRange(passage: Passage): [number, number] {
  const {book, startChapter, startVerse, endChapter, endVerse} = passage;
  return [
    encodeVerseId({book, chapter: startChapter, verse: startVerse ?? 0}),
    encodeVerseId({
      book,
      chapter: endChapter,
      verse: endVerse ?? CHAPTER_FACTOR - 1,
    }),
  ];
}
