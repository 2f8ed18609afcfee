import {BOOKS} from '@/lib/scripture/books';
import {openTestConnection} from '@test/database';

import {loadChapter} from '../../text/chapter';
import {
  buildChapterRows,
  collapseLeadingRows,
  findVerseAt,
  locateVerse,
  splitWords,
} from './chapterRows';

const DATABASES = {
  web: openTestConnection('assets/bibles/web.sqlite'),
  kjv: openTestConnection('media/bibles/kjv.sqlite'),
  rv1909: openTestConnection('media/bibles/rv1909.sqlite'),
};

async function loadRows(translationId, book, chapter) {
  const {blocks} = await loadChapter(DATABASES[translationId], {book, chapter});
  return buildChapterRows(blocks);
}

function joinText(runs) {
  return runs.map(run => run.text).join('');
}

function joinBlockText(blocks) {
  return joinText(blocks.flatMap(block => block.runs ?? []));
}

test.each(Object.keys(DATABASES))(
  'the rows of every chapter of %s keep its text and start each verse once',
  async translationId => {
    for (const {id: book, chapterCount} of BOOKS) {
      for (let chapter = 1; chapter <= chapterCount; chapter++) {
        const {blocks, verses} = await loadChapter(DATABASES[translationId], {
          book,
          chapter,
        });
        const rows = buildChapterRows(blocks);

        expect({
          text: joinBlockText(rows.flatMap(row => row.blocks ?? [])),
          verses: rows
            .flatMap(row => row.extents ?? [])
            .filter(extent => extent.isVerseStart)
            .map(extent => extent.verse),
        }).toEqual({
          text: joinBlockText(blocks),
          verses: verses.map(({verse}) => verse),
        });
      }
    }
  },
  60_000,
);

test('the poetry lines of one verse share a row', async () => {
  const rows = await loadRows('web', 'Ps', 23);

  const {rowIndex} = locateVerse(rows, 1);

  expect(rows[rowIndex].blocks.map(block => joinText(block.runs))).toEqual([
    'Yahweh is my shepherd;',
    'I shall lack nothing.',
  ]);
});

test('a chapter of one paragraph is split into rows of bounded length', async () => {
  const rows = await loadRows('rv1909', 'Ps', 119);

  const lengths = rows.map(row => joinBlockText(row.blocks ?? []).length);

  expect(Math.max(...lengths)).toBeLessThan(1200);
});

test('findVerseAt inverts locateVerse inside a paragraph', async () => {
  const rows = await loadRows('web', 'Matt', 6);

  const {rowIndex, fraction} = locateVerse(rows, 18);

  expect(fraction).toBeGreaterThan(0);
  expect(findVerseAt(rows[rowIndex], fraction)).toBe(18);
});

test('locateVerse returns null for a verse beyond the chapter', async () => {
  expect(locateVerse(await loadRows('web', 'Ps', 117), 3)).toBeNull();
});

test('splitWords keeps a footnote and the punctuation after it in one word', () => {
  const run = {verse: 1, isVerseStart: false, footnotes: []};

  const words = splitWords([
    {...run, isVerseStart: true, text: 'Praise Yah', footnotes: ['A name']},
    {...run, text: ', my soul'},
  ]);

  expect(words).toEqual([
    [{...run, isVerseStart: true, text: 'Praise '}],
    [
      {...run, text: 'Yah', footnotes: ['A name']},
      {...run, text: ', '},
    ],
    [{...run, text: 'my '}],
    [{...run, text: 'soul'}],
  ]);
});

test('collapseLeadingRows keeps every row for an early verse', async () => {
  const rows = await loadRows('web', 'Ps', 119);

  expect(collapseLeadingRows(rows, 20)).toBe(rows);
});

test('collapseLeadingRows keeps each verse from that of its collapsed row on', async () => {
  const rows = await loadRows('web', 'Ps', 119);

  const [collapsedRow, ...keptRows] = collapseLeadingRows(rows, 170);

  expect(collapsedRow).toEqual({type: 'collapsed', verse: 163});
  expect(locateVerse(keptRows, 163)).toEqual({rowIndex: 0, fraction: 0});
});
