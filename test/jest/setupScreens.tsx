import {timeoutManager} from '@tanstack/react-query';
import {configure} from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import './nativeModuleMocks';

Object.assign(globalThis, globalThis.nodeFetchApi);

// Real timers and listeners also render between two steps of a test, where no act() can cover them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// An unused query or mutation holds a 5-minute garbage collection timer, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval,
});

// The first render of a file loads every route, which takes seconds on a busy machine.
configure({asyncUtilTimeout: 15_000});
