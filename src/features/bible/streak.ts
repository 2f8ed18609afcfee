import {countDaysBetween} from '@/lib/dates/localDate';

export interface ReadingStreak {
  current: number;
  best: number;
  lastDate: string | null;
}

/**
 * Dates are local `YYYY-MM-DD` strings, in any order and with duplicates.
 * A read dated one day after `today`, as after westward travel, counts toward `current`.
 */
export function calculateReadingStreak(
  readDates: readonly string[],
  today: string,
): ReadingStreak {
  let runLength = 0;
  let best = 0;
  let current = 0;
  let lastDate: string | null = null;

  for (const date of [...new Set(readDates)].sort()) {
    const isConsecutive =
      lastDate !== null && countDaysBetween(lastDate, date) === 1;
    runLength = isConsecutive ? runLength + 1 : 1;
    best = Math.max(best, runLength);
    if (Math.abs(countDaysBetween(date, today)) <= 1) current = runLength;
    lastDate = date;
  }
  return {current, best, lastDate};
}
