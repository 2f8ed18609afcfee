import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {ChipGroup} from '@/components/Chip';
import {Column} from '@/components/Layout';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';
import {useToast} from '@/components/Toast';
import {FAST_PLANS, getPlan} from '@/content/plans/catalog';
import type {FastPlan} from '@/content/plans/types';
import {isFastRefusal} from '@/features/fasting/data/FastRefusal';
import {addPastFast} from '@/features/fasting/data/fastRepository';
import {buildFast} from '@/features/fasting/fastRules';
import {allowsEatingWindow} from '@/features/fasting/planRules';
import {ErrorSummary} from '@/features/fasting/start/ErrorSummary';
import {StartOptionFields} from '@/features/fasting/start/StartOptionFields';
import {useStartForm} from '@/features/fasting/start/useStartForm';
import {addLocalDays, toTimestamp} from '@/lib/dates/localDate';
import {
  useCurrentMinute,
  useTimeZone,
  useToday,
} from '@/services/ClockProvider';
import {useDatabaseMutation} from '@/services/storage';

import {openFastStory} from '../navigation';
import {BoundsFields} from './BoundsFields';

const DEFAULT_START_DAY_OFFSET = -7;
const DEFAULT_START_TIME = '06:00';

export function PastFastSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation(['history', 'fasting']);
  const showToast = useToast();
  const now = useCurrentMinute();
  const today = useToday();
  const timeZone = useTimeZone();
  const [plan, setPlan] = useState(getPlan('first-fast'));
  // The end follows the plan and the start until the user chooses one.
  const [chosenEndAt, setChosenEndAt] = useState<number | null>(null);
  const {control, handleSubmit, setValue} = useStartForm({
    startChoice: 'custom',
    customStartAt: toTimestamp(
      addLocalDays(today, DEFAULT_START_DAY_OFFSET),
      DEFAULT_START_TIME,
      timeZone,
    ),
  });
  const [startAt, intention, nonFoodSubject] = useWatch({
    control,
    name: ['customStartAt', 'intention', 'nonFoodSubject'],
  });
  const addition = useDatabaseMutation(addPastFast, {
    meta: {isErrorHandled: isFastRefusal},
    onSuccess: fast => {
      showToast({
        message: t('add.done'),
        action: {label: t('add.view'), onPress: () => openFastStory(fast.id)},
      });
      onClose();
    },
  });

  const planOptions = {planId: plan.id, timeZone};
  const {plannedEndAt} = buildFast('preview', startAt, planOptions);
  const endedAt = chosenEndAt ?? Math.min(plannedEndAt, now);

  function changePlan(nextPlan: FastPlan) {
    addition.reset();
    setPlan(nextPlan);
    if (!allowsEatingWindow(nextPlan)) {
      setValue('eatingWindow', null);
    }
  }

  return (
    <Sheet
      title={t('add.title')}
      subtitle={t('add.subtitle')}
      hasUnsavedText={(intention + nonFoodSubject).trim() !== ''}
      onClose={onClose}>
      <Column gap="sm">
        <ThemedText variant="label" color="textSecondary">
          {t('add.planSummary', {
            type: t(`fasting:types.${plan.type}`),
            dayCount: plan.durationDays,
          })}
        </ThemedText>
        <ChipGroup
          label={t('add.plan')}
          options={FAST_PLANS.map(value => ({value, label: value.title}))}
          value={plan}
          onChange={changePlan}
          isScrollable
        />
      </Column>
      <BoundsFields
        startAt={startAt}
        endedAt={endedAt}
        plannedEndAt={plannedEndAt}
        onChangeStart={value => {
          addition.reset();
          setValue('customStartAt', value);
        }}
        onChangeEnd={value => {
          addition.reset();
          setChosenEndAt(value);
        }}
        error={addition.error}
      />
      <StartOptionFields plan={plan} control={control} tense="past" />
      {isFastRefusal(addition.error) && (
        <ErrorSummary message={t('add.refused')} />
      )}
      <Button
        label={t('add.submit')}
        isBusy={addition.isPending}
        onPress={handleSubmit(options =>
          addition.mutate({...options, ...planOptions, startAt, endedAt}),
        )}
      />
    </Sheet>
  );
}
