import type {Chapter} from '../../text/chapter';
import {
  formatVerses,
  groupVerseRanges,
  isInRange,
} from '../../text/verseRanges';
import {removeUnpairedQuotationMarks} from '../../translations/quotationMarks';

export interface Quotation {
  /** Empty if the translation omits every selected verse. */
  text: string;
  citation: string;
}

/** Returns a line such as "John 3:16 (WEB)". */
export function formatCitation(
  reference: string,
  abbreviation: string,
): string {
  return `${reference} (${abbreviation})`;
}

/** An ellipsis stands for the verses between two selected ranges. */
export function createQuotation(
  chapter: Chapter,
  verses: readonly number[],
  abbreviation: string,
): Quotation {
  const rangeTexts = groupVerseRanges(verses).map(range =>
    chapter.verses
      .filter(({verse, text}) => text && isInRange(range, verse))
      .map(({text}) => text)
      .join(' '),
  );
  return {
    text: removeUnpairedQuotationMarks(rangeTexts.filter(Boolean).join(' … ')),
    citation: formatCitation(formatVerses(chapter, verses), abbreviation),
  };
}

export function formatQuotation({text, citation}: Quotation): string {
  return `${text}\n\n${citation}`;
}
