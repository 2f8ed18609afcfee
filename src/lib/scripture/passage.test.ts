import {
  formatReference,
  listPassageChapters,
  parsePassage,
  serializePassage,
} from './passage';

const LABELED_REFERENCES = [
  ['Dan.3', 'Daniel 3'],
  ['Dan.10.2-Dan.10.3', 'Daniel 10:2–3'],
  ['Ps.23', 'Psalm 23'],
  ['Ps.1-Ps.2', 'Psalms 1–2'],
  ['Jude.1.20', 'Jude 1:20'],
  ['Gen.1.1-Gen.2.3', 'Genesis 1:1–2:3'],
];

test.each(LABELED_REFERENCES)('formats %s as %s', (osis, expected) => {
  expect(formatReference(osis)).toBe(expected);
});

test.each(LABELED_REFERENCES)('serializes %s as it was parsed', osis => {
  expect(serializePassage(parsePassage(osis))).toBe(osis);
});

test.each([
  '',
  'John',
  'John.22',
  'John.0',
  'Tob.1',
  'John 3:16',
  'John.3.18-John.3.16',
  'John.3-John.3.5',
  'Gen.50-Exod.1',
  'Gen.1-Gen.2-Gen.3',
])('returns null for %j', osis => {
  expect(parsePassage(osis)).toBeNull();
});

test('lists each chapter that a verse range overlaps', () => {
  expect(listPassageChapters(parsePassage('Gen.1.31-Gen.2.3'))).toEqual([
    {book: 'Gen', chapter: 1},
    {book: 'Gen', chapter: 2},
  ]);
});
