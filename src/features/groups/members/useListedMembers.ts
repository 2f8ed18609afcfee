import {useMemo} from 'react';

import {useClockValue} from '@/services/ClockProvider';
import {getFastingDay} from '@contracts/fastingIntervals';
import type {Group} from '@contracts/groups';

import {useGroupMembers} from '../data/useGroups';
import {sortMembers} from './memberList';

/** `members` and `fastingCount` are undefined until the server or the cache answers. */
export function useListedMembers({id, leaderId}: Group, userId: string) {
  const {documents, status, refresh} = useGroupMembers(id);
  // A fast starts, pauses and ends without a write, so the days follow the clock.
  const fastingDays = useClockValue(({now}) =>
    documents?.map(member => getFastingDay(member.fastingIntervals, now)),
  );
  const members = useMemo(
    () =>
      documents &&
      sortMembers(
        documents.map((member, index) => ({
          ...member,
          fastingDay: fastingDays?.[index] ?? null,
        })),
        {userId, leaderId},
      ),
    [documents, fastingDays, leaderId, userId],
  );
  return {
    members,
    fastingCount: fastingDays?.filter(day => day !== null).length,
    isOffline: status === 'offline',
    refresh,
  };
}
