import {useUpdateProfile} from '@/features/account/profile/useUpdateProfile';
import {useAccount} from '@/features/account/useAccount';

/** Returns a function that turns on the profile's `shareInFeed`, which every post needs. */
export function useEnableSharing(): () => Promise<void> {
  const member = useAccount();
  const {mutateAsync: updateProfile} = useUpdateProfile();
  return async () => {
    if (!member?.profile.shareInFeed) await updateProfile({shareInFeed: true});
  };
}
