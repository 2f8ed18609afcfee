import {normalizeSearchText} from '@/lib/text/normalize';

/** More words than two lines hold on a tablet. */
const EXCERPT_WORD_COUNT = 60;
const LEADING_WORD_COUNT = 4;

/** Returns a one-paragraph preview of `text`, from just before the first match of `searchText`. */
export function getExcerpt(text: string, searchText = ''): string {
  const words = text.trim().split(/\s+/);
  const [firstTerm = ''] = normalizeSearchText(searchText).split(' ');
  const matchIndex = words.findIndex(word =>
    normalizeSearchText(word).includes(firstTerm),
  );
  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  const excerpt = words
    .slice(startIndex, startIndex + EXCERPT_WORD_COUNT)
    .join(' ');
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}
