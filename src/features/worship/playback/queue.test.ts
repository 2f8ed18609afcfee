import {listSkipTargets, listSuccessors} from './queue';

const tracks = [
  {id: 'hymn1', kind: 'music'},
  {id: 'prayer1', kind: 'prayer'},
  {id: 'hymn2', kind: 'music'},
  {id: 'hymn3', kind: 'music'},
  {id: 'prayer2', kind: 'prayer'},
];
const [hymn1, prayer1, hymn2, hymn3, prayer2] = tracks;

describe('listSkipTargets', () => {
  test('wraps forward among tracks of the same kind', () => {
    expect(listSkipTargets(tracks, hymn2, 'next')).toEqual([hymn3, hymn1]);
  });

  test('wraps backward from the first track', () => {
    expect(listSkipTargets(tracks, hymn1, 'previous')).toEqual([hymn3, hymn2]);
  });

  test('starts at the first track when the current one has left the catalog', () => {
    expect(
      listSkipTargets(tracks, {id: 'removed', kind: 'prayer'}, 'next'),
    ).toEqual([prayer1, prayer2]);
  });
});

describe('listSuccessors', () => {
  test('returns the remaining hymns without repeat', () => {
    expect(listSuccessors(tracks, hymn2, 'off')).toEqual([hymn3]);
  });

  test('returns nothing after a prayer without repeat', () => {
    expect(listSuccessors(tracks, prayer1, 'off')).toEqual([]);
  });

  test('ends with the track itself when repeating all', () => {
    expect(listSuccessors(tracks, hymn3, 'all')).toEqual([hymn1, hymn2, hymn3]);
  });

  test('returns only the track when repeating one', () => {
    expect(listSuccessors(tracks, hymn1, 'one')).toEqual([hymn1]);
  });
});
