import type {PropsWithChildren} from 'react';

import {AccountProvider} from '@/features/account/AccountProvider';
import {JournalLockProvider} from '@/features/journal/lock/JournalLockProvider';

/** The features' app-wide state and background work. Sheets can read these contexts. */
export function FeatureProviders({children}: PropsWithChildren) {
  return (
    <AccountProvider>
      <JournalLockProvider>{children}</JournalLockProvider>
    </AccountProvider>
  );
}
