import {ExpoRoot} from 'expo-router';
import type {ComponentProps, ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';

import {i18n} from '@/i18n/i18n';
import {ServicesContext} from '@/services/ServicesContext';
import type {Services} from '@/services/types';

import {AccessoryContext} from './RootLayout';
import {StorageProvider} from './StorageProvider';

interface AppProps extends ComponentProps<typeof ExpoRoot> {
  services: Services;
  accessory?: ReactNode;
}

export function App({services, accessory, ...routerProps}: AppProps) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <AccessoryContext value={accessory}>
          <StorageProvider>
            <ExpoRoot {...routerProps} />
          </StorageProvider>
        </AccessoryContext>
      </I18nextProvider>
    </ServicesContext>
  );
}
