import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import {deviceLock} from './deviceLock';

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
