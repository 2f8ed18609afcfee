import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';

import {idSchema} from '@contracts/identifiers';

const presenceRecordSchema = z
  .object({
    /** The fast that the server may still be showing. */
    fastId: idSchema.nullable(),
    revision: z.int().nonnegative(),
  })
  .catch({fastId: null, revision: 0});
type PresenceRecord = z.infer<typeof presenceRecordSchema>;

/** Outside the database and the settings, so that it outlives a deleted fast, a wipe and a sign-out. */
function getStorageKey(userId: string): string {
  return `presence:${userId}`;
}

export async function readPresenceRecord(
  userId: string,
): Promise<PresenceRecord> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  return presenceRecordSchema.parse(JSON.parse(json ?? 'null'));
}

export function writePresenceRecord(
  userId: string,
  record: PresenceRecord,
): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(record));
}

export function deletePresenceRecord(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
