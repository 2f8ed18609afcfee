import {router} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card, RowGroup} from '@/components/Card';
import {ChipGroup} from '@/components/Chip';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {Sheet} from '@/components/Sheet';
import {CardSkeleton} from '@/components/Skeleton';
import {ThemedText} from '@/components/ThemedText';
import type {ChapterReference, VerseReference} from '@/lib/scripture/books';
import {useMediaDatabaseQuery} from '@/services/downloads/useDownloads';

import {loadVerse} from '../text/passageText';
import {listVerseTopics} from '../text/topics';
import {formatVerses} from '../text/verseRanges';
import {BibleContent} from '../translations/BibleContent';
import type {Translation} from '../translations/translation';
import {
  TOPICS_ID,
  useBibleTranslations,
  useChosenTranslation,
} from '../translations/useTranslations';

interface VerseProps {
  reference: VerseReference;
}

function useVerse(translationId: string, reference: VerseReference) {
  return useMediaDatabaseQuery(translationId, ['verse', reference], database =>
    loadVerse(database, reference),
  );
}

function Footnotes({reference}: VerseProps) {
  const {t} = useTranslation('bible');
  const {data} = useVerse(useChosenTranslation().translationId, reference);
  const footnotes = data?.status === 'ready' ? data.value?.footnotes : null;
  if (!footnotes?.length) {
    return null;
  }
  return (
    <Section title={t('study.footnotes')}>
      <Card>
        {footnotes.map((footnote, index) => (
          <ThemedText key={index} variant="bodySmall">
            {footnote}
          </ThemedText>
        ))}
      </Card>
    </Section>
  );
}

function TranslatedVerse({
  translation,
  reference,
}: VerseProps & {translation: Translation}) {
  const {t} = useTranslation('bible');
  const query = useVerse(translation.id, reference);
  return (
    <BibleContent
      itemId={translation.id}
      query={query}
      skeleton={<CardSkeleton cardCount={1} />}>
      {verse => (
        <Card>
          <ThemedText variant="footnote" color="primary">
            {translation.title}
          </ThemedText>
          {verse?.text ? (
            <ThemedText
              variant="prose"
              accessibilityLanguage={translation.language}>
              {verse.text}
            </ThemedText>
          ) : (
            <ThemedText variant="bodySmall" color="textSecondary">
              {t('reader.omitted')}
            </ThemedText>
          )}
        </Card>
      )}
    </BibleContent>
  );
}

function Translations({reference}: VerseProps) {
  const {t} = useTranslation('bible');
  const translations = useBibleTranslations();
  const installedTranslations = translations.filter(item => item.isInstalled);
  return (
    <Section title={t('study.translations')}>
      {installedTranslations.map(translation => (
        <TranslatedVerse
          key={translation.id}
          translation={translation}
          reference={reference}
        />
      ))}
      {installedTranslations.length < translations.length && (
        <Button
          label={t('study.moreTranslations')}
          icon="add"
          variant="tinted"
          isCompact
          onPress={() => router.push('/downloads')}
        />
      )}
    </Section>
  );
}

function Topics({reference}: VerseProps) {
  const {t} = useTranslation('bible');
  const query = useMediaDatabaseQuery(
    TOPICS_ID,
    ['verseTopics', reference],
    database => listVerseTopics(database, reference),
  );
  return (
    <Section title={t('study.topics')}>
      <BibleContent
        itemId={TOPICS_ID}
        query={query}
        skeleton={<CardSkeleton cardCount={2} />}>
        {topics =>
          topics.length === 0 ? (
            <ThemedText variant="bodySmall" color="textSecondary">
              {t('study.noTopics')}
            </ThemedText>
          ) : (
            <RowGroup>
              {topics.map(({id, name, label}) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={label}
                  onPress={() => router.push(`/topic/${id}`)}
                />
              ))}
            </RowGroup>
          )
        }
      </BibleContent>
    </Section>
  );
}

interface StudySheetProps {
  chapter: ChapterReference;
  /** The sheet shows one of them at a time. */
  verses: number[];
  onClose(): void;
}

export function StudySheet({
  chapter: {book, chapter},
  verses,
  onClose,
}: StudySheetProps) {
  const {t} = useTranslation('bible');
  const [verse, setVerse] = useState(() => Math.min(...verses));
  const reference = {book, chapter, verse};
  return (
    <Sheet title={formatVerses(reference, [verse])} onClose={onClose}>
      {verses.length > 1 && (
        <ChipGroup
          label={t('study.verse')}
          options={verses.map(number => ({
            value: number,
            label: t('books.verse', {number}),
          }))}
          value={verse}
          onChange={setVerse}
        />
      )}
      <Footnotes reference={reference} />
      <Translations reference={reference} />
      <Topics reference={reference} />
    </Sheet>
  );
}
