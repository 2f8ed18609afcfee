import type {PropsWithChildren, ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {SwitchRow} from '@/components/ListRow';
import {FormTextField} from '@/components/TextField';
import type {FastPlan} from '@/content/plans/types';

import {INTENTION_LIMITS, NON_FOOD_SUBJECT_LIMITS} from '../limits';
import {allowsEatingWindow} from '../planRules';
import {EatingWindowFields} from './EatingWindowFields';
import type {StartFormControl} from './useStartForm';

interface StartOptionFieldsProps extends PropsWithChildren {
  plan: FastPlan;
  control: StartFormControl;
  extraRow?: ReactNode;
  /** Selects the wording of the labels. */
  tense?: 'upcoming' | 'past';
}

/** `children` go above the intention. */
export function StartOptionFields({
  plan,
  control,
  extraRow,
  tense = 'upcoming',
  children,
}: StartOptionFieldsProps) {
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
          title={t(`start.${tense}.nonFoodTitle`)}
          subtitle={t('start.nonFoodDescription')}
          value={nonFoodField.value}
          onChange={nonFoodField.onChange}
        />
        {extraRow}
      </RowGroup>
      {nonFoodField.value && (
        <FormTextField
          control={control}
          name="nonFoodSubject"
          label={t(`start.${tense}.subjectLabel`)}
          placeholder={t('start.subjectPlaceholder')}
          maxLength={NON_FOOD_SUBJECT_LIMITS.max}
          autoFocus
        />
      )}
      {children}
      <FormTextField
        control={control}
        name="intention"
        label={t(`start.${tense}.intentionLabel`)}
        placeholder={t('start.intentionPlaceholder')}
        maxLength={INTENTION_LIMITS.max}
        isWrapping
      />
    </>
  );
}
