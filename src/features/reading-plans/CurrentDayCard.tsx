import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {EmptyContent} from '@/components/EmptyContent';
import {playSuccessHaptic} from '@/components/haptics';
import {Column} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {formatReference} from '@/lib/scripture/passage';
import {useDatabaseMutation} from '@/services/storage';
import {SPACING} from '@/styles/tokens';

import {formatChapters} from './formatChapters';
import {getChapterToRead, getDayChapters, type PlanProgress} from './progress';
import {setDayDone} from './progressRepository';
import {useOpenDay} from './useReadingPlans';

interface CurrentDayCardProps {
  progress: PlanProgress;
  day: number;
}

/** Its height does not depend on the chapter count, so checking a day does not shift the list below. */
export function CurrentDayCard({progress, day}: CurrentDayCardProps) {
  const {t} = useTranslation('readingPlans');
  const {plan, isStarted, readChapters} = progress;
  const openDay = useOpenDay(progress);
  const finishDay = useDatabaseMutation(setDayDone, {
    onSuccess: playSuccessHaptic,
  });
  const chapters = getDayChapters(plan, day);
  const readCount = chapters.filter(chapter =>
    readChapters.includes(chapter),
  ).length;
  return (
    <Card style={{gap: SPACING.md}}>
      <Column gap="xs">
        <ThemedText variant="overline" color="primary">
          {t('dayOfTotal', {day, dayCount: plan.days.length})}
        </ThemedText>
        <ThemedText role="heading" variant="heading">
          {formatChapters(chapters)}
        </ThemedText>
        <ThemedText variant="caption" color="textTertiary">
          {readCount > 0
            ? t('readCount', {readCount, count: chapters.length})
            : t('finishHint')}
        </ThemedText>
      </Column>
      <Column gap="sm">
        <Button
          label={t('readChapter', {
            chapter: formatReference(getChapterToRead(progress, day)),
          })}
          icon="book"
          variant={isStarted ? 'primary' : 'tinted'}
          onPress={() => openDay(day)}
        />
        <Button
          label={t('markDone', {day})}
          icon="checkmark"
          variant="secondary"
          onPress={() => finishDay.mutate({plan, day, isDone: true})}
        />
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
