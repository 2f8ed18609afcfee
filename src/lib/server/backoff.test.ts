import {getBackoffDelayMs} from './backoff';

test('doubles the delay with each retry', () => {
  expect([0, 1, 2].map(count => getBackoffDelayMs(count, 0))).toEqual([
    1000, 2000, 4000,
  ]);
});

test('limits the delay to 60 s', () => {
  expect(getBackoffDelayMs(5000, 0)).toBe(60_000);
});

test('subtracts up to half of the delay as jitter', () => {
  expect(getBackoffDelayMs(2, 1)).toBe(2000);
});
