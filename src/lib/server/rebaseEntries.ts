import {isOutcomeOfType, type Action, type ActionOutcome} from './actions';
import type {QueueEntry} from './queueStorage';

/** Names the server state that `action` sets. Null when the order of sending has no effect on it. */
function getStateKey({type, request}: Action): string | null {
  switch (type) {
    case 'saveProfile':
    case 'updateProfile':
      return 'profile';
    case 'createGroup':
    case 'deleteMembership':
    case 'deleteGroup':
      return `${request.groupId}/membership`;
    case 'removeMember':
      return `${request.groupId}/members/${request.userId}`;
    case 'updateGroup':
      return request.change.type === 'readmit_member'
        ? `${request.groupId}/members/${request.change.userId}`
        : `${request.groupId}/${request.change.type}`;
    default:
      return null;
  }
}

/** Only the response of a join names its group. */
function getSentStateKey(outcome: ActionOutcome): string | null {
  return isOutcomeOfType(outcome, 'joinGroupByCode') &&
    outcome.result.status === 'sent'
    ? `${outcome.result.response.group.id}/membership`
    : getStateKey(outcome.action);
}

/**
 * Returns `earlierEntries` in a form that cannot undo the later action of `outcome`, which
 * overtook them: without the entries that set the same state.
 */
export function rebaseEntries(
  earlierEntries: QueueEntry[],
  outcome: ActionOutcome,
): QueueEntry[] {
  if (outcome.result.status === 'refused') return earlierEntries;
  const laterAction = outcome.action;
  return earlierEntries.flatMap(entry => {
    const {action} = entry;
    if (action.type === 'saveProfile' && laterAction.type === 'updateProfile') {
      // The display name is still unsent.
      const request = {...action.request, ...laterAction.request};
      return [{...entry, action: {...action, request}}];
    }
    // Leaving or joining a group is no substitute for deleting it.
    const stateKey = action.type === 'deleteGroup' ? null : getStateKey(action);
    return stateKey !== null && stateKey === getSentStateKey(outcome)
      ? []
      : [entry];
  });
}
