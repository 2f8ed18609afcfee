import {useMutation} from '@tanstack/react-query';

import {useJournalLock} from '@/features/journal/lock/JournalLockProvider';
import {toLocalDate} from '@/lib/dates/localDate';
import {useServices} from '@/services/ServicesContext';
import {useSetting, useStorage} from '@/services/storage';

import {serializeBackup, type ExportedAccount} from '../data/backupFile';
import {readTables} from '../data/tables';
import {getPreferences} from '../preferences';
import {LAST_EXPORT_SETTING} from './lastExport';

/** The mutation takes `hasPrivateText`. The caller shows its error and the `locked` result. */
export function useExport(
  account: ExportedAccount | null,
  onExported: () => void,
) {
  const {clock, sharing} = useServices();
  const {database, settingsStore} = useStorage();
  const {requestUnlock} = useJournalLock();
  const [, saveLastExport] = useSetting(LAST_EXPORT_SETTING);
  return useMutation({
    mutationFn: async (hasPrivateText: boolean) => {
      if (hasPrivateText && !(await requestUnlock())) return 'locked';
      const now = clock.getNow();
      const backup = {
        exportedAt: new Date(now).toISOString(),
        hasPrivateText,
        preferences: getPreferences(settingsStore.getState()),
        tables: await database.write(readTables),
      };
      // Distinct names keep a file without the journal from overwriting the day's full one.
      const suffix = hasPrivateText ? '' : '-no-private-text';
      await sharing.shareJsonFile(
        `horeb-${toLocalDate(now, clock.getTimeZone())}${suffix}.json`,
        serializeBackup(backup, account),
      );
      saveLastExport({exportedAt: now, hasPrivateText});
      onExported();
      return 'exported';
    },
    meta: {isErrorHandled: () => true},
  });
}
