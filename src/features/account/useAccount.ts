import {createContext, use, useMemo} from 'react';
import {createStore, useStore} from 'zustand';

import {createRequiredContext} from '@/lib/createRequiredContext';
import type {ActionQueue} from '@/lib/server/ActionQueue';
import type {QueueEntry} from '@/lib/server/queueStorage';
import {useSetting} from '@/services/storage';

import type {Session} from './session/Session';
import {MEMBER_SETTING, type Member} from './session/settings';

export const [SessionContext, useSession] =
  createRequiredContext<Session>('SessionContext');

/** The member's queue, or null for a guest. */
export const QueueContext = createContext<ActionQueue | null>(null);

const GUEST_QUEUE_STORE = createStore<QueueEntry[]>(() => []);

export function useQueueEntries(): QueueEntry[] {
  return useStore(use(QueueContext)?.store ?? GUEST_QUEUE_STORE);
}

/** Returns the member, or null for a guest. `profile` includes changes that are still queued. */
export function useAccount(): Member | null {
  const [member] = useSetting(MEMBER_SETTING);
  const entries = useQueueEntries();
  return useMemo(() => {
    const changes = entries.flatMap(({action}) =>
      action.type === 'saveProfile' || action.type === 'updateProfile'
        ? [action.request]
        : [],
    );
    return member && changes.length > 0
      ? {...member, profile: Object.assign({}, member.profile, ...changes)}
      : member;
  }, [entries, member]);
}
