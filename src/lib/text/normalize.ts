const APOSTROPHE_PATTERN = /[‘’‚‛ʼʻ`´′]/g;
const DOUBLE_QUOTE_PATTERN = /[“”„‟]/g;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Lowercase letters that Unicode does not decompose into their base letters. */
const BASE_LETTERS = {
  æ: 'ae',
  đ: 'd',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ς: 'σ',
  ß: 'ss',
};

/**
 * Returns the form in which to compare text regardless of case, accents, apostrophe and quote
 * style, and spacing. `journalEntries.searchText` stores it, so a change needs a migration.
 */
export function normalizeSearchText(text: string): string {
  const unaccentedText = text
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(DOUBLE_QUOTE_PATTERN, '"')
    .normalize('NFKD')
    .replace(COMBINING_ACCENT_PATTERN, '')
    .toLowerCase();
  return Object.entries(BASE_LETTERS)
    .reduce(
      (result, [letter, baseLetters]) => result.replaceAll(letter, baseLetters),
      unaccentedText,
    )
    .replace(/\s+/g, ' ')
    .trim();
}
