import {useTranslation} from 'react-i18next';

import {useConfirm} from '@/components/Dialog';
import {MenuSheet} from '@/components/MenuSheet';
import type {GroupMember} from '@contracts/groups';

import {useEnqueueGroupAction} from '../data/useGroupActions';

interface MemberMenuProps {
  groupId: string;
  member: GroupMember;
  onClose(): void;
}

/** The leader's actions on one member. */
export function MemberMenu({groupId, member, onClose}: MemberMenuProps) {
  const {t} = useTranslation('groups');
  const requestConfirmation = useConfirm();
  const enqueueAction = useEnqueueGroupAction();
  const {userId, displayName: name} = member;

  async function transferLeadership() {
    const isConfirmed = await requestConfirmation({
      icon: 'star',
      title: t('confirm.transfer.title', {name}),
      message: t('confirm.transfer.message'),
      confirmLabel: t('confirm.transfer.action'),
    });
    if (isConfirmed) {
      const change = {type: 'transfer_leadership', userId} as const;
      enqueueAction({type: 'updateGroup', request: {groupId, change}});
    }
  }

  async function removeMember() {
    const isConfirmed = await requestConfirmation({
      icon: 'person-remove',
      isDestructive: true,
      title: t('confirm.remove.title', {name}),
      message: t('confirm.remove.message'),
      confirmLabel: t('confirm.remove.action'),
    });
    if (isConfirmed) {
      enqueueAction({type: 'removeMember', request: {groupId, userId}});
    }
  }

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        {
          icon: 'star',
          label: t('members.makeLeader'),
          onPress: transferLeadership,
        },
        {
          icon: 'person-remove',
          tone: 'rose',
          label: t('members.remove'),
          onPress: removeMember,
        },
      ]}
    />
  );
}
