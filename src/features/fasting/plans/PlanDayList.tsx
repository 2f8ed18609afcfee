import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {openPassage} from '@/components/openPassage';
import {Section} from '@/components/Section';
import {Sheet} from '@/components/Sheet';
import type {FastPlan} from '@/content/plans/types';
import {formatReference} from '@/lib/scripture/passage';

import {Devotional} from '../Devotional';
import {getPlanDay} from '../planRules';

const COLLAPSED_DAY_COUNT = 7;

export function PlanDayList({plan}: {plan: FastPlan}) {
  const {t} = useTranslation('fasting');
  const [isExpanded, setIsExpanded] = useState(false);
  const [openDay, setOpenDay] = useState<number | null>(null);
  const visibleDays = isExpanded
    ? plan.days
    : plan.days.slice(0, COLLAPSED_DAY_COUNT);
  return (
    <Section title={t('plan.readingsTitle')}>
      <RowGroup>
        {visibleDays.map(({title, reading}, index) => (
          <ListRow
            key={reading}
            eyebrow={t('plan.dayAndReading', {
              day: index + 1,
              reference: formatReference(reading),
            })}
            title={title}
            onPress={() => setOpenDay(index + 1)}
          />
        ))}
      </RowGroup>
      {visibleDays.length < plan.days.length && (
        <Button
          label={t('plan.showAllDays', {total: plan.days.length})}
          variant="secondary"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {openDay !== null && (
        <PlanDaySheet
          plan={plan}
          day={openDay}
          onClose={() => setOpenDay(null)}
        />
      )}
    </Section>
  );
}

function PlanDaySheet({
  plan,
  day,
  onClose,
}: {
  plan: FastPlan;
  day: number;
  onClose(): void;
}) {
  const {t} = useTranslation('fasting');
  const planDay = getPlanDay(plan, day);
  return (
    <Sheet
      title={planDay.title}
      subtitle={t('planAndDay', {
        plan: plan.title,
        day,
        total: plan.durationDays,
      })}
      onClose={onClose}>
      <Devotional planDay={planDay} />
      <Button
        label={t('plan.read', {reference: formatReference(planDay.reading)})}
        icon="book"
        onPress={() => openPassage(planDay.reading)}
      />
    </Sheet>
  );
}
