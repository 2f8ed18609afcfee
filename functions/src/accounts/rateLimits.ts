import type {Account} from '../lib/documents';
import {RATE_LIMITS, type RateLimitName} from '../lib/limits';
import {createRefusal} from '../lib/refusal';

/** Returns `account` with one more use in the fixed window, or throws `rate_limited`. */
export function consumeRateLimit(
  account: Account,
  name: RateLimitName,
  now: number,
): Account {
  const {maxCount, windowMs} = RATE_LIMITS[name];
  const stored = account.rateLimits[name];
  const {windowStartAt, count} =
    stored && now < stored.windowStartAt + windowMs
      ? stored
      : {windowStartAt: now, count: 0};
  if (count >= maxCount) throw createRefusal('rate_limited');

  return {
    ...account,
    rateLimits: {
      ...account.rateLimits,
      [name]: {windowStartAt, count: count + 1},
    },
  };
}
