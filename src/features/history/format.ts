import {i18n} from '@/i18n/i18n';
import {formatLocalDate} from '@/lib/dates/format';
import type {LocalDate} from '@/lib/dates/localDate';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@contracts/time';

export function formatCount(count: number): string {
  return i18n.t('history:units.count', {count});
}

/** Returns whole hours, or whole minutes below one hour. */
export function formatHours(durationMs: number): string {
  return durationMs > 0 && durationMs < HOUR_MS
    ? i18n.t('history:units.minutes', {
        count: Math.floor(durationMs / MINUTE_MS),
      })
    : i18n.t('history:units.hours', {count: Math.floor(durationMs / HOUR_MS)});
}

/** Returns whole days, or `formatHours` below one day. */
export function formatDays(durationMs: number): string {
  return durationMs < DAY_MS
    ? formatHours(durationMs)
    : i18n.t('history:units.days', {count: Math.floor(durationMs / DAY_MS)});
}

/** Returns "Jan 1", "Jan 1–3" or "Jan 30 – Feb 2". */
export function formatDateRange(
  firstDate: LocalDate,
  lastDate: LocalDate,
): string {
  const first = formatLocalDate(firstDate, 'monthDay');
  if (lastDate <= firstDate) return first;
  return firstDate.slice(0, 7) === lastDate.slice(0, 7)
    ? `${first}–${Number(lastDate.slice(8))}`
    : `${first} – ${formatLocalDate(lastDate, 'monthDay')}`;
}
