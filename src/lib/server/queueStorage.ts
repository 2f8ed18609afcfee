import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';

import {actionSchema} from './actions';
import {parseJsonItems} from './parseItems';

const queueEntrySchema = z.object({
  /** A new entry replaces the queued one with the same key. */
  key: z.string().nullable(),
  action: actionSchema,
  /** Retryable failures, stored so that short app sessions add up. Absent before the first. */
  failureCount: z.int().optional(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

function getStorageKey(userId: string): string {
  return `actionQueue:${userId}`;
}

export async function readQueue(userId: string): Promise<QueueEntry[]> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  return parseJsonItems(json ?? '[]', queueEntrySchema);
}

export function writeQueue(userId: string, entries: QueueEntry[]) {
  return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(entries));
}

export function deleteQueue(userId: string) {
  return AsyncStorage.removeItem(getStorageKey(userId));
}
