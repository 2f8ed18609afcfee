import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RowGroup} from '@/components/Card';
import {Column, Row} from '@/components/Layout';
import {ListRow, ROW_BODY_STYLE} from '@/components/ListRow';
import {openPassage} from '@/components/openPassage';
import {ThemedText} from '@/components/ThemedText';
import {Touchable} from '@/components/Touchable';
import {getPlan} from '@/content/plans/catalog';
import {PassageText} from '@/features/bible/PassageText';
import {CheckInRow} from '@/features/fasting/check-in/CheckInRow';
import {getPlanDay} from '@/features/fasting/planRules';
import type {Fast} from '@/features/fasting/types';
import {EntryCard} from '@/features/journal/list/EntryCard';
import {JournalLockGate} from '@/features/journal/lock/JournalLockGate';
import {formatReference} from '@/lib/scripture/passage';
import {RADIUS, SPACING} from '@/styles/tokens';
import {createThemedStyles} from '@/styles/useTheme';

import type {TimelineDay} from './timeline';

export function TimelineDayItem({
  fast,
  day,
  readings,
  checkIns,
  entries,
  highlights,
}: TimelineDay & {fast: Fast}) {
  const {t} = useTranslation('history');
  const styles = useStyles();
  const hasRows = readings.length + checkIns.length + highlights.length > 0;
  return (
    <Row gap="md" align="stretch">
      <Column align="center" gap="sm" style={styles.rail}>
        <View style={styles.marker} />
        <View style={styles.line} />
      </Column>
      <Column gap="sm" isFlexible style={styles.content}>
        <ThemedText role="heading" variant="bodyStrong">
          {t('story.dayTitle', {
            day,
            title: getPlanDay(getPlan(fast.planId), day).title,
          })}
        </ThemedText>
        {hasRows && (
          <RowGroup>
            {readings.map(reference => (
              <ListRow
                key={reference}
                icon="book-outline"
                tone="sky"
                eyebrow={t('story.read')}
                title={formatReference(reference)}
                onPress={() => openPassage(reference)}
              />
            ))}
            {checkIns.map(checkIn => (
              <CheckInRow key={checkIn.id} fast={fast} checkIn={checkIn} />
            ))}
            {highlights.map(reference => (
              <HighlightRow key={reference} reference={reference} />
            ))}
          </RowGroup>
        )}
        {entries.length > 0 && (
          <JournalLockGate>
            {entries.map(entry => (
              <EntryCard key={entry.id} entry={entry} />
            ))}
          </JournalLockGate>
        )}
      </Column>
    </Row>
  );
}

function HighlightRow({reference}: {reference: string}) {
  const {t} = useTranslation('history');
  const title = formatReference(reference);
  return (
    <Touchable
      label={`${t('story.highlighted')}, ${title}`}
      onPress={() => openPassage(reference)}>
      <ListRow
        icon="color-wand-outline"
        tone="amber"
        eyebrow={t('story.highlighted')}
        title={title}
      />
      <View style={ROW_BODY_STYLE}>
        <PassageText
          reference={reference}
          variant="prose"
          color="textSecondary"
          numberOfLines={3}
          isCitationHidden
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  rail: {paddingTop: 5},
  marker: {
    width: 12,
    height: 12,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: colors.primary,
  },
  line: {flex: 1, width: 2, backgroundColor: colors.border},
  content: {paddingBottom: SPACING.xs},
}));
