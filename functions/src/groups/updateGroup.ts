import type {Transaction} from 'firebase-admin/firestore';

import type {Group, GroupChange} from '@contracts/groups';

import {assertNotSuspended, readCaller, readUser} from '../accounts/caller';
import {consumeRateLimit} from '../accounts/rateLimits';
import type {CallableHandler} from '../lib/callable';
import {
  accounts,
  firestore,
  getRemovals,
  groupCodes,
  groups,
} from '../lib/firestore';
import {createRefusal} from '../lib/refusal';
import {assertLeader, readGroupOfMember} from './groupAccess';
import {reserveCode} from './groupCodes';
import {addMember, countGroupsOfUser} from './membership';
import {assertStartDateInRange} from './startDate';

async function replaceCode(
  transaction: Transaction,
  group: Group,
): Promise<Group> {
  const code = await reserveCode(transaction, group.id);
  transaction.delete(groupCodes.doc(group.code));
  return {...group, code};
}

async function readmitMember(
  transaction: Transaction,
  group: Group,
  memberId: string,
  now: number,
): Promise<Group> {
  if (group.memberIds.includes(memberId)) return group;

  const removal = await transaction.get(getRemovals(group.id).doc(memberId));
  const {account, profile} = await readUser(transaction, memberId);
  if (!removal.exists || !profile || account.deletedAt !== null) {
    throw createRefusal('member_not_found');
  }
  const groupCount = await countGroupsOfUser(memberId);
  transaction.delete(removal.ref);
  return addMember(transaction, group, {profile, groupCount}, now);
}

function setNote(group: Group, text: string, now: number): Group {
  if (text === group.note?.text) return group;
  return {
    ...group,
    note: text ? {text, authorId: group.leaderId, postedAt: now} : null,
  };
}

async function applyChange(
  transaction: Transaction,
  group: Group,
  change: GroupChange,
  now: number,
): Promise<Group> {
  switch (change.type) {
    case 'rename':
      return {...group, name: change.name};
    case 'set_plan':
      assertStartDateInRange(change.startDate, now);
      return {...group, planId: change.planId, startDate: change.startDate};
    case 'set_note':
      return setNote(group, change.text, now);
    case 'replace_code':
      return change.currentCode === group.code
        ? replaceCode(transaction, group)
        : group;
    case 'transfer_leadership':
      if (!group.memberIds.includes(change.userId))
        throw createRefusal('member_not_found');
      return {...group, leaderId: change.userId};
    case 'readmit_member':
      return readmitMember(transaction, group, change.userId, now);
  }
}

export const handleUpdateGroup: CallableHandler<'updateGroup'> = (
  {groupId, change},
  {userId, now},
) =>
  firestore.runTransaction(async transaction => {
    const {account} = await readCaller(transaction, userId);
    assertNotSuspended(account);
    const stored = await readGroupOfMember(transaction, groupId, userId);
    // After a transfer the caller no longer leads, yet a repeated call must succeed.
    if (
      change.type === 'transfer_leadership' &&
      stored?.leaderId === change.userId
    ) {
      return {group: stored};
    }
    assertLeader(stored, userId);

    const group = await applyChange(transaction, stored, change, now);
    transaction.set(groups.doc(groupId), group);
    transaction.set(
      accounts.doc(userId),
      consumeRateLimit(account, 'updateGroup', now),
    );
    return {group};
  });
