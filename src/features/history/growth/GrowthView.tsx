import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {EmptyContent} from '@/components/EmptyContent';
import {QueryContent} from '@/components/QueryContent';
import {Screen} from '@/components/Screen';
import {Section} from '@/components/Section';

import type {Overview} from '../data/overview';
import {useOverview} from '../data/useHistory';
import {MIN_MOOD_DAY_COUNT} from '../mood';
import {MoodCard} from '../MoodCard';
import {AnsweredPrayersCard} from './AnsweredPrayersCard';
import {BibleCoverageCard} from './BibleCoverageCard';
import {YearInsights} from './YearInsights';

export function GrowthView() {
  const {t} = useTranslation(['growth', 'history']);
  const query = useOverview();
  return (
    <Screen>
      <QueryContent query={query}>
        {overview =>
          overview.firstActivityAt === null ? (
            <EmptyContent
              icon="leaf"
              tone="emerald"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{
                label: t('history:choosePlan'),
                onPress: () => router.dismissTo('/plans'),
              }}
            />
          ) : (
            <>
              <YearInsights firstActivityAt={overview.firstActivityAt} />
              <OverviewInsights {...overview} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

function OverviewInsights({
  bibleCoverage,
  answeredPrayers,
  typicalMood,
}: Overview) {
  const {t} = useTranslation('growth');
  const hasReads = bibleCoverage.whole.readCount > 0;
  const hasMood = typicalMood.dayMoods.length >= MIN_MOOD_DAY_COUNT;
  const isComplete = hasReads && hasMood && answeredPrayers;
  return (
    <Section title={t('overview.title')}>
      {hasReads && <BibleCoverageCard coverage={bibleCoverage} />}
      <MoodCard
        title={t('mood.title')}
        source={t('mood.source', {count: typicalMood.fastCount})}
        dayMoods={typicalMood.dayMoods}
      />
      {answeredPrayers && <AnsweredPrayersCard {...answeredPrayers} />}
      {!isComplete && (
        <Banner icon="leaf" tone="emerald" message={t('overview.more')} />
      )}
    </Section>
  );
}
