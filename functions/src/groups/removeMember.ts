import {assertNotSuspended, readCaller, readUser} from '../accounts/caller';
import type {CallableHandler} from '../lib/callable';
import {firestore, getRemovals, groups} from '../lib/firestore';
import {createRefusal} from '../lib/refusal';
import {assertLeader, readGroupOfMember} from './groupAccess';
import {deleteMember} from './membership';

export const handleRemoveMember: CallableHandler<'removeMember'> = (
  {groupId, userId: memberId},
  {userId, now},
) =>
  firestore.runTransaction(async transaction => {
    assertNotSuspended((await readCaller(transaction, userId)).account);
    const group = await readGroupOfMember(transaction, groupId, userId);
    assertLeader(group, userId);
    if (memberId === userId) throw createRefusal('invalid_request', 'userId');
    // A repeated call finds no member and succeeds.
    if (!group.memberIds.includes(memberId)) return {};

    const {account, profile} = await readUser(transaction, memberId);
    transaction.set(
      groups.doc(groupId),
      deleteMember(transaction, group, memberId),
    );
    // A removal written during an account deletion would keep the user's name.
    if (profile && account.deletedAt === null) {
      transaction.set(getRemovals(groupId).doc(memberId), {
        userId: memberId,
        displayName: profile.displayName,
        removedAt: now,
      });
    }
    return {};
  });
