import {getNextChapter, getPreviousChapter} from './books';

test('moves from Malachi 4 to Matthew 1', () => {
  expect(getNextChapter({book: 'Mal', chapter: 4})).toEqual({
    book: 'Matt',
    chapter: 1,
  });
});

test('moves back from Exodus 1 to Genesis 50', () => {
  expect(getPreviousChapter({book: 'Exod', chapter: 1})).toEqual({
    book: 'Gen',
    chapter: 50,
  });
});

test('returns null after Revelation 22', () => {
  expect(getNextChapter({book: 'Rev', chapter: 22})).toBeNull();
});

test('returns null before Genesis 1', () => {
  expect(getPreviousChapter({book: 'Gen', chapter: 1})).toBeNull();
});
