import {useAccount} from '@/features/account/useAccount';
import {findOpenFast} from '@/features/fasting/data/fastQueries';
import {updateFast} from '@/features/fasting/data/fastRepository';
import type {Fast} from '@/features/fasting/types';
import {useDatabaseMutation} from '@/services/storage';

/** Returns the group that the signed-in account linked `fast` to, or null. */
export function useLinkedGroupId(fast: Fast | null | undefined): string | null {
  const member = useAccount();
  return member && fast?.userId === member.userId ? fast.groupId : null;
}

/** `mutate(groupId)` unlinks the open fast if it is linked to that group. The fast stays open. */
export function useUnlinkFast(onSuccess?: () => void) {
  const userId = useAccount()?.userId;
  return useDatabaseMutation(
    async (transaction, groupId: string, now) => {
      const fast = await findOpenFast(transaction);
      if (fast?.groupId === groupId && fast.userId === userId) {
        await updateFast(transaction, {id: fast.id, groupId: null}, now);
      }
    },
    {onSuccess},
  );
}
