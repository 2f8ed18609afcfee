import {useMutation} from '@tanstack/react-query';
import {router} from 'expo-router';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';
import {useServerRequest} from '@/features/account/auth/useServerRequest';
import {
  useActionQueue,
  usePendingActions,
} from '@/features/account/useActionQueue';
import {useErrorMessage} from '@/features/account/useErrorMessage';
import type {ActionResult} from '@/lib/server/actions';
import {ServerError} from '@/lib/server/serverError';
import type {Group} from '@contracts/groups';

import {getGroupHref} from '../navigation';
import {
  describeAction,
  getActionGroupId,
  getActionName,
  isGroupAction,
  type GroupAction,
  type GroupActionType,
} from './groupActions';

/** With this key, an action replaces an identical one in the queue. */
function getQueueOptions(action: GroupAction) {
  return {key: JSON.stringify(action)};
}

/** Returns the unanswered actions on `groupId`. Null selects the creates and joins. */
export function usePendingGroupActions(groupId: string | null): GroupAction[] {
  return usePendingActions()
    .filter(isGroupAction)
    .filter(action => getActionGroupId(action) === groupId);
}

/** Returns a function that shows the result of an action in a toast. */
export function useOutcomeToast() {
  const {t} = useTranslation('groups');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();

  return (action: GroupAction, result: ActionResult<GroupActionType>) => {
    if (result.status === 'refused') {
      const message = t('outcomes.refused', {
        action: describeAction(action, t),
        cause: getErrorMessage(result.reason),
      });
      showToast({message, isError: true});
      return;
    }
    const {group} = result.response;
    showToast({
      message: t(`outcomes.${getActionName(action)}`, {name: group?.name}),
      action:
        group && getActionGroupId(action) === null
          ? {
              label: t('outcomes.open'),
              onPress: () => router.push(getGroupHref(group.id)),
            }
          : undefined,
    });
  };
}

/** For an action without a form. `GroupSync` reports its result. */
export function useEnqueueGroupAction(onQueued?: () => void) {
  const queue = useActionQueue();
  return useMutation({
    mutationFn: (action: GroupAction) =>
      queue.enqueue(action, getQueueOptions(action)),
    onSuccess: () => onQueued?.(),
  }).mutate;
}

/** For a form, which shows `error`. `onAccepted` receives no group when the action stays queued. */
export function useGroupRequest(onAccepted: (group?: Group) => void) {
  const {t} = useTranslation('groups');
  const queue = useActionQueue();
  const showToast = useToast();
  const showOutcome = useOutcomeToast();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useServerRequest(async (action: GroupAction) => {
    const result = await queue.submit<GroupActionType>(
      action,
      getQueueOptions(action),
    );
    if (result.status === 'pending') {
      showToast({message: t('pending.queued')});
      if (isMountedRef.current) onAccepted();
    } else if (!isMountedRef.current) {
      // The user closed the form while the request was in flight.
      showOutcome(action, result);
    } else if (result.status === 'refused') {
      throw new ServerError(result.reason);
    } else {
      onAccepted(result.response.group);
    }
  });
}
