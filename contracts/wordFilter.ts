import type * as Obscenity from 'obscenity';

import {
  ALLOWED_NAME_PATTERN,
  ALLOWED_PHRASES,
  BLOCKED_PATTERNS,
} from './blockedTerms';

const LINK_PATTERNS = [
  /[a-z]:\/\/|\bwww\./i,
  /[a-z\d]\.[a-z]{2,}\/\w/,
  /[a-z\d](?:\.|\s?[([](?:\.|dot)[)\]]\s?| dot | \. )(?:com|net|org|edu|gov|biz|info|io|xyz|ru|cn)\b/i,
  /\b(?:t|wa|bit|goo|youtu|discord)\.(?:me|ly|gl|be|gg)\b/i,
  // Lowercase only: "Amen.Church starts at 9" lacks a space and is not a link.
  /[A-Za-z\d]\.(?:app|br|ca|cc|church|click|club|co|dev|fr|gg|ke|link|ly|ng|online|ph|shop|site|store|tk|top|tv|uk|xxx|za)\b/,
];

const LETTERS_BY_SYMBOL: Record<string, string> = {
  '0': 'o',
  '1': 'i',
  '!': 'i',
  '|': 'i',
  '3': 'e',
  '4': 'a',
  '@': 'a',
  '5': 's',
  $: 's',
  '7': 't',
  '+': 't',
  '6': 'g',
  '9': 'g',
};

/** Three or more single characters with separators between them, such as "s.p.a.m". */
const SPELLED_OUT_PATTERN =
  /(?<![^\s._-])(?:[^\s._-][\s._-]{1,3}){2,}[\w$@](?!\w)/g;

let matcher: Obscenity.RegExpMatcher | undefined;

function createMatcher(): Obscenity.RegExpMatcher {
  // The package's ES module wrapper crashes under Metro; its CommonJS build works.
  const obscenity: typeof Obscenity = require('obscenity');
  const doubledLetters = [...'beglos'].map(letter => [letter, 2] as const);
  return new obscenity.RegExpMatcher({
    blacklistedTerms: BLOCKED_PATTERNS.map((pattern, id) => ({
      id,
      pattern: obscenity.parseRawPattern(pattern),
    })),
    whitelistedTerms: ALLOWED_PHRASES,
    blacklistMatcherTransformers: [
      obscenity.resolveConfusablesTransformer(),
      obscenity.toAsciiLowerCaseTransformer(),
      obscenity.collapseDuplicatesTransformer({
        customThresholds: new Map(doubledLetters),
      }),
    ],
    whitelistMatcherTransformers: [obscenity.toAsciiLowerCaseTransformer()],
  });
}

/** Folds styled and accented letters, and drops invisible characters. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}\u115F\u1160]/gu, '')
    .replace(/\u3002/g, '.');
}

/** Reads digits and symbols as letters, except in numbers and as final punctuation. */
function decodeSymbols(text: string): string {
  return text.replace(/\S*[^\s!,.?]/g, word =>
    /\p{L}|[@$]{2}/u.test(word)
      ? word.replace(/./g, symbol => LETTERS_BY_SYMBOL[symbol] ?? symbol)
      : word,
  );
}

/** Joins spelled-out letters after the first `skippedCount`, which may be a word such as "a". */
function joinLetters(text: string, skippedCount: number): string {
  return text.replace(SPELLED_OUT_PATTERN, letters =>
    letters.replace(/[\s._-]/g, '').slice(skippedCount),
  );
}

/** Returns each way to read the text, as words separated by single spaces. */
function getReadings(text: string): Set<string> {
  const decodedText = decodeSymbols(joinLetters(text, 0));
  const readings = [
    text,
    decodedText,
    joinLetters(text, 1),
    decodedText.replace(/(?<=\p{L})[._-](?=\p{L})/gu, ''),
    ...['a', 'i', 'o', 'u', 'uc'].map(letters =>
      decodedText.replace(/(?<=\p{L})[*#]+(?=\p{L})/gu, letters),
    ),
  ];
  return new Set(readings.map(reading => reading.replace(/[^\p{L}]+/gu, ' ')));
}

/** Returns whether the text contains profanity, a slur or a link, also in a disguised spelling. */
export function containsBlockedWord(text: string): boolean {
  const foldedText = foldText(text);
  if (LINK_PATTERNS.some(pattern => pattern.test(foldedText))) return true;

  const wordMatcher = (matcher ??= createMatcher());
  const readings = getReadings(foldedText.replace(ALLOWED_NAME_PATTERN, ''));
  return [...readings].some(reading => wordMatcher.hasMatch(reading));
}
