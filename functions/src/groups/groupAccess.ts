import type {Transaction} from 'firebase-admin/firestore';

import type {Group} from '@contracts/groups';

import {groups} from '../lib/firestore';
import {createRefusal} from '../lib/refusal';

/** Returns undefined both for a missing group and for a non-member, who must not tell them apart. */
export async function readGroupOfMember(
  transaction: Transaction,
  groupId: string,
  userId: string,
): Promise<Group | undefined> {
  const group = (await transaction.get(groups.doc(groupId))).data();
  return group?.memberIds.includes(userId) ? group : undefined;
}

export function assertLeader(
  group: Group | undefined,
  userId: string,
): asserts group is Group {
  if (!group) throw createRefusal('group_not_found');
  if (group.leaderId !== userId) throw createRefusal('not_leader');
}
