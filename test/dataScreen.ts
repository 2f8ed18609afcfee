import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen} from '@testing-library/react-native';

import {JOURNAL_LOCK_SETTING} from '@/features/journal/lock/JournalLockProvider';
import {DAY_MS} from '@contracts/time';

import {createTestServices} from './fakes/createTestServices';
import {dumpTables} from './fixtures/backup';
import {createCheckIn, createFast, insertFasts} from './fixtures/fasts';
import {createJournalEntry, insertJournalEntries} from './fixtures/journal';
import {pressControl, renderApp, storeSetting} from './renderApp';

export const NOW = Date.parse('2027-01-10T15:00:00Z');
export const FAST = createFast({
  startAt: NOW - DAY_MS,
  intention: 'For my family',
});
export const ENTRY = createJournalEntry({fastId: FAST.id});

/** Opens the data screen over FAST, one check-in and ENTRY. */
export async function renderDataScreen(
  services = createTestServices({now: NOW}),
) {
  await renderApp({
    url: '/settings/data',
    services,
    seed: async transaction => {
      await insertFasts(
        transaction,
        [FAST],
        [createCheckIn({fastId: FAST.id, at: NOW})],
      );
      await insertJournalEntries(transaction, [ENTRY]);
    },
  });
  return {services, initialRows: await readRows(services)};
}

/** Opens the data screen with a journal lock that refuses to unlock. */
export async function renderLockedDataScreen() {
  const services = createTestServices({now: NOW});
  services.deviceLock.shouldAccept = false;
  await storeSetting(JOURNAL_LOCK_SETTING, true);
  return renderDataScreen(services);
}

export function readRows({databaseFiles}) {
  return dumpTables(databaseFiles.userConnection);
}

export async function readSetting({key, defaultValue}) {
  return JSON.parse(await AsyncStorage.getItem(key)) ?? defaultValue;
}

export function failNextSettingWrite() {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));
}

export async function submitExport(choice: RegExp) {
  await pressControl(choice, 'radio');
  await pressControl('Export');
}

export async function exportData({sharing}, choice = /^Include everything/) {
  await pressControl('Export my data');
  await submitExport(choice);
  await screen.findByText(/^Last export/);
  return sharing.sharedFiles.at(-1);
}

export async function submitWipe() {
  await pressControl('Erase data on this phone');
  await pressControl('Erase everything');
  await pressControl('Erase for good');
}

export async function wipeData() {
  await submitWipe();
  await screen.findByText('Your data is erased from this phone');
}
