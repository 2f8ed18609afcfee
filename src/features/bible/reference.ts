import {bcv_parser} from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';

import {BOOKS, getBook, isBookId, type BookId} from '@/lib/scripture/books';
import {parsePassage} from '@/lib/scripture/passage';

export type InvalidReference =
  | {reason: 'notReference'}
  | {reason: 'multiplePassages'}
  | {reason: 'chapterMissing'; book: BookId}
  | {reason: 'chapterOutOfRange'; book: BookId; chapterCount: number}
  | {
      reason: 'verseOutOfRange';
      book: BookId;
      chapter: number;
      verseCount: number;
    };

type ParsedEntity = ReturnType<
  bcv_parser['parsed_entities']
>[number]['entities'][number];

const MAX_REFERENCE_LENGTH = 100;
const VERSIFICATION = 'horeb';
const WORD_CHARACTER = /[a-z\d]/i;

let sharedParser: bcv_parser | undefined;

function createParser(): bcv_parser {
  const parser = new bcv_parser(english);
  // The union of the translations' verses: the KJV's, plus the WEB's Romans 14:24-26.
  const {chapters} = parser.translation_info('kjv');
  const kjvChapters = Object.fromEntries(
    BOOKS.map(({id}) => [id, chapters[id] ?? []]),
  );
  const romansVerseCounts = (chapters.Rom ?? []).map((verseCount, index) =>
    index + 1 === 14 ? 26 : verseCount,
  );
  parser.add_translations({
    translations: [{text: 'WEB', system: VERSIFICATION}],
    systems: {
      [VERSIFICATION]: {chapters: {...kjvChapters, Rom: romansVerseCounts}},
    },
  });
  return parser.set_options({
    versification_system: VERSIFICATION,
    osis_compaction_strategy: 'bc',
    book_alone_strategy: 'first_chapter',
    invalid_passage_strategy: 'include',
    invalid_sequence_strategy: 'include',
  });
}

/** The parser clamps an end that is out of range and reports it in `messages`; both ends are refused here. */
function findRangeError(
  parser: bcv_parser,
  book: BookId,
  entity: ParsedEntity,
): InvalidReference | null {
  const {valid} = ('entities' in entity ? entity.entities[0] : entity) ?? {};
  const messages = valid?.messages ?? {};
  if (
    messages.start_chapter_not_exist ||
    messages.start_chapter_is_zero ||
    messages.end_chapter_not_exist
  ) {
    return {
      reason: 'chapterOutOfRange',
      book,
      chapterCount: getBook(book).chapterCount,
    };
  }

  const isStartInvalid =
    messages.start_verse_not_exist || messages.start_verse_is_zero;
  if (!isStartInvalid && !messages.end_verse_not_exist) return null;
  const chapter = (isStartInvalid ? entity.start.c : entity.end.c) ?? 1;
  const verseCount =
    parser.translation_info(VERSIFICATION).chapters[book]?.[chapter - 1] ?? 0;
  return {reason: 'verseOutOfRange', book, chapter, verseCount};
}

/** Returns the OSIS string, or the reason for refusal. */
function parseReference(typedText: string): string | InvalidReference {
  const text = typedText.normalize('NFKC').replace(/\s+/g, ' ').trim();
  if (text.length > MAX_REFERENCE_LENGTH) return {reason: 'notReference'};

  sharedParser ??= createParser();
  sharedParser.parse(text);
  const [match, ...otherMatches] = sharedParser.parsed_entities();
  const [entity, ...otherEntities] = match?.entities ?? [];
  const book = entity?.start.b;
  if (!match || !entity || !book || !isBookId(book))
    return {reason: 'notReference'};

  const unmatchedText =
    text.slice(0, match.indices[0]) + text.slice(match.indices[1]);
  if (otherMatches.length > 0 || WORD_CHARACTER.test(unmatchedText))
    return {reason: 'notReference'};
  if (otherEntities.length > 0) return {reason: 'multiplePassages'};
  if (entity.type === 'b') return {reason: 'chapterMissing', book};

  const error = findRangeError(sharedParser, book, entity);
  if (error) return error;
  return parsePassage(match.osis) ? match.osis : {reason: 'multiplePassages'};
}

/** Returns the OSIS string of `text` if all of `text` is one existing passage, else null. */
export function parseOsisReference(text: string): string | null {
  const result = parseReference(text);
  return typeof result === 'string' ? result : null;
}

/** Returns why `parseOsisReference` refuses `text`, or null if it accepts it. */
export function findReferenceError(text: string): InvalidReference | null {
  const result = parseReference(text);
  return typeof result === 'string' ? null : result;
}
