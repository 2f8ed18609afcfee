import '@testing-library/react-native/dont-cleanup-after-each';
import {cleanupAsync, configure, screen} from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import {expectLabeledControls} from '../controls';
import './failOnConsole';
import './nativeModuleMocks';

Object.assign(globalThis, globalThis.nodeFetchApi);

process.env.EXPO_PUBLIC_OPERATOR_NAME = 'Test operator';
process.env.EXPO_PUBLIC_OPERATOR_ADDRESS = 'Test address';
process.env.EXPO_PUBLIC_SUPPORT_EMAIL = 'support@example.com';

// Real timers and listeners also render between two steps of a test, where no act() can cover them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Testing Library's automatic cleanup is off, because it would unmount the tree before this check.
afterEach(() => {
  if (!screen.isDetached && screen.toJSON() !== null) {
    expectLabeledControls();
  }
});
afterEach(cleanupAsync);

// The first render of a file loads every route, which takes seconds on a busy machine.
configure({asyncUtilTimeout: 15_000});
