import {notifyManager, timeoutManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import './nativeModuleMocks';

Object.assign(globalThis, globalThis.nodeFetchApi);

// React Query notifies components from a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction(notify => act(notify));

// An unused query or mutation holds a 5-minute garbage collection timer, which must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval,
});

// The first render of a file loads every route, which takes seconds on a busy machine.
configure({asyncUtilTimeout: 15_000});
