import type {SqlReader} from '@/lib/database/types';
import type {Testament, VerseReference} from '@/lib/scripture/books';
import {expandLigatures} from '@/lib/scripture/fileFormat';
import {decodeVerseId, encodeVerseId} from '@/lib/scripture/verseId';

export interface SearchQuery {
  text: string;
  testament?: Testament | null;
  /** The `nextCursor` of the preceding page. */
  cursor?: number | null;
}

export interface SearchResult extends VerseReference {
  /** The verse's text, split where a match starts or ends. */
  segments: {text: string; isMatch: boolean}[];
}

export interface SearchPage {
  results: SearchResult[];
  nextCursor: number | null;
}

export const SEARCH_PAGE_SIZE = 50;

/** Delimits matches in the output of `highlight()`. No verse contains it. */
const MATCH_DELIMITER = '|';
const DOUBLE_QUOTE = /["“”„«»]/;
/** U+02BC is an apostrophe that Unicode classes as a letter. */
const NON_WORD_CHARACTERS = /(?:[^\p{L}\p{M}\p{N}]|\u02bc)+/gu;

const NEW_TESTAMENT_START_ID = encodeVerseId({
  book: 'Matt',
  chapter: 0,
  verse: 0,
});
const BIBLE_END_ID = encodeVerseId({book: 'Rev', chapter: 23, verse: 0});

// FTS5 seeks to a rowid bound only if it is an integer, and a driver may bind a JavaScript number as a real.
const MATCH_CLAUSE = `FROM verse_search WHERE verse_search MATCH ?
  AND rowid > CAST(? AS INTEGER) AND rowid < CAST(? AS INTEGER)`;

/** Returns an FTS5 expression in which every word and quoted phrase of `text` is a required literal. */
function buildMatchExpression(text: string): string {
  const phrases = expandLigatures(text)
    .split(DOUBLE_QUOTE)
    .flatMap((part, index) =>
      index % 2 === 1 ? [part] : part.split(/[\s,;]+/),
    )
    .map(phrase => phrase.replace(NON_WORD_CHARACTERS, ' ').trim())
    .filter(Boolean);
  return [...new Set(phrases)].map(phrase => `"${phrase}"`).join(' ');
}

/** Returns the exclusive bounds of the verse ids to search. */
function getSearchBounds({testament, cursor}: SearchQuery): [number, number] {
  return [
    cursor ?? (testament === 'new' ? NEW_TESTAMENT_START_ID : 0),
    testament === 'old' ? NEW_TESTAMENT_START_ID : BIBLE_END_ID,
  ];
}

function splitSegments(markedText: string): SearchResult['segments'] {
  return markedText
    .split(MATCH_DELIMITER)
    .map((text, index) => ({text, isMatch: index % 2 === 1}))
    .filter(segment => segment.text !== '');
}

/** Returns one page of the verses that contain every word and phrase of the query, in canonical order. */
export async function searchVerses(
  database: SqlReader,
  query: SearchQuery,
): Promise<SearchPage> {
  const expression = buildMatchExpression(query.text);
  if (expression === '') return {results: [], nextCursor: null};

  const rows = await database.getAll<{id: number; markedText: string}>(
    `SELECT rowid AS id, highlight(verse_search, 0, '${MATCH_DELIMITER}', '${MATCH_DELIMITER}') AS markedText
     ${MATCH_CLAUSE} ORDER BY rowid LIMIT ${SEARCH_PAGE_SIZE + 1}`,
    [expression, ...getSearchBounds(query)],
  );
  const pageRows = rows.slice(0, SEARCH_PAGE_SIZE);
  return {
    results: pageRows.map(row => ({
      ...decodeVerseId(row.id),
      segments: splitSegments(row.markedText),
    })),
    nextCursor:
      rows.length > SEARCH_PAGE_SIZE ? (pageRows.at(-1)?.id ?? null) : null,
  };
}

/** Returns the number of results on all pages. It reads every match, so run it apart from the first page. */
export async function countSearchResults(
  database: SqlReader,
  {text, testament}: SearchQuery,
): Promise<number> {
  const expression = buildMatchExpression(text);
  if (expression === '') return 0;

  const row = await database.getFirst<{resultCount: number}>(
    `SELECT count(*) AS resultCount ${MATCH_CLAUSE}`,
    [expression, ...getSearchBounds({text, testament})],
  );
  return row?.resultCount ?? 0;
}
