import {useWindowDimensions, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {RADIUS, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

const MIN_WIDTH_FOR_TEN_COLUMNS = 640;

interface GridCell {
  number: number;
  label: string;
  isRead?: boolean;
  isCurrent?: boolean;
}

interface NumberGridProps {
  cells: GridCell[];
  onPress(number: number): void;
}

export function NumberGrid({cells, onPress}: NumberGridProps) {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  // Just under a tenth or a fifth, so that a rounding error cannot wrap the last cell.
  const cellWidth = width >= MIN_WIDTH_FOR_TEN_COLUMNS ? '9.99%' : '19.99%';
  return (
    <Row isWrapping style={styles.grid}>
      {cells.map(({number, label, isRead, isCurrent}) => (
        <View key={number} style={[styles.cell, {width: cellWidth}]}>
          <Touchable
            label={label}
            onPress={() => onPress(number)}
            style={[
              styles.tile,
              isRead && styles.readTile,
              isCurrent && styles.currentTile,
            ]}>
            <ThemedText
              variant="bodyStrong"
              color={isRead ? 'emerald' : 'text'}
              maxFontSizeMultiplier={1.3}>
              {number}
            </ThemedText>
            {isRead && (
              <View style={styles.checkmark}>
                <Icon name="checkmark" size={12} color="emerald" />
              </View>
            )}
          </Touchable>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  grid: {margin: -SPACING.xs},
  cell: {padding: SPACING.xs},
  tile: {
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  readTile: {
    borderColor: colors.emeraldTint,
    backgroundColor: colors.emeraldTint,
  },
  currentTile: {borderWidth: 2, borderColor: colors.primary},
  checkmark: {position: 'absolute', top: 4, right: 6},
}));
