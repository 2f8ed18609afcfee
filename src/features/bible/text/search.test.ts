import {getBook} from '@/lib/scripture/books';
import {encodeVerseId} from '@/lib/scripture/verseId';
import {openTestConnection} from '@test/database';

import {countSearchResults, SEARCH_PAGE_SIZE, searchVerses} from './search';

const web = openTestConnection('assets/bibles/web.sqlite');
const kjv = openTestConnection('media/bibles/kjv.sqlite');
const reinaValera = openTestConnection('media/bibles/rv1909.sqlite');

async function listMatches(database, text) {
  const {results} = await searchVerses(database, {text});
  const matches = results
    .flatMap(result => result.segments)
    .filter(segment => segment.isMatch);
  return [
    ...new Set(matches.map(segment => segment.text.toLowerCase())),
  ].sort();
}

test('finds the other forms of an English word', async () => {
  expect(await listMatches(web, 'fasting')).toEqual(
    expect.arrayContaining(['fast', 'fasted', 'fasting']),
  );
});

test.each([
  ["Lord's", ['lord’s']],
  ['Lord’s', ['lord’s']],
  ['Lordʼs', ['lord’s']],
  ['self-control', ['self-control', 'self-controlled']],
  ['AND', ['and']],
  ['NOT', ['not']],
  ['"daily bread"', ['daily bread']],
  ['“daily bread”', ['daily bread']],
  ['"daily bread', ['daily bread']],
  ['(manna*', ['manna']],
  ['manna\u0000', ['manna']],
])('treats %j as text', async (text, expected) => {
  expect(await listMatches(web, text)).toEqual(expected);
});

test.each(['', ' ', '"', '3:16', '100%', '🙏', 'text:manna', '\u0301'])(
  'accepts %j without an exception',
  async text => {
    await expect(searchVerses(web, {text})).resolves.toMatchObject({
      results: expect.any(Array),
    });
  },
);

test('requires every unquoted word, in any order', async () => {
  const {results} = await searchVerses(web, {text: 'wept jesus'});
  expect(results).toContainEqual({
    book: 'John',
    chapter: 11,
    verse: 35,
    segments: [
      {text: 'Jesus', isMatch: true},
      {text: ' ', isMatch: false},
      {text: 'wept', isMatch: true},
      {text: '.', isMatch: false},
    ],
  });
});

test.each(['oracion', 'ORACIÓN', 'oracio\u0301n'])(
  'ignores the accent in %j',
  async text => {
    expect(await listMatches(reinaValera, text)).toContain('oración');
  },
);

test.each(['Caesar', 'Cæsar'])(
  'finds the KJV’s ligature with %j',
  async text => {
    expect(await listMatches(kjv, text)).toContain('cæsar');
  },
);

test.each(['old', 'new'] as const)(
  'limits results to the %s testament',
  async testament => {
    const {results} = await searchVerses(web, {text: 'manna', testament});
    expect([
      ...new Set(results.map(result => getBook(result.book).testament)),
    ]).toEqual([testament]);
  },
);

test('starts the second page after the end of the first', async () => {
  const firstPage = await searchVerses(web, {text: 'the'});
  const secondPage = await searchVerses(web, {
    text: 'the',
    cursor: firstPage.nextCursor,
  });
  expect(encodeVerseId(secondPage.results[0])).toBeGreaterThan(
    encodeVerseId(firstPage.results[SEARCH_PAGE_SIZE - 1]),
  );
});

test('returns as many results over all pages as it counts', async () => {
  const query = {text: 'bread', testament: 'old'} as const;
  let page = await searchVerses(web, query);
  let resultCount = page.results.length;
  while (page.nextCursor !== null) {
    page = await searchVerses(web, {...query, cursor: page.nextCursor});
    resultCount += page.results.length;
  }
  expect(resultCount).toBe(await countSearchResults(web, query));
});
