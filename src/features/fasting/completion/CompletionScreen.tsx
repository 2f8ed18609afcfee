import {Redirect, router, useLocalSearchParams} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {HeaderStats} from '@/components/HeaderStats';
import {IconTile} from '@/components/Icon';
import {Column} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {QueryContent} from '@/components/QueryContent';
import {Screen} from '@/components/Screen';
import {navigateBack, ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {getPlan} from '@/content/plans/catalog';

import {ArticleRow} from '../ArticleRow';
import {BulletList} from '../BulletList';
import {useCheckIns, useFast, useFastStage} from '../data/useFasts';
import {formatDuration} from '../durationFormat';
import {LabeledCard} from '../LabeledCard';
import {isWaterOnly} from '../planRules';
import {getDaysDone, getFastProgress} from '../progress';
import type {Fast} from '../types';
import {CompletionCard} from './CompletionCard';
import {ReflectionCard} from './ReflectionCard';

export function CompletionScreen() {
  const {t} = useTranslation('fasting');
  const {fastId} = useLocalSearchParams<{fastId: string}>();
  const fastQuery = useFast(fastId);
  if (fastQuery.data === null) return <NotFoundScreen />;
  if (fastQuery.data) return <Completion fast={fastQuery.data} />;
  return (
    <Screen header={<ScreenHeader title={t('timer.title')} hasBackButton />}>
      <QueryContent query={fastQuery}>{() => null}</QueryContent>
    </Screen>
  );
}

function Completion({fast}: {fast: Fast}) {
  const {t} = useTranslation(['fasting', 'common']);
  const {isOpen} = useFastStage(fast);
  if (isOpen) return <Redirect href="/fast" />;
  const isFoodFast = fast.nonFoodSubject === null;
  return (
    <Screen
      isHeaderScrolling
      header={<CompletionHeader fast={fast} />}
      footer={<Button label={t('common:done')} onPress={navigateBack} />}>
      {isFoodFast && (
        <LabeledCard label={t('completion.returnTitle')} tone="emerald">
          <BulletList
            items={t(
              isWaterOnly(getPlan(fast.planId))
                ? 'completion.returnAfterWater'
                : 'completion.returnAfterPartial',
              {returnObjects: true},
            )}
          />
        </LabeledCard>
      )}
      <ReflectionCard fast={fast} />
      <RowGroup>
        <ListRow
          icon="time"
          title={t('completion.openHistory')}
          // History can delete the fast, so this screen must not stay below it.
          onPress={() => router.replace(`/history/${fast.id}`)}
        />
        {isFoodFast && <ArticleRow id="breaking-a-fast" />}
      </RowGroup>
      <CompletionCard fast={fast} />
    </Screen>
  );
}

function CompletionHeader({fast}: {fast: Fast}) {
  const {t} = useTranslation('fasting');
  const {data: checkIns} = useCheckIns(fast.id);
  const {phase, elapsedMs} = getFastProgress(fast, fast.plannedEndAt);
  const outcome = phase === 'completed' ? 'completed' : 'ended_early';
  const messageOutcome = fast.endAnswer === 'completed' ? 'completed' : outcome;
  const daysDone = getDaysDone(fast, fast.plannedEndAt);
  return (
    <ScreenHeader
      title={getPlan(fast.planId).title}
      titleStyle="centered"
      hasBackButton
      mountainHeight={140}>
      <Column gap="sm" align="center">
        <IconTile
          name={outcome === 'completed' ? 'checkmark' : 'heart'}
          tone="header"
          size={64}
        />
        <ThemedText role="heading" variant="title" color="onHeader" isCentered>
          {t(`completion.${outcome}.title`)}
        </ThemedText>
        <ThemedText
          color="onHeaderSecondary"
          isCentered
          maxFontSizeMultiplier={1.5}>
          {t(`completion.${messageOutcome}.message`)}
        </ThemedText>
      </Column>
      <HeaderStats
        stats={[
          {
            value:
              daysDone > 0
                ? t('dayCount', {count: daysDone})
                : formatDuration(elapsedMs, t),
            label: t('completion.timeLabel'),
          },
          {
            value: String(checkIns?.length ?? '–'),
            label: t('completion.checkInLabel', {count: checkIns?.length ?? 0}),
          },
        ]}
      />
    </ScreenHeader>
  );
}
