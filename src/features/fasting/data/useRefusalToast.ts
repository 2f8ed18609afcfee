import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';

import {isFastRefusal} from './FastRefusal';

/** Returns mutation options that show a FastRefusal's reason in a toast. */
export function useRefusalToast() {
  const {t} = useTranslation('fasting');
  const showToast = useToast();
  return {
    meta: {isErrorHandled: isFastRefusal},
    onError: (error: Error) => {
      if (isFastRefusal(error)) {
        showToast({message: t(`refusals.${error.reason}`), isError: true});
      }
    },
  };
}
