import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import type {Tone} from '@/styles/themes';
import {MOTION_DURATION_MS, RADIUS, SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {playSelectionHaptic} from './haptics';
import {Icon, IconTile, type IconName} from './Icon';
import {Column} from './Layout';
import {ThemedText} from './ThemedText';
import {Touchable} from './Touchable';

const THUMB_TRAVEL = 20;

/** For text that continues a ListRow at the row's full width. */
export const ROW_BODY_STYLE = {
  marginTop: -SPACING.xs,
  padding: SPACING.lg,
  paddingTop: 0,
};

interface RowContentProps {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Drawn in place of the icon tile. */
  leading?: ReactNode;
}

function RowContent({
  title,
  eyebrow,
  subtitle,
  icon,
  tone,
  leading,
}: RowContentProps) {
  // Between an icon and a switch on a narrow phone, larger text would break inside a word.
  const maxFontSizeMultiplier = icon || leading ? 1.5 : 2;
  return (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Column isFlexible>
        {!!eyebrow && (
          <ThemedText
            variant="caption"
            color="textTertiary"
            maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {eyebrow}
          </ThemedText>
        )}
        <ThemedText
          variant="bodyStrong"
          maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {title}
        </ThemedText>
        {!!subtitle && (
          <ThemedText
            variant="caption"
            color="textTertiary"
            maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {subtitle}
          </ThemedText>
        )}
      </Column>
    </>
  );
}

function getRowLabel({eyebrow, title, subtitle}: RowContentProps): string {
  return [eyebrow, title, subtitle].filter(Boolean).join(', ');
}

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
}

export function ListRow({onPress, trailing, ...content}: ListRowProps) {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Touchable
      label={getRowLabel(content)}
      onPress={() => onPress()}
      style={styles.row}>
      <RowContent {...content} />
      {trailing ?? (
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. Its accessible name is `title`. */
export function SwitchRow({value, onChange, ...content}: SwitchRowProps) {
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.subtitle}
      aria-checked={value}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      style={styles.row}>
      <RowContent {...content} />
      <View
        style={[
          styles.track,
          {backgroundColor: value ? colors.primary : colors.switchTrack},
        ]}>
        <Animated.View
          style={[
            styles.thumb,
            {backgroundColor: value ? colors.onPrimary : colors.switchThumb},
            thumbStyle,
          ]}
        />
      </View>
    </Touchable>
  );
}

const CHOICE_ICONS = {
  radio: {checked: 'radio-button-on', unchecked: 'radio-button-off'},
  checkbox: {checked: 'checkmark-circle', unchecked: 'ellipse-outline'},
} as const;

interface ChoiceRowProps extends RowContentProps {
  role: keyof typeof CHOICE_ICONS;
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  ...content
}: ChoiceRowProps) {
  return (
    <Touchable
      role={role}
      label={getRowLabel(content)}
      aria-checked={isChecked}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.row}>
      <RowContent {...content} />
      <Icon
        name={CHOICE_ICONS[role][isChecked ? 'checked' : 'unchecked']}
        size={24}
        color={isChecked ? 'primary' : 'textTertiary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  track: {width: 50, padding: 3, borderRadius: RADIUS.pill},
  thumb: {width: 24, height: 24, borderRadius: RADIUS.pill},
});
