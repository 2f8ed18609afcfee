import {useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, StyleSheet} from 'react-native';
import {z} from 'zod';

import {IconTile} from '@/components/Icon';
import {HeaderGradient} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {useToast} from '@/components/Toast';
import {createRequiredContext} from '@/lib/createRequiredContext';
import {defineSetting} from '@/lib/settings/setting';
import {useServices} from '@/services/ServicesContext';
import {useSetting} from '@/services/storage';
import {useIsForeground} from '@/services/useIsForeground';
import {SPACING} from '@/styles/tokens';

export const JOURNAL_LOCK_SETTING = defineSetting(
  'device',
  'isJournalLockEnabled',
  z.boolean(),
  false,
);

interface JournalLock {
  isEnabled: boolean;
  /** Journal text must not be rendered while this is true. */
  isLocked: boolean;
  /** Authenticates if the journal is locked. Resolves to whether its text may be shown or exported. */
  requestUnlock(): Promise<boolean>;
  /** Authenticates, then turns the lock on or off. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

const [JournalLockContext, useJournalLock] =
  createRequiredContext<JournalLock>('JournalLockContext');

export {useJournalLock};

export function JournalLockProvider({children}: PropsWithChildren) {
  const {t} = useTranslation('journal');
  const {deviceLock} = useServices();
  const showToast = useToast();
  const [isEnabled, saveIsEnabled] = useSetting(JOURNAL_LOCK_SETTING);
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  const isLocked = isEnabled && !isAuthenticated;

  useEffect(() => {
    // iOS reports `inactive` during the authentication prompt itself, so only `background` locks.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        setIsAuthenticated(false);
      }
    });
    return () => subscription.remove();
  }, []);

  // Android captures its thumbnail before JavaScript learns of the pause, too early for a cover.
  useEffect(() => {
    void deviceLock.setPreviewHidden(isEnabled);
  }, [deviceLock, isEnabled]);

  async function authenticateUser(promptMessage: string) {
    // Without a passcode no prompt can succeed, and removing the passcode required knowing it.
    const isAvailable = await deviceLock.isAvailable();
    if (!isAvailable) {
      showToast({message: t('lock.passcodeRemoved'), isError: true});
    }
    const isAccepted =
      !isAvailable || (await deviceLock.authenticate(promptMessage));
    if (isAccepted) {
      setIsAuthenticated(true);
    }
    return isAccepted;
  }

  async function requestUnlock() {
    return !isLocked || authenticateUser(t('lock.unlockPrompt'));
  }

  async function setEnabled(shouldEnable: boolean) {
    if (shouldEnable && !(await deviceLock.isAvailable())) {
      showToast({message: t('lock.passcodeRequired'), isError: true});
    } else if (
      await authenticateUser(
        t(shouldEnable ? 'lock.enablePrompt' : 'lock.disablePrompt'),
      )
    ) {
      saveIsEnabled(shouldEnable);
    }
  }

  return (
    <JournalLockContext
      value={{isEnabled, isLocked, requestUnlock, setEnabled}}>
      {children}
      {isEnabled && isAuthenticated && <AppSwitcherCover />}
    </JournalLockContext>
  );
}

/** Covers every screen and sheet while the app is inactive, which is when iOS captures it. */
function AppSwitcherCover() {
  const {t} = useTranslation('journal');
  if (useIsForeground()) {
    return null;
  }
  return (
    <HeaderGradient mountainHeight={220} style={styles.cover}>
      <IconTile name="lock-closed" tone="header" size={72} />
      <ThemedText variant="subheading" color="onHeader" isCentered>
        {t('lock.cover')}
      </ThemedText>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
});
