import {router} from 'expo-router';
import {useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';
import type {FastPlan} from '@/content/plans/types';
import {defineSetting} from '@/lib/settings/setting';
import {
  useCurrentMinute,
  useFormatTimestamp,
  useTimeZone,
} from '@/services/ClockProvider';
import {useSetting} from '@/services/storage';

import {buildOpenFast, findStartRefusalReason} from '../fastRules';
import {requiresSafetyNotice} from '../planRules';
import {getFastDay} from '../progress';
import type {Fast} from '../types';
import {ErrorSummary} from './ErrorSummary';
import {PreviousFastCard} from './PreviousFastCard';
import {SafetyNoticeSheet} from './SafetyNoticeSheet';
import type {StartExtension} from './startExtension';
import {StartOptionFields} from './StartOptionFields';
import {StartTimeFields, type StartChoice} from './StartTimeFields';
import {useStartFast} from './useStartFast';
import {
  getChosenStartAt,
  useStartForm,
  type StartFormOutput,
  type StartFormValues,
} from './useStartForm';

const ACKNOWLEDGED_PLANS_SETTING = defineSetting(
  'device',
  'safetyAcknowledgedPlanIds',
  z.array(z.string()),
  [],
);

export interface StartSheetProps {
  plan: FastPlan;
  /** Defaults to now. Lent ignores it and `startChoices`, and follows the season. */
  initialStartAt?: number;
  startChoices?: readonly StartChoice[];
  groupId?: string;
  extension?: StartExtension;
  onStarted(fast: Fast): void;
  onClose(): void;
}

function getInitialStartChoice({
  plan,
  initialStartAt,
  startChoices,
}: StartSheetProps): StartFormValues['startChoice'] {
  if (plan.id === 'lent' || initialStartAt === undefined) return 'now';
  return startChoices?.some(({startAt}) => startAt === initialStartAt)
    ? initialStartAt
    : 'custom';
}

export function StartSheet(props: StartSheetProps) {
  const {plan, groupId, extension, onClose} = props;
  const {t} = useTranslation('fasting');
  const formatTimestamp = useFormatTimestamp();
  const currentMinute = useCurrentMinute();
  const timeZone = useTimeZone();
  const [acknowledgedPlanIds, setAcknowledgedPlanIds] = useSetting(
    ACKNOWLEDGED_PLANS_SETTING,
  );
  const [unacknowledgedOptions, setUnacknowledgedOptions] =
    useState<StartFormOutput | null>(null);
  const {submitFast, isBusy, findRefusal} = useStartFast(
    extension,
    props.onStarted,
  );
  const {control, handleSubmit, setValue} = useStartForm({
    startChoice: getInitialStartChoice(props),
    customStartAt: props.initialStartAt ?? currentMinute,
  });
  const [startChoice, customStartAt, intention, isNonFood, nonFoodSubject] =
    useWatch({
      control,
      name: [
        'startChoice',
        'customStartAt',
        'intention',
        'isNonFood',
        'nonFoodSubject',
      ],
    });

  const {errors} = useFormState({control});

  const planOptions = {planId: plan.id, groupId, timeZone};
  const startAt = getChosenStartAt(startChoice, customStartAt);
  const preview = buildOpenFast(
    'preview',
    startAt ?? currentMinute,
    planOptions,
  );
  const invalidStartReason = findStartRefusalReason(preview, currentMinute);
  const refusal = findRefusal(startAt);
  const refusalReason = invalidStartReason ?? refusal?.reason;

  const hasError = !!refusalReason || Object.keys(errors).length > 0;

  const needsNotice =
    requiresSafetyNotice(plan) &&
    !isNonFood &&
    !acknowledgedPlanIds.includes(plan.id);

  function submitOptions(options: StartFormOutput) {
    if (needsNotice) {
      setUnacknowledgedOptions(options);
    } else {
      submitFast({...planOptions, ...options});
    }
  }

  return (
    <>
      <Sheet
        title={plan.title}
        subtitle={t('start.subtitle', {
          count: plan.durationDays,
          time: formatTimestamp(preview.plannedEndAt, 'longDateTime'),
        })}
        hasUnsavedText={
          (intention + nonFoodSubject).trim() !== '' ||
          extension?.hasUnsavedText
        }
        onClose={onClose}>
        {plan.id === 'lent' ? (
          <LentStartBanner
            preview={preview}
            hasBegun={preview.startAt <= currentMinute}
          />
        ) : (
          <StartTimeFields
            control={control}
            extraChoices={props.startChoices ?? []}
          />
        )}
        {refusalReason && (
          <Banner
            icon="alert-circle"
            tone="rose"
            message={
              plan.id === 'lent' && refusalReason === 'startTooLate'
                ? t('lent.tooEarly')
                : t(`refusals.${refusalReason}`)
            }
            action={
              refusal?.otherFastId
                ? {
                    label: t('start.openOtherFast'),
                    onPress: () =>
                      router.push(`/history/${refusal.otherFastId}`),
                  }
                : undefined
            }
          />
        )}
        <StartOptionFields
          plan={plan}
          control={control}
          extraRow={extension?.renderOptionRow(preview)}>
          {!isNonFood && !needsNotice && (
            // The plan screen has this line below the fold, and a start from a group skips that screen.
            <ThemedText variant="caption" color="textTertiary">
              {t('safety.summary')}
            </ThemedText>
          )}
          <PreviousFastCard planId={plan.id} />
        </StartOptionFields>
        {extension?.renderFields()}
        {hasError && <ErrorSummary message={t('start.checkFields')} />}
        <Button
          label={t(
            preview.startAt > currentMinute
              ? 'start.schedule'
              : 'start.confirm',
          )}
          isBusy={isBusy}
          isDisabled={invalidStartReason !== null}
          onPress={handleSubmit(submitOptions)}
        />
      </Sheet>
      {unacknowledgedOptions && (
        <SafetyNoticeSheet
          onClose={() => setUnacknowledgedOptions(null)}
          onChooseNonFood={() => {
            setUnacknowledgedOptions(null);
            setValue('isNonFood', true);
          }}
          onAcknowledge={() => {
            setUnacknowledgedOptions(null);
            setAcknowledgedPlanIds([...acknowledgedPlanIds, plan.id]);
            submitFast({...planOptions, ...unacknowledgedOptions});
          }}
        />
      )}
    </>
  );
}

function LentStartBanner({
  preview,
  hasBegun,
}: {
  preview: Fast;
  hasBegun: boolean;
}) {
  const {t} = useTranslation('fasting');
  const formatTimestamp = useFormatTimestamp();
  return (
    <Banner
      icon="calendar"
      tone="primary"
      message={
        hasBegun
          ? t('lent.joinsOn', {day: getFastDay(preview, preview.startAt)})
          : t('lent.beginsOn', {
              date: formatTimestamp(preview.startAt, 'monthDay'),
            })
      }
    />
  );
}
