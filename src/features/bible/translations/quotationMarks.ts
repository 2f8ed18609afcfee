/** An apostrophe before a letter, as in "don’t", is not a quotation mark. */
const QUOTATION_MARK = /[“”‘]|’(?!\p{L})/gu;
/** Matches from the letter before the mark, as in "Moses’ day". */
const POSSESSIVE = /^s’ \p{L}/u;
const OPENING_MARKS: Record<string, string> = {'”': '“', '’': '‘'};

/** Removes the quotation marks whose pair lies outside the excerpt `text`. */
export function removeUnpairedQuotationMarks(text: string): string {
  const openingIndexes: number[] = [];
  const unpairedIndexes: number[] = [];
  for (const {0: mark, index} of text.matchAll(QUOTATION_MARK)) {
    const openingMark = OPENING_MARKS[mark];
    if (!openingMark) {
      openingIndexes.push(index);
      continue;
    }
    const pairPosition = openingIndexes
      .map(openingIndex => text[openingIndex])
      .lastIndexOf(openingMark);
    const isPossessive = POSSESSIVE.test(text.slice(index - 1, index + 3));
    if (pairPosition >= 0 && !isPossessive) {
      openingIndexes.splice(pairPosition, 1);
    } else if (!text.startsWith('s’', index - 1)) {
      unpairedIndexes.push(index);
    }
  }
  const removedIndexes = new Set([...openingIndexes, ...unpairedIndexes]);
  return text
    .replace(QUOTATION_MARK, (mark, index: number) =>
      removedIndexes.has(index) ? '' : mark,
    )
    .replace(/\s+/g, ' ')
    .trim();
}
