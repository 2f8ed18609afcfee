import {router} from 'expo-router';

export function getGroupHref(groupId: string, screen?: 'members' | 'invite') {
  return screen ? `/group/${groupId}/${screen}` : `/group/${groupId}`;
}

export function returnToGroupList(): void {
  router.dismissTo('/community?view=groups');
}
