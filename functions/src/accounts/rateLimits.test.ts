import {EMPTY_ACCOUNT} from '../lib/documents';
import {RATE_LIMITS} from '../lib/limits';
import {consumeRateLimit} from './rateLimits';

const {maxCount, windowMs} = RATE_LIMITS.failedJoin;

function createAccountWithUses(count) {
  return {
    ...EMPTY_ACCOUNT,
    rateLimits: {failedJoin: {windowStartAt: 0, count}},
  };
}

test('allows the last use of a window', () => {
  expect(
    consumeRateLimit(createAccountWithUses(maxCount - 1), 'failedJoin', 1),
  ).toEqual(createAccountWithUses(maxCount));
});

test('refuses one more use within the window', () => {
  expect(() =>
    consumeRateLimit(
      createAccountWithUses(maxCount),
      'failedJoin',
      windowMs - 1,
    ),
  ).toThrow('rate_limited');
});

test('starts a new window after windowMs', () => {
  const {rateLimits} = consumeRateLimit(
    createAccountWithUses(maxCount),
    'failedJoin',
    windowMs,
  );

  expect(rateLimits.failedJoin).toEqual({windowStartAt: windowMs, count: 1});
});
