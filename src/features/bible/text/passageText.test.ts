import {parsePassage} from '@/lib/scripture/passage';
import {openTestConnection} from '@test/database';

import {loadPassageText, loadPassageVerses, loadVerse} from './passageText';

const web = openTestConnection('assets/bibles/web.sqlite');

test('joins the verses of a passage with spaces', async () => {
  expect(
    await loadPassageText(web, parsePassage('1Thess.5.16-1Thess.5.17')),
  ).toBe('Always rejoice. Pray without ceasing.');
});

test('loads a range that crosses a chapter boundary', async () => {
  expect(
    await loadPassageVerses(web, parsePassage('Gen.1.31-Gen.2.1')),
  ).toMatchObject([
    {chapter: 1, verse: 31},
    {chapter: 2, verse: 1},
  ]);
});

test('loads every verse of a whole chapter', async () => {
  expect(await loadPassageVerses(web, parsePassage('Ps.119'))).toHaveLength(
    176,
  );
});

test('returns the footnotes of a verse without their verse number', async () => {
  const {footnotes} = await loadVerse(web, {
    book: 'Matt',
    chapter: 1,
    verse: 23,
  });
  expect(footnotes).toEqual(['Isaiah 7:14']);
});

test('returns null for a verse number that the translation lacks', async () => {
  expect(
    await loadVerse(web, {book: 'John', chapter: 3, verse: 37}),
  ).toBeNull();
});
