import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {ErrorBanner} from '@/features/account/auth/ErrorBanner';
import {useErrorMessage} from '@/features/account/useErrorMessage';
import type {ServerError} from '@/lib/server/serverError';
import {MAX_MEMBER_COUNT} from '@contracts/groups';

export function JoinErrorBanner({error}: {error: ServerError | null}) {
  const {t} = useTranslation('groups');
  const getErrorMessage = useErrorMessage();
  if (error?.reason !== 'group_not_found' && error?.reason !== 'group_full') {
    return <ErrorBanner error={error} />;
  }
  return (
    <Banner
      tone="rose"
      icon="alert-circle"
      title={getErrorMessage(error.reason)}
      message={t(`join.${error.reason}`, {count: MAX_MEMBER_COUNT})}
    />
  );
}
