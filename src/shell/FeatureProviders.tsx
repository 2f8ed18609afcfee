import type {PropsWithChildren} from 'react';

import {AccountProvider} from '@/features/account/AccountProvider';
import {PassageText} from '@/features/bible/PassageText';
import {PassageTextContext} from '@/features/fasting/PassageTextContext';
import {ReflectionGateContext} from '@/features/fasting/ReflectionGateContext';
import {PostActionSync} from '@/features/feed/PostActionSync';
import {PresenceSync} from '@/features/feed/presence/PresenceSync';
import {GroupSync} from '@/features/groups/GroupSync';
import {JournalLockGate} from '@/features/journal/lock/JournalLockGate';
import {JournalLockProvider} from '@/features/journal/lock/JournalLockProvider';
import {PlayerProvider} from '@/features/worship/playback/PlayerProvider';

/** The features' app-wide state and background work. Sheets can read these contexts. */
export function FeatureProviders({children}: PropsWithChildren) {
  return (
    <AccountProvider>
      <JournalLockProvider>
        <PlayerProvider>
          <PassageTextContext value={PassageText}>
            <ReflectionGateContext value={JournalLockGate}>
              {children}
            </ReflectionGateContext>
          </PassageTextContext>
        </PlayerProvider>
      </JournalLockProvider>
      <PresenceSync />
      <PostActionSync />
      <GroupSync />
    </AccountProvider>
  );
}
