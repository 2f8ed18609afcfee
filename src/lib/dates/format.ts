import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

import type {LocalDate, LocalTime} from './localDate';
import {toWallClock} from './timeZone';

const DATE_PATTERNS = {
  weekdayInitial: 'EEEEE',
  monthShort: 'MMM',
  month: 'MMMM',
  monthYear: 'MMMM yyyy',
  monthShortYear: 'MMM yyyy',
  monthDay: 'MMM d',
  monthDayYear: 'MMM d, yyyy',
  weekdayMonthDay: 'EEE, MMM d',
  longDate: 'EEEE, MMMM d',
} as const;

// A no-break space keeps AM or PM on the same line as its time.
const TIME_PATTERN = 'h:mm\u00a0a';

const TIMESTAMP_PATTERNS = {
  ...DATE_PATTERNS,
  time: TIME_PATTERN,
  weekdayTime: `EEE, ${TIME_PATTERN}`,
  monthDayTime: `MMM d, ${TIME_PATTERN}`,
  monthDayYearTime: `MMM d, yyyy, ${TIME_PATTERN}`,
  longDateTime: `EEEE, MMMM d, ${TIME_PATTERN}`,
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
