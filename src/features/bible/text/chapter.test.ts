import {BOOKS} from '@/lib/scripture/books';
import {openTestConnection} from '@test/database';

import {loadChapter} from './chapter';

const web = openTestConnection('assets/bibles/web.sqlite');
const kjv = openTestConnection('media/bibles/kjv.sqlite');
const reinaValera = openTestConnection('media/bibles/rv1909.sqlite');

async function loadBlocks(database, book, chapter) {
  return (await loadChapter(database, {book, chapter})).blocks;
}

async function loadRuns(database, book, chapter, verse) {
  const blocks = await loadBlocks(database, book, chapter);
  return blocks
    .flatMap(block => block.runs ?? [])
    .filter(run => run.verse === verse);
}

const joinRuns = runs => runs.map(run => run.text).join('');

describe.each([
  ['WEB', web],
  ['KJV', kjv],
  ['RV1909', reinaValera],
])('every %s chapter', (_, database) => {
  let chapters;
  beforeAll(async () => {
    chapters = await Promise.all(
      BOOKS.flatMap(book =>
        Array.from({length: book.chapterCount}, (_, index) =>
          loadChapter(database, {book: book.id, chapter: index + 1}),
        ),
      ),
    );
  });

  test('has blocks that add up to its plain text', () => {
    for (const {blocks, verses} of chapters) {
      const blockTexts = blocks
        .filter(block => block.runs)
        .map(block => joinRuns(block.runs));
      expect(blockTexts.join(' ').trim().split(/ +/)).toEqual(
        verses
          .map(({text}) => text)
          .join(' ')
          .trim()
          .split(/ +/),
      );
    }
  });

  test('starts each verse exactly once', () => {
    for (const {blocks, verses} of chapters) {
      const startRuns = blocks
        .flatMap(block => block.runs ?? [])
        .filter(run => run.isVerseStart);
      expect(startRuns.map(run => run.verse)).toEqual(
        verses.map((_, index) => index + 1),
      );
    }
  });

  test('has no empty block', () => {
    expect(
      chapters
        .flatMap(({blocks}) => blocks)
        .filter(block => block.runs?.length === 0),
    ).toEqual([]);
  });
});

test('flows Genesis 1:1-2 into one paragraph', async () => {
  const [paragraph] = await loadBlocks(web, 'Gen', 1);
  expect(joinRuns(paragraph.runs)).toContain(
    'God created the heavens and the earth. The earth was formless',
  );
});

test('attaches a footnote to the run that it follows', async () => {
  const [run] = await loadRuns(web, 'Gen', 1, 1);
  expect(run).toMatchObject({
    text: 'In the beginning, God',
    footnotes: [expect.stringContaining('Elohim')],
  });
});

test('starts Psalm 3 with its title and indented lines', async () => {
  expect((await loadBlocks(web, 'Ps', 3)).slice(0, 3)).toMatchObject([
    {
      type: 'heading',
      kind: 'title',
      text: 'A Psalm by David, when he fled from Absalom his son.',
    },
    {type: 'poetry', indent: 0},
    {
      type: 'poetry',
      indent: 1,
      runs: [{text: 'Many are those who rise up against me.'}],
    },
  ]);
});

test('attaches the footnote of a Psalm title to the title', async () => {
  const [title] = await loadBlocks(web, 'Ps', 145);
  expect(title.footnotes).toEqual([expect.stringContaining('acrostic')]);
});

test.each([
  ['WEB', web],
  ['KJV', kjv],
])(
  'gives Psalm 119 its 22 acrostic headings in the %s',
  async (_, database) => {
    const blocks = await loadBlocks(database, 'Ps', 119);
    expect(blocks.filter(block => block.kind === 'section')).toHaveLength(22);
  },
);

test('marks only the words of Jesus in Matthew 4:4', async () => {
  const runs = await loadRuns(web, 'Matt', 4, 4);
  expect(joinRuns(runs.filter(run => !run.isWordsOfJesus)).trim()).toBe(
    'But he answered,',
  );
});

test('marks the words that the KJV supplies', async () => {
  const runs = await loadRuns(kjv, 'Ps', 23, 1);
  expect(joinRuns(runs.filter(run => run.isSupplied)).trim()).toBe('is');
});

test('keeps the number and note of Acts 8:37 in the WEB', async () => {
  const [run] = await loadRuns(web, 'Acts', 8, 37);
  expect(run).toMatchObject({
    isVerseStart: true,
    isOmitted: true,
    footnotes: [expect.stringContaining('If you believe with all your heart')],
  });
});

test('ends Romans with its colophon in the KJV', async () => {
  expect((await loadBlocks(kjv, 'Rom', 16)).at(-1)).toMatchObject({
    kind: 'colophon',
  });
});
