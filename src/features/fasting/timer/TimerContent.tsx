import {router} from 'expo-router';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {getPlan} from '@/content/plans/catalog';

import {BulletList} from '../BulletList';
import {CheckInList} from '../check-in/CheckInList';
import {useFastStage} from '../data/useFasts';
import {Devotional} from '../Devotional';
import {getArticleHref} from '../hrefs';
import {LabeledCard} from '../LabeledCard';
import {NotificationBanner} from '../notifications/NotificationBanner';
import {getPlanDay} from '../planRules';
import {ReadingRow} from '../ReadingRow';
import type {Fast} from '../types';
import type {FastSheetName} from './FastSheets';
import {FastStatus} from './FastStatus';
import {TimerActions} from './TimerActions';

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
      <FastStatus fast={fast} />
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
      {isScheduled && (
        <ListRow
          icon="school"
          tone="sky"
          title={t('articles.preparing')}
          onPress={() => router.push(getArticleHref('preparing'))}
        />
      )}
      {!isScheduled && isFoodFast && (
        <ListRow
          icon="school"
          tone="sky"
          title={t('articles.prayingWhenHungry')}
          onPress={() => router.push(getArticleHref('praying-when-hungry'))}
        />
      )}
      {!isFoodFast && (
        <ListRow
          icon="phone-portrait"
          title={t('articles.nonFood')}
          onPress={() =>
            router.push(getArticleHref('fasting-without-giving-up-food'))
          }
        />
      )}
      {isFoodFast && getPlan(fast.planId).type === 'daniel' && (
        <ListRow
          icon="leaf"
          tone="emerald"
          title={t('articles.danielFoods')}
          onPress={() => router.push(getArticleHref('daniel-foods'))}
        />
      )}
    </RowGroup>
  );
}
