import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';

import {createRequiredContext} from '@/lib/createRequiredContext';
import type {Database, SqlReader, SqlWriter} from '@/lib/database/types';
import {reloadQueries} from '@/lib/queryClient';
import {parseSetting, type Setting} from '@/lib/settings/setting';
import {saveSettings, type SettingsStore} from '@/lib/settings/settingsStore';

import {useRefreshClock} from './ClockProvider';
import {useServices} from './ServicesContext';

export interface Storage {
  database: Database;
  settingsStore: SettingsStore;
}

export const [StorageContext, useStorage] =
  createRequiredContext<Storage>('StorageContext');

/** Returns the key of a query of the user's database. Every database mutation invalidates it. */
export function getDatabaseQueryKey(...parts: unknown[]): QueryKey {
  return ['database', ...parts];
}

/** `keyParts` must hold every value that `read` depends on. */
export function useDatabaseQuery<Data>(
  keyParts: unknown[],
  read: (database: SqlReader) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
) {
  const {database} = useStorage();
  return useQuery({
    ...options,
    queryKey: getDatabaseQueryKey(...keyParts),
    queryFn: () => read(database),
  });
}

/**
 * Runs `write` in a transaction, then reloads the mounted database queries. That reload can
 * unmount the caller, so pass `onSuccess` here rather than to `mutate`.
 */
export function useDatabaseMutation<Input = void, Result = void>(
  write: (transaction: SqlWriter, input: Input, now: number) => Promise<Result>,
  options?: Omit<UseMutationOptions<Result, Error, Input>, 'mutationFn'>,
) {
  const {clock} = useServices();
  const {database} = useStorage();
  const queryClient = useQueryClient();
  const refreshClock = useRefreshClock();
  return useMutation({
    ...options,
    mutationFn: async (input: Input) => {
      const result = await database.write(transaction =>
        write(transaction, input, clock.getNow()),
      );
      // The stored timestamps must not be later than the `now` that screens render with.
      refreshClock();
      await reloadQueries(queryClient, getDatabaseQueryKey());
      return result;
    },
  });
}

export function useSetting<Value>(
  setting: Setting<Value>,
): [Value, (value: Value) => void] {
  const {settingsStore} = useStorage();
  const storedValue = useStore(
    settingsStore,
    settings => settings[setting.key],
  );
  const value = useMemo(
    () => parseSetting(setting, storedValue),
    [setting, storedValue],
  );
  const {mutate} = useMutation({
    mutationFn: (nextValue: Value) =>
      saveSettings(settingsStore, {[setting.key]: nextValue}),
  });
  return [value, mutate];
}
