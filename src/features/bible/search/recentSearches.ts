import {z} from 'zod';

import {defineSetting} from '@/lib/settings/setting';
import {normalizeSearchText} from '@/lib/text/normalize';

const MAX_SEARCH_COUNT = 5;
/** A longer search is a pasted passage, which would fill the screen. */
const MAX_SEARCH_LENGTH = 100;

/** Newest first. */
export const RECENT_SEARCHES_SETTING = defineSetting(
  'device',
  'recentBibleSearches',
  z.array(z.string()),
  [],
);

/** Returns `searches` with `typedText` first, in place of an earlier spelling of it. */
export function addRecentSearch(
  searches: string[],
  typedText: string,
): string[] {
  const text = typedText.trim().replace(/\s+/g, ' ');
  if (text === '' || text.length > MAX_SEARCH_LENGTH) return searches;
  const otherSearches = searches.filter(
    search => normalizeSearchText(search) !== normalizeSearchText(text),
  );
  return [text, ...otherSearches].slice(0, MAX_SEARCH_COUNT);
}
