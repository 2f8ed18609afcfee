import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {Appearance} from 'react-native';

import {clock} from './phone/clock';
import {createDatabaseFiles} from './phone/databaseFiles';
import {DateTimeInput} from './phone/DateTimeInput';
import {deviceLock} from './phone/deviceLock';
import {createFirebaseConnector} from './phone/firebase';
import {httpMediaSource} from './phone/httpMediaSource';
import {createMediaStore} from './phone/mediaStore';
import {createNetwork} from './phone/network';
import {createPushService} from './phone/pushService';
import {createSharing} from './phone/sharing';
import type {Services} from './types';

export function createProductionServices(): Services {
  return {
    clock,
    databaseFiles: createDatabaseFiles(),
    pushService: createPushService(),
    mediaStore: createMediaStore(httpMediaSource),
    network: createNetwork(),
    sharing: createSharing(),
    deviceLock,
    connectFirebase: createFirebaseConnector(),
    setNativeColorScheme: Appearance.setColorScheme,
    DateTimeInput,
    SheetTextInput: BottomSheetTextInput,
  };
}
