import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Card} from '@/components/Card';
import {ChipGroup, type Option} from '@/components/Chip';
import {TimestampField} from '@/components/DateTimeField';
import {addLocalDays, toTimestamp} from '@/lib/dates/localDate';
import {useTimeZone, useToday} from '@/services/ClockProvider';

import type {StartFormControl, StartFormValues} from './useStartForm';

const MORNING_TIME = '06:00';

export interface StartChoice {
  label: string;
  /** Null means now. */
  startAt: number | null;
}

interface StartTimeFieldsProps {
  control: StartFormControl;
  /** Listed first. Each replaces a built-in choice with the same start. */
  extraChoices: readonly StartChoice[];
}

export function StartTimeFields({control, extraChoices}: StartTimeFieldsProps) {
  const {t} = useTranslation('fasting');
  const today = useToday();
  const timeZone = useTimeZone();
  const {field: choiceField} = useController({control, name: 'startChoice'});
  const {field: customField} = useController({control, name: 'customStartAt'});

  const builtInChoices = [
    {label: t('start.now'), startAt: null},
    {
      label: t('start.tomorrow'),
      startAt: toTimestamp(addLocalDays(today, 1), MORNING_TIME, timeZone),
    },
  ].filter(
    choice => !extraChoices.some(({startAt}) => startAt === choice.startAt),
  );
  const options: Option<StartFormValues['startChoice']>[] = [
    ...[...extraChoices, ...builtInChoices].map(({label, startAt}) => ({
      label,
      value: startAt ?? ('now' as const),
    })),
    {label: t('start.custom'), value: 'custom'},
  ];
  return (
    <>
      <ChipGroup
        label={t('start.whenLabel')}
        options={options}
        isScrollable={extraChoices.length > 0}
        value={choiceField.value}
        onChange={choiceField.onChange}
      />
      {choiceField.value === 'custom' && (
        <Card>
          <TimestampField
            label={t('start.startLabel')}
            value={customField.value}
            onChange={customField.onChange}
          />
        </Card>
      )}
    </>
  );
}
