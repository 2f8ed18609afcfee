import type {Transaction} from 'firebase-admin/firestore';

import type {UserProfile} from '@contracts/profile';

import {EMPTY_ACCOUNT, type Account} from '../lib/documents';
import {accounts, users} from '../lib/firestore';
import {createRefusal} from '../lib/refusal';

export interface Caller {
  account: Account;
  profile: UserProfile;
}

/** Reading the account in the transaction orders it against a concurrent account deletion. */
export async function readUser(transaction: Transaction, userId: string) {
  const [account, profile] = await Promise.all([
    transaction.get(accounts.doc(userId)),
    transaction.get(users.doc(userId)),
  ]);
  return {account: account.data() ?? EMPTY_ACCOUNT, profile: profile.data()};
}

/** Refuses a deleted user and a user without a profile. */
export function requireCaller(
  account: Account,
  profile: UserProfile | undefined,
): Caller {
  if (account.deletedAt !== null) throw createRefusal('account_deleted');
  if (!profile) throw createRefusal('profile_required');
  return {account, profile};
}

export async function readCaller(
  transaction: Transaction,
  userId: string,
): Promise<Caller> {
  const {account, profile} = await readUser(transaction, userId);
  return requireCaller(account, profile);
}

export function assertNotSuspended(account: Account): void {
  if (account.isSuspended) throw createRefusal('account_suspended');
}
