import {Banner, type Action} from '@/components/Banner';
import type {ServerError, ServerErrorReason} from '@/lib/server/serverError';

import {useErrorMessage} from '../useErrorMessage';

interface ErrorBannerProps {
  error: ServerError | null;
  /** What this form says or offers for particular reasons. */
  overrides?: Partial<
    Record<ServerErrorReason, {message?: string; action?: Action}>
  >;
}

export function ErrorBanner({error, overrides}: ErrorBannerProps) {
  const getErrorMessage = useErrorMessage();
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="rose"
      icon={error.isRetryable ? 'cloud-offline' : 'alert-circle'}
      message={getErrorMessage(error.reason)}
      {...overrides?.[error.reason]}
    />
  );
}
