import {useQueryClient} from '@tanstack/react-query';

import type {SqlWriter} from '@/lib/database/types';
import {reloadQueries} from '@/lib/queryClient';
import {saveSettings, type StoredSettings} from '@/lib/settings/settingsStore';
import {
  getDatabaseQueryKey,
  useStorage,
  type Storage,
} from '@/services/storage';

type Write<Result> = (transaction: SqlWriter) => Promise<Result>;

async function writeWithSettings<Result>(
  {database, settingsStore}: Storage,
  settingChanges: StoredSettings,
  write: Write<Result>,
): Promise<Result> {
  const previousSettings = Object.fromEntries(
    Object.keys(settingChanges).map(key => [
      key,
      settingsStore.getState()[key] ?? null,
    ]),
  );
  try {
    return await database.write(async transaction => {
      const result = await write(transaction);
      await saveSettings(settingsStore, settingChanges);
      return result;
    });
  } catch (error) {
    // AsyncStorage has no rollback, and it may have stored some keys or preceded a failed commit.
    await saveSettings(settingsStore, previousSettings);
    throw error;
  }
}

/** Returns a function that changes the database and the settings together, or neither. */
export function useWriteWithSettings() {
  const storage = useStorage();
  const queryClient = useQueryClient();
  return async <Result>(
    settingChanges: StoredSettings,
    write: Write<Result>,
  ) => {
    const result = await writeWithSettings(storage, settingChanges, write);
    // An unmounted screen would otherwise first render the records from before the change.
    queryClient.removeQueries({
      queryKey: getDatabaseQueryKey(),
      type: 'inactive',
    });
    await reloadQueries(queryClient, getDatabaseQueryKey());
    return result;
  };
}
