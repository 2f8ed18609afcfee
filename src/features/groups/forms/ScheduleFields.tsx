import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {RowGroup} from '@/components/Card';
import {DateTimeField} from '@/components/DateTimeField';
import {Column} from '@/components/Layout';
import {ChoiceRow, ListRow} from '@/components/ListRow';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';
import {FAST_PLANS} from '@/content/plans/catalog';
import type {FastPlan} from '@/content/plans/types';
import {PLAN_APPEARANCE} from '@/features/fasting/appearance';
import {formatLocalDate} from '@/lib/dates/format';
import {useToday} from '@/services/ClockProvider';
import {SPACING} from '@/styles/tokens';

import {getStartDate} from '../schedule';
import type {ScheduleValue} from './formSchemas';

interface ScheduleFieldsProps {
  value: ScheduleValue;
  onChange(value: ScheduleValue): void;
  error?: string;
}

export function ScheduleFields({value, onChange, error}: ScheduleFieldsProps) {
  const {t} = useTranslation(['groups', 'fasting']);
  const today = useToday();
  const [isChoosingPlan, setIsChoosingPlan] = useState(false);
  const {plan, chosenDate} = value;
  const startDate = getStartDate(plan, chosenDate, today);

  function getRowContent({id, title, durationDays, level}: FastPlan) {
    const days = t('fasting:dayCount', {count: durationDays});
    const subtitle = `${days} · ${t(`fasting:levels.${level}`)}`;
    return {...PLAN_APPEARANCE[id], title, subtitle};
  }

  return (
    <>
      <RowGroup>
        <ListRow
          {...getRowContent(plan)}
          eyebrow={t('form.plan')}
          onPress={() => {
            Keyboard.dismiss();
            setIsChoosingPlan(true);
          }}
        />
        <Column style={{padding: SPACING.lg}}>
          {plan.id === 'lent' ? (
            <ThemedText variant="label" color="textSecondary">
              {t('form.lentDates', {
                date: formatLocalDate(startDate, 'monthDayYear'),
              })}
            </ThemedText>
          ) : (
            <DateTimeField
              mode="date"
              label={t('form.startDate')}
              value={chosenDate}
              error={error}
              onChange={date => onChange({plan, chosenDate: date})}
            />
          )}
        </Column>
      </RowGroup>
      {isChoosingPlan && (
        <Sheet
          title={t('form.choosePlan')}
          onClose={() => setIsChoosingPlan(false)}>
          <RowGroup>
            {FAST_PLANS.map(option => (
              <ChoiceRow
                {...getRowContent(option)}
                key={option.id}
                role="radio"
                isChecked={option.id === plan.id}
                onPress={() => {
                  onChange({plan: option, chosenDate});
                  setIsChoosingPlan(false);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
