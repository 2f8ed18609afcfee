import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {getPlan} from '@/content/plans/catalog';
import {PLAN_APPEARANCE} from '@/features/fasting/appearance';
import {useFastStage} from '@/features/fasting/data/useFasts';
import {ReadingRow} from '@/features/fasting/ReadingRow';
import type {Fast} from '@/features/fasting/types';
import {formatLocalDate} from '@/lib/dates/format';
import type {LocalDate} from '@/lib/dates/localDate';
import {useToday} from '@/services/ClockProvider';

import {getLastDate} from '../schedule';

export function GroupPlan({
  groupFast,
  startDate,
}: {
  groupFast: Fast;
  startDate: LocalDate;
}) {
  const {t} = useTranslation(['groups', 'fasting']);
  const {phase, isOpen} = useFastStage(groupFast);
  const currentYear = useToday().slice(0, 4);
  const plan = getPlan(groupFast.planId);
  const lastDate = getLastDate(plan, startDate);
  return (
    <>
      <RowGroup>
        <ListRow
          {...PLAN_APPEARANCE[plan.id]}
          eyebrow={t(isOpen ? 'detail.plan' : 'detail.finishedPlan')}
          title={plan.title}
          subtitle={t('detail.planSummary', {
            days: t('fasting:dayCount', {count: plan.durationDays}),
            first: formatLocalDate(startDate, 'monthDay'),
            last: formatLocalDate(
              lastDate,
              lastDate.startsWith(currentYear) ? 'monthDay' : 'monthDayYear',
            ),
          })}
          onPress={() => router.push(`/plan/${plan.id}`)}
        />
      </RowGroup>
      {(phase === 'active' || phase === 'paused') && (
        <ReadingRow fast={groupFast} />
      )}
    </>
  );
}
