import type {PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import type {Tone} from '@/styles/themes';
import {SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import type {Action} from './Banner';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Column} from './Layout';
import {ThemedText} from './ThemedText';

/** In points at font scale 1. In a shorter window, the illustration would push the action out of view. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 480;

interface EmptyContentProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: Action;
}

/** An illustrated empty, error or offline state. `children` go below the action. */
export function EmptyContent({
  icon,
  tone = 'primary',
  title,
  message,
  action,
  children,
}: EmptyContentProps) {
  const {height, fontScale} = useWindowDimensions();
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      {height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && (
        <Illustration icon={icon} tone={tone} />
      )}
      <Column gap="sm">
        <ThemedText role="heading" variant="heading" isCentered>
          {title}
        </ThemedText>
        <ThemedText color="textSecondary" isCentered>
          {message}
        </ThemedText>
      </Column>
      <Column gap="sm">
        {action && <Button label={action.label} onPress={action.onPress} />}
        {children}
      </Column>
    </Column>
  );
}

/** The icon rises like a sun behind two ridges. */
function Illustration({icon, tone}: {icon: IconName; tone: Tone}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={148}
        height={148}
        viewBox="0 0 148 148"
        style={StyleSheet.absoluteFill}>
        <Circle cx={74} cy={74} r={74} fill={colors[`${tone}Tint`]} />
        <Circle cx={74} cy={60} r={42} fill={colors[tone]} opacity={0.08} />
        <Circle cx={74} cy={60} r={32} fill={colors.surface} />
        <Path
          d="M0 112 34 90 62 110 104 92 148 116V148H0Z"
          fill={colors[tone]}
          opacity={0.18}
        />
        <Path
          d="M0 130 52 114 88 128 122 116 148 124V148H0Z"
          fill={colors[tone]}
          opacity={0.3}
        />
      </Svg>
      <Icon name={icon} size={32} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    paddingVertical: SPACING.xxl,
  },
  illustration: {
    width: 148,
    height: 148,
    alignSelf: 'center',
    alignItems: 'center',
    paddingTop: 43,
    borderRadius: 74,
    overflow: 'hidden',
  },
});
