import type {ReactNode} from 'react';

import type {ColorName, Tone} from '@/styles/themes';

import {IconTile, type IconName} from './Icon';
import {Column, Row} from './Layout';
import {ThemedText} from './ThemedText';

/** Between the icon and `trailing` on a narrow phone, larger text would break inside a word. */
const MAX_FONT_SCALE = 1.5;

interface CardHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  trailing?: ReactNode;
}

/** The first row of a Card: an icon tile beside a title. */
export function CardHeading({
  icon,
  tone,
  title,
  subtitle,
  subtitleColor = 'textTertiary',
  trailing,
}: CardHeadingProps) {
  return (
    <Row gap="md">
      <IconTile name={icon} tone={tone} />
      <Column isFlexible>
        <ThemedText
          role="heading"
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </ThemedText>
        {!!subtitle && (
          <ThemedText
            variant="caption"
            color={subtitleColor}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </ThemedText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}
