import {useTranslation} from 'react-i18next';

import {Column} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import type {PlanId} from '@/content/plans/types';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {useDatabaseQuery} from '@/services/storage';

import {findLastAnnotatedFast} from '../data/fastQueries';
import {LabeledCard} from '../LabeledCard';
import {ReflectionGate} from '../ReflectionGateContext';

/** The intention and reflection from the last time that the user followed this plan. */
export function PreviousFastCard({planId}: {planId: PlanId}) {
  const {t} = useTranslation('fasting');
  const formatTimestamp = useFormatTimestamp();
  const {data: fast} = useDatabaseQuery(
    ['lastAnnotatedFast', planId],
    database => findLastAnnotatedFast(database, planId),
  );
  if (!fast) return null;
  return (
    <LabeledCard
      label={t('start.lastTime', {
        month: formatTimestamp(fast.startAt, 'monthYear'),
      })}
      tone="amber">
      {!!fast.intention && (
        <Excerpt label={t('start.last.intention')} text={fast.intention} />
      )}
      {!!fast.reflection && (
        <ReflectionGate>
          <Excerpt label={t('start.last.reflection')} text={fast.reflection} />
        </ReflectionGate>
      )}
    </LabeledCard>
  );
}

function Excerpt({label, text}: {label: string; text: string}) {
  return (
    <Column>
      <ThemedText variant="caption" color="textTertiary">
        {label}
      </ThemedText>
      <ThemedText variant="prose" numberOfLines={6}>
        {text}
      </ThemedText>
    </Column>
  );
}
