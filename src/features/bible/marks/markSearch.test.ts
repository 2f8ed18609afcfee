import {createMarkSearch} from './markSearch';

const MARKS = [
  {reference: 'Ps.23.1-Ps.23.3', note: 'God’s care for José'},
  {reference: 'John.3.16', note: 'Give 100% today'},
  {reference: 'John.13.34', note: 'Compare Romans 12'},
  {reference: '1John.1.3'},
];

const VERSE_TEXTS = new Map([['Ps.23.1-Ps.23.3', 'Yahweh is my shepherd']]);

function findReferences(searchText) {
  return createMarkSearch(
    MARKS,
    VERSE_TEXTS,
  )(searchText).map(mark => mark.reference);
}

test.each([
  ['another case', 'CARE'],
  ['a missing accent', 'jose'],
  ['a straight apostrophe', "god's"],
  ['a curly apostrophe', 'god’s'],
  ['words in another order', '  josé   care '],
  ['the start of a word', 'car'],
  ['a word of its verses', 'shepherd'],
  ['words from both the reference and the note', 'psalm care'],
  ['the plural name of the book', 'psalms care'],
  ['a range typed with a hyphen', '23:1-3'],
  ['an abbreviated chapter', 'ps 23'],
  ['a verse inside its range', 'Psalm 23:2'],
])('finds a mark by %s', (_description, searchText) => {
  expect(findReferences(searchText)).toEqual(['Ps.23.1-Ps.23.3']);
});

test('treats % as text', () => {
  expect(findReferences('%')).toEqual(['John.3.16']);
});

test('treats a regular expression as text', () => {
  expect(findReferences('.*')).toEqual([]);
});

test('requires every word', () => {
  expect(findReferences('care today')).toEqual([]);
});

test('limits a reference to the marks that overlap it', () => {
  expect(findReferences('John 3')).toEqual(['John.3.16']);
});

test('keeps the matches of a chapter while its verse is being typed', () => {
  expect(findReferences('John 3:')).toEqual(['John.3.16']);
});

test('finds a reference that is written in a note', () => {
  expect(findReferences('romans 12')).toEqual(['John.13.34']);
});

test('finds the marks of an abbreviated book', () => {
  expect(findReferences('jn')).toEqual(['John.3.16', 'John.13.34']);
});

test('returns every mark for blank text', () => {
  expect(createMarkSearch(MARKS, VERSE_TEXTS)('  ')).toEqual(MARKS);
});
