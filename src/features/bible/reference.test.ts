import {BOOKS} from '@/lib/scripture/books';

import {findReferenceError, parseOsisReference} from './reference';

test.each([
  ['Jude 20', 'Jude.1.20'],
  ['Judges 1', 'Judg.1'],
  ['1 Jn 1:9', '1John.1.9'],
  ['dan 10.2–3', 'Dan.10.2-Dan.10.3'],
  ['  JOHN\u00a03 : 16. ', 'John.3.16'],
  ['John ３：１６', 'John.3.16'],
  ['John 3:16 KJV', 'John.3.16'],
  ['jn3:16,17', 'John.3.16-John.3.17'],
  ['first john 2', '1John.2'],
  ['Ps 1-3', 'Ps.1-Ps.3'],
  ['Gen 1:1-2:3', 'Gen.1.1-Gen.2.3'],
  ['Gen 1-2:3', 'Gen.1.1-Gen.2.3'],
  ['Gen 1:5-2:25', 'Gen.1.5-Gen.2.25'],
  ['Romans 14:26', 'Rom.14.26'],
  ['Romans 16:27', 'Rom.16.27'],
])('parses "%s" as %s', (text, expected) => {
  expect(parseOsisReference(text)).toBe(expected);
});

test('parses the name of every book', () => {
  expect(BOOKS.map(book => parseOsisReference(`${book.name} 1:2`))).toEqual(
    BOOKS.map(book => `${book.id}.1.2`),
  );
});

test('returns null for a chapter that does not exist', () => {
  expect(parseOsisReference('John 22')).toBeNull();
});

test.each([
  ['John 22', {reason: 'chapterOutOfRange', book: 'John', chapterCount: 21}],
  ['John 0', {reason: 'chapterOutOfRange', book: 'John', chapterCount: 21}],
  [
    'John 3:37',
    {reason: 'verseOutOfRange', book: 'John', chapter: 3, verseCount: 36},
  ],
  [
    'John 3:16-99',
    {reason: 'verseOutOfRange', book: 'John', chapter: 3, verseCount: 36},
  ],
  [
    'Jude 30',
    {reason: 'verseOutOfRange', book: 'Jude', chapter: 1, verseCount: 25},
  ],
  [
    '3 John 15',
    {reason: 'verseOutOfRange', book: '3John', chapter: 1, verseCount: 14},
  ],
  ['John', {reason: 'chapterMissing', book: 'John'}],
  ['John 3:16, 18', {reason: 'multiplePassages'}],
  ['Gen 50 - Exod 2', {reason: 'multiplePassages'}],
])('reports why "%s" is refused', (text, expected) => {
  expect(findReferenceError(text)).toEqual(expected);
});

test.each(['', 'fasting', '3:16', 'I am 40 years old', 'Tobit 1'])(
  'reports that "%s" is not a reference',
  text => {
    expect(findReferenceError(text)).toEqual({reason: 'notReference'});
  },
);

test('reports no error for a valid reference', () => {
  expect(findReferenceError('John 21')).toBeNull();
});
