import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import {Platform} from 'react-native';

import type {DeviceLock} from '../types';

export const deviceLock: DeviceLock = {
  // isEnrolledAsync ignores a passcode, which the prompt also accepts.
  isAvailable: async () =>
    (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async promptMessage =>
    (await authenticateAsync({promptMessage})).success,
  // Android captures its thumbnail before JavaScript learns of the pause. On iOS a cover view is enough.
  async setPreviewHidden(isHidden) {
    if (Platform.OS !== 'android') {
      return;
    }
    // The library ignores a repeated prevent call, which a recreated activity's new window needs.
    await allowScreenCaptureAsync();
    if (isHidden) {
      await preventScreenCaptureAsync();
    }
  },
};
