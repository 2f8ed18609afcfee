import {setTimeout as delay} from 'node:timers/promises';

import {GrpcStatus, type Transaction} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';

import type {Group} from '@contracts/groups';

import {assertNotSuspended, readUser, requireCaller} from '../accounts/caller';
import {consumeRateLimit} from '../accounts/rateLimits';
import {createBatcher} from '../lib/batcher';
import type {CallableHandler} from '../lib/callable';
import {
  accounts,
  firestore,
  getRemovals,
  groupCodes,
  groups,
  hasErrorCode,
} from '../lib/firestore';
import {createRefusal} from '../lib/refusal';
import {addMember, countGroupsOfUser} from './membership';

const RETRY_TIMEOUT_MS = 10_000;
const BASE_BACKOFF_MS = 100;
const MAX_BACKOFF_EXPONENT = 5;

async function readApplicant(
  transaction: Transaction,
  userId: string,
  groupId: string | undefined,
) {
  const [user, groupCount, removal] = await Promise.all([
    readUser(transaction, userId),
    countGroupsOfUser(userId),
    groupId === undefined
      ? undefined
      : transaction.get(getRemovals(groupId).doc(userId)),
  ]);
  return {...user, userId, groupCount, isRemoved: removal?.exists ?? false};
}

/** Returns the group with the applicant in it, or throws the applicant's refusal. */
function admitApplicant(
  transaction: Transaction,
  group: Group | undefined,
  applicant: Awaited<ReturnType<typeof readApplicant>>,
  now: number,
): Group {
  const {userId, groupCount, isRemoved} = applicant;
  const {account, profile} = requireCaller(
    applicant.account,
    applicant.profile,
  );
  if (group?.memberIds.includes(userId)) return group;
  assertNotSuspended(account);

  // At the limit this throws for a correct code too, so guessing reveals nothing.
  const accountAfterFailure = consumeRateLimit(account, 'failedJoin', now);
  if (!group || isRemoved) {
    transaction.set(accounts.doc(userId), accountAfterFailure);
    throw createRefusal('group_not_found');
  }
  return addMember(transaction, group, {profile, groupCount}, now);
}

/**
 * Checks the code, membership and capacity for all `userIds` in one transaction.
 * Refusals are returned, because a throw would roll back the other users' joins
 * and the failure counters.
 */
function admitUsers(code: string, userIds: string[]) {
  return firestore.runTransaction(async transaction => {
    const groupId = (await transaction.get(groupCodes.doc(code))).data()
      ?.groupId;
    const applicants = await Promise.all(
      [...new Set(userIds)].map(userId =>
        readApplicant(transaction, userId, groupId),
      ),
    );
    // Transactions that each hold a read lock on the group deadlock when they
    // write it. So read it last, without a lock, and write with a precondition.
    const snapshot =
      groupId === undefined ? undefined : await groups.doc(groupId).get();
    const storedGroup = snapshot?.data();

    const now = Date.now();
    const refusals = new Map<string, HttpsError>();
    let group = storedGroup;
    for (const applicant of applicants) {
      try {
        group = admitApplicant(transaction, group, applicant, now);
      } catch (error) {
        if (!(error instanceof HttpsError)) throw error;
        refusals.set(applicant.userId, error);
      }
    }
    if (group && group !== storedGroup) {
      transaction.update(
        groups.doc(group.id),
        {memberIds: group.memberIds},
        {lastUpdateTime: snapshot?.updateTime},
      );
    }
    return {group, refusals};
  });
}

/** Repeats `admitUsers`, with jittered backoff, while other writes to the group commit first. */
export async function admitUsersWithRetry(code: string, userIds: string[]) {
  const deadline = Date.now() + RETRY_TIMEOUT_MS;
  for (let attempt = 1; Date.now() < deadline; attempt++) {
    try {
      return await admitUsers(code, userIds);
    } catch (error) {
      if (!hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION)) throw error;
      await delay(
        Math.random() *
          BASE_BACKOFF_MS *
          2 ** Math.min(attempt, MAX_BACKOFF_EXPONENT),
      );
    }
  }
  throw createRefusal('contention');
}

// Only one write to a group succeeds at a time, so the joins that reach this
// instance together share a transaction.
const enqueueJoin = createBatcher(admitUsersWithRetry);

export const handleJoinGroup: CallableHandler<'joinGroupByCode'> = async (
  {code},
  {userId},
) => {
  const {group, refusals} = await enqueueJoin(code, userId);
  const refusal = refusals.get(userId);
  if (refusal || !group) throw refusal ?? createRefusal('group_not_found');
  return {group};
};
