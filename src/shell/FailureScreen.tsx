import {router, type ErrorBoundaryProps} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@/components/Button';
import {EmptyContent} from '@/components/EmptyContent';
import {Screen} from '@/components/Screen';
import {THEMES} from '@/styles/themes';
import {ThemeContext} from '@/styles/useTheme';

interface FailureScreenProps extends PropsWithChildren {
  title: string;
  message: string;
  onRetry(): void;
}

/** Renders without storage or the app's providers, since those may be what failed. */
export function FailureScreen({
  title,
  message,
  onRetry,
  children,
}: FailureScreenProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar style="auto" />
      <Screen header={<View style={{height: insets.top}} />}>
        <EmptyContent
          icon="alert-circle"
          tone="rose"
          title={title}
          message={message}
          action={{label: t('tryAgain'), onPress: onRetry}}>
          {children}
        </EmptyContent>
      </Screen>
    </ThemeContext>
  );
}

export function CrashScreen({retry}: ErrorBoundaryProps) {
  const {t} = useTranslation();
  return (
    <FailureScreen
      title={t('crash.title')}
      message={t('crash.message')}
      onRetry={retry}>
      <Button
        label={t('goHome')}
        variant="secondary"
        onPress={() => {
          router.replace('/');
          void retry();
        }}
      />
    </FailureScreen>
  );
}
