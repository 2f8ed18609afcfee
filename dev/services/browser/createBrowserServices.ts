import {browserLocalPersistence} from 'firebase/auth';
import {TextInput} from 'react-native';

import {clock} from '@/services/phone/clock';
import {createFirebaseConnector} from '@/services/phone/firebase';
import type {Network, Services} from '@/services/types';

import {initializeEmulatorFirebase} from '../emulatorFirebase';
import {createBrowserDatabaseFiles} from './databaseFiles';
import {DateTimeInput} from './DateTimeInput';
import {mediaStore} from './mediaStore';
import {createRecordingPushService} from './pushService';
import {sharing} from './sharing';
import {exposeTestApi} from './testApi';

const network: Network = {
  subscribe(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    addEventListener('online', notifyListener, {signal: controller.signal});
    addEventListener('offline', notifyListener, {signal: controller.signal});
    notifyListener();
    return () => controller.abort();
  },
};

/** A phone's multiline input grows with its text, and a textarea by default does not. */
function enableTextAreaGrowth() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('textarea {field-sizing: content}');
  document.adoptedStyleSheets.push(styleSheet);
}

export function createBrowserServices(): Services {
  enableTextAreaGrowth();
  const services = {
    clock,
    databaseFiles: createBrowserDatabaseFiles(),
    pushService: createRecordingPushService(),
    mediaStore,
    network,
    sharing,
    deviceLock: {
      isAvailable: async () => true,
      authenticate: async () => true,
      setPreviewHidden: async () => undefined,
    },
    connectFirebase: createFirebaseConnector(() =>
      initializeEmulatorFirebase(browserLocalPersistence),
    ),
    setNativeColorScheme: () => undefined,
    DateTimeInput,
    SheetTextInput: TextInput,
  };
  exposeTestApi(services, services.pushService);
  return services;
}
