import {getBook} from '@/lib/scripture/books';
import {
  formatReference,
  parsePassage,
  type Passage,
} from '@/lib/scripture/passage';
import {getVerseIdRange} from '@/lib/scripture/verseId';
import {normalizeSearchText} from '@/lib/text/normalize';

import {findReferenceError, parseOsisReference} from '../reference';

export interface SearchableMark {
  /** An OSIS string. */
  reference: string;
  note?: string;
}

/** The plain text of passages, by OSIS string. */
export type VerseTexts = ReadonlyMap<string, string>;

interface IndexEntry {
  passage: Passage | null;
  /** The reference and the verses. */
  passageText: string;
  noteText: string;
}

/** A formatted range has an en dash, and a typed one a hyphen. */
function normalizeText(text: string): string {
  return normalizeSearchText(text).replaceAll('–', '-');
}

function createIndexEntry(
  {reference, note = ''}: SearchableMark,
  verseText = '',
): IndexEntry {
  const passage = parsePassage(reference);
  // The formatted reference says "Psalm", and the book's name is "Psalms".
  const bookName = passage ? getBook(passage.book).name : '';
  return {
    passage,
    passageText: normalizeText(
      `${formatReference(reference)} ${bookName} ${verseText}`,
    ),
    noteText: normalizeText(note),
  };
}

function hasOverlap(first: Passage, second: Passage): boolean {
  const [firstStartId, firstEndId] = getVerseIdRange(first);
  const [secondStartId, secondEndId] = getVerseIdRange(second);
  return firstStartId <= secondEndId && secondStartId <= firstEndId;
}

function createPredicate(searchText: string): (entry: IndexEntry) => boolean {
  const text = normalizeText(searchText);
  const typedPassage = parsePassage(parseOsisReference(text) ?? '');
  if (typedPassage) {
    // As separate words, "John 3" would also match John 13 and 1 John 1:3.
    return ({passage, noteText}) =>
      (passage !== null && hasOverlap(passage, typedPassage)) ||
      noteText.includes(text);
  }
  const error = findReferenceError(text);
  const typedBook = error?.reason === 'chapterMissing' ? error.book : null;
  const words = text.split(' ');
  return ({passage, passageText, noteText}) =>
    passage?.book === typedBook ||
    words.every(word => passageText.includes(word) || noteText.includes(word));
}

/**
 * Returns a function that filters `marks`, in their order. A reference such as "ps 23" matches the
 * marks that overlap it. Other text matches when each word is in the reference, verses or note.
 */
export function createMarkSearch<Mark extends SearchableMark>(
  marks: readonly Mark[],
  verseTexts: VerseTexts | undefined,
): (searchText: string) => readonly Mark[] {
  let index: {mark: Mark; entry: IndexEntry}[] | undefined;
  return searchText => {
    if (searchText.trim() === '') return marks;
    // Built by the first search, so that opening the list does not pay for it.
    index ??= marks.map(mark => ({
      mark,
      entry: createIndexEntry(mark, verseTexts?.get(mark.reference)),
    }));
    const isMatch = createPredicate(searchText);
    return index.filter(({entry}) => isMatch(entry)).map(({mark}) => mark);
  };
}
