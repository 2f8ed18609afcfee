import {useFormState, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormTextField} from '@/components/TextField';
import {POST_MESSAGE_LIMITS} from '@contracts/feed';

import type {MessageValues} from './useMessageForm';

interface MessageFieldProps {
  control: Control<MessageValues>;
  hint?: string;
}

/** One line high when empty, and grows with the message. */
export function MessageField({control, hint}: MessageFieldProps) {
  const {t} = useTranslation('feed');
  const {errors} = useFormState({control});
  return (
    <FormTextField
      control={control}
      name="message"
      label={t('sharing.messageLabel')}
      placeholder={t('sharing.messagePlaceholder')}
      hint={hint}
      maxLength={POST_MESSAGE_LIMITS.max}
      // TextField words the length error itself, so any other error is the filter's.
      error={errors.message && t('sharing.messageBlocked')}
      multiline
      style={{minHeight: 0}}
    />
  );
}
