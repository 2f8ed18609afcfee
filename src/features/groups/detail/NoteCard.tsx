import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {LabeledCard} from '@/features/fasting/LabeledCard';
import {useFormatTimestamp} from '@/services/ClockProvider';
import type {Group} from '@contracts/groups';

interface NoteCardProps {
  note: NonNullable<Group['note']>;
  authorName?: string;
  onEdit?(): void;
}

export function NoteCard({note, authorName, onEdit}: NoteCardProps) {
  const {t} = useTranslation('groups');
  const formatTimestamp = useFormatTimestamp();
  const byline = [authorName, formatTimestamp(note.postedAt, 'monthDay')];
  return (
    <LabeledCard label={t('detail.note')} tone="amber">
      <ThemedText variant="prose">{note.text}</ThemedText>
      <Row gap="sm" justify="space-between" isWrapping>
        <ThemedText variant="caption" color="textTertiary">
          {byline.filter(Boolean).join(' · ')}
        </ThemedText>
        {onEdit && (
          <Button
            label={t('detail.editNote')}
            variant="tinted"
            isCompact
            onPress={onEdit}
          />
        )}
      </Row>
    </LabeledCard>
  );
}
