import type {Transaction} from 'firebase-admin/firestore';

import {getFastingIntervals} from '@contracts/fastingIntervals';
import type {OpenFastPresence} from '@contracts/presence';

import {getMembers} from '../lib/firestore';

/**
 * Shows `fast` on the user's member document in its group, and clears the one
 * in `previousGroupId`. It skips a group that the user is not in. It reads and
 * then writes, so call it after the transaction's other reads and before its writes.
 */
export async function updateGroupLink(
  transaction: Transaction,
  userId: string,
  previousGroupId: string | null,
  fast: OpenFastPresence | null,
): Promise<void> {
  const groupIds = new Set(
    [previousGroupId, fast?.groupId].filter(id => typeof id === 'string'),
  );
  const updates = await Promise.all(
    [...groupIds].map(async groupId => ({
      member: await transaction.get(getMembers(groupId).doc(userId)),
      fastingIntervals:
        groupId === fast?.groupId ? getFastingIntervals(fast) : [],
    })),
  );
  for (const {member, fastingIntervals} of updates) {
    if (member.exists) transaction.update(member.ref, {fastingIntervals});
  }
}
