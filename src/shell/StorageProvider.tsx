import {useFonts} from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {DatabaseVersionError, prepareDatabase} from '@/lib/database/database';
import {loadSettingsStore} from '@/lib/settings/settingsStore';
import {useServices} from '@/services/ServicesContext';
import {StorageContext, type Storage} from '@/services/storage';
import type {DatabaseFiles} from '@/services/types';

import {FailureScreen} from './FailureScreen';
import {FONT_SOURCES} from './fonts';

type OpenResult = {storage: Storage} | {error: unknown};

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

/** Keeps the splash screen up until the database, the settings and the fonts have loaded. */
export function StorageProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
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

  if (!isReady) {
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
        onRetry={() => setResult(null)}
      />
    );
  }
  return <StorageContext value={result.storage}>{children}</StorageContext>;
}
