import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {Column} from '@/components/Layout';
import {SwitchRow} from '@/components/ListRow';
import {FormTextField} from '@/components/TextField';
import {ThemedText} from '@/components/ThemedText';
import type {FastPlan} from '@/content/plans/types';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {useDatabaseQuery} from '@/services/storage';

import {findLastAnnotatedFast} from '../data/fastQueries';
import {LabeledCard} from '../LabeledCard';
import {INTENTION_LIMITS, NON_FOOD_SUBJECT_LIMITS} from '../limits';
import {allowsEatingWindow} from '../planRules';
import {EatingWindowFields} from './EatingWindowFields';
import type {StartFormControl} from './startForm';

export function StartOptionFields({
  plan,
  control,
}: {
  plan: FastPlan;
  control: StartFormControl;
}) {
  const {t} = useTranslation('fasting');
  const {field: nonFoodField} = useController({control, name: 'isNonFood'});
  const {field: windowField, fieldState: windowState} = useController({
    control,
    name: 'eatingWindow',
  });
  return (
    <>
      <RowGroup>
        {allowsEatingWindow(plan) && !nonFoodField.value && (
          <EatingWindowFields
            value={windowField.value}
            onChange={windowField.onChange}
            error={windowState.error?.message}
          />
        )}
        <SwitchRow
          icon="phone-portrait"
          tone="sky"
          title={t('start.nonFoodTitle')}
          subtitle={t('start.nonFoodDescription')}
          value={nonFoodField.value}
          onChange={nonFoodField.onChange}
        />
      </RowGroup>
      {nonFoodField.value && (
        <FormTextField
          control={control}
          name="nonFoodSubject"
          label={t('start.subjectLabel')}
          placeholder={t('start.subjectPlaceholder')}
          maxLength={NON_FOOD_SUBJECT_LIMITS.max}
        />
      )}
      <PreviousFastCard plan={plan} />
      <FormTextField
        control={control}
        name="intention"
        label={t('start.intentionLabel')}
        placeholder={t('start.intentionPlaceholder')}
        hint={t('privateHint')}
        maxLength={INTENTION_LIMITS.max}
      />
    </>
  );
}

function PreviousFastCard({plan}: {plan: FastPlan}) {
  const {t} = useTranslation('fasting');
  const formatTimestamp = useFormatTimestamp();
  const {data: fast} = useDatabaseQuery(
    ['lastAnnotatedFast', plan.id],
    database => findLastAnnotatedFast(database, plan.id),
  );
  if (!fast) return null;
  return (
    <LabeledCard
      label={t('start.lastTime', {
        month: formatTimestamp(fast.startAt, 'monthYear'),
      })}
      tone="amber">
      {(['intention', 'reflection'] as const)
        .filter(field => fast[field] !== '')
        .map(field => (
          <Column key={field}>
            <ThemedText variant="caption" color="textTertiary">
              {t(`start.last.${field}`)}
            </ThemedText>
            <ThemedText variant="prose" numberOfLines={6}>
              {fast[field]}
            </ThemedText>
          </Column>
        ))}
    </LabeledCard>
  );
}
