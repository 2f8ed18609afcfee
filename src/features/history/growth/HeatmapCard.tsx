import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ChipGroup} from '@/components/Chip';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {formatLocalDate} from '@/lib/dates/format';
import {useToday} from '@/services/ClockProvider';
import {useTheme} from '@/styles/useTheme';

import {
  countActiveDays,
  countPractices,
  PRACTICES,
  type MonthActivity,
} from '../data/yearActivity';
import {InsightCard} from '../InsightCard';
import {PRACTICE_APPEARANCE} from './practiceAppearance';

const FILTERS = ['all', ...PRACTICES] as const;
const MAX_MONTH_LENGTH = 31;
const LEGEND_COUNTS = [1, 2, 3];

/** One row per month and one cell per date. A cell is stronger the more practices its date has. */
export function HeatmapCard({months}: {months: MonthActivity[]}) {
  const {t} = useTranslation('growth');
  const {colors} = useTheme();
  const today = useToday();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const practices = filter === 'all' ? PRACTICES : [filter];
  const tone = filter === 'all' ? 'primary' : PRACTICE_APPEARANCE[filter].tone;

  function getCellFill(practiceCount: number) {
    return practiceCount === 0
      ? {backgroundColor: colors.border, opacity: 0.7}
      : {
          backgroundColor: colors[tone],
          opacity: 0.22 + (0.78 * practiceCount) / practices.length,
        };
  }

  function renderMonth(month: MonthActivity) {
    return (
      <Row
        key={month.monthStart}
        accessible
        role="img"
        aria-label={t('heatmap.month', {
          month: formatLocalDate(month.monthStart, 'monthYear'),
          count: countActiveDays([month], practices),
        })}>
        <ThemedText
          variant="footnote"
          color="textTertiary"
          maxFontSizeMultiplier={1.15}
          style={styles.monthLabel}>
          {formatLocalDate(month.monthStart, 'monthShort')}
        </ThemedText>
        <Row isFlexible>
          {month.days
            .filter(day => day.date <= today)
            .map(day => (
              <View
                key={day.date}
                style={[
                  styles.cell,
                  styles.dayCell,
                  getCellFill(countPractices(day, practices)),
                ]}
              />
            ))}
        </Row>
      </Row>
    );
  }

  return (
    <InsightCard
      icon="grid"
      tone={tone}
      title={t('heatmap.title')}
      sentence={t(`heatmap.sentences.${filter}`, {
        count: countActiveDays(months, practices),
      })}>
      <ChipGroup
        label={t('heatmap.filterLabel')}
        options={FILTERS.map(value => ({
          value,
          label: t(`heatmap.filters.${value}`),
        }))}
        value={filter}
        onChange={setFilter}
      />
      <Column>{months.map(renderMonth)}</Column>
      {filter === 'all' && (
        <Row aria-hidden gap="md" isWrapping>
          {LEGEND_COUNTS.map(count => (
            <Row key={count} gap="xs">
              <View
                style={[styles.cell, styles.legendCell, getCellFill(count)]}
              />
              <ThemedText
                variant="footnote"
                color="textTertiary"
                maxFontSizeMultiplier={1.3}>
                {t('heatmap.legend', {count})}
              </ThemedText>
            </Row>
          ))}
        </Row>
      )}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  monthLabel: {width: 34},
  cell: {height: 13, borderRadius: 2.5},
  dayCell: {
    width: `${80 / MAX_MONTH_LENGTH}%`,
    marginLeft: `${20 / MAX_MONTH_LENGTH}%`,
  },
  legendCell: {width: 8},
});
