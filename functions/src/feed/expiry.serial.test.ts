import {DAY_MS} from '@contracts/time';
import {readDocument} from '@test/emulator/adminFirestore';
import {insertPost} from '@test/emulator/posts';

import {feedPosts} from '../lib/firestore';
import {runMaintenance} from '../maintenance';
import {deleteIfUnchanged, deletePostsExpiredBy} from './expiry';

function readPosts(posts) {
  return Promise.all(posts.map(({id}) => readDocument(`feedPosts/${id}`)));
}

test('the schedule deletes only expired posts', async () => {
  const posts = [
    await insertPost({expiresAt: Date.now() - 1}),
    await insertPost(),
  ];

  await runMaintenance();

  expect(await readPosts(posts)).toEqual([undefined, posts[1]]);
});

test('deletes across pages when expiresAt is equal', async () => {
  const posts = await Promise.all(
    Array.from({length: 5}, () => insertPost({expiresAt: 1})),
  );

  await deletePostsExpiredBy(Date.now(), 2);

  expect((await readPosts(posts)).filter(Boolean)).toEqual([]);
});

test('spares a post that was refreshed after it was read', async () => {
  const ref = feedPosts.doc((await insertPost({expiresAt: 1})).id);
  const staleSnapshot = await ref.get();
  await ref.update({expiresAt: Date.now() + DAY_MS});

  await deleteIfUnchanged(staleSnapshot);

  expect((await ref.get()).exists).toBe(true);
});

test('ignores a post that was deleted after it was read', async () => {
  const ref = feedPosts.doc((await insertPost({expiresAt: 1})).id);
  const staleSnapshot = await ref.get();
  await ref.delete();

  await expect(deleteIfUnchanged(staleSnapshot)).resolves.toBeUndefined();
});
