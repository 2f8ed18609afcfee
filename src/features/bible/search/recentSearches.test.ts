import {addRecentSearch} from './recentSearches';

test('puts the new search first', () => {
  expect(addRecentSearch(['mercy'], 'peace')).toEqual(['peace', 'mercy']);
});

test('replaces an earlier spelling of the search', () => {
  expect(addRecentSearch(['paz', 'Oracion'], 'oración')).toEqual([
    'oración',
    'paz',
  ]);
});

test('drops the oldest of six searches', () => {
  expect(addRecentSearch([...'abcde'], 'f')).toEqual([...'fabcd']);
});

test('collapses spacing', () => {
  expect(addRecentSearch([], ' humble \n heart ')).toEqual(['humble heart']);
});

test('ignores a blank search', () => {
  expect(addRecentSearch(['mercy'], '  ')).toEqual(['mercy']);
});

test('ignores a search of more than 100 characters', () => {
  expect(addRecentSearch(['mercy'], 'a'.repeat(101))).toEqual(['mercy']);
});
