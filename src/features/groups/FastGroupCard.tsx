import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import type {Fast} from '@/features/fasting/types';
import {useClockValue} from '@/services/ClockProvider';
import {getFastingDay} from '@contracts/fastingIntervals';

import {useLinkedGroupId} from './data/useFastLink';
import {useGroup, useGroupMembers} from './data/useGroups';
import {getGroupHref} from './navigation';

/** The timer's row for the group that `fast` is linked to, or nothing. */
export function FastGroupCard({fast}: {fast: Fast}) {
  const groupId = useLinkedGroupId(fast);
  return groupId === null ? null : <LinkedGroupCard groupId={groupId} />;
}

function LinkedGroupCard({groupId}: {groupId: string}) {
  const {t} = useTranslation('groups');
  const {group, isOffline} = useGroup(groupId);
  const members = useGroupMembers(groupId).documents;
  const count = useClockValue(
    ({now}) =>
      members?.filter(
        member => getFastingDay(member.fastingIntervals, now) !== null,
      ).length,
  );
  if (!group) return null;
  const total = group.memberIds.length;
  return (
    <RowGroup>
      <ListRow
        icon="people"
        tone="emerald"
        eyebrow={t('fast.fastingWith')}
        title={group.name}
        subtitle={
          count === undefined || isOffline
            ? t('memberCount', {count: total})
            : t('fast.fastingCount', {count, total})
        }
        onPress={() => router.push(getGroupHref(groupId))}
      />
    </RowGroup>
  );
}
