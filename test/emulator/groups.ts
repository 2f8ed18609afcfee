import {randomUUID} from 'node:crypto';

import {FieldValue} from 'firebase-admin/firestore';

import type {CallableRequest} from '@contracts/callables';
import type {Group, GroupMember} from '@contracts/groups';
import {DAY_MS} from '@contracts/time';

import {createAccount, type TestAccount} from './accounts';
import {adminFirestore} from './adminFirestore';

/** Returns the UTC date `dayCount` days from now, as `YYYY-MM-DD`. */
export function getDateFromNow(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function createGroupRequest(
  overrides: Partial<CallableRequest<'createGroup'>> = {},
) {
  return {
    groupId: randomUUID(),
    name: 'Grace Chapel',
    planId: 'daniel-7',
    startDate: getDateFromNow(0),
    ...overrides,
  };
}

export async function createGroup(
  leader: TestAccount,
  overrides: Partial<CallableRequest<'createGroup'>> = {},
): Promise<Group> {
  return (await leader.call('createGroup', createGroupRequest(overrides)))
    .group;
}

/** Adds members directly, in one write. A member without a `userId` has no account behind it. */
export async function insertMembers(
  groupId: string,
  members: Partial<GroupMember>[],
) {
  const groupRef = adminFirestore.doc(`groups/${groupId}`);
  const batch = adminFirestore.batch();
  const userIds = members.map((member, index) => {
    const {
      userId = randomUUID(),
      displayName = `Member ${index + 1}`,
      joinedAt = Date.now(),
      fastingIntervals = [],
    } = member;
    batch.set(groupRef.collection('members').doc(userId), {
      userId,
      displayName,
      joinedAt,
      fastingIntervals,
    });
    return userId;
  });
  await batch
    .update(groupRef, {memberIds: FieldValue.arrayUnion(...userIds)})
    .commit();
}

/** Returns the sorted ids of the group's member documents. */
export async function readMemberDocumentIds(
  groupId: string,
): Promise<string[]> {
  const members = await adminFirestore
    .collection(`groups/${groupId}/members`)
    .get();
  return members.docs.map(({id}) => id).sort();
}

/** Returns a new group with a leader and a member, a removed member and a stranger. */
export async function createGroupWithRoles() {
  const [leader, member, removed, stranger] = await Promise.all([
    createAccount({displayName: 'Leader'}),
    createAccount({displayName: 'Member'}),
    createAccount({displayName: 'Removed'}),
    createAccount({displayName: 'Stranger'}),
  ]);
  const {id: groupId, code} = await createGroup(leader);
  await insertMembers(groupId, [member, removed]);
  await leader.call('removeMember', {groupId, userId: removed.userId});
  return {groupId, code, leader, member, removed, stranger};
}
