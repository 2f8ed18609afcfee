import {getCalendars} from 'expo-localization';
import {AppState} from 'react-native';

import {clock} from './clock';

jest.mock('expo-localization', () => ({getCalendars: jest.fn()}));

it('reads the time zone from the OS on each call', () => {
  getCalendars
    .mockReturnValueOnce([{timeZone: 'America/New_York'}])
    .mockReturnValueOnce([{timeZone: 'Asia/Kolkata'}]);
  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    'America/New_York',
    'Asia/Kolkata',
  ]);
});

it.each([
  ['active', 1],
  ['background', 0],
])('on app state %s notifies %i times', (state, expectedCount) => {
  const listener = jest.fn();
  clock.subscribe(listener);
  AppState.addEventListener.mock.lastCall[1](state);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it('uses a fixed offset for a zone that the app does not know', () => {
  getCalendars.mockReturnValueOnce([{timeZone: 'America/Unknown'}]);
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(180);
  expect(clock.getTimeZone()).toBe('Etc/GMT+3');
});
