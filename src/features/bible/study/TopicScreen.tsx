import {useLocalSearchParams} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {PressableCard} from '@/components/Card';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {openPassage} from '@/components/openPassage';
import {ListScreen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {formatReference} from '@/lib/scripture/passage';
import {useMediaDatabaseQuery} from '@/services/downloads/useDownloads';
import {SPACING} from '@/styles/tokens';

import {PassageText} from '../PassageText';
import {loadTopic, type Topic} from '../text/topics';
import {BibleContent} from '../translations/BibleContent';
import {TOPICS_ID} from '../translations/useTranslations';

interface TopicItem {
  type: 'label' | 'passage';
  /** A subtopic's label or an OSIS reference. */
  value: string;
}

function listTopicItems({subtopics}: Topic): TopicItem[] {
  return subtopics.flatMap(({label, passages}) => [
    ...(label ? [{type: 'label', value: label} as const] : []),
    ...passages.map(value => ({type: 'passage', value}) as const),
  ]);
}

function TopicRow({type, value}: TopicItem) {
  if (type === 'label') {
    return (
      <ThemedText
        role="heading"
        variant="bodyStrong"
        style={{paddingTop: SPACING.sm}}>
        {value}
      </ThemedText>
    );
  }
  return (
    <PressableCard
      label={formatReference(value)}
      onPress={() => openPassage(value)}>
      <ThemedText variant="label" color="primary">
        {formatReference(value)}
      </ThemedText>
      <PassageText
        reference={value}
        variant="prose"
        numberOfLines={3}
        isCitationHidden
      />
    </PressableCard>
  );
}

export function TopicScreen() {
  const {t} = useTranslation('bible');
  const topicId = Number(useLocalSearchParams().topicId) || 0;
  const query = useMediaDatabaseQuery(TOPICS_ID, ['topic', topicId], database =>
    loadTopic(database, topicId),
  );
  const topic = query.data?.status === 'ready' ? query.data.value : undefined;
  if (topic === null) {
    return <NotFoundScreen />;
  }
  return (
    <ListScreen
      header={
        <ScreenHeader
          eyebrow={t('study.topicsSource')}
          title={topic?.name ?? t('study.topics')}
          titleStyle="compact"
          hasBackButton
        />
      }
      data={topic ? listTopicItems(topic) : []}
      getItemType={item => item.type}
      renderItem={({item}) => <TopicRow {...item} />}
      ListEmptyComponent={
        <BibleContent itemId={TOPICS_ID} query={query}>
          {() => null}
        </BibleContent>
      }
    />
  );
}
