import {feedPostSchema} from '@contracts/feed';
import {DAY_MS, HOUR_MS} from '@contracts/time';
import {createAccount, exhaustRateLimit} from '@test/emulator/accounts';
import {readDocument} from '@test/emulator/adminFirestore';
import {expectRefusal} from '@test/emulator/expectRefusal';
import {createPresence, insertPray, startFast} from '@test/emulator/posts';

import {recountPrays} from './counts';

let account;

beforeEach(async () => {
  account = await createAccount({displayName: 'Ruth', country: 'KE'});
});

function readPost({postId}) {
  return readDocument(`feedPosts/${postId}`);
}

test('publishes the profile, plan, day and message', async () => {
  const fast = await startFast(account, {
    startAt: Date.now() - 50 * HOUR_MS,
    message: ' Saved from hell by grace ',
  });

  expect(feedPostSchema.strict().parse(await readPost(fast))).toMatchObject({
    id: fast.response.postId,
    userId: account.userId,
    displayName: 'Ruth',
    country: 'KE',
    planId: 'daniel-7',
    day: 3,
    message: 'Saved from hell by grace',
    prayCount: 0,
    hidden: false,
  });
});

test('publishes without a blocked message and says so', async () => {
  const fast = await startFast(account, {message: 'visit example.com'});

  expect(fast.response.isMessageRejected).toBe(true);
  expect(await readPost(fast)).toMatchObject({message: null});
});

test('accepts a message of 140 emoji', async () => {
  const message = '🙏'.repeat(140);

  expect(await readPost(await startFast(account, {message}))).toMatchObject({
    message,
  });
});

test('refuses a message of 141 code points', async () => {
  await expectRefusal(
    startFast(account, {message: 'a'.repeat(141)}),
    'invalid_request',
  );
});

test.each(['intention', 'note', 'nonFoodSubject'])(
  'refuses the private field %s',
  async field => {
    await expectRefusal(
      startFast(account, {[field]: 'private'}),
      'invalid_request',
    );
  },
);

test.each([
  ['unshared', {isShared: false}],
  ['scheduled', {startAt: Date.now() + DAY_MS}],
  ['completed', {startAt: Date.now() - 8 * DAY_MS}],
  ['paused', {startAt: Date.now() - DAY_MS, pauseStartTimes: [Date.now()]}],
  [
    'resting',
    {
      startAt: Date.now() - DAY_MS,
      restIntervals: [{startAt: Date.now(), endAt: Date.now() + DAY_MS}],
    },
  ],
])(
  'deletes the post of a fast that becomes %s',
  async (_description, changes) => {
    const fast = await startFast(account);

    await fast.update(changes);

    expect(await readPost(fast)).toBeUndefined();
  },
);

test('deletes the post when the fast ends', async () => {
  const fast = await startFast(account);

  await fast.end();

  expect(await readPost(fast)).toBeUndefined();
});

test('publishes nothing while the profile has shareInFeed off', async () => {
  const fast = await startFast(await createAccount({shareInFeed: false}));

  expect(fast.response.postId).toBeNull();
});

test('extends expiresAt on a refresh and keeps createdAt', async () => {
  const fast = await startFast(account);
  const first = await readPost(fast);

  await fast.update();

  const refreshed = await readPost(fast);
  expect(refreshed.expiresAt).toBeGreaterThan(first.expiresAt);
  expect(refreshed.createdAt).toBe(first.createdAt);
});

test('keeps prayCount on a refresh', async () => {
  const fast = await startFast(account);
  await insertPray(fast.postId);
  await recountPrays(fast.postId);

  await fast.update();

  expect(await readPost(fast)).toMatchObject({prayCount: 1});
});

test('restores createdAt and prayCount after a pause', async () => {
  const fast = await startFast(account);
  const {createdAt} = await readPost(fast);
  await insertPray(fast.postId);
  await fast.update({pauseStartTimes: [Date.now()]});

  await fast.update();

  expect(await readPost(fast)).toMatchObject({createdAt, prayCount: 1});
});

test('ignores a start that arrives after the end', async () => {
  await account.call('syncPresence', {fastId: 'fast', revision: 2, fast: null});

  await account.call('syncPresence', {
    fastId: 'fast',
    revision: 1,
    fast: createPresence(),
  });

  expect(await readPost({postId: `${account.userId}_fast`})).toBeUndefined();
});

test('returns the same response for a replayed revision', async () => {
  const {fastId, fast, response} = await startFast(account);

  expect(
    await account.call('syncPresence', {fastId, revision: 1, fast}),
  ).toEqual(response);
});

test('replaces the post of the previous fast', async () => {
  const previousFast = await startFast(account);

  await startFast(account);

  expect(await readPost(previousFast)).toBeUndefined();
});

test('keeps the new post when the end of the previous fast arrives late', async () => {
  const previousFast = await startFast(account);
  const fast = await startFast(account);

  await previousFast.end();

  expect(await readPost(fast)).toBeDefined();
});

test('refuses a refresh over the rate limit', async () => {
  const fast = await startFast(account);
  await exhaustRateLimit(account, 'publishPost');

  await expectRefusal(fast.update(), 'rate_limited');
});

test('withdraws a post even over the rate limit', async () => {
  const fast = await startFast(account);
  await exhaustRateLimit(account, 'publishPost');

  await fast.end();

  expect(await readPost(fast)).toBeUndefined();
});
