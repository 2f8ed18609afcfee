import {useFormState, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Card} from '@/components/Card';
import {FormTextField} from '@/components/TextField';
import {ThemedText} from '@/components/ThemedText';
import type {PlanId} from '@/content/plans/types';
import {PostHeader} from '@/features/account/PostHeader';
import {POST_MESSAGE_LIMITS} from '@contracts/feed';
import type {UserProfile} from '@contracts/profile';

import type {MessageValues} from './useMessageForm';

interface MessageFieldsProps {
  control: Control<MessageValues>;
  profile: UserProfile;
  planId: PlanId;
  day: number;
}

/** The message field, and a preview of the whole public post. */
export function MessageFields({
  control,
  profile,
  planId,
  day,
}: MessageFieldsProps) {
  const {t} = useTranslation('feed');
  const message = useWatch({control, name: 'message'}).trim();
  const {errors} = useFormState({control});
  return (
    <>
      <FormTextField
        control={control}
        name="message"
        label={t('sharing.messageLabel')}
        placeholder={t('sharing.messagePlaceholder')}
        maxLength={POST_MESSAGE_LIMITS.max}
        // TextField words the length error itself, so any other error is the filter's.
        error={errors.message && t('sharing.messageBlocked')}
        multiline
        style={{minHeight: 76}}
      />
      <Card style={{borderStyle: 'dashed'}}>
        <ThemedText variant="footnote" color="textTertiary">
          {t('sharing.previewTitle')}
        </ThemedText>
        <PostHeader
          displayName={profile.displayName}
          country={profile.country}
          planId={planId}
          day={day}
        />
        {message !== '' && <ThemedText>{message}</ThemedText>}
      </Card>
    </>
  );
}
