import {act, waitFor} from '@testing-library/react-native';

import {getPostId} from '@contracts/identifiers';
import {HOUR_MS} from '@contracts/time';

import {createAccount} from './emulator/accounts';
import {adminFirestore, readDocument} from './emulator/adminFirestore';
import {createFast, insertFasts} from './fixtures/fasts';
import {renderSignedIn} from './signIn';

export function renderMember(url, options = {}) {
  return renderSignedIn({url, ...options});
}

/** Opens the timer of a member's fast that began an hour ago and is shared by default. */
export async function renderMemberFast(fastFields = {}, accountFields = {}) {
  const account = await createAccount(accountFields);
  const fast = createFast({
    startAt: Date.now() - HOUR_MS,
    userId: account.userId,
    isShared: true,
    ...fastFields,
  });
  const {services} = await renderMember('/fast', {
    account,
    seed: transaction => insertFasts(transaction, [fast]),
  });
  const postId = getPostId(account.userId, fast.id);
  return {
    services,
    account,
    fast,
    postId,
    readPost: () => readDocument(`feedPosts/${postId}`),
  };
}

export async function listPosts(userId) {
  const {docs} = await adminFirestore
    .collection('feedPosts')
    .where('userId', '==', userId)
    .get();
  return docs.map(document => document.data());
}

export function setOnline(services, isOnline) {
  return act(async () => services.network.setOnline(isOnline));
}

/** Repeats an assertion about the server's documents while the app keeps rendering. */
export function waitForServer(assertion) {
  return waitFor(assertion, {timeout: 40_000, interval: 100});
}
