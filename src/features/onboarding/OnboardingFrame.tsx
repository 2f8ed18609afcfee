import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {ScreenFrame} from '@/components/Screen';
import {HeaderGradient} from '@/components/ScreenHeader';
import {RADIUS} from '@/styles/tokens';

export function OnboardingFrame({
  actions,
  children,
}: PropsWithChildren<{actions: ReactNode}>) {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame footer={actions}>
      <HeaderGradient
        mountainHeight={130}
        style={[styles.hero, {paddingTop: insets.top}]}>
        {children}
      </HeaderGradient>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hero: {
    flex: 1,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
});
