import type {ChapterBlock, TextBlock, TextRun} from '../../text/chapter';

export type HeadingBlock = Extract<ChapterBlock, {type: 'heading'}>;

/** The part of a row that holds one verse, as fractions of the row's characters. */
export interface VerseExtent {
  verse: number;
  /** False where the verse began in an earlier row. */
  isVerseStart: boolean;
  startFraction: number;
  endFraction: number;
}

export interface TextRow {
  type: 'prose' | 'poetry';
  blocks: TextBlock[];
  extents: VerseExtent[];
  /** True for a row that starts a paragraph or a stanza. */
  hasSpaceAbove: boolean;
}

/** Replaces the rows before `verse`. */
interface CollapsedRow {
  type: 'collapsed';
  verse: number;
}

export type ChapterRow =
  {type: 'title'} | CollapsedRow | HeadingBlock | TextRow;

/** Bounds the error of a VerseExtent. Reina-Valera has one paragraph per chapter. */
const MAX_PARAGRAPH_LENGTH = 1200;
const TARGET_PART_LENGTH = 600;
const SENTENCE_END = /[.?!][”’»)]*\s*$/;

const MAX_LEADING_ROW_COUNT = 40;
const CONTEXT_ROW_COUNT = 8;

const VERSE_NUMBER_LENGTH = 2;
const MIN_OMISSION_LENGTH = 40;

function isTextRow(row: ChapterRow | undefined): row is TextRow {
  return row?.type === 'prose' || row?.type === 'poetry';
}

/** Includes what is printed besides the text: the verse number, and the note of an omitted verse. */
function getPrintedLength(run: TextRun): number {
  const textLength = run.isOmitted
    ? Math.max(MIN_OMISSION_LENGTH, run.footnotes.join(' ').length)
    : run.text.length;
  return textLength + (run.isVerseStart ? VERSE_NUMBER_LENGTH : 0);
}

function countCharacters(runs: readonly TextRun[]): number {
  return runs.reduce((count, run) => count + getPrintedLength(run), 0);
}

/** Splits a long paragraph between verses, at a sentence's end where one is near. */
function splitParagraph(runs: TextRun[]): TextRun[][] {
  if (countCharacters(runs) <= MAX_PARAGRAPH_LENGTH) return [runs];
  const parts: TextRun[][] = [];
  let partRuns: TextRun[] = [];
  let partText = '';
  for (const run of runs) {
    const maxLength = SENTENCE_END.test(partText)
      ? TARGET_PART_LENGTH
      : MAX_PARAGRAPH_LENGTH;
    if (run.isVerseStart && partText.length > maxLength) {
      parts.push(partRuns);
      partRuns = [];
      partText = '';
    }
    partRuns.push(run);
    partText += run.text;
  }
  return [...parts, partRuns];
}

/** A nested Text has no layout on a phone, so a verse's position is derived from its character offset. */
function calculateExtents(blocks: readonly TextBlock[]): VerseExtent[] {
  const runs = blocks.flatMap(block => block.runs);
  const totalLength = Math.max(1, countCharacters(runs));
  const extents: VerseExtent[] = [];
  let offset = 0;
  for (const run of runs) {
    const {verse, isVerseStart} = run;
    const startFraction = offset / totalLength;
    offset += getPrintedLength(run);
    const lastExtent = extents.at(-1);
    if (lastExtent?.verse === verse) continue;
    if (lastExtent) lastExtent.endFraction = startFraction;
    extents.push({verse, isVerseStart, startFraction, endFraction: 1});
  }
  return extents;
}

/** Returns the items of the reader's list: the title, then each heading, paragraph and verse of poetry. */
export function buildChapterRows(
  blocks: readonly ChapterBlock[],
): ChapterRow[] {
  const rows: ChapterRow[] = [{type: 'title'}];
  let isAfterBreak = false;
  for (const block of blocks) {
    const lastRow = rows.at(-1);
    if (block.type === 'heading') {
      rows.push(block);
    } else if (block.type === 'paragraph') {
      for (const runs of splitParagraph(block.runs)) {
        rows.push({
          type: 'prose',
          blocks: [{type: 'paragraph', runs}],
          extents: [],
          hasSpaceAbove: isTextRow(rows.at(-1)),
        });
      }
    } else if (block.type !== 'stanzaBreak') {
      const isContinuation = !isAfterBreak && !block.runs[0]?.isVerseStart;
      if (lastRow?.type === 'poetry' && isContinuation) {
        lastRow.blocks.push(block);
      } else {
        rows.push({
          type: 'poetry',
          blocks: [block],
          extents: [],
          hasSpaceAbove:
            lastRow?.type === 'prose' ||
            (lastRow?.type === 'poetry' && isAfterBreak),
        });
      }
    }
    isAfterBreak = block.type === 'stanzaBreak';
  }
  return rows.map(row =>
    isTextRow(row) ? {...row, extents: calculateExtents(row.blocks)} : row,
  );
}

/** Returns the row in which `verse` starts and the fraction of it that precedes the verse, or null. */
export function locateVerse(
  rows: readonly ChapterRow[],
  verse: number,
): {rowIndex: number; fraction: number} | null {
  for (const [rowIndex, row] of rows.entries()) {
    const extent =
      isTextRow(row) && row.extents.find(item => item.verse === verse);
    if (extent) return {rowIndex, fraction: extent.startFraction};
  }
  return null;
}

/** Returns the verse that lies `fraction` of the way down `row`. */
export function findVerseAt(row: ChapterRow, fraction: number): number {
  if (row.type === 'title') return 1;
  if (!isTextRow(row)) return row.verse;
  const extent = row.extents.find(item => fraction < item.endFraction);
  return (extent ?? row.extents.at(-1))?.verse ?? 1;
}

/** If more than MAX_LEADING_ROW_COUNT rows precede `verse`, collapses all but the last CONTEXT_ROW_COUNT. */
export function collapseLeadingRows(
  rows: ChapterRow[],
  verse: number,
): ChapterRow[] {
  const rowIndex = locateVerse(rows, verse)?.rowIndex ?? 0;
  const contextRow = rows[rowIndex - CONTEXT_ROW_COUNT];
  if (rowIndex <= MAX_LEADING_ROW_COUNT || !contextRow) return rows;
  const firstVerse = findVerseAt(contextRow, 0);
  const firstRowIndex = rows.findIndex(
    row => findVerseAt(row, 1) >= firstVerse,
  );
  return [{type: 'collapsed', verse: firstVerse}, ...rows.slice(firstRowIndex)];
}

/** Splits `runs` after each space. A word keeps one run for each style in it. */
export function splitWords(runs: readonly TextRun[]): TextRun[][] {
  const words: TextRun[][] = [];
  for (const run of runs) {
    const texts = run.text.match(/[^ ]+ *| +/g) ?? [''];
    for (const [index, text] of texts.entries()) {
      const part = {
        ...run,
        text,
        isVerseStart: run.isVerseStart && index === 0,
        footnotes: index === texts.length - 1 ? run.footnotes : [],
      };
      const lastWord = words.at(-1);
      if (lastWord && !lastWord.at(-1)?.text.endsWith(' ')) lastWord.push(part);
      else words.push([part]);
    }
  }
  return words;
}
