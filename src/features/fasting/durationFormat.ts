import type {TFunction} from 'i18next';

import {DAY_MS, HOUR_MS, MINUTE_MS} from '@contracts/time';

/** Returns `HH:mm:ss`, whose hours run past 24. */
export function formatClock(durationMs: number): string {
  return [
    durationMs / HOUR_MS,
    (durationMs % HOUR_MS) / MINUTE_MS,
    (durationMs % MINUTE_MS) / 1000,
  ]
    .map(value => String(Math.floor(value)).padStart(2, '0'))
    .join(':');
}

/** Returns the two largest units, such as "4 d 13 h", without a second unit of 0. */
export function formatDuration(
  durationMs: number,
  t: TFunction<'fasting'>,
): string {
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) {
    return t(hours > 0 ? 'duration.daysHours' : 'duration.days', {days, hours});
  }
  if (hours > 0) {
    return t(minutes > 0 ? 'duration.hoursMinutes' : 'duration.hours', {
      hours,
      minutes,
    });
  }
  return minutes > 0
    ? t('duration.minutes', {minutes})
    : t('duration.underMinute');
}
