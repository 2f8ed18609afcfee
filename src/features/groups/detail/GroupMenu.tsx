import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {useConfirm} from '@/components/Dialog';
import {MenuSheet, type MenuItem} from '@/components/MenuSheet';
import {useToast} from '@/components/Toast';
import {useOpenFast} from '@/features/fasting/data/useFasts';
import type {Group} from '@contracts/groups';

import {useLinkedGroupId, useUnlinkFast} from '../data/useFastLink';
import {useEnqueueGroupAction} from '../data/useGroupActions';
import {getGroupHref, returnToGroupList} from '../navigation';

export type LeaderSheet = 'note' | 'schedule' | 'rename';

interface GroupMenuProps {
  group: Group;
  isLeader: boolean;
  onOpenSheet(sheet: LeaderSheet): void;
  onClose(): void;
}

export function GroupMenu({
  group,
  isLeader,
  onOpenSheet,
  onClose,
}: GroupMenuProps) {
  const {t} = useTranslation('groups');
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const enqueueAction = useEnqueueGroupAction();
  const enqueueExit = useEnqueueGroupAction(returnToGroupList);
  const {id: groupId, name} = group;
  const isLinked = useLinkedGroupId(useOpenFast().data) === groupId;
  const {mutate: unlinkFast} = useUnlinkFast(() =>
    showToast({message: t('fast.unlinked')}),
  );

  async function replaceCode() {
    const isConfirmed = await requestConfirmation({
      icon: 'refresh',
      title: t('confirm.replaceCode.title'),
      message: t('confirm.replaceCode.message'),
      confirmLabel: t('confirm.replaceCode.action'),
    });
    if (isConfirmed) {
      const change = {type: 'replace_code', currentCode: group.code} as const;
      enqueueAction({type: 'updateGroup', request: {groupId, change}});
    }
  }

  async function leaveGroup() {
    const leaderRole = group.memberIds.length > 1 ? 'leader' : 'lastMember';
    const isConfirmed = await requestConfirmation({
      icon: 'exit',
      isDestructive: true,
      title: t('confirm.leave.title', {name}),
      message: t(`confirm.leave.${isLeader ? leaderRole : 'member'}`),
      confirmLabel: t('confirm.leave.action'),
    });
    if (isConfirmed) {
      enqueueExit({type: 'deleteMembership', request: {groupId}});
    }
  }

  async function deleteGroup() {
    const isConfirmed = await requestConfirmation({
      isDestructive: true,
      title: t('confirm.delete.title', {name}),
      message: t('confirm.delete.message'),
      confirmLabel: t('confirm.delete.action'),
    });
    if (isConfirmed) {
      enqueueExit({type: 'deleteGroup', request: {groupId}});
    }
  }

  const items: (MenuItem | false)[] = [
    isLeader && {
      icon: 'megaphone',
      label: t(group.note ? 'detail.editNote' : 'menu.note'),
      onPress: () => onOpenSheet('note'),
    },
    isLeader && {
      icon: 'calendar',
      label: t('menu.plan'),
      onPress: () => onOpenSheet('schedule'),
    },
    isLeader && {
      icon: 'pencil',
      label: t('menu.rename'),
      onPress: () => onOpenSheet('rename'),
    },
    isLeader && {
      icon: 'people',
      label: t('menu.members'),
      description: t('menu.membersDescription'),
      onPress: () => router.push(getGroupHref(groupId, 'members')),
    },
    isLeader && {
      icon: 'refresh',
      label: t('menu.replaceCode'),
      onPress: replaceCode,
    },
    isLinked && {
      icon: 'unlink',
      label: t('menu.unlink'),
      description: t('menu.unlinkDescription'),
      onPress: () => unlinkFast(groupId),
    },
    {icon: 'exit', tone: 'rose', label: t('menu.leave'), onPress: leaveGroup},
    isLeader && {
      icon: 'trash',
      tone: 'rose',
      label: t('menu.delete'),
      onPress: deleteGroup,
    },
  ];

  return (
    <MenuSheet
      title={name}
      items={items.filter(item => item !== false)}
      onClose={onClose}
    />
  );
}
