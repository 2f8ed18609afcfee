import {BOOKS, getBook, type BookId} from '@/lib/scripture/books';
import type {Passage} from '@/lib/scripture/passage';

/** Nave's book abbreviations, in canonical order. */
const ABBREVIATIONS =
  `Ge Ex Le Nu De Jos Jud Ru 1Sa 2Sa 1Ki 2Ki 1Ch 2Ch Ezr Ne Es Job Ps Pr Ec So
  Isa Jer La Eze Da Ho Joe Am Ob Jon Mic Na Hab Zep Hag Zec Mal Mt Mr Lu Joh Ac Ro 1Co 2Co Ga Eph
  Php Col 1Th 2Th 1Ti 2Ti Tit Phm Heb Jas 1Pe 2Pe 1Jo 2Jo 3Jo Jude Re`.split(
    /\s+/,
  );

const BOOK_BY_ABBREVIATION = new Map<string | undefined, BookId | undefined>([
  ...ABBREVIATIONS.map(
    (abbreviation, index) => [abbreviation, BOOKS[index]?.id] as const,
  ),
  ['Num', 'Num'],
  ['Neh', 'Neh'],
  ['Hos', 'Hos'],
  ['1Joh', '1John'],
]);

const BOOK_PATTERN = [...BOOK_BY_ABBREVIATION.keys()].join('|');
const FIRST_CITATION = new RegExp(`(?:${BOOK_PATTERN}) \\d+\\b`);
const CITATION = new RegExp(
  `(?:(${BOOK_PATTERN}) |(,) ?|; ?(?:with )?|with )(?:(\\d+):)?(\\d+)(?:-(?:(\\d+):)?(\\d+))?\\b`,
  'g',
);

function parseCitations(text: string): Passage[] {
  const passages: Passage[] = [];
  for (const [
    ,
    abbreviation,
    comma,
    chapterText,
    startText,
    endChapterText,
    endText,
  ] of text.matchAll(CITATION)) {
    const previous = passages.at(-1);
    const book = BOOK_BY_ABBREVIATION.get(abbreviation) ?? previous?.book;
    if (!book) continue;

    const start = Number(startText);
    const end = Number(endText ?? startText);
    // A bare number is a verse after "3:16,", and a chapter otherwise.
    const impliedChapter =
      comma && previous?.startVerse ? previous.endChapter : null;
    const isVerseOfOnlyChapter = getBook(book).chapterCount === 1 && start > 1;
    const chapter = chapterText
      ? Number(chapterText)
      : isVerseOfOnlyChapter
        ? 1
        : impliedChapter;
    passages.push(
      chapter === null
        ? {
            book,
            startChapter: start,
            startVerse: null,
            endChapter: end,
            endVerse: null,
          }
        : {
            book,
            startChapter: chapter,
            startVerse: start,
            endChapter: Number(endChapterText ?? chapter),
            endVerse: end,
          },
    );
  }
  return passages;
}

/** Joins citations of consecutive verses, such as "10:2,3", into one range. */
function mergeConsecutiveVerses(passages: Passage[]): Passage[] {
  const merged: Passage[] = [];
  for (const passage of passages) {
    const previous = merged.at(-1);
    if (
      previous?.endVerse &&
      previous.book === passage.book &&
      previous.endChapter === passage.startChapter &&
      previous.endVerse + 1 === passage.startVerse
    ) {
      previous.endChapter = passage.endChapter;
      previous.endVerse = passage.endVerse;
    } else {
      merged.push({...passage});
    }
  }
  return merged;
}

/**
 * Splits a line such as "Prolonged Da 10:2,3" into its label and passages.
 * The module's own `osisRef` attributes are not used: they read "Jude 1:9" as
 * Jude 1:1, and "Son of Micah 2Ch 34:20" as Micah 2.
 */
export function parseNaveLine(line: string): {
  label: string;
  passages: Passage[];
} {
  const labelEnd = FIRST_CITATION.exec(line)?.index ?? line.length;
  return {
    label: line.slice(0, labelEnd).trim(),
    passages: mergeConsecutiveVerses(parseCitations(line.slice(labelEnd))),
  };
}
