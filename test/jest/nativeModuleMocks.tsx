jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// expo-router's testing library installs this mock too, so the missing hook is added to it here.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: jest.fn(() => false),
}));
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
  CryptoDigestAlgorithm: {SHA256: 'SHA-256'},
  digest: (algorithm, bytes) =>
    require('node:crypto').subtle.digest(algorithm, bytes),
}));

// Jest has no layout pass, so FlashList gets the size of a phone screen and of a typical row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({x: 0, y: 0, width: 390, height: 844}),
  measureFirstChildLayout: () => ({x: 0, y: 0, width: 390, height: 844}),
  measureItemLayout: () => ({x: 0, y: 0, width: 390, height: 80}),
}));

// Expo's preset lacks the native method behind performAndroidHapticsAsync.
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

jest.mock('expo-splash-screen', () => ({hide: jest.fn()}));

jest.mock('expo-audio', () => require('../fakes/expoAudio'));
