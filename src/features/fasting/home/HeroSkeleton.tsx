import {View} from 'react-native';

import {Column, Row} from '@/components/Layout';
import {Skeleton} from '@/components/Skeleton';
import {RADIUS, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import {RING_SIZES} from '../timer/FastRing';

export function HeroSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      <Row gap="xl">
        <View style={styles.ring} />
        <Column gap="sm" isFlexible>
          <View style={[styles.block, {width: '55%', height: 14}]} />
          <View style={[styles.block, {width: '80%', height: 26}]} />
          <View style={[styles.block, {height: 52, marginTop: SPACING.md}]} />
        </Column>
      </Row>
    </Skeleton>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  ring: {
    width: RING_SIZES.compact,
    height: RING_SIZES.compact,
    borderWidth: 11,
    borderRadius: RADIUS.pill,
    borderColor: colors.headerControl,
  },
  block: {borderRadius: RADIUS.button, backgroundColor: colors.headerControl},
}));
