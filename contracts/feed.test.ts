import {getPostDay} from './feed';

const post = {day: 2, nextDayAt: 100, expiresAt: 200};

test('returns the stored day before nextDayAt', () => {
  expect(getPostDay(post, 99)).toBe(2);
});

test('returns the next day from nextDayAt', () => {
  expect(getPostDay(post, 100)).toBe(3);
});

test('does not pass the last day of a fast', () => {
  expect(getPostDay({...post, expiresAt: 100}, 100)).toBe(2);
});
