import {useTranslation} from 'react-i18next';

import {DateTimeField} from '@/components/DateTimeField';
import {Column} from '@/components/Layout';
import {SwitchRow} from '@/components/ListRow';
import {formatLocalTime} from '@/lib/dates/format';
import {SPACING} from '@/styles/tokens';

import type {EatingWindow} from '../types';

const DEFAULT_WINDOW: EatingWindow = {start: '12:00', end: '18:00'};

interface EatingWindowFieldsProps {
  value: EatingWindow | null;
  onChange(value: EatingWindow | null): void;
  error?: string;
}

/** A row for a RowGroup. */
export function EatingWindowFields({
  value,
  onChange,
  error,
}: EatingWindowFieldsProps) {
  const {t} = useTranslation('fasting');
  return (
    <>
      <SwitchRow
        icon="restaurant"
        tone="amber"
        title={t('eatingWindow.title')}
        subtitle={
          value
            ? t(
                value.end < value.start
                  ? 'eatingWindow.overnightRange'
                  : 'eatingWindow.range',
                {
                  start: formatLocalTime(value.start),
                  end: formatLocalTime(value.end),
                },
              )
            : t('eatingWindow.description')
        }
        value={value !== null}
        onChange={isOn => onChange(isOn ? DEFAULT_WINDOW : null)}
      />
      {value && (
        <Column gap="sm" style={{padding: SPACING.lg, paddingTop: 0}}>
          <DateTimeField
            mode="time"
            label={t('eatingWindow.opens')}
            value={value.start}
            onChange={start => onChange({...value, start})}
          />
          <DateTimeField
            mode="time"
            label={t('eatingWindow.closes')}
            value={value.end}
            error={error}
            onChange={end => onChange({...value, end})}
          />
        </Column>
      )}
    </>
  );
}
