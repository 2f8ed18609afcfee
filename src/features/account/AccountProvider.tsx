import {useIsFetching} from '@tanstack/react-query';
import {useEffect, useMemo, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from '@/components/Toast';
import {ActionQueue} from '@/lib/server/ActionQueue';
import {sendAction} from '@/lib/server/sendAction';
import {useServices} from '@/services/ServicesContext';
import {getDatabaseQueryKey, useSetting, useStorage} from '@/services/storage';

import {Session} from './session/Session';
import {MEMBER_SETTING} from './session/settings';
import {QueueContext, SessionContext, useSession} from './useAccount';
import {useActionOutcome} from './useActionQueue';
import {useErrorMessage} from './useErrorMessage';

/** Bridges the gap between a query and one that depends on it. */
const LAUNCH_IDLE_MS = 200;

export function AccountProvider({children}: PropsWithChildren) {
  const {connectFirebase} = useServices();
  const storage = useStorage();
  const [session] = useState(() => new Session(connectFirebase, storage));
  const [member] = useSetting(MEMBER_SETTING);
  const userId = member?.userId;
  const queue = useMemo(
    () =>
      userId === undefined
        ? null
        : new ActionQueue(userId, action =>
            sendAction(() => session.connect(userId), action),
          ),
    [session, userId],
  );

  useEffect(() => {
    void session.clearStaleCache();
  }, [session]);

  return (
    <SessionContext value={session}>
      <QueueContext value={queue}>
        {children}
        {userId && queue && <MemberSync userId={userId} queue={queue} />}
      </QueueContext>
    </SessionContext>
  );
}

/** A member's background work. */
function MemberSync({userId, queue}: {userId: string; queue: ActionQueue}) {
  const {t} = useTranslation('account');
  const {network} = useServices();
  const session = useSession();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const isLoading = useIsFetching({queryKey: getDatabaseQueryKey()}) > 0;

  useEffect(() => {
    if (isLoading) {
      return undefined;
    }
    const timeoutId = setTimeout(() => session.finishLaunch(), LAUNCH_IDLE_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoading, session]);

  useEffect(
    () =>
      session.watch(userId, cause =>
        showToast({
          message: t(`sessionEnded.${cause}`),
          isError: cause === 'revoked',
        }),
      ),
    [session, showToast, t, userId],
  );

  useEffect(() => {
    // Shows the pending actions while offline. A failed read is repeated by the next use.
    queue.load().catch(() => undefined);
    const unsubscribe = network.subscribe(isOnline =>
      isOnline ? queue.start() : queue.stop(),
    );
    return () => {
      unsubscribe();
      queue.stop();
    };
  }, [network, queue]);

  useActionOutcome(
    ['saveProfile', 'updateProfile'],
    ({action, result, isAwaited}) => {
      if (result.status === 'sent') {
        session.updateProfile(userId, action.request);
      } else if (!isAwaited) {
        const cause = getErrorMessage(result.reason);
        showToast({message: t('profileRefused', {cause}), isError: true});
      }
    },
  );

  return null;
}
