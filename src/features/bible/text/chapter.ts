import type {SqlReader} from '@/lib/database/types';
import type {ChapterReference} from '@/lib/scripture/books';
import type {BlockCode, HeadingKind} from '@/lib/scripture/fileFormat';

import {selectVerseRows, type VerseRow} from './verseRows';

/** A stretch of one verse in one style. The runs of a block include every space between them. */
export interface TextRun {
  verse: number;
  /** True for exactly one run of each verse: print the verse number before it. */
  isVerseStart: boolean;
  text: string;
  isWordsOfJesus: boolean;
  /** Words that the translators supplied, which printed Bibles set in italics. */
  isSupplied: boolean;
  /** True if the translation omits the verse. `text` is then blank, and `footnotes` may say why. */
  isOmitted: boolean;
  /** The notes whose marker follows `text`. */
  footnotes: string[];
}

export type ChapterBlock =
  | {type: 'paragraph'; runs: TextRun[]}
  | {type: 'poetry'; indent: 0 | 1 | 2; runs: TextRun[]}
  | {type: 'selah'; runs: TextRun[]}
  | {
      type: 'heading';
      kind: HeadingKind;
      verse: number;
      text: string;
      footnotes: string[];
    }
  | {type: 'stanzaBreak'};

export interface Chapter extends ChapterReference {
  blocks: ChapterBlock[];
  /** The plain text of each verse, for copying and speech. It is empty for an omitted verse. */
  verses: {verse: number; text: string}[];
}

export type TextBlock = Extract<ChapterBlock, {runs: TextRun[]}>;

const INDENT_BY_CODE = {l1: 0, l2: 1, l3: 2} as const;

function createTextBlock(code: BlockCode): TextBlock {
  if (code === 'p') return {type: 'paragraph', runs: []};
  if (code === 'selah') return {type: 'selah', runs: []};
  return {type: 'poetry', indent: INDENT_BY_CODE[code], runs: []};
}

/** Returns the runs of the last block, after starting a paragraph if that block holds no verse text. */
function getOpenRuns(blocks: ChapterBlock[]): TextRun[] {
  const lastBlock = blocks.at(-1);
  if (lastBlock && 'runs' in lastBlock) return lastBlock.runs;
  const paragraph = createTextBlock('p');
  blocks.push(paragraph);
  return paragraph.runs;
}

function appendVerse(
  blocks: ChapterBlock[],
  {verse, text, layout}: VerseRow,
): void {
  const style = {isWordsOfJesus: false, isSupplied: false};
  const isOmitted = text === '';
  let position = 0;
  let isVerseStart = true;
  let noteTarget: {footnotes: string[]} | undefined;

  function appendRun(endOffset: number): TextRun {
    const runs = getOpenRuns(blocks);
    const previousRun = runs.at(-1);
    if (isVerseStart && previousRun) {
      // A footnote marker follows the text of its run, so the space needs a run of its own.
      if (previousRun.footnotes.length === 0) previousRun.text += ' ';
      else
        runs.push({
          ...previousRun,
          text: ' ',
          isVerseStart: false,
          isOmitted: false,
          footnotes: [],
        });
    }
    const run = {
      verse,
      isVerseStart,
      text: text.slice(position, endOffset),
      ...style,
      isOmitted,
      footnotes: [],
    };
    runs.push(run);
    position = endOffset;
    isVerseStart = false;
    return run;
  }

  for (const mark of layout) {
    if (mark[0] > position) noteTarget = appendRun(mark[0]);
    switch (mark[1]) {
      case 'note':
        noteTarget ??= appendRun(position);
        noteTarget.footnotes.push(mark[2]);
        break;
      case 'j':
      case '/j':
        style.isWordsOfJesus = mark[1] === 'j';
        break;
      case 'i':
      case '/i':
        style.isSupplied = mark[1] === 'i';
        break;
      case 'break':
        if (blocks.length > 0) blocks.push({type: 'stanzaBreak'});
        break;
      case 'title':
      case 'section':
      case 'speaker':
      case 'colophon':
        noteTarget = {footnotes: []};
        blocks.push({
          type: 'heading',
          kind: mark[1],
          verse,
          text: mark[2],
          footnotes: noteTarget.footnotes,
        });
        break;
      default:
        noteTarget = undefined;
        blocks.push(createTextBlock(mark[1]));
    }
  }
  if (position < text.length || isVerseStart) appendRun(text.length);
}

/** Removes the space that separates a block from the next one in the verse's plain text. */
function trimBlockEnd(block: ChapterBlock): void {
  if (!('runs' in block)) return;
  const lastRun = block.runs.at(-1);
  if (!lastRun) return;
  lastRun.text = lastRun.text.trimEnd();
  if (lastRun.text === '' && !lastRun.isVerseStart) block.runs.pop();
}

/** Returns a chapter as blocks in reading order, ready for typesetting. */
export async function loadChapter(
  database: SqlReader,
  {book, chapter}: ChapterReference,
): Promise<Chapter> {
  const rows = await selectVerseRows(database, {
    book,
    startChapter: chapter,
    startVerse: null,
    endChapter: chapter,
    endVerse: null,
  });
  const blocks: ChapterBlock[] = [];
  for (const row of rows) appendVerse(blocks, row);
  blocks.forEach(trimBlockEnd);
  return {
    book,
    chapter,
    blocks,
    verses: rows.map(({verse, text}) => ({verse, text})),
  };
}
