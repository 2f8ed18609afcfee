import {notifyManager} from '@tanstack/react-query';
import {act, configure} from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import './nativeModuleMocks';

Object.assign(globalThis, globalThis.nodeFetchApi);

// React Query notifies components from a timer, which can fire between two steps of a test.
notifyManager.setNotifyFunction(notify => act(notify));

// The first render of a file loads every route, which takes seconds on a busy machine.
configure({asyncUtilTimeout: 15_000});
