import {useTranslation} from 'react-i18next';

import type {SqlWriter} from '@/lib/database/types';
import {useDatabaseMutation} from '@/services/storage';

import {useToast} from './Toast';

interface UndoMessages {
  message: string;
  /** Shown if `restore` fails. */
  failureMessage: string;
}

/** Returns a function that shows `message` with an Undo action, which passes `records` to `restore`. */
export function useUndoToast<Records>(
  restore: (
    transaction: SqlWriter,
    records: Records,
    now: number,
  ) => Promise<void>,
  {message, failureMessage}: UndoMessages,
): (records: Records) => void {
  const {t} = useTranslation();
  const showToast = useToast();
  const {mutate: restoreRecords} = useDatabaseMutation(restore, {
    // `records` is the only copy of the deleted data, so a failure must offer it again.
    onError: (_error, records): void =>
      showToast({
        message: failureMessage,
        isError: true,
        action: {label: t('tryAgain'), onPress: () => restoreRecords(records)},
      }),
    meta: {isErrorHandled: () => true},
  });
  return records =>
    showToast({
      message,
      action: {label: t('undo'), onPress: () => restoreRecords(records)},
    });
}
