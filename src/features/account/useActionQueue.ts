import {use, useEffect, useEffectEvent} from 'react';

import type {ActionQueue} from '@/lib/server/ActionQueue';
import {
  isOutcomeOfType,
  type Action,
  type ActionOutcome,
  type ActionType,
} from '@/lib/server/actions';
import {ServerError} from '@/lib/server/serverError';

import {QueueContext, useQueueEntries} from './useAccount';

type QueueWriter = Pick<ActionQueue, 'enqueue' | 'submit'>;

const rejectGuest = () => Promise.reject(new ServerError('sign_in_required'));
const GUEST_QUEUE: QueueWriter = {enqueue: rejectGuest, submit: rejectGuest};

/** Returns the member's queue. For a guest, both methods reject. */
export function useActionQueue(): QueueWriter {
  return use(QueueContext) ?? GUEST_QUEUE;
}

/** Returns the actions that the server has not answered yet, oldest first. */
export function usePendingActions(): Action[] {
  return useQueueEntries().map(({action}) => action);
}

/** An outcome can arrive on any screen and after a restart, so call this app-wide to report refusals. */
export function useActionOutcome<Type extends ActionType>(
  types: readonly Type[],
  onOutcome: (outcome: ActionOutcome<Type>) => void,
): void {
  const queue = use(QueueContext);
  const handleOutcome = useEffectEvent((outcome: ActionOutcome) => {
    for (const type of types) {
      if (isOutcomeOfType(outcome, type)) {
        onOutcome(outcome);
      }
    }
  });
  useEffect(
    () => queue?.subscribeToOutcomes(outcome => handleOutcome(outcome)),
    [queue],
  );
}
