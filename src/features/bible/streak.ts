export interface ReadingStreak {
  current: number;
  best: number;
  lastDate: string | null;
}

const DAY_MS = 24 * 60 * 60 * 1000;

/** `Date.parse` reads `YYYY-MM-DD` as UTC, so neither DST nor the time zone affects the result. */
function countDaysBetween(earlierDate: string, laterDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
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
