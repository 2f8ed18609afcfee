import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';

import {formatChapters} from './formatChapters';
import {getDayChapters, getPlanStatus} from './progress';
import {openReadingPlan, usePlanProgressList} from './useReadingPlans';

/** A card that continues the most recently active plan. Nothing while no plan is in progress. */
export function ReadingPlanRow() {
  const {t} = useTranslation('readingPlans');
  const progress = usePlanProgressList().data?.find(
    candidate => getPlanStatus(candidate) === 'inProgress',
  );
  if (!progress?.currentDay) {
    return null;
  }
  const {plan, currentDay} = progress;
  return (
    <RowGroup>
      <ListRow
        icon="calendar"
        tone="emerald"
        eyebrow={plan.title}
        title={t('dayReading', {
          day: currentDay,
          reading: formatChapters(getDayChapters(plan, currentDay)),
        })}
        onPress={() => openReadingPlan(plan)}
      />
    </RowGroup>
  );
}
