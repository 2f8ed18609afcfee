import {performance} from 'node:perf_hooks';
import {setTimeout as delay} from 'node:timers/promises';

const TIMEOUT_MS = 40_000;
const POLL_INTERVAL_MS = 50;

/** Repeats `assertion` until it stops throwing, for the effects of triggers. Rethrows its last error on timeout. */
export async function waitUntil<Result>(
  assertion: () => Result | Promise<Result>,
): Promise<Result> {
  const deadline = performance.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (performance.now() > deadline) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
