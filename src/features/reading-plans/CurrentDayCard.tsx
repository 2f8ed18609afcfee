import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {EmptyContent} from '@/components/EmptyContent';
import {playSuccessHaptic} from '@/components/haptics';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {formatReference} from '@/lib/scripture/passage';
import {useDatabaseMutation} from '@/services/storage';

import {getDayChapters, type PlanProgress} from './progress';
import {setDayDone} from './progressRepository';
import {useOpenChapter} from './useReadingPlans';

interface CurrentDayCardProps {
  progress: PlanProgress;
  day: number;
}

export function CurrentDayCard({progress, day}: CurrentDayCardProps) {
  const {t} = useTranslation('readingPlans');
  const {plan, isStarted, readChapters} = progress;
  const openChapter = useOpenChapter(progress);
  const finishDay = useDatabaseMutation(setDayDone, {
    onSuccess: playSuccessHaptic,
  });
  const chapters = getDayChapters(plan, day);
  const nextChapter = chapters.find(chapter => !readChapters.includes(chapter));

  function renderChapter(chapter: string) {
    const label = formatReference(chapter);
    const isRead = readChapters.includes(chapter);
    const isNext = isStarted && chapter === nextChapter;
    return (
      <Button
        key={chapter}
        label={label}
        accessibleLabel={isRead ? t('chapterRead', {chapter: label}) : label}
        icon={isRead ? 'checkmark-circle' : 'book-outline'}
        variant={isNext ? 'primary' : 'tinted'}
        isCompact
        onPress={() => openChapter(chapter)}
      />
    );
  }

  return (
    <Card>
      <Column gap="md">
        <Column gap="xs">
          <ThemedText variant="overline" color="primary">
            {t('upNext')}
          </ThemedText>
          <ThemedText role="heading" variant="heading">
            {t('dayOfTotal', {day, dayCount: plan.days.length})}
          </ThemedText>
        </Column>
        <Row gap="sm" isWrapping>
          {chapters.map(renderChapter)}
        </Row>
        <ThemedText variant="caption" color="textTertiary">
          {t('finishHint')}
        </ThemedText>
        {isStarted && (
          <Button
            label={t('markDone', {day})}
            icon="checkmark"
            variant="secondary"
            onPress={() => finishDay.mutate({plan, day, isDone: true})}
          />
        )}
      </Column>
    </Card>
  );
}

export function FinishedCard() {
  const {t} = useTranslation('readingPlans', {keyPrefix: 'finished'});
  return (
    <Card>
      <EmptyContent
        icon="checkmark-done"
        tone="emerald"
        title={t('title')}
        message={t('message')}
        action={{
          label: t('action'),
          onPress: () => router.dismissTo('/reading-plans'),
        }}
      />
    </Card>
  );
}
