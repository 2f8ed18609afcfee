import {useLocalSearchParams} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Column} from '@/components/Layout';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {QueryContent} from '@/components/QueryContent';
import {ListScreen, Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {SectionLabel} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {LabeledCard} from '@/features/fasting/LabeledCard';

import type {FastStory} from '../data/story';
import {useFastStory} from '../data/useHistory';
import {getDayMoods} from '../mood';
import {MoodCard} from '../MoodCard';
import {FastSummaryCard} from './FastSummaryCard';
import {StoryEnding} from './StoryEnding';
import {StoryHeader} from './StoryHeader';
import {buildTimeline} from './timeline';
import {TimelineDayItem} from './TimelineDayItem';
import {useDeleteFast} from './useDeleteFast';

export function FastStoryScreen() {
  const {t} = useTranslation('history');
  const {fastId} = useLocalSearchParams<{fastId: string}>();
  const query = useFastStory(fastId);
  const {confirmDeletion, isDeleting} = useDeleteFast(fastId);

  if (query.data) {
    return <Story story={query.data} onDelete={confirmDeletion} />;
  }
  if (query.data === null && !isDeleting) {
    return <NotFoundScreen />;
  }
  return (
    <Screen header={<ScreenHeader title={t('title')} hasBackButton />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

function Story({story, onDelete}: {story: FastStory; onDelete(): void}) {
  const {t} = useTranslation('history');
  const {fast, checkIns} = story;
  return (
    <ListScreen
      header={
        <StoryHeader
          fast={fast}
          checkInCount={checkIns.length}
          onDelete={onDelete}
        />
      }
      data={buildTimeline(story)}
      keyExtractor={({day}) => String(day)}
      renderItem={({item}) => <TimelineDayItem fast={fast} {...item} />}
      ListHeaderComponent={
        <Column gap="md">
          <FastSummaryCard fast={fast} />
          {fast.intention !== '' && (
            <LabeledCard label={t('story.intention')} tone="amber">
              <ThemedText variant="quote">{fast.intention}</ThemedText>
            </LabeledCard>
          )}
          <MoodCard
            title={t('mood.title')}
            source={t('mood.source', {count: checkIns.length})}
            dayMoods={getDayMoods(story)}
          />
          <SectionLabel>{t('story.timeline')}</SectionLabel>
        </Column>
      }
      ListEmptyComponent={
        <ThemedText variant="bodySmall" color="textSecondary">
          {t(fast.endedAt === null ? 'story.emptyOpen' : 'story.emptyEnded')}
        </ThemedText>
      }
      ListFooterComponent={<StoryEnding {...story} />}
    />
  );
}
