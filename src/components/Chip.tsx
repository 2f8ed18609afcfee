import {ScrollView} from 'react-native';

import type {Tone} from '@/styles/themes';
import {
  MIN_TOUCH_TARGET,
  RADIUS,
  SCREEN_PADDING,
  SPACING,
} from '@/styles/tokens';
import {createThemedStyles, useTheme} from '@/styles/useTheme';

import {playSelectionHaptic} from './haptics';
import {Icon, type IconName} from './Icon';
import {Row} from './Layout';
import {ThemedText} from './ThemedText';
import {Touchable} from './Touchable';

const CHIP_HEIGHT = 38;
const CHIP_SLOP_Y = (MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2;

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A single choice among pills. They wrap, or with `isScrollable` run to the screen's edges. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: OptionGroupProps<Value> & {isScrollable?: boolean}) {
  const styles = useStyles();
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      isWrapping={!isScrollable}
      style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            hitSlop={{top: CHIP_SLOP_Y, bottom: CHIP_SLOP_Y, left: 3, right: 3}}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
            style={[styles.chip, isSelected && styles.selectedChip]}>
            <ThemedText
              variant="label"
              color={isSelected ? 'onPrimary' : 'textSecondary'}>
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </Row>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}>
      {chips}
    </ScrollView>
  );
}

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A small tinted label that is not a control. */
export function Badge({label, tone = 'primary', icon}: BadgeProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <Row
      gap="xs"
      style={[styles.badge, {backgroundColor: colors[`${tone}Tint`]}]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <ThemedText variant="footnote" color={tone} style={styles.badgeLabel}>
        {label}
      </ThemedText>
    </Row>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  group: {columnGap: 6, rowGap: SPACING.sm},
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: 44,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: {backgroundColor: colors.primary, borderColor: colors.primary},
  // A scroll view clips `hitSlop`, so it extends over that area too.
  scrollView: {
    flexGrow: 0,
    marginHorizontal: -SCREEN_PADDING,
    marginVertical: -CHIP_SLOP_Y,
  },
  scrollContent: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: CHIP_SLOP_Y,
  },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.tile,
  },
  badgeLabel: {flexShrink: 1},
}));
