import {randomUUID} from 'node:crypto';

import {FieldValue} from 'firebase-admin/firestore';

import {
  createPrayWrite,
  createReportWrite,
  type FeedPost,
} from '@contracts/feed';
import {getPostId} from '@contracts/identifiers';
import type {OpenFastPresence} from '@contracts/presence';
import {DAY_MS} from '@contracts/time';

import type {TestAccount} from './accounts';
import {adminFirestore} from './adminFirestore';

/** A shared 7-day fast that starts now. */
export function createPresence(
  overrides: Partial<OpenFastPresence> = {},
): OpenFastPresence {
  return {
    planId: 'daniel-7',
    startAt: Date.now(),
    durationDays: 7,
    pauseStartTimes: [],
    groupId: null,
    isShared: true,
    message: null,
    ...overrides,
  };
}

/**
 * Syncs a new fast. `update` and `end` send its later revisions. A test file
 * that shares a fast changes the common feed, so name it `*.serial.test.*`.
 */
export async function startFast(
  account: TestAccount,
  overrides: Partial<OpenFastPresence> = {},
) {
  const fastId = randomUUID();
  const fast = createPresence(overrides);
  let revision = 0;
  const syncState = (state: OpenFastPresence | null) =>
    account.call('syncPresence', {fastId, revision: ++revision, fast: state});

  return {
    fastId,
    fast,
    postId: getPostId(account.userId, fastId),
    response: await syncState(fast),
    update: (changes: Partial<OpenFastPresence> = {}) =>
      syncState({...fast, ...changes}),
    end: () => syncState(null),
  };
}

/** Returns the data of a visible post without storing it. */
export function createPostData(overrides: Partial<FeedPost> = {}): FeedPost {
  const now = Date.now();
  const userId = overrides.userId ?? randomUUID();
  return {
    id: getPostId(userId, randomUUID()),
    userId,
    displayName: 'Ruth',
    country: 'US',
    planId: 'daniel-7',
    day: 1,
    nextDayAt: now + DAY_MS,
    message: null,
    prayCount: 0,
    reportCount: 0,
    hidden: false,
    createdAt: now,
    expiresAt: now + DAY_MS,
    ...overrides,
  };
}

/** Stores a post directly, without an account behind it. */
export async function insertPost(
  overrides: Partial<FeedPost> = {},
): Promise<FeedPost> {
  const post = createPostData(overrides);
  await adminFirestore.doc(`feedPosts/${post.id}`).set(post);
  return post;
}

/** Empties the feed. Only a `*.serial.test.*` file may call it. */
export function deleteAllPosts(): Promise<void> {
  return adminFirestore.recursiveDelete(adminFirestore.collection('feedPosts'));
}

export async function insertPray(
  postId: string,
  userId: string = randomUUID(),
) {
  const {path, data} = createPrayWrite(
    {postId, userId},
    FieldValue.serverTimestamp(),
  );
  await adminFirestore.doc(path).create(data);
}

export async function insertReport(
  postId: string,
  reporterId: string = randomUUID(),
) {
  const {path, data} = createReportWrite(
    {postId, reporterId, reason: 'inappropriate'},
    FieldValue.serverTimestamp(),
  );
  await adminFirestore.doc(path).create(data);
}
