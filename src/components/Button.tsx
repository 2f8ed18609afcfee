import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type {ColorName} from '@/styles/themes';
import {MIN_TOUCH_TARGET, RADIUS, SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {Icon, type IconName} from './Icon';
import {ThemedText} from './ThemedText';
import {Touchable} from './Touchable';

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'tinted'
  | 'ghost'
  | 'destructive'
  | 'onHeader'
  | 'onHeaderSecondary';

const VARIANT_COLORS: Record<
  ButtonVariant,
  {content: ColorName; fill?: ColorName; border?: ColorName}
> = {
  primary: {content: 'onPrimary', fill: 'primary'},
  secondary: {content: 'text', fill: 'surface', border: 'border'},
  tinted: {content: 'primary', fill: 'primaryTint'},
  ghost: {content: 'textSecondary'},
  destructive: {content: 'rose', fill: 'roseTint'},
  onHeader: {content: 'onHeaderButton', fill: 'headerButton'},
  onHeaderSecondary: {content: 'onHeader', fill: 'headerControl'},
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A pill for use inside a card or row. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  accessibleLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  accessibleLabel = label,
  style,
}: ButtonProps) {
  const {colors} = useTheme();
  const {content, fill, border} = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={accessibleLabel}
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      hitSlop={isCompact ? SPACING.xs : 0}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && {backgroundColor: colors[fill]},
        border && {borderWidth: 1, borderColor: colors[border]},
        style,
      ]}>
      {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
      {icon && !isBusy && (
        <Icon name={icon} size={isCompact ? 16 : 19} color={content} />
      )}
      <ThemedText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  /** `header` is the translucent circle on a gradient; `plain` is the icon alone. */
  variant?: 'plain' | 'header';
  color?: ColorName;
  isDisabled?: boolean;
}

const ICON_BUTTON_SIZE = 40;

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  color = variant === 'header' ? 'onHeader' : 'textSecondary',
  isDisabled,
}: IconButtonProps) {
  const {colors} = useTheme();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      hitSlop={(MIN_TOUCH_TARGET - ICON_BUTTON_SIZE) / 2}
      style={[
        styles.iconButton,
        variant === 'header' && {backgroundColor: colors.headerControl},
      ]}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: {minHeight: 40, gap: 6, borderRadius: RADIUS.pill},
  label: {flexShrink: 1},
  iconButton: {
    width: ICON_BUTTON_SIZE,
    height: ICON_BUTTON_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
