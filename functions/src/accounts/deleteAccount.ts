import {getAuth} from 'firebase-admin/auth';
import {GrpcStatus} from 'firebase-admin/firestore';

import {DAY_MS, MINUTE_MS} from '@contracts/time';

import type {CallableHandler} from '../lib/callable';
import {EMPTY_ACCOUNT} from '../lib/documents';
import {accounts, adminApp, firestore, ignoreErrorCode} from '../lib/firestore';
import {createRefusal} from '../lib/refusal';
import {deleteUserData} from './deleteUserData';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

/** Longer than the one-hour lifetime of an ID token. */
const TOMBSTONE_LIFETIME_MS = DAY_MS;

async function finishDeletion(userId: string): Promise<void> {
  await deleteUserData(userId);
  await ignoreErrorCode(
    'auth/user-not-found',
    getAuth(adminApp).deleteUser(userId),
  );
  await ignoreErrorCode(
    GrpcStatus.NOT_FOUND,
    accounts.doc(userId).update({isDeletionPending: false}),
  );
}

export const handleDeleteAccount: CallableHandler<'deleteAccount'> = async (
  _request,
  {userId, signedInAt, now},
) => {
  // The tombstone comes first: it blocks new writes and lets the schedule resume this deletion.
  await firestore.runTransaction(async transaction => {
    const account = await transaction.get(accounts.doc(userId));
    if (account.data()?.deletedAt) return;
    if (now - signedInAt > MAX_SIGN_IN_AGE_MS)
      throw createRefusal('recent_sign_in_required');
    transaction.set(account.ref, {
      ...EMPTY_ACCOUNT,
      deletedAt: now,
      isDeletionPending: true,
    });
  });
  await finishDeletion(userId);
  return {};
};

export async function finishPendingDeletions(): Promise<void> {
  const pending = await accounts.where('isDeletionPending', '==', true).get();
  await Promise.all(pending.docs.map(({id}) => finishDeletion(id)));
}

export async function deleteExpiredTombstones(now: number): Promise<void> {
  const expired = await accounts
    .where('deletedAt', '<=', now - TOMBSTONE_LIFETIME_MS)
    .get();
  const finished = expired.docs.filter(
    account => !account.data().isDeletionPending,
  );
  await Promise.all(finished.map(({ref}) => ref.delete()));
}
