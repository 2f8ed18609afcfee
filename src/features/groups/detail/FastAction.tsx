import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {useConfirm} from '@/components/Dialog';
import {useToast} from '@/components/Toast';
import {updateFast} from '@/features/fasting/data/fastRepository';
import {useOpenFast} from '@/features/fasting/data/useFasts';
import {findStartRefusalReason} from '@/features/fasting/fastRules';
import {MAX_START_DELAY_MS} from '@/features/fasting/limits';
import type {Fast} from '@/features/fasting/types';
import {getOwnershipChanges} from '@/features/feed/presence/desiredPresence';
import {useClockValue, useFormatTimestamp} from '@/services/ClockProvider';
import {useDatabaseMutation} from '@/services/storage';
import type {Group} from '@contracts/groups';

import {useLinkedGroupId} from '../data/useFastLink';
import {isOffGroupSchedule} from '../schedule';
import {FooterHint} from './FooterHint';
import {RescheduleAction} from './RescheduleAction';

interface FastActionProps {
  group: Group;
  groupFast: Fast;
  userId: string;
  onStart(): void;
  onSetNextFast(): void;
}

/** The one next step of this user with the group's fast. */
export function FastAction({
  group,
  groupFast,
  userId,
  onStart,
  onSetNextFast,
}: FastActionProps) {
  const {t} = useTranslation('groups');
  const formatTimestamp = useFormatTimestamp();
  const {data: openFast, isPending} = useOpenFast();
  const isLinked = useLinkedGroupId(openFast) === group.id;
  const refusalReason = useClockValue(({now}) =>
    findStartRefusalReason(groupFast, now),
  );
  const isOffSchedule = useClockValue(
    ({now, timeZone}) =>
      !!openFast && isOffGroupSchedule(openFast, groupFast, now, timeZone),
  );

  if (isPending) return null;
  if (openFast && isLinked && isOffSchedule && !refusalReason) {
    return (
      <RescheduleAction
        fast={openFast}
        groupFast={groupFast}
        onStart={onStart}
      />
    );
  }
  if (isLinked) {
    return (
      <Button
        label={t('fast.open')}
        icon="flame"
        variant="tinted"
        onPress={() => router.push('/fast')}
      />
    );
  }
  if (refusalReason === 'startTooEarly') {
    return userId === group.leaderId ? (
      <Button
        label={t('fast.setNext')}
        icon="calendar"
        onPress={onSetNextFast}
      />
    ) : (
      <FooterHint>{t('fast.finished')}</FooterHint>
    );
  }
  if (openFast?.planId === groupFast.planId) {
    return <LinkFastButton group={group} fast={openFast} userId={userId} />;
  }
  if (refusalReason === 'startTooLate') {
    const opensAt = groupFast.startAt - MAX_START_DELAY_MS;
    return (
      <FooterHint>
        {t('fast.opensOn', {date: formatTimestamp(opensAt, 'monthDayYear')})}
      </FooterHint>
    );
  }
  return <Button label={t('fast.start')} icon="flame" onPress={onStart} />;
}

function LinkFastButton({
  group,
  fast,
  userId,
}: {
  group: Group;
  fast: Fast;
  userId: string;
}) {
  const {t} = useTranslation('groups');
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const hasOtherGroup = useLinkedGroupId(fast) !== null;
  const {mutate, isPending} = useDatabaseMutation(updateFast, {
    onSuccess: () => showToast({message: t('fast.linked')}),
  });

  async function linkFast() {
    const isConfirmed = await requestConfirmation({
      icon: 'link',
      title: t('fast.linkTitle', {name: group.name}),
      message: [t('fast.visibility'), hasOtherGroup && t('fast.linkMoves')]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t('fast.linkConfirm'),
    });
    if (isConfirmed) {
      mutate({
        id: fast.id,
        ...getOwnershipChanges(fast, userId),
        groupId: group.id,
      });
    }
  }

  return (
    <>
      <FooterHint>{t('fast.linkHint')}</FooterHint>
      <Button
        label={t('fast.link')}
        icon="link"
        isBusy={isPending}
        onPress={linkFast}
      />
    </>
  );
}
