import {collection, doc, query, where} from 'firebase/firestore';
import {useEffect} from 'react';

import {useLiveDocuments} from '@/features/account/useLiveDocuments';
import {COLLECTIONS} from '@contracts/collections';
import {
  groupMemberSchema,
  groupRemovalSchema,
  groupSchema,
} from '@contracts/groups';

import {useUnlinkFast} from './useFastLink';

function getGroupPath(groupId: string): string {
  return `${COLLECTIONS.groups}/${groupId}`;
}

export function useGroups({isEnabled = true} = {}) {
  return useLiveDocuments({
    cacheKey: isEnabled ? COLLECTIONS.groups : null,
    createSource: (firestore, userId) =>
      query(
        collection(firestore, COLLECTIONS.groups),
        where('memberIds', 'array-contains', userId),
      ),
    schema: groupSchema,
  });
}

/** `isGone` means that the group is deleted or the user is no member. That also unlinks the open fast. */
export function useGroup(groupId: string) {
  const {mutate: unlinkFast} = useUnlinkFast();
  const path = getGroupPath(groupId);
  const {status, documents, updatedAt, refresh} = useLiveDocuments({
    cacheKey: path,
    createSource: firestore => doc(firestore, path),
    schema: groupSchema,
  });
  const isOffline = status === 'offline';
  // The cached list also holds the groups that were never opened on this phone.
  const list = useGroups({isEnabled: isOffline && !documents});
  const isGone = status === 'denied' || (status === 'live' && !documents?.[0]);

  useEffect(() => {
    if (isGone) unlinkFast(groupId);
  }, [groupId, isGone, unlinkFast]);

  return {
    group: documents?.[0] ?? list.documents?.find(({id}) => id === groupId),
    updatedAt: updatedAt ?? list.updatedAt,
    isOffline,
    isGone,
    refresh,
  };
}

export function useGroupMembers(groupId: string) {
  const path = `${getGroupPath(groupId)}/${COLLECTIONS.members}`;
  return useLiveDocuments({
    cacheKey: path,
    createSource: firestore => collection(firestore, path),
    schema: groupMemberSchema,
  });
}

/** The rules allow this read only for the leader. */
export function useGroupRemovals(groupId: string, isLeader: boolean) {
  const path = `${getGroupPath(groupId)}/${COLLECTIONS.removals}`;
  return useLiveDocuments({
    cacheKey: isLeader ? path : null,
    createSource: firestore => collection(firestore, path),
    schema: groupRemovalSchema,
  });
}
