import AsyncStorage from '@react-native-async-storage/async-storage';
import {Mutex} from 'async-mutex';
import {z} from 'zod';

import type {ActionQueue} from '@/lib/server/ActionQueue';
import type {CallableRequest} from '@contracts/callables';
import {idSchema} from '@contracts/identifiers';

import type {DesiredPresence} from './desiredPresence';

const presenceRecordSchema = z
  .object({
    /** The fast that the server may still be showing. */
    fastId: idSchema.nullable(),
    revision: z.int().nonnegative(),
  })
  .catch({fastId: null, revision: 0});
type PresenceRecord = z.infer<typeof presenceRecordSchema>;

const recordMutex = new Mutex();

/** Outside the database and the settings, so that it outlives a deleted fast, a wipe and a sign-out. */
function getStorageKey(userId: string): string {
  return `presence:${userId}`;
}

async function readRecord(userId: string): Promise<PresenceRecord> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  return presenceRecordSchema.parse(JSON.parse(json ?? 'null'));
}

function writeRecord(userId: string, record: PresenceRecord): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(record));
}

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
    const record = await readRecord(userId);
    // `now` orders this phone after a reinstall, and the increment survives a clock that moves back.
    const revision = Math.max(now, record.revision + 1);

    async function queueState(
      state: Omit<CallableRequest<'syncPresence'>, 'revision'>,
    ) {
      await writeRecord(userId, {fastId: state.fastId, revision});
      await enqueue(
        {type: 'syncPresence', request: {...state, revision}},
        {key: `presence:${state.fastId}`},
      );
    }

    if (record.fastId !== null && record.fastId !== presence?.fastId) {
      await queueState({fastId: record.fastId, fast: null});
      await writeRecord(userId, {fastId: null, revision});
    }
    if (presence) await queueState(presence);
  });
}
