import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card} from '@/components/Card';
import {Row} from '@/components/Layout';
import {openPassage} from '@/components/openPassage';
import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {formatReference} from '@/lib/scripture/passage';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {RADIUS, SPACING} from '@/styles/tokens';
import {useTheme} from '@/styles/useTheme';

import {PassageText} from '../PassageText';

interface MarkCardProps {
  /** An OSIS string. */
  reference: string;
  createdAt: number;
  /** Drawn before the reference. */
  symbol: ReactNode;
  /** An IconButton for the top right corner. */
  action: ReactNode;
  note?: string;
}

export function MarkCard({
  reference,
  createdAt,
  symbol,
  action,
  note,
}: MarkCardProps) {
  const {t} = useTranslation('bible');
  const {colors} = useTheme();
  const formatTimestamp = useFormatTimestamp();
  return (
    <Card>
      <Touchable
        label={t('marks.open', {reference: formatReference(reference)})}
        onPress={() => openPassage(reference)}
        style={styles.passage}>
        <Row gap="sm" style={styles.titleRow}>
          {symbol}
          <ThemedText
            variant="bodyStrong"
            maxFontSizeMultiplier={1.4}
            style={styles.title}>
            {formatReference(reference)}
          </ThemedText>
        </Row>
        <PassageText
          reference={reference}
          variant="prose"
          color="textSecondary"
          numberOfLines={4}
          isCitationHidden
        />
      </Touchable>
      {!!note && (
        <View style={[styles.note, {backgroundColor: colors.primaryTint}]}>
          <ThemedText variant="bodySmall" numberOfLines={6}>
            {note}
          </ThemedText>
        </View>
      )}
      <ThemedText variant="caption" color="textTertiary">
        {formatTimestamp(createdAt, 'monthDayYear')}
      </ThemedText>
      <View style={styles.action}>{action}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  passage: {gap: SPACING.sm},
  titleRow: {paddingRight: SPACING.xxxl},
  title: {flex: 1},
  note: {padding: SPACING.md, borderRadius: RADIUS.tile},
  action: {position: 'absolute', top: 7, right: 7},
});
