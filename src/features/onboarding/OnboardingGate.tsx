import {router} from 'expo-router';
import {useEffect, useState, type PropsWithChildren} from 'react';

import {useSetting} from '@/services/storage';

import {OnboardingScreen} from './OnboardingScreen';
import {ONBOARDING_SETTING} from './onboardingSetting';

/** Onboarding is not a route, so an invite link that launched the app still opens after it. */
export function OnboardingGate({children}: PropsWithChildren) {
  const [isOnboarded, setIsOnboarded] = useSetting(ONBOARDING_SETTING);
  const [isSignInChosen, setIsSignInChosen] = useState(false);

  // The router can navigate only once `children`, the navigator, has mounted.
  useEffect(() => {
    if (isOnboarded && isSignInChosen) {
      router.push('/sign-in');
    }
  }, [isOnboarded, isSignInChosen]);

  if (isOnboarded) {
    return children;
  }
  return (
    <OnboardingScreen
      onFinish={choice => {
        setIsSignInChosen(choice === 'signIn');
        setIsOnboarded(true);
      }}
    />
  );
}
