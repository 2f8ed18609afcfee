import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PressableCard} from '@/components/Card';
import {Badge} from '@/components/Chip';
import {Icon, type IconName} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {PLAN_APPEARANCE} from '@/features/fasting/appearance';
import {formatReference} from '@/lib/scripture/passage';
import type {Tone} from '@/styles/themes';

import {TYPE_APPEARANCE} from '../appearance';
import type {JournalDraft, JournalEntry} from '../data/entry';
import {useLinkedFast} from '../data/useJournal';
import {getEditorHref, getEntryHref} from '../navigation';
import {useEntryLabels} from '../useEntryLabels';
import {getExcerpt} from './excerpt';

interface PreviewCardProps {
  badge: {label: string; icon: IconName; tone: Tone};
  date: string;
  title: string;
  excerpt: string;
  details?: string;
  detailsIcon?: IconName;
  onPress(): void;
}

function PreviewCard({
  badge,
  date,
  title,
  excerpt,
  details,
  detailsIcon = 'book-outline',
  onPress,
}: PreviewCardProps) {
  return (
    <PressableCard
      label={[title || excerpt, badge.label, date, details]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={title ? excerpt : undefined}
      onPress={onPress}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Badge {...badge} />
        <ThemedText variant="caption" color="textTertiary">
          {date}
        </ThemedText>
      </Row>
      <Column gap="xs">
        {title !== '' && (
          <ThemedText variant="bodyStrong" numberOfLines={2}>
            {title}
          </ThemedText>
        )}
        {excerpt !== '' && (
          <ThemedText
            variant="prose"
            color={title ? 'textSecondary' : 'text'}
            numberOfLines={title ? 2 : 3}
            style={styles.excerpt}>
            {excerpt}
          </ThemedText>
        )}
      </Column>
      {!!details && (
        <Row gap="sm">
          <Icon name={detailsIcon} size={14} color="textTertiary" />
          <ThemedText
            variant="caption"
            color="textTertiary"
            numberOfLines={1}
            style={styles.details}>
            {details}
          </ThemedText>
        </Row>
      )}
    </PressableCard>
  );
}

interface EntryCardProps {
  entry: JournalEntry;
  /** Moves the excerpt to the first match. */
  searchText?: string;
}

/** Shows journal text, so render it only inside a JournalLockGate or while unlocked. */
export function EntryCard({entry, searchText}: EntryCardProps) {
  const {t} = useTranslation('journal');
  const {formatDate, formatRelativeDate, formatFastDay} = useEntryLabels();
  const fast = useLinkedFast(entry.fastId);
  const typeLabel =
    entry.answeredAt === null
      ? t(`types.${entry.type}`)
      : t('answeredBadge', {date: formatDate(entry.answeredAt)});
  const details = [
    fast && formatFastDay(fast, entry.createdAt),
    ...entry.verseRefs.map(formatReference),
  ];
  return (
    <PreviewCard
      badge={{...TYPE_APPEARANCE[entry.type], label: typeLabel}}
      date={formatRelativeDate(entry.createdAt)}
      title={entry.title}
      excerpt={getExcerpt(entry.body, searchText)}
      details={details.filter(Boolean).join(' · ')}
      detailsIcon={fast ? PLAN_APPEARANCE[fast.planId].icon : undefined}
      onPress={() => router.push(getEntryHref(entry.id))}
    />
  );
}

export function DraftCard({draft}: {draft: JournalDraft}) {
  const {t} = useTranslation('journal');
  const {formatRelativeDate} = useEntryLabels();
  return (
    <PreviewCard
      badge={{label: t('drafts.label'), icon: 'pencil', tone: 'sky'}}
      date={formatRelativeDate(draft.updatedAt)}
      title={getExcerpt(draft.title)}
      excerpt={getExcerpt(draft.body)}
      onPress={() => router.push(getEditorHref(draft.id))}
    />
  );
}

const styles = StyleSheet.create({
  excerpt: {fontSize: 15, lineHeight: 22},
  details: {flex: 1},
});
