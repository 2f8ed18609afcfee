import type {z} from 'zod';

import type {Database} from '@/lib/database/types';

import {parseJsonItems} from './parseItems';

interface CacheAddress {
  userId: string;
  cacheKey: string;
}

interface CachedDocuments<Item> {
  documents: Item[];
  /** When the server sent them, in epoch ms. */
  updatedAt: number;
}

export async function readCachedDocuments<Item>(
  database: Database,
  {userId, cacheKey}: CacheAddress,
  schema: z.ZodType<Item>,
): Promise<CachedDocuments<Item> | null> {
  const row = await database.getFirst<{json: string; updatedAt: number}>(
    'SELECT json, updatedAt FROM serverCache WHERE userId = ? AND cacheKey = ?',
    [userId, cacheKey],
  );
  return (
    row && {
      documents: parseJsonItems(row.json, schema),
      updatedAt: row.updatedAt,
    }
  );
}

export async function saveCachedDocuments(
  database: Database,
  {userId, cacheKey}: CacheAddress,
  {documents, updatedAt}: CachedDocuments<unknown>,
): Promise<void> {
  await database.write(transaction =>
    transaction.run(
      'INSERT OR REPLACE INTO serverCache (userId, cacheKey, json, updatedAt) VALUES (?, ?, ?, ?)',
      [userId, cacheKey, JSON.stringify(documents), updatedAt],
    ),
  );
}

/** Also deletes the keys below `cacheKey`: `groups/1` takes `groups/1/members` with it. */
export async function deleteCachedDocuments(
  database: Database,
  {userId, cacheKey}: CacheAddress,
): Promise<void> {
  await database.write(transaction =>
    transaction.run(
      `DELETE FROM serverCache WHERE userId = ? AND instr(cacheKey || '/', ?) = 1`,
      [userId, `${cacheKey}/`],
    ),
  );
}

/** Deletes the rows of every user but `keptUserId`. Null deletes all rows. */
export async function clearServerCache(
  database: Database,
  keptUserId: string | null,
): Promise<void> {
  // Every launch calls this, and the read saves it a write transaction.
  const staleRow = await database.getFirst(
    'SELECT 1 FROM serverCache WHERE userId IS NOT ?',
    [keptUserId],
  );
  if (staleRow) {
    await database.write(transaction =>
      transaction.run('DELETE FROM serverCache WHERE userId IS NOT ?', [
        keptUserId,
      ]),
    );
  }
}
