import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {ConfirmProvider} from '@/components/Dialog';
import {OverlayHost, OverlayProvider} from '@/components/Overlay';
import {ToastProvider, useToast} from '@/components/Toast';
import {createQueryClient} from '@/lib/queryClient';
import {ClockProvider} from '@/services/ClockProvider';

import {FeatureProviders} from './FeatureProviders';
import {StorageGate} from './StorageProvider';
import {ThemeProvider} from './ThemeProvider';

function QueryProvider({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const showToast = useToast();
  const [queryClient] = useState(() =>
    createQueryClient(() =>
      showToast({message: t('saveFailed'), isError: true}),
    ),
  );
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}

export function AppProviders({children}: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <StorageGate>
        <ClockProvider>
          <ToastProvider>
            <QueryProvider>
              <ThemeProvider>
                <OverlayProvider>
                  <ConfirmProvider>
                    <FeatureProviders>
                      <OverlayHost>{children}</OverlayHost>
                    </FeatureProviders>
                  </ConfirmProvider>
                </OverlayProvider>
              </ThemeProvider>
            </QueryProvider>
          </ToastProvider>
        </ClockProvider>
      </StorageGate>
    </GestureHandlerRootView>
  );
}
