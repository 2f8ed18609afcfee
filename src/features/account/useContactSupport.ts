import * as Linking from 'expo-linking';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';
import {getSupportEmail} from '@/lib/environment';

/** Returns a function that opens the mail app, or shows the address if the phone has none. */
export function useContactSupport(): () => void {
  const {t} = useTranslation('account');
  const showToast = useToast();
  return () => {
    const email = getSupportEmail();
    Linking.openURL(`mailto:${email}`).catch(() =>
      showToast({
        message: t('guidelines.contactFailed', {email}),
        isError: true,
      }),
    );
  };
}
