import AsyncStorage from '@react-native-async-storage/async-storage';
import {createStore, type StoreApi} from 'zustand/vanilla';

/** Unvalidated values by setting key. Read one with `parseSetting`. */
export type StoredSettings = Record<string, unknown>;
export type SettingsStore = StoreApi<StoredSettings>;

const SETTING_KEY_PATTERN = /^(preference|device):/;

/** A missing or corrupt value reads as undefined, so that its setting takes the default. */
function parseStoredValue(json: string | null): unknown {
  try {
    return json === null ? undefined : JSON.parse(json);
  } catch {
    return undefined;
  }
}

async function readSettings(keys: string[]): Promise<StoredSettings> {
  const entries = await AsyncStorage.multiGet(keys);
  return Object.fromEntries(
    entries.map(([key, json]) => [key, parseStoredValue(json)]),
  );
}

/** Reads every setting into memory, so that screens read them synchronously. */
export async function loadSettingsStore(): Promise<SettingsStore> {
  const keys = await AsyncStorage.getAllKeys();
  const settings = await readSettings(
    keys.filter(key => SETTING_KEY_PATTERN.test(key)),
  );
  return createStore(() => settings);
}

/** Applies `changes` at once, and returns to the stored values if they cannot be stored. */
export async function saveSettings(
  store: SettingsStore,
  changes: StoredSettings,
): Promise<void> {
  store.setState(changes);
  try {
    await Promise.all(
      Object.entries(changes).map(([key, value]) =>
        AsyncStorage.setItem(key, JSON.stringify(value)),
      ),
    );
  } catch (error) {
    // The previous value in memory may come from an overlapping save that also failed.
    store.setState(await readSettings(Object.keys(changes)));
    throw error;
  }
}
