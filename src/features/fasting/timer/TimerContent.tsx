import {router} from 'expo-router';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {getPlan} from '@/content/plans/catalog';

import {ArticleRow} from '../ArticleRow';
import {BulletList} from '../BulletList';
import {CheckInList} from '../check-in/CheckInList';
import {useFastStage} from '../data/useFasts';
import {Devotional} from '../Devotional';
import {LabeledCard} from '../LabeledCard';
import {NotificationBanner} from '../notifications/NotificationBanner';
import {getPlanDay} from '../planRules';
import {ReadingRow} from '../ReadingRow';
import type {Fast} from '../types';
import type {FastSheetName} from './FastSheets';
import {TimerActions} from './TimerActions';
import {TimerStatus} from './TimerStatus';

interface TimerContentProps {
  fast: Fast;
  extras: ReactNode;
  onOpenSheet(sheet: FastSheetName): void;
}

export function TimerContent({fast, extras, onOpenSheet}: TimerContentProps) {
  const {t} = useTranslation('fasting');
  const {phase, currentDay} = useFastStage(fast);
  const plan = getPlan(fast.planId);
  const planDay = getPlanDay(plan, currentDay);
  const isScheduled = phase === 'scheduled';
  return (
    <>
      <NotificationBanner />
      <TimerStatus fast={fast} />
      {!!fast.intention && (
        <LabeledCard label={t('timer.intentionLabel')} tone="amber">
          <ThemedText variant="quote">{fast.intention}</ThemedText>
        </LabeledCard>
      )}
      <ReadingRow fast={fast} />
      <TimerActions fast={fast} onOpenSheet={onOpenSheet} />
      {extras}
      {!isScheduled && (
        <>
          <LabeledCard label={t('timer.devotionalLabel')}>
            <ThemedText variant="subheading">{planDay.title}</ThemedText>
            <Devotional planDay={planDay} />
          </LabeledCard>
          <CheckInList fast={fast} />
        </>
      )}
      <Section title={t('timer.rulesTitle')}>
        <Card>
          <BulletList
            items={
              fast.nonFoodSubject === null
                ? plan.rules
                : [
                    t('timer.nonFoodRule', {
                      subject: fast.nonFoodSubject || t('unnamedSubject'),
                    }),
                  ]
            }
          />
        </Card>
      </Section>
      <Section title={t('timer.helpTitle')}>
        <HelpLinks fast={fast} isScheduled={isScheduled} />
      </Section>
    </>
  );
}

function HelpLinks({fast, isScheduled}: {fast: Fast; isScheduled: boolean}) {
  const {t} = useTranslation('fasting');
  const isFoodFast = fast.nonFoodSubject === null;
  return (
    <RowGroup>
      <ListRow
        icon="create"
        tone="amber"
        title={t('timer.writeEntry')}
        onPress={() => router.push('/entry/new')}
      />
      <ListRow
        icon="headset"
        tone="rose"
        title={t('timer.openWorship')}
        onPress={() => router.push('/worship')}
      />
      {isScheduled && <ArticleRow id="preparing" />}
      {!isScheduled && isFoodFast && <ArticleRow id="praying-when-hungry" />}
      {!isFoodFast && <ArticleRow id="fasting-without-giving-up-food" />}
      {isFoodFast && getPlan(fast.planId).type === 'daniel' && (
        <ArticleRow id="daniel-foods" />
      )}
    </RowGroup>
  );
}
