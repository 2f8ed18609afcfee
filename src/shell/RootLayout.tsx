import {createContext, use, type ReactNode} from 'react';

import {FastingLifecycle} from '@/features/fasting/FastingLifecycle';
import {OnboardingGate} from '@/features/onboarding/OnboardingGate';

import {AppProviders} from './AppProviders';
import {DeferredLink} from './DeferredLink';
import {StackLayout} from './StackLayout';

/** An element from the entry point, which renders above every screen with the app's contexts. */
export const AccessoryContext = createContext<ReactNode>(null);

export function RootLayout() {
  return (
    <AppProviders>
      <OnboardingGate>
        <StackLayout />
        <FastingLifecycle />
      </OnboardingGate>
      <DeferredLink />
      {use(AccessoryContext)}
    </AppProviders>
  );
}
