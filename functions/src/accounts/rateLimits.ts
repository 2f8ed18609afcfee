import {DAY_MS, HOUR_MS} from '@contracts/time';

import type {Account, RateLimitName} from '../lib/documents';
import {createRefusal} from '../lib/refusal';

export const RATE_LIMITS: Record<
  RateLimitName,
  {maxCount: number; windowMs: number}
> = {
  saveProfile: {maxCount: 30, windowMs: HOUR_MS},
  publishPost: {maxCount: 120, windowMs: HOUR_MS},
  createGroup: {maxCount: 10, windowMs: DAY_MS},
  updateGroup: {maxCount: 240, windowMs: HOUR_MS},
  failedJoin: {maxCount: 30, windowMs: DAY_MS},
};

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
