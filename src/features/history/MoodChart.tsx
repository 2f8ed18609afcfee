import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextStyle} from 'react-native';
import Svg, {Circle, Line, Polygon, Polyline} from 'react-native-svg';

import {ThemedText} from '@/components/ThemedText';
import {useTheme} from '@/styles/useTheme';

import {formatMood, type DayMood} from './mood';

const PLOT_HEIGHT = 112;
const PLOT_INSET = {top: 8, bottom: 8, left: 40, right: 22};
const GRID_MOODS = [1, 3, 5];
const MAX_LABEL_COUNT = 4;
const LABEL_WIDTH = 60;
const LABEL_HEIGHT = 22;
/** With more points, their markers would touch. */
const MAX_MARKER_COUNT = 21;

function getY(mood: number): number {
  const height = PLOT_HEIGHT - PLOT_INSET.top - PLOT_INSET.bottom;
  return PLOT_INSET.top + ((5 - mood) / 4) * height;
}

/** `dayMoods` must hold at least two days, in order. */
export function MoodChart({dayMoods}: {dayMoods: DayMood[]}) {
  const {t} = useTranslation(['history', 'fasting']);
  const {colors} = useTheme();
  const [width, setWidth] = useState(0);

  const days = dayMoods.map(({day}) => day);
  const firstDay = Math.min(...days);
  const daySpan = Math.max(...days) - firstDay;
  const plotWidth = width - PLOT_INSET.left - PLOT_INSET.right;
  function getX(day: number): number {
    return PLOT_INSET.left + ((day - firstDay) / daySpan) * plotWidth;
  }

  const labelStep = Math.ceil((daySpan + 1) / MAX_LABEL_COUNT);
  const labelDays = Array.from(
    {length: Math.floor(daySpan / labelStep) + 1},
    (_, index) => firstDay + index * labelStep,
  );
  const points = dayMoods
    .map(({day, mood}) => `${getX(day)},${getY(mood)}`)
    .join(' ');
  const baseline = `${getX(firstDay + daySpan)},${getY(1)} ${getX(firstDay)},${getY(1)}`;

  return (
    <View
      accessible
      role="img"
      aria-label={dayMoods
        .map(({day, mood}) => t('mood.point', {day, mood: formatMood(mood)}))
        .join(' ')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}>
      {width > 0 && (
        <>
          <Svg width={width} height={PLOT_HEIGHT}>
            {GRID_MOODS.map(mood => (
              <Line
                key={mood}
                x1={PLOT_INSET.left / 2}
                x2={width}
                y1={getY(mood)}
                y2={getY(mood)}
                stroke={colors.border}
              />
            ))}
            <Polygon
              points={`${points} ${baseline}`}
              fill={colors.primary}
              fillOpacity={0.12}
            />
            <Polyline
              points={points}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            {dayMoods.length <= MAX_MARKER_COUNT &&
              dayMoods.map(({day, mood}) => (
                <Circle
                  key={day}
                  cx={getX(day)}
                  cy={getY(mood)}
                  r={3.5}
                  fill={colors.surface}
                  stroke={colors.primary}
                  strokeWidth={2}
                />
              ))}
          </Svg>
          {GRID_MOODS.map(mood => (
            <AxisLabel
              key={mood}
              text={String(mood)}
              position={{left: 0, top: getY(mood) - 8}}
            />
          ))}
          {labelDays.map(day => (
            <AxisLabel
              key={day}
              text={t('fasting:day', {day})}
              position={{
                ...styles.dayLabel,
                left: getX(day) - LABEL_WIDTH / 2,
              }}
            />
          ))}
        </>
      )}
    </View>
  );
}

function AxisLabel({text, position}: {text: string; position: TextStyle}) {
  return (
    <ThemedText
      variant="footnote"
      color="textTertiary"
      maxFontSizeMultiplier={1.15}
      style={[styles.label, position]}>
      {text}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  chart: {height: PLOT_HEIGHT + LABEL_HEIGHT},
  label: {position: 'absolute'},
  dayLabel: {bottom: 0, width: LABEL_WIDTH, textAlign: 'center'},
});
