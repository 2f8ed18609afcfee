import {Text, type TextProps} from 'react-native';

import type {ColorName} from '@/styles/themes';
import {
  MAX_SCALED_FONT_SIZE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/styles/typography';
import {useTheme} from '@/styles/useTheme';

export interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, so that a changing number does not shift. */
  isTabular?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: ThemedTextProps) {
  const {colors} = useTheme();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        2,
        MAX_SCALED_FONT_SIZE / variantStyle.fontSize,
      )}
      {...textProps}
      style={[
        variantStyle,
        {color: colors[color]},
        isCentered && {textAlign: 'center'},
        isTabular && {fontVariant: ['tabular-nums']},
        style,
      ]}
    />
  );
}

/** A run inside a ThemedText. It inherits every style that it does not set. */
export function TextSpan(props: TextProps) {
  return <Text {...props} />;
}
