import {useMutation} from '@tanstack/react-query';

import type {StoredSettings} from '@/lib/settings/settingsStore';
import {useServices} from '@/services/ServicesContext';
import {useStorage} from '@/services/storage';
import type {PickedFile} from '@/services/types';

import {
  BackupFileError,
  MAX_FILE_BYTES,
  parseBackup,
  type Backup,
} from '../data/backupFile';
import {mergeTables, planMerge, type MergePlan} from '../data/mergeTables';
import {getPreferenceChanges} from '../preferences';
import {useWriteWithSettings} from '../useWriteWithSettings';

export interface ImportPreview {
  backup: Backup;
  plan: MergePlan;
  preferenceChanges: StoredSettings;
}

async function readBackup(file: PickedFile): Promise<Backup> {
  try {
    if (file.sizeBytes > MAX_FILE_BYTES)
      throw new BackupFileError({reason: 'tooLarge'});
    return parseBackup(await file.readText());
  } finally {
    file.release();
  }
}

/** The mutation opens the picker, and resolves to null if the user cancels. The caller shows its error. */
export function useImportPreview() {
  const {clock, sharing} = useServices();
  const {database, settingsStore} = useStorage();
  return useMutation({
    mutationFn: async (): Promise<ImportPreview | null> => {
      const file = await sharing.pickFile();
      if (!file) return null;
      const backup = await readBackup(file);
      return {
        backup,
        plan: await planMerge(database, backup.tables, clock.getNow()),
        preferenceChanges: getPreferenceChanges(
          settingsStore.getState(),
          backup.preferences,
        ),
      };
    },
    // The result holds the whole file, so it must not stay in the cache.
    gcTime: 0,
    meta: {isErrorHandled: () => true},
  });
}

/** The mutation takes the preferences to save. `callbacks` also run after the caller unmounts. */
export function useImport(
  backup: Backup,
  callbacks: {onSuccess(plan: MergePlan): void; onError(): void},
) {
  const {clock} = useServices();
  const writeWithSettings = useWriteWithSettings();
  return useMutation({
    // The plan is made again, because a fast can end while the preview is open.
    mutationFn: (preferenceChanges: StoredSettings) =>
      writeWithSettings(preferenceChanges, transaction =>
        mergeTables(transaction, backup.tables, clock.getNow()),
      ),
    ...callbacks,
    gcTime: 0,
    meta: {isErrorHandled: () => true},
  });
}
