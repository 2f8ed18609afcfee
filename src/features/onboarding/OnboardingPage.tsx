import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {ThemedText} from '@/components/ThemedText';
import {SPACING} from '@/styles/tokens';

import {MarkArt, OrbitArt, RingArt} from './OnboardingArt';

/** On a short screen or with large text, the picture would push the text out of view. */
const MIN_HEIGHT_FOR_ART = 650;

const PAGE_ART = {
  fast: <RingArt />,
  pray: (
    <OrbitArt
      icon="book"
      satellites={[
        {icon: 'create', tone: 'amber'},
        {icon: 'headset', tone: 'rose'},
        {icon: 'lock-closed', tone: 'emerald'},
      ]}
    />
  ),
  together: (
    <OrbitArt
      icon="earth"
      satellites={[
        {icon: 'person', tone: 'amber'},
        {icon: 'heart', tone: 'rose'},
        {icon: 'people', tone: 'emerald'},
        {icon: 'person', tone: 'sky'},
        {icon: 'people', tone: 'primary'},
      ]}
    />
  ),
  reminders: (
    <OrbitArt
      icon="notifications"
      satellites={[
        {icon: 'sunny', tone: 'amber'},
        {icon: 'heart', tone: 'rose'},
        {icon: 'flag', tone: 'emerald'},
      ]}
    />
  ),
  welcome: <MarkArt />,
} satisfies Record<string, ReactNode>;

export function OnboardingPage({name}: {name: keyof typeof PAGE_ART}) {
  const {t} = useTranslation('onboarding');
  const {height, fontScale} = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {height / fontScale >= MIN_HEIGHT_FOR_ART && (
        <View aria-hidden style={styles.art}>
          {PAGE_ART[name]}
        </View>
      )}
      <ThemedText role="heading" variant="title" color="onHeader" isCentered>
        {t(`${name}.title`)}
      </ThemedText>
      <ThemedText
        color="onHeaderSecondary"
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.message}>
        {t(`${name}.message`)}
      </ThemedText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
  art: {marginBottom: SPACING.xxxl},
  message: {maxWidth: 320},
});
