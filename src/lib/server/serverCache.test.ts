import {z} from 'zod';

import {createTestDatabase} from '@test/database';

import {
  deleteCachedDocuments,
  readCachedDocuments,
  saveCachedDocuments,
} from './serverCache';

const SNAPSHOT = {documents: ['document'], updatedAt: 1};

test('does not return the copy of another user', async () => {
  const database = await createTestDatabase();
  await saveCachedDocuments(
    database,
    {userId: 'a', cacheKey: 'feed'},
    SNAPSHOT,
  );

  expect(
    await readCachedDocuments(
      database,
      {userId: 'b', cacheKey: 'feed'},
      z.string(),
    ),
  ).toBeNull();
});

test('deletes a key and the keys below it, but not one that shares its prefix', async () => {
  const database = await createTestDatabase();
  for (const cacheKey of ['groups/1', 'groups/1/members', 'groups/12']) {
    await saveCachedDocuments(database, {userId: 'a', cacheKey}, SNAPSHOT);
  }
  await deleteCachedDocuments(database, {userId: 'a', cacheKey: 'groups/1'});

  expect(await database.getAll('SELECT cacheKey FROM serverCache')).toEqual([
    {cacheKey: 'groups/12'},
  ]);
});
