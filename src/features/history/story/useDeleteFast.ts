import {useTranslation} from 'react-i18next';

import {useConfirm} from '@/components/Dialog';
import {navigateBack} from '@/components/ScreenHeader';
import {useToast} from '@/components/Toast';
import {deleteFast} from '@/features/fasting/data/fastRepository';
import {useDatabaseMutation} from '@/services/storage';

export function useDeleteFast(fastId: string) {
  const {t} = useTranslation(['history', 'common']);
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const deletion = useDatabaseMutation(deleteFast, {
    onSuccess: () => {
      showToast({message: t('delete.done')});
      navigateBack();
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(fastId);
    }
  }

  return {
    confirmDeletion,
    /** Stays true after the deletion, while the screen animates away. */
    isDeleting: deletion.isPending || deletion.isSuccess,
  };
}
