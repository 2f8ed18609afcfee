import {View} from 'react-native';

import type {ColorName} from '@/styles/themes';
import {RADIUS} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  height?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  height = 6,
  color = 'primary',
  trackColor = 'border',
}: ProgressBarProps) {
  const {colors} = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{
        height,
        borderRadius: RADIUS.pill,
        overflow: 'hidden',
        backgroundColor: colors[trackColor],
      }}>
      <View
        style={{
          width: `${percent}%`,
          height,
          borderRadius: RADIUS.pill,
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}
