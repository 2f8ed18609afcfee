import type {CallableHandler} from '../lib/callable';
import {firestore, groups} from '../lib/firestore';
import {deleteGroupDocuments} from './deleteGroup';
import {readGroupOfMember} from './groupAccess';
import {deleteMember} from './membership';

/** The earliest remaining member replaces a leader, and the last member deletes the group. */
export function leaveGroup(groupId: string, userId: string): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const group = await readGroupOfMember(transaction, groupId, userId);
    if (!group) return;

    const earliestMemberId = group.memberIds.find(id => id !== userId);
    if (earliestMemberId === undefined) {
      await deleteGroupDocuments(transaction, group);
      return;
    }
    transaction.set(groups.doc(groupId), {
      ...deleteMember(transaction, group, userId),
      leaderId: group.leaderId === userId ? earliestMemberId : group.leaderId,
    });
  });
}

export const handleDeleteMembership: CallableHandler<
  'deleteMembership'
> = async ({groupId}, {userId}) => {
  await leaveGroup(groupId, userId);
  return {};
};
