import {useTranslation} from 'react-i18next';

import type {ServerErrorReason} from '@/lib/server/serverError';

/** Returns a function that gives the user's sentence for a failed request. */
export function useErrorMessage(): (reason: ServerErrorReason) => string {
  const {t} = useTranslation('account');
  return reason => t(`errors.${reason}`);
}
