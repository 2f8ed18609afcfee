import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Column} from '@/components/Layout';
import {HeaderGradient} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {SCREEN_PADDING, SPACING} from '@/styles/tokens';

/** The full-screen backdrop of the timer and of its end. */
export function QuietPrayerFrame({
  actions,
  children,
}: PropsWithChildren<{actions: ReactNode}>) {
  const {t} = useTranslation('worship');
  const insets = useSafeAreaInsets();
  return (
    <HeaderGradient
      mountainHeight={200}
      style={[
        styles.frame,
        {
          paddingTop: insets.top + SPACING.xxl,
          paddingBottom: insets.bottom + SPACING.md,
        },
      ]}>
      <ThemedText
        role="heading"
        variant="bodyStrong"
        color="onHeader"
        isCentered
        maxFontSizeMultiplier={1.15}>
        {t('quiet.title')}
      </ThemedText>
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>
        {children}
      </ScrollView>
      <Column gap="sm" style={styles.column}>
        {actions}
      </Column>
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, gap: SPACING.md},
  column: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.xxxl,
    paddingBottom: SPACING.xxxl,
  },
});
