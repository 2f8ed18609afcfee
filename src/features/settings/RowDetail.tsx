import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '@/styles/tokens';

const ICON_TILE_SIZE = 40;

/** A control below a ListRow or SwitchRow, aligned with the row's title. */
export function RowDetail({children}: PropsWithChildren) {
  return <View style={styles.detail}>{children}</View>;
}

const styles = StyleSheet.create({
  detail: {
    paddingLeft: SPACING.lg + ICON_TILE_SIZE + SPACING.md,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
