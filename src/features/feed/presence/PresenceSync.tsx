import {useMutation} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';

import {useToast} from '@/components/Toast';
import type {Member} from '@/features/account/session/settings';
import {useAccount, useSession} from '@/features/account/useAccount';
import {
  useActionOutcome,
  useActionQueue,
} from '@/features/account/useActionQueue';
import {useErrorMessage} from '@/features/account/useErrorMessage';
import {updateFast} from '@/features/fasting/data/fastRepository';
import {useOpenFast} from '@/features/fasting/data/useFasts';
import type {Fast} from '@/features/fasting/types';
import {useClockValue} from '@/services/ClockProvider';
import {useServices} from '@/services/ServicesContext';
import {useDatabaseMutation} from '@/services/storage';

import {getDesiredPresence, getPresenceVersion} from './desiredPresence';
import {queuePresence} from './queuePresence';

interface PresenceProps {
  member: Member;
  fast: Fast | null;
}

/** Keeps the feed and the linked group in step with the open fast. It does nothing for a guest. */
export function PresenceSync() {
  const member = useAccount();
  const {data: fast} = useOpenFast();
  // An unread fast is not an ended one, so a loading or failed query withdraws nothing.
  if (!member || fast === undefined) return null;
  return <MemberPresence key={member.userId} member={member} fast={fast} />;
}

function MemberPresence(props: PresenceProps) {
  usePresenceUpdates(props);
  useSignOutWithdrawal(props.member.userId);
  usePresenceOutcomes(props.fast);
  return null;
}

function usePresenceUpdates({member, fast}: PresenceProps): void {
  const {clock} = useServices();
  const queue = useActionQueue();
  const version = useClockValue(({now}) =>
    getPresenceVersion(fast, member, now),
  );
  const {mutate} = useMutation({mutationFn: queuePresence});
  const sendPresence = useEffectEvent(() => {
    const now = clock.getNow();
    mutate({
      userId: member.userId,
      presence: getDesiredPresence(fast, member, now),
      now,
      enqueue: (action, options) => queue.enqueue(action, options),
    });
  });

  useEffect(() => sendPresence(), [version]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') sendPresence();
    });
    return () => subscription.remove();
  }, []);
}

/** A signed-out phone cannot end the fast on the server, so the fast leaves it first. */
function useSignOutWithdrawal(userId: string): void {
  const {clock} = useServices();
  const session = useSession();
  const queue = useActionQueue();
  useEffect(
    () =>
      session.addSignOutTask(() =>
        queuePresence({
          userId,
          presence: null,
          now: clock.getNow(),
          enqueue: async (action, options) => {
            await queue.submit(action, options);
          },
        }),
      ),
    [clock, queue, session, userId],
  );
}

function usePresenceOutcomes(fast: Fast | null): void {
  const {t} = useTranslation('feed');
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {mutate: saveChanges} = useDatabaseMutation(updateFast);

  useActionOutcome(['syncPresence'], ({action, result}) => {
    if (result.status === 'refused') {
      const cause = getErrorMessage(result.reason);
      showToast({message: t('presence.refused', {cause}), isError: true});
    } else if (
      result.response.isMessageRejected &&
      fast?.id === action.request.fastId &&
      fast.feedMessage === action.request.fast?.message
    ) {
      showToast({message: t('presence.messageRejected'), isError: true});
      // Otherwise every refresh would send the message and repeat the toast.
      saveChanges({id: fast.id, feedMessage: null});
    }
  });
}
