import {useTranslation} from 'react-i18next';

import {useConfirm} from '@/components/Dialog';
import {useDatabaseMutation} from '@/services/storage';

import {cancelFast} from '../data/fastRepository';
import {useRefusalToast} from '../data/useRefusalToast';
import type {Fast} from '../types';

/** Returns a function that asks for confirmation, then deletes the scheduled `fast`. */
export function useCancelFast(fast: Fast, onCancelled: () => void) {
  const {t} = useTranslation('fasting');
  const requestConfirmation = useConfirm();
  const refusalOptions = useRefusalToast();
  const {mutate} = useDatabaseMutation(cancelFast, {
    ...refusalOptions,
    onSuccess: () => onCancelled(),
  });
  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(fast.id);
  };
}
