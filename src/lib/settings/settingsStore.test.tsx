import AsyncStorage from '@react-native-async-storage/async-storage';

import {loadSettingsStore, saveSettings} from './settingsStore';

const KEY = 'preference:theme';

function failNextSave() {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('full'));
}

function saveTwice(store) {
  return Promise.allSettled([
    saveSettings(store, {[KEY]: 'light'}),
    saveSettings(store, {[KEY]: 'dark'}),
  ]);
}

beforeEach(() => AsyncStorage.setItem(KEY, '"system"'));

test('loads the other settings when one is not valid JSON', async () => {
  await AsyncStorage.setItem('preference:reader', '{"font":');

  const store = await loadSettingsStore();

  expect(store.getState()).toEqual({[KEY]: 'system'});
});

test('keeps the later of two overlapping saves when the first fails', async () => {
  const store = await loadSettingsStore();
  failNextSave();

  await saveTwice(store);

  expect(store.getState()[KEY]).toBe('dark');
});

test('returns to the stored value when two overlapping saves fail', async () => {
  const store = await loadSettingsStore();
  failNextSave();
  failNextSave();

  await saveTwice(store);

  expect(store.getState()[KEY]).toBe('system');
});
