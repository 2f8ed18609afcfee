import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {ColorName} from '@/styles/themes';
import {useTheme} from '@/styles/useTheme';

const MAX_SEGMENT_COUNT = 7;
const DAYS_PER_WEEK = 7;

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  fraction: number;
  /** Up to 7 draws a segment per day. More draws a continuous ring with a tick per week. */
  dayCount?: number;
  size: number;
  /** The text equivalent of the ring and its children. It should not change every second. */
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

/** A turn is a position on the ring, from 0 to 1 clockwise from the top. */
function getPoint(center: number, radius: number, turn: number): string {
  const angle = turn * 2 * Math.PI;
  return `${center + radius * Math.sin(angle)} ${center - radius * Math.cos(angle)}`;
}

// Two half arcs, because one SVG arc cannot draw a full circle.
function getArcPath(
  center: number,
  radius: number,
  startTurn: number,
  endTurn: number,
): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const [start, middle, end] = [
    startTurn,
    (startTurn + endTurn) / 2,
    endTurn,
  ].map(turn => getPoint(center, radius, turn));
  return `M${start}${arc} ${middle}${arc} ${end}`;
}

export function ProgressRing({
  fraction,
  dayCount = 1,
  size,
  label,
  color = 'ringProgress',
  trackColor = 'headerControl',
  children,
}: ProgressRingProps) {
  const {colors} = useTheme();
  const strokeWidth = Math.round(4 + size / 24);
  const center = size / 2;
  const radius = center - strokeWidth / 2;

  const segmentCount = dayCount <= MAX_SEGMENT_COUNT ? dayCount : 1;
  // The inset leaves room for the round caps and a gap between them.
  const insetTurn =
    segmentCount > 1 ? (strokeWidth * 0.75) / (2 * Math.PI * radius) : 0;
  const segmentTurns = 1 / segmentCount - 2 * insetTurn;

  function getSegmentsPath(filledSegmentCount: number): string {
    return Array.from({length: Math.ceil(filledSegmentCount)}, (_, index) => {
      const startTurn = index / segmentCount + insetTurn;
      const endTurn =
        startTurn + segmentTurns * Math.min(1, filledSegmentCount - index);
      return getArcPath(center, radius, startTurn, endTurn);
    }).join('');
  }

  const tickCount =
    dayCount > MAX_SEGMENT_COUNT ? Math.ceil(dayCount / DAYS_PER_WEEK) : 0;
  const ticksPath = Array.from({length: tickCount}, (_, weekIndex) => {
    const turn = (weekIndex * DAYS_PER_WEEK) / dayCount;
    const outerRadius = radius - strokeWidth;
    return `M${getPoint(center, outerRadius, turn)}L${getPoint(center, outerRadius - 3, turn)}`;
  }).join('');

  const arcProps = {fill: 'none', strokeLinecap: 'round', strokeWidth} as const;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, {width: size, height: size}]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Path
          {...arcProps}
          d={getSegmentsPath(segmentCount)}
          stroke={colors[trackColor]}
        />
        <Path
          {...arcProps}
          d={getSegmentsPath(Math.max(0, Math.min(1, fraction)) * segmentCount)}
          stroke={colors[color]}
        />
        <Path
          {...arcProps}
          d={ticksPath}
          strokeWidth={2}
          stroke={colors[color]}
          opacity={0.6}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});
