import {router, useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Button, IconButton} from '@/components/Button';
import {Column} from '@/components/Layout';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {Screen} from '@/components/Screen';
import {navigateBack, ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {useFormatTimestamp} from '@/services/ClockProvider';
import {useDatabaseQuery} from '@/services/storage';
import {SPACING} from '@/styles/tokens';

import type {JournalEntry} from '../data/entry';
import {deleteEntryRecords, findEntryRecords} from '../data/entryRepository';
import {useUndoableDelete} from '../data/useJournal';
import {EntryLoader} from '../EntryLoader';
import {useJournalLock} from '../lock/JournalLockProvider';
import {LockedScreen} from '../lock/LockedScreen';
import {getEditorHref} from '../navigation';
import {PromptQuote} from '../PromptQuote';
import {AnswerCard} from './AnswerCard';
import {AnswerSheet} from './AnswerSheet';
import {EntryLinks} from './EntryLinks';

export function EntryScreen() {
  const {entryId} = useLocalSearchParams<{entryId: string}>();
  const {isLocked} = useJournalLock();
  const [isAnswerSheetOpen, setIsAnswerSheetOpen] = useState(false);
  const query = useDatabaseQuery(['journalEntry', entryId], database =>
    findEntryRecords(database, entryId),
  );
  return (
    <EntryLoader query={query}>
      {({entry, draft}) =>
        entry ? (
          <>
            {isLocked ? (
              <LockedScreen />
            ) : (
              <EntryView
                entry={entry}
                hasDraft={draft !== null}
                onEditAnswer={() => setIsAnswerSheetOpen(true)}
              />
            )}
            {isAnswerSheetOpen && (
              <AnswerSheet
                entry={entry}
                onClose={() => setIsAnswerSheetOpen(false)}
              />
            )}
          </>
        ) : (
          <NotFoundScreen />
        )
      }
    </EntryLoader>
  );
}

interface EntryViewProps {
  entry: JournalEntry;
  hasDraft: boolean;
  onEditAnswer(): void;
}

function EntryView({entry, hasDraft, onEditAnswer}: EntryViewProps) {
  const {t} = useTranslation('journal');
  const formatTimestamp = useFormatTimestamp();
  const deleteEntry = useUndoableDelete(
    transaction => deleteEntryRecords(transaction, entry.id),
    t('entry.deleted'),
  );

  function openEditor() {
    router.push(getEditorHref(entry.id));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`types.${entry.type}`)}
          titleStyle="compact"
          hasBackButton
          actions={
            <>
              <IconButton
                label={t('entry.delete')}
                icon="trash-outline"
                variant="header"
                onPress={() => {
                  navigateBack();
                  deleteEntry();
                }}
              />
              <IconButton
                label={t('entry.edit')}
                icon="pencil"
                variant="header"
                onPress={openEditor}
              />
            </>
          }
        />
      }
      footer={
        entry.type === 'prayer' && (
          <Button
            label={t('answer.mark')}
            icon="checkmark-circle"
            onPress={onEditAnswer}
          />
        )
      }>
      {hasDraft && (
        <Banner
          icon="pencil"
          tone="sky"
          message={t('drafts.unsavedChanges')}
          action={{label: t('drafts.continue'), onPress: openEditor}}
        />
      )}
      <Column gap="md" style={{paddingVertical: SPACING.sm}}>
        <Column gap="xs">
          <ThemedText variant="caption" color="textTertiary">
            {formatTimestamp(entry.createdAt, 'monthDayYearTime')}
          </ThemedText>
          {entry.title !== '' && (
            <ThemedText role="heading" variant="title" selectable>
              {entry.title}
            </ThemedText>
          )}
        </Column>
        <PromptQuote promptId={entry.promptId} />
        {entry.body !== '' && (
          <ThemedText variant="scripture" selectable>
            {entry.body}
          </ThemedText>
        )}
      </Column>
      {entry.answeredAt !== null && (
        <AnswerCard
          entry={entry}
          answeredAt={entry.answeredAt}
          onEdit={onEditAnswer}
        />
      )}
      <EntryLinks entry={entry} />
    </Screen>
  );
}
