const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each retry. The jitter of up to 50% spreads out phones that failed together. */
export function getBackoffDelayMs(
  retryCount: number,
  random = Math.random(),
): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs * (1 - random / 2);
}
