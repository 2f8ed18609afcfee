import {configure} from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

import './nativeModuleMocks';

Object.assign(globalThis, globalThis.nodeFetchApi);

// The first render of a file loads every route, which takes seconds on a busy machine.
configure({asyncUtilTimeout: 15_000});
