const path = require('node:path');

const SHARED_OPTIONS = {
  rootDir: path.resolve(__dirname, '../..'),
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/', '<rootDir>/.cache/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@contracts/(.*)$': '<rootDir>/contracts/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
};

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'bible-passage-reference-parser',
];
const TRANSFORM_IGNORE_PATTERNS = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** Runs `.ts` tests, which import neither React Native nor Expo, in plain Node. */
function createNodeProject(displayName, testMatch, ignorePatterns = []) {
  return {
    ...SHARED_OPTIONS,
    displayName,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', ...ignorePatterns],
    testEnvironment: 'node',
    transformIgnorePatterns: TRANSFORM_IGNORE_PATTERNS,
  };
}

/** Runs `.tsx` tests under Expo's preset for `platform`. */
function createScreenProject(
  displayName,
  platform,
  testMatch,
  ignorePatterns = [],
) {
  return {
    ...SHARED_OPTIONS,
    displayName,
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', ...ignorePatterns],
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/test/jest/resolver.js',
    transform: {'\\.sqlite$': 'jest-expo/src/preset/assetFileTransformer.js'},
    transformIgnorePatterns: TRANSFORM_IGNORE_PATTERNS,
    testEnvironment: '<rootDir>/test/jest/screenEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/test/jest/setupScreens.tsx'],
  };
}

module.exports = {createNodeProject, createScreenProject};
