import type {Transaction} from 'firebase-admin/firestore';

import {
  MAX_GROUPS_PER_USER,
  MAX_MEMBER_COUNT,
  type Group,
} from '@contracts/groups';
import type {UserProfile} from '@contracts/profile';

import {countMatches, getMembers, queryGroupsOfUser} from '../lib/firestore';
import {createRefusal} from '../lib/refusal';

/** Counts outside any transaction, which would lock all of the user's groups. */
export function countGroupsOfUser(userId: string): Promise<number> {
  return countMatches(queryGroupsOfUser(userId));
}

/** Writes the member document and returns the changed group, which the caller must store. */
export function addMember(
  transaction: Transaction,
  group: Group,
  {profile, groupCount}: {profile: UserProfile; groupCount: number},
  now: number,
): Group {
  if (group.memberIds.length >= MAX_MEMBER_COUNT)
    throw createRefusal('group_full');
  if (groupCount >= MAX_GROUPS_PER_USER) throw createRefusal('too_many_groups');

  transaction.set(getMembers(group.id).doc(profile.id), {
    userId: profile.id,
    displayName: profile.displayName,
    joinedAt: now,
    fastingIntervals: [],
  });
  return {...group, memberIds: [...group.memberIds, profile.id]};
}

/** Deletes the member document and returns the changed group, which the caller must store. */
export function deleteMember(
  transaction: Transaction,
  group: Group,
  userId: string,
): Group {
  transaction.delete(getMembers(group.id).doc(userId));
  return {...group, memberIds: group.memberIds.filter(id => id !== userId)};
}
