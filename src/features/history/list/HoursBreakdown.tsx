import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card} from '@/components/Card';
import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import type {Tone} from '@/styles/themes';
import {RADIUS, SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import type {FastCategory} from '../data/totals';
import {useFastTotals} from '../data/useHistory';
import {formatHours} from '../format';

const CATEGORY_TONES: Record<FastCategory, Tone> = {
  water: 'sky',
  esther: 'rose',
  partial: 'amber',
  daniel: 'emerald',
  nonFood: 'primary',
};

/** Draws nothing until a fast has ended. */
export function HoursBreakdown() {
  const {t} = useTranslation(['history', 'fasting']);
  const {colors} = useTheme();
  const breakdown = useFastTotals().data?.breakdown;
  if (!breakdown?.length) {
    return null;
  }
  const segments = breakdown.map(({category, fastingMs}) => ({
    fastingMs,
    backgroundColor: colors[CATEGORY_TONES[category]],
    label:
      category === 'nonFood'
        ? t('breakdown.nonFood')
        : t(`fasting:types.${category}`),
  }));
  return (
    <Card style={styles.card}>
      <ThemedText role="heading" variant="bodyStrong">
        {t('breakdown.title')}
      </ThemedText>
      <Row align="stretch" style={styles.bar}>
        {segments.map(({label, fastingMs, backgroundColor}) => (
          <View key={label} style={{flexGrow: fastingMs, backgroundColor}} />
        ))}
      </Row>
      <Row isWrapping style={styles.legend}>
        {segments.map(({label, fastingMs, backgroundColor}) => (
          <Row key={label} accessible gap="xs" style={styles.legendItem}>
            <View style={[styles.swatch, {backgroundColor}]} />
            <ThemedText
              variant="caption"
              color="textSecondary"
              style={styles.legendLabel}>
              {t('breakdown.item', {label, hours: formatHours(fastingMs)})}
            </ThemedText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  bar: {height: 10, gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden'},
  legend: {columnGap: SPACING.lg, rowGap: SPACING.xs},
  legendItem: {minWidth: '45%', maxWidth: '100%'},
  legendLabel: {flexShrink: 1},
  swatch: {width: 8, height: 8, marginRight: 2, borderRadius: RADIUS.pill},
});
