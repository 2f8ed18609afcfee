import type {SqlReader} from '@/lib/database/types';
import {
  addLocalDays,
  getMonthStart,
  listLocalDates,
  toLocalDate,
  toTimestamp,
  type LocalDate,
} from '@/lib/dates/localDate';
import type {Interval} from '@contracts/fastingIntervals';

import {getFastDates} from '../fastDates';
import {listFastsInInterval} from './fastHistory';

export const MONTHS_PER_YEAR = 12;
export const PRACTICES = ['fasting', 'reading', 'journaling'] as const;
export type Practice = (typeof PRACTICES)[number];

/** `fasting` is 0 or 1, `reading` counts chapters and `journaling` counts entries. */
export type DayActivity = {date: LocalDate} & Record<Practice, number>;

export interface MonthActivity {
  monthStart: LocalDate;
  days: DayActivity[];
}

/** Returns the interval of `monthCount` local months from `monthStart`. */
export function getMonthsInterval(
  monthStart: LocalDate,
  monthCount: number,
  timeZone: string,
): Interval {
  return {
    startAt: toTimestamp(monthStart, '00:00', timeZone),
    endAt: toTimestamp(
      getMonthStart(monthStart, monthCount),
      '00:00',
      timeZone,
    ),
  };
}

function countByDate(dates: LocalDate[]): Map<LocalDate, number> {
  const counts = new Map<LocalDate, number>();
  for (const date of dates) counts.set(date, (counts.get(date) ?? 0) + 1);
  return counts;
}

/** Returns every date of the 12 months from `firstMonthStart`. */
export async function loadYearActivity(
  database: SqlReader,
  firstMonthStart: LocalDate,
  now: number,
  timeZone: string,
): Promise<MonthActivity[]> {
  const year = getMonthsInterval(firstMonthStart, MONTHS_PER_YEAR, timeZone);
  const [fasts, reads, entries] = await Promise.all([
    listFastsInInterval(database, year),
    database.getAll<{localDate: LocalDate}>(
      'SELECT localDate FROM chapterReads WHERE localDate >= ? AND localDate < ?',
      [firstMonthStart, getMonthStart(firstMonthStart, MONTHS_PER_YEAR)],
    ),
    database.getAll<{createdAt: number}>(
      'SELECT createdAt FROM journalEntries WHERE createdAt >= ? AND createdAt < ?',
      [year.startAt, year.endAt],
    ),
  ]);

  const fastDates = getFastDates(fasts, now, timeZone);
  const chapterCounts = countByDate(reads.map(read => read.localDate));
  const entryCounts = countByDate(
    entries.map(entry => toLocalDate(entry.createdAt, timeZone)),
  );
  return Array.from({length: MONTHS_PER_YEAR}, (_, monthIndex) => {
    const monthStart = getMonthStart(firstMonthStart, monthIndex);
    const monthEnd = addLocalDays(getMonthStart(monthStart, 1), -1);
    const days = listLocalDates(monthStart, monthEnd).map(date => ({
      date,
      fasting: fastDates.get(date) === 'fasted' ? 1 : 0,
      reading: chapterCounts.get(date) ?? 0,
      journaling: entryCounts.get(date) ?? 0,
    }));
    return {monthStart, days};
  });
}

/** Returns how many of `practices` the day has. */
export function countPractices(
  day: DayActivity,
  practices: readonly Practice[],
): number {
  return practices.filter(practice => day[practice] > 0).length;
}

/** Counts the days that have at least one of `practices`. */
export function countActiveDays(
  months: MonthActivity[],
  practices: readonly Practice[],
): number {
  return months
    .flatMap(month => month.days)
    .filter(day => countPractices(day, practices) > 0).length;
}

export function sumPractice(month: MonthActivity, practice: Practice): number {
  return month.days.reduce((sum, day) => sum + day[practice], 0);
}
