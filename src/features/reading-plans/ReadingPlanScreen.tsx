import {useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, IconButton} from '@/components/Button';
import {useConfirm} from '@/components/Dialog';
import {HeaderProgress} from '@/components/HeaderProgress';
import {MenuSheet} from '@/components/MenuSheet';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {QueryContent} from '@/components/QueryContent';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {findReadingPlan, type ReadingPlan} from '@/content/readingPlans';
import {useDatabaseMutation, useDatabaseQuery} from '@/services/storage';

import {CurrentDayCard, FinishedCard} from './CurrentDayCard';
import {DayList} from './DayList';
import type {PlanProgress} from './progress';
import {
  loadPlanProgress,
  restartPlan,
  startPlan,
  stopPlan,
} from './progressRepository';

export function ReadingPlanScreen() {
  const {planId} = useLocalSearchParams<{planId: string}>();
  const plan = findReadingPlan(planId);
  return plan ? <PlanDetail key={plan.id} plan={plan} /> : <NotFoundScreen />;
}

function PlanDetail({plan}: {plan: ReadingPlan}) {
  const {t} = useTranslation('readingPlans');
  const query = useDatabaseQuery(['readingPlan', plan.id], database =>
    loadPlanProgress(database, plan),
  );
  const start = useDatabaseMutation(startPlan);
  const startedProgress = query.data?.isStarted ? query.data : undefined;
  return (
    <Screen
      isHeaderScrolling
      header={
        <ScreenHeader
          eyebrow={t('dayCount', {dayCount: plan.days.length})}
          title={plan.title}
          titleStyle="compact"
          hasBackButton
          actions={startedProgress && <PlanMenu plan={plan} />}>
          <ThemedText
            variant="bodySmall"
            color="onHeaderSecondary"
            maxFontSizeMultiplier={1.4}>
            {plan.summary}
          </ThemedText>
          {startedProgress && <DoneDays progress={startedProgress} />}
        </ScreenHeader>
      }
      footer={
        query.data?.isStarted === false && (
          <Button
            label={t('start')}
            isBusy={start.isPending}
            onPress={() => start.mutate(plan)}
          />
        )
      }>
      <QueryContent query={query}>
        {progress => (
          <>
            {progress.currentDay === null ? (
              <FinishedCard />
            ) : (
              <CurrentDayCard progress={progress} day={progress.currentDay} />
            )}
            <DayList progress={progress} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function DoneDays({progress}: {progress: PlanProgress}) {
  const {t} = useTranslation('readingPlans');
  const doneCount = progress.doneDays.length;
  const dayCount = progress.plan.days.length;
  return (
    <HeaderProgress
      label={t('doneCount', {doneCount, dayCount})}
      fraction={doneCount / dayCount}
    />
  );
}

function PlanMenu({plan}: {plan: ReadingPlan}) {
  const {t} = useTranslation('readingPlans');
  const [isOpen, setIsOpen] = useState(false);
  const requestConfirmation = useConfirm();
  const mutations = {
    restart: useDatabaseMutation(restartPlan),
    stop: useDatabaseMutation(stopPlan),
  };

  async function confirmAction(action: keyof typeof mutations) {
    const isConfirmed = await requestConfirmation({
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) {
      mutations[action].mutate(plan);
    }
  }

  return (
    <>
      <IconButton
        label={t('options')}
        icon="ellipsis-horizontal"
        variant="header"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={plan.title}
          onClose={() => setIsOpen(false)}
          items={[
            {
              label: t('restart.label'),
              icon: 'refresh',
              onPress: () => void confirmAction('restart'),
            },
            {
              label: t('stop.label'),
              icon: 'stop-circle',
              tone: 'rose',
              onPress: () => void confirmAction('stop'),
            },
          ]}
        />
      )}
    </>
  );
}
