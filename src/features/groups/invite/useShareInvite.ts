import {createURL} from 'expo-linking';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';
import {useServices} from '@/services/ServicesContext';
import type {Group} from '@contracts/groups';

export function createInviteLink(code: string): string {
  return createURL(`join/${code}`);
}

/** The message repeats the code, because some messaging apps do not open an app's own scheme. */
export function useShareInvite({name, code}: Group): () => void {
  const {t} = useTranslation('groups');
  const {sharing} = useServices();
  const showToast = useToast();
  return () => {
    sharing
      .shareText(
        t('invite.message', {name, code, link: createInviteLink(code)}),
      )
      .catch(() =>
        showToast({message: t('invite.shareFailed'), isError: true}),
      );
  };
}
