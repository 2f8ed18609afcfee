import {
  createAccount,
  createAuthUser,
  exhaustRateLimit,
  updateAccountState,
} from '@test/emulator/accounts';
import {adminFirestore, readDocument} from '@test/emulator/adminFirestore';
import {expectRefusal} from '@test/emulator/expectRefusal';
import {createGroup} from '@test/emulator/groups';
import {startFast} from '@test/emulator/posts';
import {waitUntil} from '@test/emulator/waitUntil';

const request = {displayName: 'Cassandra', country: 'GR', shareInFeed: true};

test('creates the profile on the first call', async () => {
  const user = await createAuthUser();

  await user.call('saveProfile', {...request, displayName: ' Cassandra '});

  expect(await readDocument(`users/${user.userId}`)).toEqual({
    ...request,
    id: user.userId,
    createdAt: expect.any(Number),
  });
});

test('keeps createdAt on a later call', async () => {
  const account = await createAccount();

  const {profile} = await account.call('saveProfile', request);

  expect(profile.createdAt).toBe(account.profile.createdAt);
});

test('refuses a blocked display name and names the field', async () => {
  const user = await createAuthUser();

  await expect(
    user.call('saveProfile', {...request, displayName: 'Sh1t'}),
  ).rejects.toMatchObject({
    reason: 'blocked_text',
    field: 'displayName',
  });
});

test('refuses a call over the rate limit', async () => {
  const account = await createAccount();
  await exhaustRateLimit(account, 'saveProfile');

  await expectRefusal(account.call('saveProfile', request), 'rate_limited');
});

test('refuses a suspended user a new display name', async () => {
  const account = await createAccount();
  await updateAccountState(account, {isSuspended: true});

  await expectRefusal(
    account.call('saveProfile', request),
    'account_suspended',
  );
});

test('copies the name and country to the post', async () => {
  const account = await createAccount();
  const {postId} = await startFast(account);

  await account.call('saveProfile', request);

  expect(await readDocument(`feedPosts/${postId}`)).toMatchObject({
    displayName: 'Cassandra',
    country: 'GR',
  });
});

test('copies the name to the member document', async () => {
  const account = await createAccount();
  const group = await createGroup(account);

  await account.call('saveProfile', request);

  expect(
    await readDocument(`groups/${group.id}/members/${account.userId}`),
  ).toMatchObject({displayName: 'Cassandra'});
});

test('deletes the post when shareInFeed is turned off', async () => {
  const account = await createAccount();
  const {postId} = await startFast(account);

  await account.call('saveProfile', {...request, shareInFeed: false});

  expect(await readDocument(`feedPosts/${postId}`)).toBeUndefined();
});

test('deletes the post when the owner writes shareInFeed directly', async () => {
  const account = await createAccount();
  const {postId} = await startFast(account);

  await adminFirestore
    .doc(`users/${account.userId}`)
    .update({shareInFeed: false});

  await waitUntil(async () =>
    expect(await readDocument(`feedPosts/${postId}`)).toBeUndefined(),
  );
});
