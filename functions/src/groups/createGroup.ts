import {assertNotSuspended, readCaller} from '../accounts/caller';
import {consumeRateLimit} from '../accounts/rateLimits';
import type {CallableHandler} from '../lib/callable';
import {accounts, firestore, groups} from '../lib/firestore';
import {createRefusal} from '../lib/refusal';
import {reserveCode} from './groupCodes';
import {addMember, countGroupsOfUser} from './membership';
import {assertStartDateInRange} from './startDate';

export const handleCreateGroup: CallableHandler<'createGroup'> = async (
  {groupId, name, planId, startDate},
  {userId, now},
) => {
  const groupCount = await countGroupsOfUser(userId);

  return firestore.runTransaction(async transaction => {
    const {account, profile} = await readCaller(transaction, userId);
    const stored = (await transaction.get(groups.doc(groupId))).data();
    if (stored?.memberIds.includes(userId)) return {group: stored};
    if (stored) throw createRefusal('invalid_request', 'groupId');
    assertNotSuspended(account);
    assertStartDateInRange(startDate, now);

    const emptyGroup = {
      id: groupId,
      name,
      code: await reserveCode(transaction, groupId),
      leaderId: userId,
      planId,
      startDate,
      memberIds: [],
      note: null,
      createdAt: now,
    };
    const group = addMember(
      transaction,
      emptyGroup,
      {profile, groupCount},
      now,
    );
    transaction.create(groups.doc(groupId), group);
    transaction.set(
      accounts.doc(userId),
      consumeRateLimit(account, 'createGroup', now),
    );
    return {group};
  });
};
