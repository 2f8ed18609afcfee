import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {formatLocalDate, formatLocalTime} from '@/lib/dates/format';
import {toLocalDate, toLocalTime, toTimestamp} from '@/lib/dates/localDate';
import {useTimeZone} from '@/services/ClockProvider';
import {useServices} from '@/services/ServicesContext';
import type {DateTimeInputProps} from '@/services/types';

import {Button} from './Button';
import {FieldError} from './FieldError';
import {Column, Row} from './Layout';
import {ThemedText} from './ThemedText';

type PickerProps = Omit<DateTimeInputProps, 'renderTrigger'>;

/** The platform's date or time picker, without a visible label. */
function DateTimePicker(props: PickerProps) {
  const {DateTimeInput} = useServices();
  const {mode, label, value} = props;
  const valueText =
    mode === 'date'
      ? formatLocalDate(value, 'monthDayYear')
      : formatLocalTime(value);
  return (
    <DateTimeInput
      {...props}
      renderTrigger={openPicker => (
        <Button
          label={valueText}
          accessibleLabel={`${label}, ${valueText}`}
          variant="tinted"
          isCompact
          onPress={openPicker}
        />
      )}
    />
  );
}

interface FieldProps {
  label: string;
  error?: string;
}

function PickerRow({label, error, children}: PropsWithChildren<FieldProps>) {
  return (
    <Column gap="sm">
      <Row gap="sm" justify="space-between" isWrapping>
        <ThemedText variant="label" color="textSecondary">
          {label}
        </ThemedText>
        <Row gap="sm" isWrapping style={{flexShrink: 1}}>
          {children}
        </Row>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

/** Edits a LocalDate or a LocalTime. */
export function DateTimeField({
  error,
  ...pickerProps
}: PickerProps & FieldProps) {
  return (
    <PickerRow label={pickerProps.label} error={error}>
      <DateTimePicker {...pickerProps} />
    </PickerRow>
  );
}

interface TimestampFieldProps extends FieldProps {
  value: number;
  onChange(timestamp: number): void;
}

/** Edits epoch ms with two pickers, since Android has no combined one. */
export function TimestampField({
  label,
  value,
  onChange,
  error,
}: TimestampFieldProps) {
  const {t} = useTranslation();
  const timeZone = useTimeZone();
  const date = toLocalDate(value, timeZone);
  const time = toLocalTime(value, timeZone);
  return (
    <PickerRow label={label} error={error}>
      <DateTimePicker
        mode="date"
        label={t('field.dateLabel', {label})}
        value={date}
        onChange={nextDate => onChange(toTimestamp(nextDate, time, timeZone))}
      />
      <DateTimePicker
        mode="time"
        label={t('field.timeLabel', {label})}
        value={time}
        onChange={nextTime => onChange(toTimestamp(date, nextTime, timeZone))}
      />
    </PickerRow>
  );
}
