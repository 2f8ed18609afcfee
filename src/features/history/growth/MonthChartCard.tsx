import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {formatLocalDate} from '@/lib/dates/format';
import {SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {
  sumPractice,
  type MonthActivity,
  type Practice,
} from '../data/yearActivity';
import {InsightCard} from '../InsightCard';
import {PRACTICE_APPEARANCE} from './practiceAppearance';

const MIN_ACTIVE_MONTH_COUNT = 2;
const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;

interface MonthChartCardProps {
  months: MonthActivity[];
  practice: Practice;
}

/** Draws nothing until MIN_ACTIVE_MONTH_COUNT months have the practice. */
export function MonthChartCard({months, practice}: MonthChartCardProps) {
  const {t} = useTranslation('growth');
  const {colors} = useTheme();
  const bars = months.map(month => ({
    monthStart: month.monthStart,
    count: sumPractice(month, practice),
  }));
  const counts = bars.map(bar => bar.count).filter(count => count > 0);
  if (counts.length < MIN_ACTIVE_MONTH_COUNT) {
    return null;
  }
  const maxCount = Math.max(...counts);
  const {icon, tone} = PRACTICE_APPEARANCE[practice];
  return (
    <InsightCard
      icon={icon}
      tone={tone}
      title={t(`months.${practice}.title`)}
      sentence={t(`months.${practice}.sentence`, {
        total: counts.reduce((sum, count) => sum + count),
        monthCount: counts.length,
      })}>
      <Row
        accessible
        role="img"
        aria-label={bars
          .map(({monthStart, count}) =>
            t('months.bar', {
              month: formatLocalDate(monthStart, 'month'),
              value: count,
            }),
          )
          .join(' ')}
        align="flex-end">
        {bars.map(({monthStart, count}) => (
          <Column key={monthStart} gap="xs" align="center" isFlexible>
            {count > 0 && (
              <ThemedText
                variant="footnote"
                color="textSecondary"
                maxFontSizeMultiplier={1}
                style={styles.value}>
                {count}
              </ThemedText>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: (count / maxCount) * MAX_BAR_HEIGHT,
                  backgroundColor: count > 0 ? colors[tone] : colors.border,
                },
              ]}
            />
            <ThemedText
              variant="footnote"
              color="textTertiary"
              maxFontSizeMultiplier={1.3}>
              {formatLocalDate(monthStart, 'month').charAt(0)}
            </ThemedText>
          </Column>
        ))}
      </Row>
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  bar: {width: '62%', maxWidth: 28, minHeight: MIN_BAR_HEIGHT, borderRadius: 5},
  // The negative margin lets three digits overflow a narrow column instead of wrapping.
  value: {fontSize: 11, marginHorizontal: -SPACING.sm},
});
