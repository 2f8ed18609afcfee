import {initializeApp} from 'firebase-admin/app';
import {
  getFirestore,
  type CollectionReference,
  type GrpcStatus,
  type Query,
} from 'firebase-admin/firestore';

import {COLLECTIONS, FASTING_COUNT_PATH} from '@contracts/collections';
import type {FeedPost} from '@contracts/feed';
import type {Group, GroupMember, GroupRemoval} from '@contracts/groups';
import type {UserProfile} from '@contracts/profile';

import type {Account, ModerationCase, Report} from './documents';

export const adminApp = initializeApp();
export const firestore = getFirestore(adminApp);

// Only these functions and the shapes that firestore.rules admits write the
// documents, so reads are typed without validation.
function getCollection<Data>(path: string) {
  return firestore.collection(path) as CollectionReference<Data>;
}

export const users = getCollection<UserProfile>(COLLECTIONS.users);
export const feedPosts = getCollection<FeedPost>(COLLECTIONS.feedPosts);
export const prays = firestore.collection(COLLECTIONS.prays);
export const reports = getCollection<Report>(COLLECTIONS.reports);
export const groups = getCollection<Group>(COLLECTIONS.groups);
export const groupCodes = getCollection<{groupId: string}>('groupCodes');
export const accounts = getCollection<Account>('accounts');
export const moderationCases = getCollection<ModerationCase>('moderationCases');
export const fastingCountRef = firestore.doc(FASTING_COUNT_PATH);

export function getMembers(groupId: string) {
  return getCollection<GroupMember>(
    `${COLLECTIONS.groups}/${groupId}/${COLLECTIONS.members}`,
  );
}

export function getRemovals(groupId: string) {
  return getCollection<GroupRemoval>(
    `${COLLECTIONS.groups}/${groupId}/${COLLECTIONS.removals}`,
  );
}

export function queryGroupsOfUser(userId: string) {
  return groups.where('memberIds', 'array-contains', userId);
}

export async function countMatches(query: Query<unknown>): Promise<number> {
  return (await query.count().get()).data().count;
}

export function hasErrorCode(
  error: unknown,
  code: GrpcStatus | string,
): boolean {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    error.code === code
  );
}

/** Awaits `operation` and rethrows every error except one with `code`. */
export async function ignoreErrorCode(
  code: GrpcStatus | string,
  operation: Promise<unknown>,
): Promise<void> {
  try {
    await operation;
  } catch (error) {
    if (!hasErrorCode(error, code)) throw error;
  }
}
