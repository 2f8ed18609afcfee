import {getCalendars} from 'expo-localization';
import {AppState} from 'react-native';

import type {Clock} from '../types';

export const clock: Clock = {
  getNow: () => Date.now(),
  // Hermes keeps the zone that it started with, so the zone comes from the OS.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
