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

/** Returns the two largest units, such as "4 d 13 h". */
export function formatDuration(
  durationMs: number,
  t: TFunction<'fasting'>,
): string {
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) return t('duration.daysHours', {days, hours});
  if (hours > 0) return t('duration.hoursMinutes', {hours, minutes});
  return minutes > 0
    ? t('duration.minutes', {minutes})
    : t('duration.underMinute');
}
