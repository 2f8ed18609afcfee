import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {preventScreenCaptureAsync} from 'expo-screen-capture';
import {Platform} from 'react-native';

import {deviceLock} from './deviceLock';

jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: {NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3},
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('at security level %s isAvailable returns %s', async (level, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  expect(await deviceLock.isAvailable()).toBe(expected);
});

it.each([true, false])('returns %s when the prompt does', async success => {
  authenticateAsync.mockResolvedValue({success});
  expect(await deviceLock.authenticate('Unlock your journal')).toBe(success);
});

test('setPreviewHidden prevents screen capture on Android only', async () => {
  await deviceLock.setPreviewHidden(true);

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});
