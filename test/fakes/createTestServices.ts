import {TextInput} from 'react-native';

import {EmulatorFirebase} from './EmulatorFirebase';
import {FakeClock} from './FakeClock';
import {FakeDatabaseFiles} from './FakeDatabaseFiles';
import {FakeDateTimeInput} from './FakeDateTimeInput';
import {FakeDeviceLock} from './FakeDeviceLock';
import {FakeMediaStore} from './FakeMediaStore';
import {FakeNetwork} from './FakeNetwork';
import {FakePushService} from './FakePushService';
import {FakeSharing} from './FakeSharing';

const DEFAULT_NOW = Date.parse('2027-01-10T15:00:00Z');

export function createTestServices({
  now = DEFAULT_NOW,
  timeZone = 'America/New_York',
} = {}) {
  const network = new FakeNetwork();
  const firebase = new EmulatorFirebase();
  return {
    clock: new FakeClock(now, timeZone),
    databaseFiles: new FakeDatabaseFiles(),
    pushService: new FakePushService(),
    mediaStore: new FakeMediaStore(network),
    network,
    sharing: new FakeSharing(),
    deviceLock: new FakeDeviceLock(),
    connectFirebase: firebase.connect,
    setNativeColorScheme: jest.fn(),
    DateTimeInput: FakeDateTimeInput,
    SheetTextInput: TextInput,
    firebase,
    dispose: firebase.dispose,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
