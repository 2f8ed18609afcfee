import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Sheet} from '@/components/Sheet';
import type {Member} from '@/features/account/session/settings';
import {updateFast} from '@/features/fasting/data/fastRepository';
import {useFastStage} from '@/features/fasting/data/useFasts';
import type {Fast} from '@/features/fasting/types';
import {useDatabaseMutation} from '@/services/storage';

import {getOwnershipChanges, isSharedBy} from '../presence/desiredPresence';
import {MessageFields} from './MessageFields';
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
    mutationFn: async ({message}: MessageValues) => {
      await saveChanges({
        id: fast.id,
        ...getOwnershipChanges(fast, member.userId),
        isShared: true,
        feedMessage: message || null,
      });
      await enableSharing();
    },
    onSuccess: () => onClose(),
  });

  const isShared = isSharedBy(fast, member);
  return (
    <Sheet
      title={t(isShared ? 'sharing.editTitle' : 'sharing.shareTitle')}
      hasUnsavedText={hasUnsavedText}
      onClose={onClose}>
      <MessageFields
        control={control}
        profile={member.profile}
        planId={fast.planId}
        day={currentDay}
      />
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
