import AsyncStorage from '@react-native-async-storage/async-storage';
import {createStore, type StoreApi} from 'zustand/vanilla';

/** Unvalidated values by setting key. Read one with `parseSetting`. */
export type StoredSettings = Record<string, unknown>;
export type SettingsStore = StoreApi<StoredSettings>;

const SETTING_KEY_PATTERN = /^(preference|device):/;

/** Reads every setting into memory, so that screens read them synchronously. */
export async function loadSettingsStore(): Promise<SettingsStore> {
  const keys = await AsyncStorage.getAllKeys();
  const entries = await AsyncStorage.multiGet(
    keys.filter(key => SETTING_KEY_PATTERN.test(key)),
  );
  const settings: StoredSettings = Object.fromEntries(
    entries.map(([key, json]): [string, unknown] => [
      key,
      JSON.parse(json ?? 'null'),
    ]),
  );
  return createStore(() => settings);
}

/** Applies `changes` at once, and reverts them if they cannot be stored. */
export async function saveSettings(
  store: SettingsStore,
  changes: StoredSettings,
): Promise<void> {
  const previousSettings = store.getState();
  store.setState(changes);
  try {
    await Promise.all(
      Object.entries(changes).map(([key, value]) =>
        AsyncStorage.setItem(key, JSON.stringify(value)),
      ),
    );
  } catch (error) {
    store.setState(
      Object.fromEntries(
        Object.keys(changes).map(key => [key, previousSettings[key]]),
      ),
    );
    throw error;
  }
}
