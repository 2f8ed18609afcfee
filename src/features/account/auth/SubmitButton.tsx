import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import type {ServerError} from '@/lib/server/serverError';

interface SubmitButtonProps {
  label: string;
  busyLabel: string;
  request: {isPending: boolean; error: ServerError | null};
  onPress(): void;
}

/** Shows the request's progress, and offers a retry when one can help. */
export function SubmitButton({
  label,
  busyLabel,
  request: {isPending, error},
  onPress,
}: SubmitButtonProps) {
  const {t} = useTranslation();
  const idleLabel = error?.isRetryable ? t('tryAgain') : label;
  return (
    <Button
      label={isPending ? busyLabel : idleLabel}
      isBusy={isPending}
      onPress={onPress}
    />
  );
}
