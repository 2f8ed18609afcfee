import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {Platform} from 'react-native';

import {toLocalDate, toLocalTime, toTimestamp} from '@/lib/dates/localDate';
import {useTheme} from '@/styles/useTheme';

import type {DateTimeInputProps} from '../types';

// The value is a wall-clock reading. The picker edits it as an instant in UTC, which has no DST
// gaps and does not depend on the zone of Date, which Hermes does not update until a restart.
const PICKER_TIME_ZONE = 'UTC';
const TIME_MODE_DATE = '2000-01-01';
const DATE_MODE_TIME = '12:00';

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  renderTrigger,
}: DateTimeInputProps) {
  const {scheme, colors} = useTheme();
  const formatValue = mode === 'date' ? toLocalDate : toLocalTime;
  const timestamp =
    mode === 'date'
      ? toTimestamp(value, DATE_MODE_TIME, PICKER_TIME_ZONE)
      : toTimestamp(TIME_MODE_DATE, value, PICKER_TIME_ZONE);
  const pickerProps = {
    mode,
    value: new Date(timestamp),
    timeZoneName: PICKER_TIME_ZONE,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(formatValue(date.getTime(), PICKER_TIME_ZONE)),
  };

  if (Platform.OS === 'android') {
    return renderTrigger(() => DateTimePickerAndroid.open(pickerProps));
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.primary}
      themeVariant={scheme}
    />
  );
}
