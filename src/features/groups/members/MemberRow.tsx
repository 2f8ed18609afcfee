import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon, IconTile} from '@/components/Icon';
import {Row} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {Avatar} from '@/features/account/Avatar';

import type {ListedMember} from './memberList';

interface MemberRowProps {
  member: ListedMember;
  userId: string;
  leaderId: string;
  /** Runs when the leader presses another member. */
  onManage(member: ListedMember): void;
}

// The list renders again on every keystroke of a search.
export const MemberRow = memo(function MemberRow({
  member,
  userId,
  leaderId,
  onManage,
}: MemberRowProps) {
  const {t} = useTranslation('groups');
  const {displayName, fastingDay} = member;
  const isSelf = member.userId === userId;
  const canManage = userId === leaderId && !isSelf;
  const details = [
    isSelf && t('members.you'),
    member.userId === leaderId && t('leader'),
    fastingDay !== null && t('members.fastingDay', {day: fastingDay}),
  ];
  return (
    <ListRow
      leading={<Avatar displayName={displayName} />}
      title={displayName}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={canManage ? () => onManage(member) : undefined}
      trailing={
        <Row gap="md">
          {fastingDay !== null && (
            <IconTile name="flame" tone="amber" size={32} />
          )}
          {canManage && (
            <Icon name="ellipsis-horizontal" size={18} color="textTertiary" />
          )}
        </Row>
      }
    />
  );
});
