import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {useUndoToast} from '@/components/useUndoToast';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {useDatabaseMutation} from '@/services/storage';
import {useTheme} from '@/styles/useTheme';

import type {JournalEntry} from '../data/entry';
import {saveEntryAnswer} from '../data/entryRepository';

interface AnswerCardProps {
  entry: JournalEntry;
  answeredAt: number;
  onEdit(): void;
}

export function AnswerCard({entry, answeredAt, onEdit}: AnswerCardProps) {
  const {t} = useTranslation('journal');
  const {colors} = useTheme();
  const formatTimestamp = useFormatTimestamp();
  const showUndoToast = useUndoToast(saveEntryAnswer, {
    message: t('answer.unmarked'),
    failureMessage: t('restoreFailed'),
  });
  const removal = useDatabaseMutation(saveEntryAnswer, {
    onSuccess: () => showUndoToast(entry),
  });
  return (
    <Card
      style={{
        backgroundColor: colors.emeraldTint,
        borderColor: colors.emeraldTint,
      }}>
      <Row gap="sm">
        <Icon name="checkmark-circle" color="emerald" />
        <ThemedText variant="bodyStrong" color="emerald" style={{flex: 1}}>
          {t('answeredBadge', {
            date: formatTimestamp(answeredAt, 'monthDayYear'),
          })}
        </ThemedText>
      </Row>
      {entry.answerNote !== '' && (
        <ThemedText variant="prose" selectable>
          {entry.answerNote}
        </ThemedText>
      )}
      <Row gap="sm" isWrapping>
        <Button
          label={t('answer.edit')}
          variant="secondary"
          isCompact
          onPress={onEdit}
        />
        <Button
          label={t('answer.unmark')}
          variant="ghost"
          isCompact
          onPress={() => removal.mutate({...entry, answeredAt: null})}
        />
      </Row>
    </Card>
  );
}
