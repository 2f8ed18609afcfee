import {Storage} from 'expo-sqlite/kv-store';
import {Platform} from 'react-native';
import {createStore} from 'zustand';
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';

import type {DownloadFailureReason} from '@/services/DownloadError';
import type {PushPermission} from '@/services/types';

export interface DevControls {
  clockOffsetMs: number;
  /** An IANA zone, or null for the device's. */
  timeZone: string | null;
  isOffline: boolean;
  notificationPermission: 'system' | PushPermission;
  /** A failure reason makes every download fail with it. */
  downloadMode: 'normal' | 'slow' | Exclude<DownloadFailureReason, 'cancelled'>;
  /** For browser tests: the menu has no switch for it. */
  catalogMode: 'normal' | 'readsHang' | 'readsFail';
  databaseMode: 'normal' | 'readsHang' | 'readsFail' | 'writesFail';
  deviceLockResult: 'system' | 'accepted' | 'rejected' | 'unavailable';
  isMenuHidden: boolean;
}

export const DEFAULT_CONTROLS: DevControls = {
  clockOffsetMs: 0,
  timeZone: null,
  isOffline: false,
  notificationPermission: 'system',
  downloadMode: 'normal',
  catalogMode: 'normal',
  databaseMode: 'normal',
  deviceLockResult: 'system',
  isMenuHidden: false,
};

declare global {
  /** Set by a browser test before the bundle runs. A control that was saved earlier overrides it. */
  var horebInitialControls: Partial<DevControls> | undefined;
}

// Both storages are synchronous, so the controls apply before the first query.
function getStorage(): StateStorage {
  if (Platform.OS === 'web') {
    return localStorage;
  }
  return {
    getItem: key => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
    removeItem: key => Storage.removeItemSync(key),
  };
}

export const devControls = createStore<DevControls>()(
  persist(() => ({...DEFAULT_CONTROLS, ...globalThis.horebInitialControls}), {
    name: 'horeb-dev-controls',
    storage: createJSONStorage(getStorage),
    // Failing reads at launch keep the menu from mounting, and a phone has no `horebDev` to undo them.
    partialize: controls =>
      Platform.OS === 'web' ? controls : {...controls, databaseMode: 'normal'},
  }),
);

// `persist` writes only on a change, and the initial controls must survive a reload too.
devControls.setState({});
