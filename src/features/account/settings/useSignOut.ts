import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {useConfirm} from '@/components/Dialog';
import {useToast} from '@/components/Toast';

import {useSession} from '../useAccount';
import {usePendingActions} from '../useActionQueue';

/** Returns a function that asks for confirmation, then signs out. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation('account');
  const session = useSession();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const pendingCount = usePendingActions().length;
  const {mutate: signOut} = useMutation({
    mutationFn: async () => {
      await session.runSignOutTasks();
      await session.signOut();
    },
    onSuccess: () => showToast({message: t('signOut.done')}),
  });

  return async () => {
    const paragraphs = [
      t('signOut.message'),
      ...(pendingCount > 0
        ? [t('signOut.pending', {count: pendingCount})]
        : []),
    ];
    const isConfirmed = await requestConfirmation({
      icon: 'log-out',
      title: t('signOut.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('signOut.label'),
    });
    if (isConfirmed) {
      signOut();
    }
  };
}
