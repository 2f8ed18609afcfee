import {useMutation} from '@tanstack/react-query';

import {ServerError} from '@/lib/server/serverError';
import {createProfileUpdatePayload, type UserProfile} from '@contracts/profile';

import {useAccount} from '../useAccount';
import {useActionQueue} from '../useActionQueue';

type ProfileChange = Partial<Pick<UserProfile, 'country' | 'shareInFeed'>>;

/** Queues the change, which `useAccount` shows at once. Actions queued later are sent after it. */
export function useUpdateProfile() {
  const member = useAccount();
  const queue = useActionQueue();
  return useMutation({
    mutationFn: (change: ProfileChange) => {
      if (!member) {
        throw new ServerError('sign_in_required');
      }
      return queue.enqueue({
        type: 'updateProfile',
        request: createProfileUpdatePayload({...member.profile, ...change}),
      });
    },
  });
}
