import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/Button';
import {HeaderStats} from '@/components/HeaderStats';
import {ScreenHeader} from '@/components/ScreenHeader';
import {formatDuration} from '@/features/fasting/durationFormat';
import {getFastProgress} from '@/features/fasting/progress';
import type {Fast} from '@/features/fasting/types';
import {useClockValue} from '@/services/ClockProvider';
import type {Group} from '@contracts/groups';

import {getGroupHref} from '../navigation';

interface GroupHeaderProps {
  group: Group;
  groupFast: Fast | null;
  fastingCount?: number;
  onOpenMenu(): void;
}

/** Returns the countdown or the group's day, or null when there is neither. */
function useScheduleStat(groupFast: Fast | null) {
  const {t} = useTranslation('groups');
  const {t: translateFasting} = useTranslation('fasting');
  return useClockValue(({now}) => {
    if (!groupFast) return null;
    const {phase, currentDay} = getFastProgress(groupFast, now);
    switch (phase) {
      case 'scheduled':
        return {
          value: formatDuration(groupFast.startAt - now, translateFasting),
          label: t('detail.untilStart'),
        };
      case 'active':
        return {
          value: translateFasting('day', {day: currentDay}),
          label: t('detail.ofDays', {total: groupFast.durationDays}),
        };
      case 'paused':
        return {value: t('detail.rest'), label: t('detail.restLabel')};
      default:
        return null;
    }
  });
}

export function GroupHeader({
  group,
  groupFast,
  fastingCount,
  onOpenMenu,
}: GroupHeaderProps) {
  const {t} = useTranslation('groups');
  const scheduleStat = useScheduleStat(groupFast);
  const count = group.memberIds.length;
  return (
    <ScreenHeader
      title={group.name}
      titleStyle="compact"
      hasBackButton
      mountainHeight={56}
      actions={
        <>
          <IconButton
            label={t('invite.open')}
            icon="qr-code-outline"
            variant="header"
            onPress={() => router.push(getGroupHref(group.id, 'invite'))}
          />
          <IconButton
            label={t('detail.menu')}
            icon="ellipsis-horizontal"
            variant="header"
            onPress={onOpenMenu}
          />
        </>
      }>
      <HeaderStats
        stats={[
          ...(scheduleStat ? [scheduleStat] : []),
          {value: String(fastingCount ?? '–'), label: t('detail.fastingNow')},
          {value: String(count), label: t('detail.members', {count})},
        ]}
      />
    </ScreenHeader>
  );
}
