import type {CallableHandler} from '../lib/callable';
import {accounts, firestore, users} from '../lib/firestore';
import {createRefusal} from '../lib/refusal';
import {assertNotSuspended, readUser} from './caller';
import {copyProfile} from './copyProfile';
import {consumeRateLimit} from './rateLimits';

export const handleSaveProfile: CallableHandler<'saveProfile'> = async (
  request,
  {userId, now},
) => {
  const {profile, isNew} = await firestore.runTransaction(async transaction => {
    const {account, profile: stored} = await readUser(transaction, userId);
    if (account.deletedAt !== null) throw createRefusal('account_deleted');
    if (request.displayName !== stored?.displayName)
      assertNotSuspended(account);

    const saved = {...request, id: userId, createdAt: stored?.createdAt ?? now};
    transaction.set(
      accounts.doc(userId),
      consumeRateLimit(account, 'saveProfile', now),
    );
    transaction.set(users.doc(userId), saved);
    return {profile: saved, isNew: !stored};
  });

  // The profile trigger does this too, but only after the response.
  if (!isNew) await copyProfile(userId);
  return {profile};
};
