import {useEffect, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {RADIUS, SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {Card} from './Card';
import {Column, Row} from './Layout';

const PULSE_DURATION_MS = 800;

/** Pulses the SkeletonBlocks inside it, and reads as "Loading". */
export function Skeleton({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[{gap: SPACING.md}, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
}: SkeletonBlockProps) {
  const {colors} = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: RADIUS.tile,
        backgroundColor: colors.border,
      }}
    />
  );
}

/** The loading state of a list of cards. */
export function CardSkeleton({cardCount = 4}: {cardCount?: number}) {
  return (
    <Skeleton>
      {Array.from({length: cardCount}, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={40} height={40} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="55%" />
              <SkeletonBlock width="85%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
