import {useTranslation} from 'react-i18next';

import {IconButton} from '@/components/Button';
import {HeaderStats} from '@/components/HeaderStats';
import {ScreenHeader} from '@/components/ScreenHeader';
import {formatDuration} from '@/features/fasting/durationFormat';
import {getFastProgress} from '@/features/fasting/progress';
import type {Fast} from '@/features/fasting/types';
import {countDaysBetween, type LocalDate} from '@/lib/dates/localDate';
import {useClockValue} from '@/services/ClockProvider';
import type {Group} from '@contracts/groups';

interface GroupHeaderProps {
  group: Group;
  groupFast: Fast | null;
  fastingCount?: number;
  onOpenMenu(): void;
}

/** Returns the countdown, the group's day or its finished length. Null for an unknown plan. */
function useScheduleStat(groupFast: Fast | null, startDate: LocalDate) {
  const {t} = useTranslation('groups');
  const {t: translateFasting} = useTranslation('fasting');
  return useClockValue(({now, today}) => {
    if (!groupFast) return null;
    const {phase, currentDay} = getFastProgress(groupFast, now);
    const dayCount = countDaysBetween(today, startDate);
    switch (phase) {
      case 'scheduled':
        return {
          value:
            dayCount > 1
              ? translateFasting('dayCount', {count: dayCount})
              : formatDuration(groupFast.startAt - now, translateFasting),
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
        return {
          value: translateFasting('dayCount', {count: groupFast.durationDays}),
          label: t('detail.finished'),
        };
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
  const scheduleStat = useScheduleStat(groupFast, group.startDate);
  const count = group.memberIds.length;
  return (
    <ScreenHeader
      title={group.name}
      titleStyle="compact"
      hasBackButton
      actions={
        <IconButton
          label={t('detail.menu')}
          icon="ellipsis-horizontal"
          variant="header"
          onPress={onOpenMenu}
        />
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
