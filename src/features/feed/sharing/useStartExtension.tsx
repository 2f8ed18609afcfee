import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {SwitchRow} from '@/components/ListRow';
import type {PlanId} from '@/content/plans/types';
import {useAccount} from '@/features/account/useAccount';
import {useFormatPostDetails} from '@/features/account/useFormatPostDetails';
import {buildOpenFast} from '@/features/fasting/fastRules';
import {getFastDay} from '@/features/fasting/progress';
import type {StartExtension} from '@/features/fasting/start/startExtension';
import {useCurrentMinute, useTimeZone} from '@/services/ClockProvider';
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
    renderFields: plan => (
      <>
        <RowGroup>
          <SharingSwitch
            profile={profile}
            planId={plan.id}
            value={isShared}
            onChange={setSharingChoice}
          />
        </RowGroup>
        {isShared && (
          <MessageField
            control={control}
            hint={profile.shareInFeed ? undefined : t('sharing.enablesAccount')}
          />
        )}
      </>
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
  planId: PlanId;
  value: boolean;
  onChange(value: boolean): void;
}

/** While it is on, its subtitle previews the post. */
function SharingSwitch({profile, planId, ...switchProps}: SharingSwitchProps) {
  const {t} = useTranslation('feed');
  const formatPostDetails = useFormatPostDetails();
  const options = {planId, timeZone: useTimeZone()};
  const fast = buildOpenFast('preview', useCurrentMinute(), options);
  // Not 1 for a late start of Lent.
  const day = getFastDay(fast, fast.startAt);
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
              details: formatPostDetails({...profile, planId, day}),
            })
          : t('sharing.offSubtitle')
      }
    />
  );
}
