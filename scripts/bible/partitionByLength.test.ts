import {partitionByLength} from './partitionByLength';

test('gives a long element a group of its own', () => {
  expect(partitionByLength([1, 1, 1, 1, 9, 2, 2], 3)).toEqual([4, 1, 2]);
});

test('throws if groupCount exceeds the number of elements', () => {
  expect(() => partitionByLength([1], 2)).toThrow('received 2');
});
