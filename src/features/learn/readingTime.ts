const WORDS_PER_MINUTE = 200;

/** Link targets hold no whitespace, and list and heading markers hold no letter, so neither counts. */
export function getReadingMinutes(markdown: string): number {
  const wordCount = markdown
    .split(/\s+/)
    .filter(token => /[a-z]/i.test(token)).length;
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}
