import {router, useLocalSearchParams} from 'expo-router';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Card, RowGroup} from '@/components/Card';
import {HeaderStats} from '@/components/HeaderStats';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {NotFoundScreen} from '@/components/NotFoundScreen';
import {openPassage} from '@/components/openPassage';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {findPlan} from '@/content/plans/catalog';
import type {FastPlan} from '@/content/plans/types';
import {formatLocalDate} from '@/lib/dates/format';
import {formatReference} from '@/lib/scripture/passage';
import {useToday} from '@/services/ClockProvider';

import {PLAN_APPEARANCE} from '../appearance';
import {ArticleRow} from '../ArticleRow';
import {BulletList} from '../BulletList';
import {useOpenFast} from '../data/useFasts';
import {getArticleHref} from '../hrefs';
import {getLentDates, getLentOpeningDate} from '../lent';
import type {StartExtension} from '../start/startExtension';
import {StartFastFlow} from '../start/StartFastFlow';
import {PlanDayList} from './PlanDayList';

export function PlanScreen({
  startExtension,
}: {
  startExtension?: StartExtension;
}) {
  const {t} = useTranslation('fasting');
  const {planId} = useLocalSearchParams<{planId: string}>();
  const [isStarting, setIsStarting] = useState(false);
  const plan = findPlan(planId);
  if (!plan) return <NotFoundScreen />;

  const {icon, tone} = PLAN_APPEARANCE[plan.id];
  return (
    <Screen
      isHeaderScrolling
      header={
        <ScreenHeader
          title={plan.title}
          titleStyle="compact"
          hasBackButton
          mountainHeight={90}>
          <Row gap="sm">
            <Icon name={icon} color="ringProgress" />
            <ThemedText
              color="onHeader"
              maxFontSizeMultiplier={1.3}
              style={{flexShrink: 1}}>
              {plan.summary}
            </ThemedText>
          </Row>
          <HeaderStats
            stats={[
              {
                value: t('dayCount', {count: plan.durationDays}),
                label: t(`levels.${plan.level}`),
              },
              {value: t(`types.${plan.type}`), label: t('plan.typeLabel')},
            ]}
          />
        </ScreenHeader>
      }
      footer={<PlanFooter plan={plan} onStart={() => setIsStarting(true)} />}>
      <ThemedText variant="prose">{plan.description}</ThemedText>
      {plan.id === 'lent' && <LentDatesBanner />}
      <RowGroup>
        <ListRow
          icon="book"
          tone={tone}
          eyebrow={t('plan.basisLabel')}
          title={formatReference(plan.scriptureBasis)}
          onPress={() => openPassage(plan.scriptureBasis)}
        />
      </RowGroup>
      <Section title={t('plan.rulesTitle')}>
        <Card>
          <BulletList items={plan.rules} tone={tone} />
        </Card>
        <Banner
          icon="medkit"
          message={t('safety.summary')}
          action={{
            label: t('safety.readMore'),
            onPress: () => router.push(getArticleHref('safety')),
          }}
        />
      </Section>
      <Section title={t('plan.benefitsTitle')}>
        <RowGroup>
          {plan.benefits.map(({text, reference}) => (
            <ListRow
              key={reference}
              title={text}
              subtitle={formatReference(reference)}
              onPress={() => openPassage(reference)}
            />
          ))}
        </RowGroup>
      </Section>
      <PlanDayList plan={plan} />
      <Section title={t('plan.articlesTitle')}>
        <RowGroup>
          <ArticleRow id="preparing" />
          {plan.type === 'daniel' && <ArticleRow id="daniel-foods" />}
          <ArticleRow id="fasting-without-giving-up-food" />
        </RowGroup>
      </Section>
      {isStarting && (
        <StartFastFlow
          plan={plan}
          extension={startExtension}
          onClose={() => {
            setIsStarting(false);
            startExtension?.reset?.();
          }}
        />
      )}
    </Screen>
  );
}

function PlanFooter({plan, onStart}: {plan: FastPlan; onStart(): void}) {
  const {t} = useTranslation('fasting');
  const {data: openFast} = useOpenFast();
  const today = useToday();
  const openingDate =
    plan.id === 'lent' ? getLentOpeningDate(getLentDates(today)) : today;
  if (openFast?.planId === plan.id) {
    return (
      <Button
        label={t('timer.open')}
        icon="hourglass"
        onPress={() => router.dismissTo('/fast')}
      />
    );
  }
  if (today < openingDate) {
    const date = formatLocalDate(openingDate, 'monthDayYear');
    return (
      <Banner icon="time" tone="primary" message={t('lent.opensOn', {date})} />
    );
  }
  return <Button label={t('plan.start')} onPress={onStart} />;
}

function LentDatesBanner() {
  const {t} = useTranslation('fasting');
  const {ashWednesday, holySaturday} = getLentDates(useToday());
  return (
    <Banner
      icon="calendar"
      tone="primary"
      title={t('lent.dates', {
        first: formatLocalDate(ashWednesday, 'monthDay'),
        last: formatLocalDate(holySaturday, 'monthDayYear'),
      })}
      message={t('lent.datesMessage')}
    />
  );
}
