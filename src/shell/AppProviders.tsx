import {QueryClientProvider} from '@tanstack/react-query';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {ConfirmProvider} from '@/components/Dialog';
import {OverlayHost, OverlayProvider} from '@/components/Overlay';
import {ToastProvider, useToast} from '@/components/Toast';
import {createQueryClient} from '@/lib/queryClient';
import {ClockProvider} from '@/services/ClockProvider';
import {useSetting} from '@/services/storage';
import {THEMES} from '@/styles/themes';
import {THEME_SETTING, ThemeContext} from '@/styles/useTheme';

import {FeatureProviders} from './FeatureProviders';
import {StorageProvider} from './StorageProvider';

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

function ThemeProvider({children}: PropsWithChildren) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference] = useSetting(THEME_SETTING);
  return (
    <ThemeContext
      value={THEMES[preference === 'system' ? systemScheme : preference]}>
      {/* Headers are dark in both schemes. */}
      <StatusBar style="light" />
      {children}
    </ThemeContext>
  );
}

export function AppProviders({children}: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <StorageProvider>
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
      </StorageProvider>
    </GestureHandlerRootView>
  );
}
