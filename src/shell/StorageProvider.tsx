import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {createRequiredContext} from '@/lib/createRequiredContext';
import {DatabaseVersionError, prepareDatabase} from '@/lib/database/database';
import {loadSettingsStore} from '@/lib/settings/settingsStore';
import {useServices} from '@/services/ServicesContext';
import {StorageContext, type Storage} from '@/services/storage';
import type {DatabaseFiles} from '@/services/types';

import {FailureScreen} from './FailureScreen';
import {FONT_SOURCES} from './fonts';

type OpenResult = {storage: Storage} | {error: unknown};

interface LaunchState {
  /** Null while loading. */
  result: OpenResult | null;
  retry(): void;
}

async function openStorage(databaseFiles: DatabaseFiles): Promise<OpenResult> {
  try {
    const [database, settingsStore] = await Promise.all([
      databaseFiles.openUserDatabase().then(prepareDatabase),
      loadSettingsStore(),
    ]);
    return {storage: {database, settingsStore}};
  } catch (error) {
    return {error};
  }
}

const [LaunchStateContext, useLaunchState] =
  createRequiredContext<LaunchState>('LaunchStateContext');

/**
 * Keeps the splash screen up until the database, the settings and the fonts have loaded. It sits
 * above the error boundary: a second open after a crash would not share the first one's mutex.
 */
export function StorageProvider({children}: PropsWithChildren) {
  const {databaseFiles} = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [result, setResult] = useState<OpenResult | null>(null);
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (result === null) {
      void openStorage(databaseFiles).then(setResult);
    }
  }, [databaseFiles, result]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    <LaunchStateContext
      value={{result: isReady ? result : null, retry: () => setResult(null)}}>
      {children}
    </LaunchStateContext>
  );
}

/** Renders `children` once the storage is open, or the reason that it failed to open. */
export function StorageGate({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const {result, retry} = useLaunchState();
  if (result === null) {
    return null;
  }
  if ('error' in result) {
    const isNewerVersion = result.error instanceof DatabaseVersionError;
    return (
      <FailureScreen
        title={t('storageFailed.title')}
        message={t(
          isNewerVersion
            ? 'storageFailed.newerVersionMessage'
            : 'storageFailed.message',
        )}
        onRetry={retry}
      />
    );
  }
  return <StorageContext value={result.storage}>{children}</StorageContext>;
}
