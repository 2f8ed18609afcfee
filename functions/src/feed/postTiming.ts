import {
  findCurrentInterval,
  getElapsedFastingMs,
  type Interval,
} from '@contracts/fastingIntervals';
import {DAY_MS, MINUTE_MS} from '@contracts/time';

const POST_LIFETIME_MS = DAY_MS;

/** A phone whose clock runs ahead starts and pauses "now" in the server's future. */
const CLOCK_SKEW_MS = 2 * MINUTE_MS;

/** Returns the post's time fields, or null while the fast is scheduled, paused or over. */
export function getPostTiming(intervals: Interval[], now: number) {
  const interval = findCurrentInterval(intervals, now + CLOCK_SKEW_MS);
  if (!interval) return null;

  const activeAt = Math.max(now, interval.startAt);
  const elapsedMs = getElapsedFastingMs(intervals, activeAt);
  const day = Math.floor(elapsedMs / DAY_MS) + 1;
  return {
    day,
    nextDayAt: activeAt + day * DAY_MS - elapsedMs,
    expiresAt: Math.min(now + POST_LIFETIME_MS, interval.endAt),
  };
}
