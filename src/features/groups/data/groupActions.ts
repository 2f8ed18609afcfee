import type {TFunction} from 'i18next';

import type {Action} from '@/lib/server/actions';

export const GROUP_ACTION_TYPES = [
  'createGroup',
  'joinGroupByCode',
  'deleteMembership',
  'updateGroup',
  'removeMember',
  'deleteGroup',
] as const;

export type GroupActionType = (typeof GROUP_ACTION_TYPES)[number];
export type GroupAction = Action<GroupActionType>;

export function isGroupAction(action: Action): action is GroupAction {
  return GROUP_ACTION_TYPES.some(type => type === action.type);
}

/** Returns null for a create or a join, whose group is not in the user's list yet. */
export function getActionGroupId(action: GroupAction): string | null {
  return action.type === 'createGroup' || action.type === 'joinGroupByCode'
    ? null
    : action.request.groupId;
}

/** Returns the key of the action's strings under `actions` and `outcomes`. */
export function getActionName(action: GroupAction) {
  return action.type === 'updateGroup'
    ? action.request.change.type
    : action.type;
}

export function describeAction(
  action: GroupAction,
  t: TFunction<'groups'>,
): string {
  const values =
    action.type === 'updateGroup' ? action.request.change : action.request;
  return t(`actions.${getActionName(action)}`, {
    name: 'name' in values ? values.name : '',
    code: 'code' in values ? values.code : '',
  });
}
