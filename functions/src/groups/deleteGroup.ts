import type {Transaction} from 'firebase-admin/firestore';

import type {Group} from '@contracts/groups';

import {readCaller} from '../accounts/caller';
import type {CallableHandler} from '../lib/callable';
import {
  firestore,
  getMembers,
  getRemovals,
  groupCodes,
  groups,
} from '../lib/firestore';
import {assertLeader, readGroupOfMember} from './groupAccess';

/** Reads and then writes, so call it before the transaction's other writes. */
export async function deleteGroupDocuments(
  transaction: Transaction,
  group: Group,
): Promise<void> {
  const removals = await transaction.get(getRemovals(group.id));
  removals.docs.forEach(({ref}) => transaction.delete(ref));
  group.memberIds.forEach(id =>
    transaction.delete(getMembers(group.id).doc(id)),
  );
  transaction.delete(groupCodes.doc(group.code));
  transaction.delete(groups.doc(group.id));
}

export const handleDeleteGroup: CallableHandler<'deleteGroup'> = (
  {groupId},
  {userId},
) =>
  firestore.runTransaction(async transaction => {
    await readCaller(transaction, userId);
    const group = await readGroupOfMember(transaction, groupId, userId);
    // A repeated call finds no group and succeeds.
    if (!group) return {};

    assertLeader(group, userId);
    await deleteGroupDocuments(transaction, group);
    return {};
  });
