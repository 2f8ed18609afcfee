import {useMutation} from '@tanstack/react-query';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';
import {PostHeader} from '@/features/account/PostHeader';
import type {Member} from '@/features/account/session/settings';
import {updateFast} from '@/features/fasting/data/fastRepository';
import {useFastStage} from '@/features/fasting/data/useFasts';
import type {Fast} from '@/features/fasting/types';
import {useDatabaseMutation} from '@/services/storage';

import {getOwnershipChanges, isSharedBy} from '../presence/desiredPresence';
import {MessageField} from './MessageField';
import {useEnableSharing} from './useEnableSharing';
import {useMessageForm, type MessageValues} from './useMessageForm';

interface MessageSheetProps {
  fast: Fast;
  member: Member;
  onClose(): void;
}

/** Previews the post of `fast` with its message. Saving shares a fast that is not shared yet. */
export function MessageSheet({fast, member, onClose}: MessageSheetProps) {
  const {t} = useTranslation(['feed', 'common']);
  const {currentDay} = useFastStage(fast);
  const enableSharing = useEnableSharing();
  const ownedFast = {...fast, ...getOwnershipChanges(fast, member.userId)};
  const {control, handleSubmit, hasUnsavedText} = useMessageForm(
    ownedFast.feedMessage ?? '',
  );
  const {mutateAsync: saveChanges} = useDatabaseMutation(updateFast);
  const {mutate: shareFast, isPending} = useMutation({
    // The fast is saved first, so that the profile's change cannot publish an earlier message.
    mutationFn: async (values: MessageValues) => {
      await saveChanges({
        id: fast.id,
        ...getOwnershipChanges(fast, member.userId),
        isShared: true,
        feedMessage: values.message || null,
      });
      await enableSharing();
    },
    onSuccess: () => onClose(),
  });

  const message = useWatch({control, name: 'message'}).trim();
  const isShared = isSharedBy(fast, member);
  return (
    <Sheet
      title={t(isShared ? 'sharing.editTitle' : 'sharing.shareTitle')}
      hasUnsavedText={hasUnsavedText}
      onClose={onClose}>
      <MessageField control={control} />
      <Card style={{borderStyle: 'dashed'}}>
        <ThemedText variant="footnote" color="textTertiary">
          {t('sharing.previewTitle')}
        </ThemedText>
        <PostHeader
          displayName={member.profile.displayName}
          country={member.profile.country}
          planId={fast.planId}
          day={currentDay}
        />
        {message !== '' && <ThemedText>{message}</ThemedText>}
      </Card>
      {!member.profile.shareInFeed && (
        <Banner
          icon="people"
          tone="primary"
          message={t('sharing.enablesAccount')}
        />
      )}
      <Button
        label={t(isShared ? 'common:save' : 'sharing.shareConfirm')}
        isBusy={isPending}
        onPress={handleSubmit(values => shareFast(values))}
      />
    </Sheet>
  );
}
