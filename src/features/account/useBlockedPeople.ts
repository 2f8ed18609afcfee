import {useSetting} from '@/services/storage';

import {BLOCKED_PEOPLE_SETTING, type BlockedPerson} from './session/settings';
import {useAccount} from './useAccount';

/** The people whom the member has blocked on this phone. A guest has none. */
export function useBlockedPeople() {
  const member = useAccount();
  const [listsByUserId, saveLists] = useSetting(BLOCKED_PEOPLE_SETTING);
  const blockedPeople = (member && listsByUserId[member.userId]) ?? [];

  function replacePerson(userId: string, replacements: BlockedPerson[]) {
    if (member) {
      const others = blockedPeople.filter(person => person.userId !== userId);
      saveLists({
        ...listsByUserId,
        [member.userId]: [...replacements, ...others],
      });
    }
  }

  return {
    /** Newest first. */
    blockedPeople,
    blockPerson: ({userId, displayName}: BlockedPerson) =>
      replacePerson(userId, [{userId, displayName}]),
    unblockPerson: (userId: string) => replacePerson(userId, []),
  };
}
