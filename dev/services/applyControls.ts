import type {SqlConnection} from '@/lib/database/types';
import {DownloadError} from '@/services/DownloadError';
import type {
  Clock,
  DatabaseFiles,
  DeviceLock,
  DownloadOptions,
  MediaStore,
  Network,
  PushService,
  Services,
} from '@/services/types';

import {devControls} from './devControls';

const PROGRESS_STEP_COUNT = 20;
const SLOW_STEP_MS = 750;
const FAILING_STEP_MS = 50;

const getControls = devControls.getState;

function wrapClock(clock: Clock): Clock {
  return {
    getNow: () => clock.getNow() + getControls().clockOffsetMs,
    getTimeZone: () => getControls().timeZone ?? clock.getTimeZone(),
    subscribe(listener) {
      const unsubscribers = [
        clock.subscribe(listener),
        devControls.subscribe(() => listener()),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}

function wrapNetwork(network: Network): Network {
  return {
    subscribe(listener) {
      let isConnected = true;
      const notifyListener = () =>
        listener(isConnected && !getControls().isOffline);
      const unsubscribers = [
        network.subscribe(isOnline => {
          isConnected = isOnline;
          notifyListener();
        }),
        devControls.subscribe((controls, previous) => {
          if (controls.isOffline !== previous.isOffline) {
            notifyListener();
          }
        }),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}

function wrapPushService(pushService: PushService): PushService {
  return {
    ...pushService,
    // The OS fires on the real clock.
    schedule: notification =>
      pushService.schedule({
        ...notification,
        fireAt: notification.fireAt - getControls().clockOffsetMs,
      }),
    async permission(options) {
      if (
        options?.shouldRequest &&
        getControls().notificationPermission === 'undetermined'
      ) {
        devControls.setState({notificationPermission: 'system'});
      }
      const {notificationPermission} = getControls();
      return notificationPermission === 'system'
        ? pushService.permission(options)
        : notificationPermission;
    },
  };
}

function assertOnline(remotePath: string) {
  if (getControls().isOffline) {
    throw new DownloadError('network', remotePath);
  }
}

async function simulateProgress(
  remotePath: string,
  stepMs: number,
  {signal, onProgress}: DownloadOptions,
) {
  for (let step = 1; step < PROGRESS_STEP_COUNT; step += 1) {
    await new Promise(resolve => setTimeout(resolve, stepMs));
    if (signal.aborted) {
      throw new DownloadError('cancelled', remotePath);
    }
    assertOnline(remotePath);
    onProgress(step / PROGRESS_STEP_COUNT);
  }
}

function wrapMediaStore(mediaStore: MediaStore): MediaStore {
  return {
    ...mediaStore,
    async list(options) {
      if (options?.shouldRefresh) {
        assertOnline('catalog.json');
      }
      return runRead(() => mediaStore.list(options), 'catalogMode');
    },
    async download(remotePath, options) {
      assertOnline(remotePath);
      const {downloadMode} = getControls();
      if (downloadMode === 'slow') {
        await simulateProgress(remotePath, SLOW_STEP_MS, options);
      } else if (downloadMode !== 'normal') {
        await simulateProgress(remotePath, FAILING_STEP_MS, options);
        throw new DownloadError(downloadMode, remotePath);
      }
      await mediaStore.download(remotePath, options);
    },
  };
}

function waitForControlChange() {
  return new Promise<void>(resolve => {
    const unsubscribe = devControls.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}

async function runRead<Result>(
  read: () => Promise<Result>,
  control: 'databaseMode' | 'catalogMode' = 'databaseMode',
): Promise<Result> {
  while (getControls()[control] === 'readsHang') {
    await waitForControlChange();
  }
  if (getControls()[control] === 'readsFail') {
    throw new Error(`Read failed because ${control} is readsFail`);
  }
  return read();
}

function wrapConnection(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    getAll: (sql, params) => runRead(() => connection.getAll(sql, params)),
    getFirst: (sql, params) => runRead(() => connection.getFirst(sql, params)),
    async run(sql, params) {
      if (getControls().databaseMode === 'writesFail') {
        throw new Error('Write failed because databaseMode is writesFail');
      }
      return connection.run(sql, params);
    },
  };
}

function wrapDatabaseFiles(files: DatabaseFiles): DatabaseFiles {
  return {
    openUserDatabase: () => files.openUserDatabase().then(wrapConnection),
    openBundledBible: () => files.openBundledBible().then(wrapConnection),
    openDownloadedDatabase: uri =>
      files.openDownloadedDatabase(uri).then(wrapConnection),
  };
}

function wrapDeviceLock(deviceLock: DeviceLock): DeviceLock {
  return {
    ...deviceLock,
    async isAvailable() {
      const {deviceLockResult} = getControls();
      return deviceLockResult === 'system'
        ? deviceLock.isAvailable()
        : deviceLockResult !== 'unavailable';
    },
    async authenticate(promptMessage) {
      const {deviceLockResult} = getControls();
      return deviceLockResult === 'system'
        ? deviceLock.authenticate(promptMessage)
        : deviceLockResult === 'accepted';
    },
  };
}

/** Returns services that obey `devControls`. Firebase follows them in emulatorFirebase.ts. */
export function applyControls(services: Services): Services {
  return {
    ...services,
    clock: wrapClock(services.clock),
    network: wrapNetwork(services.network),
    pushService: wrapPushService(services.pushService),
    mediaStore: wrapMediaStore(services.mediaStore),
    databaseFiles: wrapDatabaseFiles(services.databaseFiles),
    deviceLock: wrapDeviceLock(services.deviceLock),
  };
}
