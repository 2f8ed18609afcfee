import {DAY_MS, HOUR_MS} from '@contracts/time';

/** Per account, in fixed windows. */
export const RATE_LIMITS = {
  saveProfile: {maxCount: 30, windowMs: HOUR_MS},
  publishPost: {maxCount: 120, windowMs: HOUR_MS},
  createGroup: {maxCount: 10, windowMs: DAY_MS},
  updateGroup: {maxCount: 240, windowMs: HOUR_MS},
  failedJoin: {maxCount: 30, windowMs: DAY_MS},
};

export type RateLimitName = keyof typeof RATE_LIMITS;
