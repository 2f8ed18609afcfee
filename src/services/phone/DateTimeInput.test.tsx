import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Button, Platform} from 'react-native';

import {THEMES} from '@/styles/themes';
import {ThemeContext} from '@/styles/useTheme';

import {DateTimeInput} from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));

const onChange = jest.fn();

/** Returns the props that the native picker receives. */
function openPicker(mode, value) {
  render(
    <ThemeContext value={THEMES.dark}>
      <DateTimeInput
        mode={mode}
        label="Start"
        value={value}
        onChange={onChange}
        renderTrigger={open => <Button title="Change" onPress={open} />}
      />
    </ThemeContext>,
  );
  if (Platform.OS === 'ios') {
    return DateTimePicker.mock.lastCall[0];
  }
  fireEvent.press(screen.getByRole('button'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it.each([
  ['date', '2027-03-14', '2027-03-14T12:00Z'],
  ['time', '02:30', '2000-01-01T02:30Z'],
])('shows the %s %s in UTC', (mode, value, expectedInstant) => {
  expect(openPicker(mode, value)).toMatchObject({
    mode,
    timeZoneName: 'UTC',
    value: new Date(expectedInstant),
  });
});

it.each([
  ['date', '2027-03-14', '2027-12-31'],
  ['time', '02:30', '23:59'],
])('reports the picked %s as a wall-clock value', (mode, value, expected) => {
  openPicker(mode, value).onValueChange({}, new Date('2027-12-31T23:59Z'));
  expect(onChange).toHaveBeenLastCalledWith(expected);
});

it('is inline and follows the app theme on iOS only', () => {
  openPicker('date', '2027-03-14');
  const inlineProps = DateTimePicker.mock.lastCall?.[0];
  expect(inlineProps).toEqual(
    Platform.select({
      ios: expect.objectContaining({display: 'compact', themeVariant: 'dark'}),
    }),
  );
});
