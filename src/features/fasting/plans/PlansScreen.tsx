import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ChipGroup} from '@/components/Chip';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {FAST_PLANS} from '@/content/plans/catalog';
import type {PlanDurationDays} from '@/content/plans/types';

import {useOpenFast} from '../data/useFasts';
import {PlanCard} from './PlanCard';

const DURATIONS: readonly PlanDurationDays[] = [3, 7, 21, 40];

export function PlansScreen() {
  const {t} = useTranslation('fasting');
  const {data: openFast} = useOpenFast();
  const [duration, setDuration] = useState<PlanDurationDays | 'all'>('all');
  const plans = FAST_PLANS.filter(
    plan => duration === 'all' || plan.durationDays === duration,
  );
  return (
    <Screen
      header={
        <ScreenHeader
          icon="compass"
          eyebrow={t('plans.eyebrow')}
          title={t('plans.title')}
        />
      }>
      <ChipGroup<PlanDurationDays | 'all'>
        label={t('plans.filterLabel')}
        isScrollable
        value={duration}
        onChange={setDuration}
        options={[
          {value: 'all', label: t('plans.all')},
          ...DURATIONS.map(count => ({
            value: count,
            label: t('dayCount', {count}),
          })),
        ]}
      />
      {plans.map(plan => (
        <PlanCard
          key={plan.id}
          plan={plan}
          isCurrent={plan.id === openFast?.planId}
        />
      ))}
    </Screen>
  );
}
