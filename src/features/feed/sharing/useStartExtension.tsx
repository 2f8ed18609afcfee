import {useState, type ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {SwitchRow} from '@/components/ListRow';
import {useAccount} from '@/features/account/useAccount';
import {buildOpenFast} from '@/features/fasting/fastRules';
import {getFastDay} from '@/features/fasting/progress';
import type {StartExtension} from '@/features/fasting/start/startExtension';
import {useCurrentMinute, useTimeZone} from '@/services/ClockProvider';

import {MessageFields} from './MessageFields';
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
          <SwitchRow
            icon="people"
            tone="emerald"
            title={t('sharing.title')}
            subtitle={t(
              isShared && !profile.shareInFeed
                ? 'sharing.enablesAccount'
                : 'sharing.subtitle',
            )}
            value={isShared}
            onChange={setSharingChoice}
          />
        </RowGroup>
        {isShared && (
          <StartMessageFields
            control={control}
            profile={profile}
            planId={plan.id}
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

/** Previews the first day that the post will show, which is not 1 for a late start of Lent. */
function StartMessageFields(
  props: Omit<ComponentProps<typeof MessageFields>, 'day'>,
) {
  const options = {planId: props.planId, timeZone: useTimeZone()};
  const fast = buildOpenFast('preview', useCurrentMinute(), options);
  return <MessageFields {...props} day={getFastDay(fast, fast.startAt)} />;
}
