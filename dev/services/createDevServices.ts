import {Platform} from 'react-native';

import {createProductionServices} from '@/services/createProductionServices';
import {createFirebaseConnector} from '@/services/phone/firebase';
import {createMediaStore} from '@/services/phone/mediaStore';
import type {Services} from '@/services/types';

import {applyControls} from './applyControls';
import {createBrowserServices} from './browser/createBrowserServices';
import {bundleMediaSource} from './bundleMediaSource';
import {initializeEmulatorFirebase} from './emulatorFirebase';

function createPhoneServices(): Services {
  return {
    ...createProductionServices(),
    mediaStore: createMediaStore(bundleMediaSource),
    connectFirebase: createFirebaseConnector(initializeEmulatorFirebase),
  };
}

export function createDevServices(): Services {
  return applyControls(
    Platform.OS === 'web' ? createBrowserServices() : createPhoneServices(),
  );
}
