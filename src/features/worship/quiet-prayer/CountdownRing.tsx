import {useTranslation} from 'react-i18next';

import {Column} from '@/components/Layout';
import {ProgressRing} from '@/components/ProgressRing';
import {ThemedText} from '@/components/ThemedText';
import {MINUTE_MS} from '@contracts/time';

import {formatPlaybackTime} from '../tracks';

interface CountdownRingProps {
  durationMs: number;
  remainingMs: number;
  caption: string;
  size: number;
}

export function CountdownRing({
  durationMs,
  remainingMs,
  caption,
  size,
}: CountdownRingProps) {
  const {t} = useTranslation('worship');
  return (
    <Column align="center">
      <ProgressRing
        fraction={1 - remainingMs / durationMs}
        size={size}
        label={`${t('minutes', {count: Math.ceil(remainingMs / MINUTE_MS)})}, ${caption}`}>
        <ThemedText variant="display" color="onHeader" isTabular>
          {formatPlaybackTime(Math.ceil(remainingMs / 1000))}
        </ThemedText>
        <ThemedText
          variant="label"
          color="onHeaderSecondary"
          maxFontSizeMultiplier={1.3}>
          {caption}
        </ThemedText>
      </ProgressRing>
    </Column>
  );
}
