import type {Member} from '@/features/account/session/settings';
import {getFastProgress, getFastSchedule} from '@/features/fasting/progress';
import type {Fast} from '@/features/fasting/types';
import type {OpenFastPresence} from '@contracts/presence';

export interface DesiredPresence {
  fastId: string;
  fast: OpenFastPresence;
}

/** Returns whether `member` has agreed to show `fast` in the feed. */
export function isSharedBy(fast: Fast, member: Member): boolean {
  return (
    fast.userId === member.userId && fast.isShared && member.profile.shareInFeed
  );
}

/**
 * Returns the `updateFast` changes that give `fast` to the account `userId`. The choices of
 * a guest or of another account are not this account's consent, so they are cleared.
 */
export function getOwnershipChanges(fast: Fast, userId: string) {
  return fast.userId === userId
    ? {}
    : {userId, isShared: false, feedMessage: null, groupId: null};
}

/** Returns all that the server may know of `fast`, or null when it may know nothing. */
export function getDesiredPresence(
  fast: Fast | null,
  member: Member,
  now: number,
): DesiredPresence | null {
  if (fast?.userId !== member.userId || fast.plannedEndAt <= now) return null;
  const isShared = isSharedBy(fast, member);
  if (!isShared && fast.groupId === null) return null;
  return {
    fastId: fast.id,
    fast: {
      ...getFastSchedule(fast),
      planId: fast.planId,
      groupId: fast.groupId,
      isShared,
      message: isShared ? fast.feedMessage : null,
    },
  };
}

/** Returns a value that changes whenever the presence must be sent again. */
export function getPresenceVersion(
  fast: Fast | null,
  member: Member,
  now: number,
): string {
  if (!fast) return '';
  const {phase, currentDay} = getFastProgress(fast, now);
  // `updatedAt` changes on a check-in, and `currentDay` renews a post while the app stays open.
  return JSON.stringify([
    getDesiredPresence(fast, member, now),
    fast.updatedAt,
    phase,
    currentDay,
  ]);
}
