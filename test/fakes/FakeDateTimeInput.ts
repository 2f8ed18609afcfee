import {createElement} from 'react';
import {TextInput} from 'react-native';

import type {DateTimeInputProps} from '@/services/types';

/** Takes `YYYY-MM-DD` or `HH:mm` through `fireEvent.changeText`. */
export function FakeDateTimeInput({
  label,
  value,
  onChange,
}: DateTimeInputProps) {
  return createElement(TextInput, {
    accessibilityLabel: label,
    value,
    onChangeText: onChange,
  });
}
