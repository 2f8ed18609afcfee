import {parsePassage} from '@/lib/scripture/passage';

import {formatVerses, getRangeInChapter, serializeVerses} from './verseRanges';

const MATTHEW_6 = {book: 'Matt', chapter: 6};

test('formatVerses sorts verses and joins consecutive ones', () => {
  expect(formatVerses(MATTHEW_6, [21, 9, 10, 11])).toBe('Matthew 6:9–11, 21');
});

test('serializeVerses spans the gaps between verses', () => {
  expect(serializeVerses(MATTHEW_6, [16, 21])).toBe('Matt.6.16-Matt.6.21');
});

test.each([
  ['Matt.6.16-Matt.6.18', {startVerse: 16, endVerse: 18}],
  ['Matt.5.43-Matt.6.4', {startVerse: 1, endVerse: 4}],
  ['Matt.6.25-Matt.7.2', {startVerse: 25, endVerse: Infinity}],
  ['Matt.6', null],
  ['Matt.7.1', null],
  ['Mark.6.1', null],
])('getRangeInChapter of %s in Matthew 6 is %j', (osis, expectedRange) => {
  expect(getRangeInChapter(parsePassage(osis), MATTHEW_6)).toEqual(
    expectedRange,
  );
});
