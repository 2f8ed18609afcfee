export type Testament = 'old' | 'new';

const TESTAMENT_BY_SECTION = {
  law: 'old',
  history: 'old',
  wisdom: 'old',
  prophets: 'old',
  /** The four Gospels and Acts. */
  gospels: 'new',
  letters: 'new',
  revelation: 'new',
} as const satisfies Record<string, Testament>;

export type BookSection = keyof typeof TESTAMENT_BY_SECTION;

const BOOK_ROWS = [
  ['Gen', 'Genesis', 50, 'law'],
  ['Exod', 'Exodus', 40, 'law'],
  ['Lev', 'Leviticus', 27, 'law'],
  ['Num', 'Numbers', 36, 'law'],
  ['Deut', 'Deuteronomy', 34, 'law'],
  ['Josh', 'Joshua', 24, 'history'],
  ['Judg', 'Judges', 21, 'history'],
  ['Ruth', 'Ruth', 4, 'history'],
  ['1Sam', '1 Samuel', 31, 'history'],
  ['2Sam', '2 Samuel', 24, 'history'],
  ['1Kgs', '1 Kings', 22, 'history'],
  ['2Kgs', '2 Kings', 25, 'history'],
  ['1Chr', '1 Chronicles', 29, 'history'],
  ['2Chr', '2 Chronicles', 36, 'history'],
  ['Ezra', 'Ezra', 10, 'history'],
  ['Neh', 'Nehemiah', 13, 'history'],
  ['Esth', 'Esther', 10, 'history'],
  ['Job', 'Job', 42, 'wisdom'],
  ['Ps', 'Psalms', 150, 'wisdom'],
  ['Prov', 'Proverbs', 31, 'wisdom'],
  ['Eccl', 'Ecclesiastes', 12, 'wisdom'],
  ['Song', 'Song of Solomon', 8, 'wisdom'],
  ['Isa', 'Isaiah', 66, 'prophets'],
  ['Jer', 'Jeremiah', 52, 'prophets'],
  ['Lam', 'Lamentations', 5, 'prophets'],
  ['Ezek', 'Ezekiel', 48, 'prophets'],
  ['Dan', 'Daniel', 12, 'prophets'],
  ['Hos', 'Hosea', 14, 'prophets'],
  ['Joel', 'Joel', 3, 'prophets'],
  ['Amos', 'Amos', 9, 'prophets'],
  ['Obad', 'Obadiah', 1, 'prophets'],
  ['Jonah', 'Jonah', 4, 'prophets'],
  ['Mic', 'Micah', 7, 'prophets'],
  ['Nah', 'Nahum', 3, 'prophets'],
  ['Hab', 'Habakkuk', 3, 'prophets'],
  ['Zeph', 'Zephaniah', 3, 'prophets'],
  ['Hag', 'Haggai', 2, 'prophets'],
  ['Zech', 'Zechariah', 14, 'prophets'],
  ['Mal', 'Malachi', 4, 'prophets'],
  ['Matt', 'Matthew', 28, 'gospels'],
  ['Mark', 'Mark', 16, 'gospels'],
  ['Luke', 'Luke', 24, 'gospels'],
  ['John', 'John', 21, 'gospels'],
  ['Acts', 'Acts', 28, 'gospels'],
  ['Rom', 'Romans', 16, 'letters'],
  ['1Cor', '1 Corinthians', 16, 'letters'],
  ['2Cor', '2 Corinthians', 13, 'letters'],
  ['Gal', 'Galatians', 6, 'letters'],
  ['Eph', 'Ephesians', 6, 'letters'],
  ['Phil', 'Philippians', 4, 'letters'],
  ['Col', 'Colossians', 4, 'letters'],
  ['1Thess', '1 Thessalonians', 5, 'letters'],
  ['2Thess', '2 Thessalonians', 3, 'letters'],
  ['1Tim', '1 Timothy', 6, 'letters'],
  ['2Tim', '2 Timothy', 4, 'letters'],
  ['Titus', 'Titus', 3, 'letters'],
  ['Phlm', 'Philemon', 1, 'letters'],
  ['Heb', 'Hebrews', 13, 'letters'],
  ['Jas', 'James', 5, 'letters'],
  ['1Pet', '1 Peter', 5, 'letters'],
  ['2Pet', '2 Peter', 3, 'letters'],
  ['1John', '1 John', 5, 'letters'],
  ['2John', '2 John', 1, 'letters'],
  ['3John', '3 John', 1, 'letters'],
  ['Jude', 'Jude', 1, 'letters'],
  ['Rev', 'Revelation', 22, 'revelation'],
] as const;

/** The OSIS id of one of the 66 books. */
export type BookId = (typeof BOOK_ROWS)[number][0];

export interface Book {
  id: BookId;
  /** Position in canonical order, from 1 (Genesis) to 66 (Revelation). */
  number: number;
  name: string;
  testament: Testament;
  section: BookSection;
  chapterCount: number;
}

export interface ChapterReference {
  book: BookId;
  chapter: number;
}

export interface VerseReference extends ChapterReference {
  verse: number;
}

/** The books in canonical order. */
export const BOOKS: readonly Book[] = BOOK_ROWS.map(
  ([id, name, chapterCount, section], index) => ({
    id,
    number: index + 1,
    name,
    testament: TESTAMENT_BY_SECTION[section],
    section,
    chapterCount,
  }),
);

const BOOKS_BY_ID = new Map<string, Book>(BOOKS.map(book => [book.id, book]));

export function isBookId(value: string): value is BookId {
  return BOOKS_BY_ID.has(value);
}

export function getBook(id: BookId): Book {
  const book = BOOKS_BY_ID.get(id);
  if (!book) throw new Error(`id must be an OSIS book id, received ${id}`);
  return book;
}

/** Returns the following chapter, across books, or null after Revelation 22. */
export function getNextChapter({
  book,
  chapter,
}: ChapterReference): ChapterReference | null {
  const {number, chapterCount} = getBook(book);
  if (chapter < chapterCount) return {book, chapter: chapter + 1};
  const nextBook = BOOKS.find(candidate => candidate.number === number + 1);
  return nextBook ? {book: nextBook.id, chapter: 1} : null;
}

/** Returns the preceding chapter, across books, or null before Genesis 1. */
export function getPreviousChapter({
  book,
  chapter,
}: ChapterReference): ChapterReference | null {
  if (chapter > 1) return {book, chapter: chapter - 1};
  const {number} = getBook(book);
  const previousBook = BOOKS.find(candidate => candidate.number === number - 1);
  return previousBook
    ? {book: previousBook.id, chapter: previousBook.chapterCount}
    : null;
}
