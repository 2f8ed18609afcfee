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

import {deviceLock} from './deviceLock';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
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

describe('setPreviewHidden', () => {
  const isAndroid = Platform.OS === 'android';
  let isWindowSecure;

  beforeEach(() => {
    isWindowSecure = false;
    // As in the library, a prevent call reaches the window only once until the next allow call.
    let isPrevented = false;
    preventScreenCaptureAsync.mockImplementation(async () => {
      isWindowSecure ||= !isPrevented;
      isPrevented = true;
    });
    allowScreenCaptureAsync.mockImplementation(async () => {
      isWindowSecure = false;
      isPrevented = false;
    });
  });

  it('secures the window on Android only', async () => {
    await deviceLock.setPreviewHidden(true);
    expect(isWindowSecure).toBe(isAndroid);
  });

  it('secures the new window of a recreated Android activity', async () => {
    await deviceLock.setPreviewHidden(true);
    isWindowSecure = false;
    await deviceLock.setPreviewHidden(true);
    expect(isWindowSecure).toBe(isAndroid);
  });

  it('releases the window when isHidden is false', async () => {
    await deviceLock.setPreviewHidden(true);
    await deviceLock.setPreviewHidden(false);
    expect(isWindowSecure).toBe(false);
  });
});
