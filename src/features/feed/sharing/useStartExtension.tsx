import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SwitchRow} from '@/components/ListRow';
import {useAccount} from '@/features/account/useAccount';
import {useFormatPostDetails} from '@/features/account/useFormatPostDetails';
import {getFastDay} from '@/features/fasting/progress';
import type {StartExtension} from '@/features/fasting/start/startExtension';
import type {Fast} from '@/features/fasting/types';
import {useCurrentMinute} from '@/services/ClockProvider';
import type {UserProfile} from '@contracts/profile';

import {MessageField} from './MessageField';
import {useEnableSharing} from './useEnableSharing';
import {useMessageForm, type MessageValues} from './useMessageForm';

/** Returns the start sheet's sharing switch, message and preview, or undefined for a guest. */
export function useStartExtension(): StartExtension | undefined {
  const {t} = useTranslation('feed');
  const member = useAccount();
  const enableSharing = useEnableSharing();
  const {control, handleSubmit, reset, hasUnsavedText} = useMessageForm();
  const [sharingChoice, setSharingChoice] = useState<boolean | null>(null);
  if (!member) return undefined;

  const {userId, profile} = member;
  const isShared = sharingChoice ?? profile.shareInFeed;
  return {
    hasUnsavedText: isShared && hasUnsavedText,
    reset: () => {
      reset();
      setSharingChoice(null);
    },
    renderOptionRow: preview => (
      <SharingSwitch
        profile={profile}
        fast={preview}
        value={isShared}
        onChange={setSharingChoice}
      />
    ),
    renderFields: () =>
      isShared && (
        <MessageField
          control={control}
          hint={profile.shareInFeed ? undefined : t('sharing.enablesAccount')}
        />
      ),
    prepare: async () => {
      if (!isShared) return {userId, isShared, feedMessage: null};
      const values = await new Promise<MessageValues | null>(
        resolve => void handleSubmit(resolve, () => resolve(null))(),
      );
      if (!values) return null;
      await enableSharing();
      return {userId, isShared, feedMessage: values.message || null};
    },
  };
}

interface SharingSwitchProps {
  profile: UserProfile;
  fast: Fast;
  value: boolean;
  onChange(value: boolean): void;
}

/** While it is on, its subtitle previews the post. */
function SharingSwitch({profile, fast, ...switchProps}: SharingSwitchProps) {
  const {t} = useTranslation('feed');
  const formatPostDetails = useFormatPostDetails();
  const day = getFastDay(fast, Math.max(fast.startAt, useCurrentMinute()));
  return (
    <SwitchRow
      {...switchProps}
      icon="people"
      tone="emerald"
      title={t('sharing.title')}
      subtitle={
        switchProps.value
          ? t('sharing.preview', {
              displayName: profile.displayName,
              details: formatPostDetails({
                ...profile,
                planId: fast.planId,
                day,
              }),
            })
          : t('sharing.offSubtitle')
      }
    />
  );
}
