import {addEventListener, openURL} from 'expo-linking';
import {useEffect, useRef} from 'react';

import {ONBOARDING_SETTING} from '@/features/onboarding/onboardingSetting';
import {useSetting} from '@/services/storage';

/** The router drops a link that arrives while onboarding replaces the navigator, so this reopens it. */
export function DeferredLink() {
  const [isOnboarded] = useSetting(ONBOARDING_SETTING);
  const pendingUrl = useRef<string | null>(null);

  useEffect(() => {
    if (!isOnboarded) {
      const subscription = addEventListener('url', ({url}) => {
        pendingUrl.current = url;
      });
      return () => subscription.remove();
    }
    if (pendingUrl.current !== null) {
      void openURL(pendingUrl.current);
      pendingUrl.current = null;
    }
    return undefined;
  }, [isOnboarded]);

  return null;
}
