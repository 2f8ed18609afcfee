import {useEffect, useRef, useState} from 'react';

import {useServices} from '@/services/ServicesContext';

const MIN_READING_MS = 30_000;
const CHECK_INTERVAL_MS = 1000;

/** Returns true once `isRunning` has been true for MIN_READING_MS in total, by the app's clock. */
export function useChapterReadTimer(isRunning: boolean): boolean {
  const {clock} = useServices();
  const earlierMs = useRef(0);
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isRunning || hasElapsed) return undefined;
    const startedAt = clock.getNow();

    function getElapsedMs() {
      return earlierMs.current + Math.max(0, clock.getNow() - startedAt);
    }
    function checkElapsed() {
      if (getElapsedMs() >= MIN_READING_MS) setHasElapsed(true);
    }

    const intervalId = setInterval(checkElapsed, CHECK_INTERVAL_MS);
    const unsubscribe = clock.subscribe(checkElapsed);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
      earlierMs.current = getElapsedMs();
    };
  }, [clock, isRunning, hasElapsed]);

  return hasElapsed;
}
