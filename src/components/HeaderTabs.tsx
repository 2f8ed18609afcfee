import {RADIUS, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import type {OptionGroupProps} from './Chip';
import {playSelectionHaptic} from './haptics';
import {Row} from './Layout';
import {ThemedText} from './ThemedText';
import {Touchable} from './Touchable';

/** A segmented control for a ScreenHeader, which switches between the screen's views. */
export function HeaderTabs<Value>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label={label} align="stretch" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            hitSlop={{top: SPACING.xs, bottom: SPACING.xs}}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <ThemedText
              variant="label"
              color={isSelected ? 'onHeaderButton' : 'onHeader'}
              maxFontSizeMultiplier={1.3}
              isCentered>
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  track: {
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.headerTrack,
  },
  tab: {
    flex: 1,
    minHeight: 40,
    justifyContent: 'center',
    borderRadius: SPACING.md,
  },
  selectedTab: {backgroundColor: colors.headerButton},
}));
