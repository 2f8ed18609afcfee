import {Mutex} from 'async-mutex';

import type {ActionQueue} from '@/lib/server/ActionQueue';
import {
  readPresenceRecord,
  writePresenceRecord,
} from '@/lib/server/presenceStorage';
import type {CallableRequest} from '@contracts/callables';

import type {DesiredPresence} from './desiredPresence';

const recordMutex = new Mutex();

interface PresenceUpdate {
  userId: string;
  presence: DesiredPresence | null;
  now: number;
  enqueue: ActionQueue['enqueue'];
}

/**
 * Queues the withdrawal of an earlier fast, then `presence`. The record names a fast from
 * before its first request until after its withdrawal, so a crash at any step is recovered.
 */
export function queuePresence({
  userId,
  presence,
  now,
  enqueue,
}: PresenceUpdate): Promise<void> {
  return recordMutex.runExclusive(async () => {
    const record = await readPresenceRecord(userId);
    // `now` orders this phone after a reinstall, and the increment survives a clock that moves back.
    const revision = Math.max(now, record.revision + 1);

    async function queueState(
      state: Omit<CallableRequest<'syncPresence'>, 'revision'>,
    ) {
      await writePresenceRecord(userId, {fastId: state.fastId, revision});
      await enqueue(
        {type: 'syncPresence', request: {...state, revision}},
        {key: `presence:${state.fastId}`},
      );
    }

    if (record.fastId !== null && record.fastId !== presence?.fastId) {
      await queueState({fastId: record.fastId, fast: null});
      await writePresenceRecord(userId, {fastId: null, revision});
    }
    if (presence) await queueState(presence);
  });
}
