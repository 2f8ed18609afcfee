import {createTestDatabase} from '@test/database';
import {seedMarks} from '@test/fixtures/bible';

import {
  listBookmarks,
  listHighlightGroups,
  loadChapterMarks,
  saveBookmark,
  saveHighlights,
} from './markRepository';
import {bookmarkSchema, highlightSchema} from './markSchemas';

const PSALM_23 = {book: 'Ps', chapter: 23};
const SEEDED_AT = 1000;
const CHANGED_AT = 2000;

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await database.write(transaction => seedMarks(transaction, SEEDED_AT));
});

function highlightVerses(verses, color) {
  return database.write(transaction =>
    saveHighlights(transaction, {...PSALM_23, verses, color}, CHANGED_AT),
  );
}

test('a new color replaces the highlight of only the given verses', async () => {
  await highlightVerses([2], 'blue');

  expect(await listHighlightGroups(database)).toMatchObject([
    {verses: [2], color: 'blue'},
    {verses: [1], color: 'yellow'},
  ]);
});

test('a null color removes the highlight of only the given verses', async () => {
  await highlightVerses([1], null);

  expect(await listHighlightGroups(database)).toMatchObject([{verses: [2]}]);
});

test('a gap between verses starts a new highlight group', async () => {
  await highlightVerses([3, 4, 6], 'pink');

  const groups = await listHighlightGroups(database);

  expect(groups.map(group => group.verses)).toEqual([[3, 4], [6], [1, 2]]);
});

test('the marks of Psalm 2 exclude those of Psalm 23', async () => {
  expect(await loadChapterMarks(database, {book: 'Ps', chapter: 2})).toEqual({
    highlights: [],
    bookmarks: [],
  });
});

test('saving a stored bookmark changes its note and keeps createdAt', async () => {
  const [{id, reference}] = await listBookmarks(database);
  const note = `'); DROP TABLE bookmarks; --`;

  await database.write(transaction =>
    saveBookmark(transaction, {id, reference, note}, CHANGED_AT),
  );

  expect(await listBookmarks(database)).toEqual([
    {id, reference, note, createdAt: SEEDED_AT, updatedAt: CHANGED_AT},
  ]);
});

test('stored rows satisfy their schemas', async () => {
  const {highlights, bookmarks} = await loadChapterMarks(database, PSALM_23);

  expect(highlightSchema.parse(highlights[0])).toEqual(highlights[0]);
  expect(bookmarkSchema.parse(bookmarks[0])).toEqual(bookmarks[0]);
});

test('highlightSchema refuses a chapter that the book lacks', async () => {
  const {highlights} = await loadChapterMarks(database, PSALM_23);

  expect(
    highlightSchema.safeParse({...highlights[0], chapter: 151}).success,
  ).toBe(false);
});
