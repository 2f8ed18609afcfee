import {useMutation} from '@tanstack/react-query';

import {useJournalLock} from '@/features/journal/lock/JournalLockProvider';
import {useDownloadManager} from '@/services/downloads/useDownloads';
import {useStorage} from '@/services/storage';

import {deleteAllRows} from '../data/writeTables';
import {useWriteWithSettings} from '../useWriteWithSettings';

/**
 * The mutation deletes every record and download, and resets the settings other than
 * `retainedKeys`. `useNotificationSync` and `PresenceSync` then cancel the notifications and
 * withdraw the post. The caller shows the error and the `locked` result.
 */
export function useWipe(
  retainedKeys: readonly string[],
  onWiped: (outcome: 'wiped' | 'downloadsRemain') => void,
) {
  const {settingsStore} = useStorage();
  const {requestUnlock} = useJournalLock();
  const downloadManager = useDownloadManager();
  const writeWithSettings = useWriteWithSettings();
  return useMutation({
    mutationFn: async () => {
      if (!(await requestUnlock())) return 'locked';
      const keys = Object.keys(settingsStore.getState()).filter(
        key => !retainedKeys.includes(key),
      );
      // A null setting reads as its default.
      await writeWithSettings(
        Object.fromEntries(keys.map(key => [key, null])),
        deleteAllRows,
      );
      const outcome = await downloadManager.removeAllDownloads().then(
        () => 'wiped' as const,
        () => 'downloadsRemain' as const,
      );
      onWiped(outcome);
      return outcome;
    },
    meta: {isErrorHandled: () => true},
  });
}
