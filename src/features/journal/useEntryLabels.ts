import {useTranslation} from 'react-i18next';

import {getPlan} from '@/content/plans/catalog';
import {getFastDay} from '@/features/fasting/progress';
import type {Fast} from '@/features/fasting/types';
import {formatLocalDate} from '@/lib/dates/format';
import {countDaysBetween, toLocalDate} from '@/lib/dates/localDate';
import {useTimeZone, useToday} from '@/services/ClockProvider';

export function useEntryLabels() {
  const {t} = useTranslation('journal');
  const today = useToday();
  const timeZone = useTimeZone();

  /** Includes the year unless it is the current one. */
  function formatDate(timestamp: number): string {
    const date = toLocalDate(timestamp, timeZone);
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatLocalDate(date, isCurrentYear ? 'monthDay' : 'monthDayYear');
  }

  function formatRelativeDate(timestamp: number): string {
    switch (countDaysBetween(toLocalDate(timestamp, timeZone), today)) {
      case 0:
        return t('today');
      case 1:
        return t('yesterday');
      default:
        return formatDate(timestamp);
    }
  }

  /** Includes the day only if `timestamp` is within `fast`. */
  function formatFastDay(fast: Fast, timestamp: number): string {
    const plan = getPlan(fast.planId).title;
    const isWithinFast =
      timestamp >= fast.startAt &&
      timestamp <= (fast.endedAt ?? fast.plannedEndAt);
    return isWithinFast
      ? t('fastDay', {plan, day: getFastDay(fast, timestamp)})
      : plan;
  }

  return {formatDate, formatRelativeDate, formatFastDay};
}
