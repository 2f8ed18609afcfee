import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import type {DeviceLock} from '../types';

export const deviceLock: DeviceLock = {
  // isEnrolledAsync ignores a passcode, which the prompt also accepts.
  isAvailable: async () =>
    (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async promptMessage =>
    (await authenticateAsync({promptMessage})).success,
};
