import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

import type {LocalDate, LocalTime} from './localDate';
import {toWallClock} from './timeZone';

// No-break spaces keep a day with its month, and AM or PM with its time.
const MONTH_DAY_PATTERN = 'MMM\u00a0d';
const TIME_PATTERN = 'h:mm\u00a0a';

const DATE_PATTERNS = {
  weekdayInitial: 'EEEEE',
  monthShort: 'MMM',
  month: 'MMMM',
  monthYear: 'MMMM yyyy',
  monthShortYear: 'MMM\u00a0yyyy',
  monthDay: MONTH_DAY_PATTERN,
  monthDayYear: `${MONTH_DAY_PATTERN}, yyyy`,
  longDate: 'EEEE, MMMM\u00a0d',
} as const;

const TIMESTAMP_PATTERNS = {
  ...DATE_PATTERNS,
  time: TIME_PATTERN,
  weekdayTime: `EEE, ${TIME_PATTERN}`,
  monthDayTime: `${DATE_PATTERNS.monthDay}, ${TIME_PATTERN}`,
  monthDayYearTime: `${DATE_PATTERNS.monthDayYear}, ${TIME_PATTERN}`,
  longDateTime: `${DATE_PATTERNS.longDate}, ${TIME_PATTERN}`,
} as const;

export type TimestampStyle = keyof typeof TIMESTAMP_PATTERNS;

export function formatTimestamp(
  timestamp: number,
  style: TimestampStyle,
  timeZone: string,
): string {
  return format(toWallClock(timestamp, timeZone), TIMESTAMP_PATTERNS[style]);
}

export function formatLocalDate(
  date: LocalDate,
  style: keyof typeof DATE_PATTERNS,
): string {
  return format(parseISO(date), DATE_PATTERNS[style]);
}

export function formatLocalTime(time: LocalTime): string {
  return formatTimestamp(Date.parse(`2000-01-01T${time}:00Z`), 'time', 'UTC');
}
