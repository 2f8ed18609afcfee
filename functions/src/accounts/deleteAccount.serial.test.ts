import {randomUUID} from 'node:crypto';

import {getAuth} from 'firebase-admin/auth';

import {DAY_MS, MINUTE_MS} from '@contracts/time';
import {
  createAccount,
  createAuthUser,
  updateAccountState,
} from '@test/emulator/accounts';
import {adminFirestore, readDocument} from '@test/emulator/adminFirestore';
import {
  createGroup,
  createGroupWithRoles,
  insertMembers,
} from '@test/emulator/groups';
import {
  insertPost,
  insertPray,
  insertReport,
  startFast,
} from '@test/emulator/posts';
import {waitUntil} from '@test/emulator/waitUntil';

import {runMaintenance} from '../maintenance';
import {recordReport} from '../moderation/recordReport';
import {restorePost} from '../moderation/review';
import {handleDeleteAccount} from './deleteAccount';

/** Returns the sorted paths of all documents whose path or data contains one of `texts`. */
async function findDocumentsContaining(texts) {
  const rootCollections = await adminFirestore.listCollections();
  const snapshots = await Promise.all(
    [...rootCollections.map(({id}) => id), 'members', 'removals'].map(id =>
      adminFirestore.collectionGroup(id).get(),
    ),
  );
  return snapshots
    .flatMap(({docs}) => docs)
    .filter(snapshot => {
      const content = snapshot.ref.path + JSON.stringify(snapshot.data());
      return texts.some(text => content.includes(text));
    })
    .map(({ref}) => ref.path)
    .sort();
}

async function reportPost(postId, reporterId = randomUUID()) {
  await insertReport(postId, reporterId);
  await recordReport(`${postId}_${reporterId}`);
}

async function addFeedActivity(account, message) {
  const endedFast = await startFast(account, {message});
  await insertPray(endedFast.postId);
  await reportPost(endedFast.postId);
  await endedFast.end();
  await insertPray((await startFast(account, {message})).postId);

  const [reportedPost, restoredPost] = [await insertPost(), await insertPost()];
  await insertPray(reportedPost.id, account.userId);
  await reportPost(reportedPost.id, account.userId);
  await reportPost(restoredPost.id, account.userId);
  await restorePost(restoredPost.id);
}

async function addGroupActivity(account, message) {
  const other = await createAccount();
  await createGroup(account);

  const {id: ledGroupId} = await createGroup(account);
  await insertMembers(ledGroupId, [other]);
  await account.call('updateGroup', {
    groupId: ledGroupId,
    change: {type: 'set_note', text: message},
  });

  const {id: otherGroupId} = await createGroup(other);
  await insertMembers(otherGroupId, [account]);
  await other.call('removeMember', {
    groupId: otherGroupId,
    userId: account.userId,
  });
}

test('leaves the id, name and message of the user in no document but the tombstone', async () => {
  const [displayName, message] = [
    `Name ${Date.now()}`,
    `Message ${Date.now()}`,
  ];
  const account = await createAccount({displayName});
  await addFeedActivity(account, message);
  await addGroupActivity(account, message);

  await account.call('deleteAccount', {});

  expect(
    await findDocumentsContaining([account.userId, displayName, message]),
  ).toEqual([`accounts/${account.userId}`]);
});

test('keeps only the deletion time in the tombstone', async () => {
  const account = await createAccount();
  await startFast(account);

  await account.call('deleteAccount', {});

  expect(await readDocument(`accounts/${account.userId}`)).toEqual({
    deletedAt: expect.any(Number),
    isDeletionPending: false,
    isSuspended: false,
    openFast: null,
    rateLimits: {},
    recentFasts: [],
  });
});

test('deletes an Auth user who never saved a profile', async () => {
  const user = await createAuthUser();

  await user.call('deleteAccount', {});

  await expect(getAuth().getUser(user.userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('passes leadership to the earliest member', async () => {
  const {groupId, leader, member} = await createGroupWithRoles();

  await leader.call('deleteAccount', {});

  expect(await readDocument(`groups/${groupId}`)).toMatchObject({
    leaderId: member.userId,
    memberIds: [member.userId],
  });
});

test('lowers the pray count of a post that the user prayed for', async () => {
  const [account, post] = await Promise.all([createAccount(), insertPost()]);
  const expectPrayCount = prayCount =>
    waitUntil(async () =>
      expect(await readDocument(`feedPosts/${post.id}`)).toMatchObject({
        prayCount,
      }),
    );
  await insertPray(post.id, account.userId);
  await expectPrayCount(1);

  await account.call('deleteAccount', {});

  await expectPrayCount(0);
});

test('succeeds when repeated', async () => {
  const account = await createAccount();
  await account.call('deleteAccount', {});

  expect(await account.call('deleteAccount', {})).toEqual({});
});

test('refuses a sign-in older than 5 minutes', async () => {
  const {userId} = await createAccount();
  const now = Date.now();

  await expect(
    handleDeleteAccount({}, {userId, now, signedInAt: now - 5 * MINUTE_MS - 1}),
  ).rejects.toMatchObject({
    details: {reason: 'recent_sign_in_required'},
  });
});

describe('runMaintenance', () => {
  test('finishes an interrupted deletion', async () => {
    const account = await createAccount();
    await startFast(account);
    await updateAccountState(account, {
      deletedAt: Date.now(),
      isDeletionPending: true,
    });

    await runMaintenance();

    expect(await findDocumentsContaining([account.userId])).toEqual([
      `accounts/${account.userId}`,
    ]);
  });

  test.each([
    ['deletes', DAY_MS, false],
    ['keeps', DAY_MS - 10 * MINUTE_MS, true],
  ])('%s a tombstone that is %d ms old', async (_verb, ageMs, shouldExist) => {
    const account = await createAccount();
    await updateAccountState(account, {deletedAt: Date.now() - ageMs});

    await runMaintenance();

    expect(
      (await adminFirestore.doc(`accounts/${account.userId}`).get()).exists,
    ).toBe(shouldExist);
  });
});
