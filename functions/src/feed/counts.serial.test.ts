import {FASTING_COUNT_PATH} from '@contracts/collections';
import {createAccount} from '@test/emulator/accounts';
import {adminFirestore, readDocument} from '@test/emulator/adminFirestore';
import {
  deleteAllPosts,
  insertPost,
  insertPray,
  startFast,
} from '@test/emulator/posts';
import {waitUntil} from '@test/emulator/waitUntil';

import {runMaintenance} from '../maintenance';
import {handlePostChange, handlePrayChange, recountFasting} from './counts';

function waitForFastingCount(fastingCount) {
  return waitUntil(async () =>
    expect(await readDocument(FASTING_COUNT_PATH)).toMatchObject({
      fastingCount,
    }),
  );
}

describe('prayCount', () => {
  test('counts concurrent prays', async () => {
    const post = await insertPost();

    await Promise.all(Array.from({length: 5}, () => insertPray(post.id)));

    await waitUntil(async () =>
      expect(await readDocument(`feedPosts/${post.id}`)).toMatchObject({
        prayCount: 5,
      }),
    );
  });

  test('stays right under repeated and reordered events', async () => {
    const post = await insertPost();
    const pray = {postId: post.id, userId: 'user'};
    await insertPray(post.id, pray.userId);

    await Promise.all([
      handlePrayChange(undefined, pray),
      handlePrayChange(pray, undefined),
      handlePrayChange(undefined, pray),
    ]);

    expect(await readDocument(`feedPosts/${post.id}`)).toMatchObject({
      prayCount: 1,
    });
  });

  test('does not re-create a deleted post', async () => {
    await handlePrayChange(undefined, {
      postId: 'author_deleted',
      userId: 'user',
    });

    expect(await readDocument('feedPosts/author_deleted')).toBeUndefined();
  });
});

describe('fastingCount', () => {
  beforeEach(async () => {
    await deleteAllPosts();
    await recountFasting();
  });

  test('rises at the start of a fast and falls at its end', async () => {
    const fast = await startFast(await createAccount());
    await waitForFastingCount(1);

    await fast.end();

    await waitForFastingCount(0);
  });

  test('falls when a post is hidden', async () => {
    const post = await insertPost();
    await waitForFastingCount(1);

    await adminFirestore.doc(`feedPosts/${post.id}`).update({hidden: true});

    await waitForFastingCount(0);
  });

  test('leaves out an expired post that is not yet deleted', async () => {
    await Promise.all([insertPost(), insertPost({expiresAt: Date.now() - 1})]);

    await recountFasting();

    expect(await readDocument(FASTING_COUNT_PATH)).toMatchObject({
      fastingCount: 1,
    });
  });

  test('stays right under repeated and reordered events', async () => {
    const post = await insertPost();

    await Promise.all([
      handlePostChange(post, undefined),
      handlePostChange(undefined, post),
      handlePostChange(undefined, post),
    ]);

    expect(await readDocument(FASTING_COUNT_PATH)).toMatchObject({
      fastingCount: 1,
    });
  });

  test('is corrected by the schedule', async () => {
    await adminFirestore
      .doc(FASTING_COUNT_PATH)
      .set({fastingCount: 9, updatedAt: 0});

    await runMaintenance();

    expect(await readDocument(FASTING_COUNT_PATH)).toMatchObject({
      fastingCount: 0,
    });
  });
});
