import {useTranslation} from 'react-i18next';

import {getPlan} from '@/content/plans/catalog';
import {PLAN_APPEARANCE} from '@/features/fasting/appearance';
import {getFastProgress} from '@/features/fasting/progress';
import {countDaysBetween} from '@/lib/dates/localDate';
import {useClockValue, useTimeZone} from '@/services/ClockProvider';
import type {Group} from '@contracts/groups';

import {buildGroupFast} from './schedule';

const UNKNOWN_PLAN_APPEARANCE = {icon: 'people', tone: 'primary'} as const;

/** Returns the group's fast with its labels. `groupFast` and `phase` are null for an unknown plan. */
export function useGroupSummary(group: Group) {
  const {t} = useTranslation('groups');
  const groupFast = buildGroupFast(group, useTimeZone());
  const {phase, day, count} = useClockValue(({now, today}) => {
    const progress = groupFast && getFastProgress(groupFast, now);
    return {
      phase: progress?.phase ?? null,
      day: progress?.currentDay ?? 1,
      count: countDaysBetween(today, group.startDate),
    };
  });

  if (!groupFast || phase === null || phase === 'ended_early') {
    return {
      groupFast: null,
      phase: null,
      appearance: UNKNOWN_PLAN_APPEARANCE,
      planTitle: t('unknownPlan.title'),
      stageLabel: null,
    };
  }
  return {
    groupFast,
    phase,
    appearance: PLAN_APPEARANCE[groupFast.planId],
    planTitle: getPlan(groupFast.planId).title,
    stageLabel: t(`stage.${phase}`, {
      count,
      day,
      total: groupFast.durationDays,
    }),
  };
}
