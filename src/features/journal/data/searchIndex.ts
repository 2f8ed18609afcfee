import type {SqlReader} from '@/lib/database/types';
import {formatReference} from '@/lib/scripture/passage';
import {normalizeSearchText} from '@/lib/text/normalize';

import type {JournalEntry} from './entry';

/** Each term costs one scan of journalWords, and a pasted paragraph has hundreds. */
const MAX_RANGE_TERM_COUNT = 4;

interface SearchRange {
  minCreatedAt: number;
  maxCreatedAt: number;
}

/** Returns the distinct normalized words of `text`. */
export function splitSearchTerms(text: string): string[] {
  return [...new Set(normalizeSearchText(text).split(' '))].filter(Boolean);
}

/** Each word occurs once, because `journalWords.entryCount` counts the occurrences. */
export function buildSearchText(entry: JournalEntry): string {
  const text = [
    entry.title,
    entry.body,
    entry.type === 'answered' ? entry.answerNote : '',
    ...entry.verseRefs.map(formatReference),
  ].join(' ');
  return splitSearchTerms(text).join(' ');
}

/**
 * Returns a range that holds every entry that matches all `terms`, or null if a term is in no
 * entry. A term has no space, so it occurs in an entry only if it occurs in one of its words.
 */
export async function findSearchRange(
  database: SqlReader,
  terms: readonly string[],
): Promise<SearchRange | null> {
  const range = {minCreatedAt: 0, maxCreatedAt: Number.MAX_SAFE_INTEGER};
  for (const term of terms.slice(0, MAX_RANGE_TERM_COUNT)) {
    const termRange = await database.getFirst<SearchRange>(
      `SELECT min(minCreatedAt) AS minCreatedAt, max(maxCreatedAt) AS maxCreatedAt
       FROM journalWords WHERE instr(word, ?) > 0 HAVING count(*) > 0`,
      [term],
    );
    if (!termRange) {
      return null;
    }
    range.minCreatedAt = Math.max(range.minCreatedAt, termRange.minCreatedAt);
    range.maxCreatedAt = Math.min(range.maxCreatedAt, termRange.maxCreatedAt);
  }
  return range;
}
