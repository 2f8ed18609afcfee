import {getCalendars} from 'expo-localization';
import {AppState} from 'react-native';

import {isKnownTimeZone} from '@/lib/dates/timeZone';

import type {Clock} from '../types';

// Hermes keeps the zone that it started with, so the zone comes from the OS.
function getTimeZone(): string {
  const {timeZone} = getCalendars()[0];
  if (timeZone && isKnownTimeZone(timeZone)) {
    return timeZone;
  }
  // The OS has a zone newer than the app's data, so use the nearest fixed offset.
  const hoursBehindUtc = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export const clock: Clock = {
  getNow: () => Date.now(),
  getTimeZone,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
