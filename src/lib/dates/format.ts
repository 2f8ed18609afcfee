import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

import type {LocalDate, LocalTime} from './localDate';
import {toWallClock} from './timeZone';

const DATE_PATTERNS = {
  weekdayInitial: 'EEEEE',
  monthShort: 'MMM',
  month: 'MMMM',
  monthYear: 'MMMM yyyy',
  monthDay: 'MMM d',
  monthDayYear: 'MMM d, yyyy',
  weekdayMonthDay: 'EEE, MMM d',
  longDate: 'EEEE, MMMM d',
} as const;

const TIMESTAMP_PATTERNS = {
  ...DATE_PATTERNS,
  time: 'h:mm a',
  weekdayTime: 'EEE, h:mm a',
  monthDayTime: 'MMM d, h:mm a',
  monthDayYearTime: 'MMM d, yyyy, h:mm a',
  longDateTime: 'EEEE, MMMM d, h:mm a',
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
