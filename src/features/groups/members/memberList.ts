import {normalizeSearchText} from '@/lib/text/normalize';
import type {GroupMember} from '@contracts/groups';

export interface ListedMember extends GroupMember {
  /** Null while the member is not fasting with this group. */
  fastingDay: number | null;
}

/** Orders the user first, then the leader, then those who are fasting, each by name. */
export function sortMembers(
  members: readonly ListedMember[],
  {userId, leaderId}: {userId: string; leaderId: string},
): ListedMember[] {
  function getRank(member: ListedMember): number {
    if (member.userId === userId) return 0;
    if (member.userId === leaderId) return 1;
    return member.fastingDay === null ? 3 : 2;
  }
  // `localeCompare` builds a native collator per call on Hermes, so compare precomputed keys.
  return members
    .map(member => ({
      member,
      key: `${getRank(member)} ${normalizeSearchText(member.displayName)} ${member.userId}`,
    }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({member}) => member);
}

/** Keeps the people whose name contains every word of `searchText`, ignoring case and accents. */
export function filterByName<Person extends {displayName: string}>(
  people: readonly Person[],
  searchText: string,
): Person[] {
  const words = normalizeSearchText(searchText).split(' ');
  return people.filter(({displayName}) => {
    const name = normalizeSearchText(displayName);
    return words.every(word => name.includes(word));
  });
}
