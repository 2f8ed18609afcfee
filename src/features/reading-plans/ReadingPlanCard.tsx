import {LinearGradient} from 'expo-linear-gradient';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PressableCard} from '@/components/Card';
import {Icon, type IconName} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ProgressBar} from '@/components/ProgressBar';
import {ThemedText} from '@/components/ThemedText';
import type {ReadingPlan} from '@/content/readingPlans';
import {COVER_GRADIENTS, type Tone} from '@/styles/themes';
import {RADIUS, SPACING} from '@/styles/tokens';

import {formatChapters} from './formatChapters';
import {getDayChapters, type PlanProgress} from './progress';
import {openReadingPlan} from './useReadingPlans';

interface CoverStyle {
  icon: IconName;
  tone: Tone;
}

const DEFAULT_COVER: CoverStyle = {icon: 'book', tone: 'primary'};
const COVERS_BY_PLAN_ID: Record<string, CoverStyle> = {
  'fasting-in-the-bible': {icon: 'flame', tone: 'amber'},
  mark: {icon: 'footsteps', tone: 'emerald'},
  john: {icon: 'sunny', tone: 'sky'},
  psalms: {icon: 'musical-notes', tone: 'rose'},
  gospels: {icon: 'fish', tone: 'primary'},
  'new-testament': {icon: 'boat', tone: 'emerald'},
};

export function ReadingPlanCard({progress}: {progress: PlanProgress}) {
  const {t} = useTranslation('readingPlans');
  const {plan, isStarted, currentDay, doneDays} = progress;
  const dayCount = plan.days.length;
  const description =
    isStarted && currentDay !== null
      ? t('dayReading', {
          day: currentDay,
          reading: formatChapters(getDayChapters(plan, currentDay)),
        })
      : plan.summary;
  const doneLabel = t('doneCount', {doneCount: doneDays.length, dayCount});
  const lengthLabel = isStarted ? doneLabel : t('dayCount', {dayCount});
  return (
    <PressableCard
      label={[plan.title, lengthLabel, description].join(', ')}
      onPress={() => openReadingPlan(plan)}
      style={styles.card}>
      <Row gap="lg" align="flex-start">
        <PlanCover plan={plan} />
        <Column gap="xs" justify="center" isFlexible style={styles.details}>
          <ThemedText variant="bodyStrong" maxFontSizeMultiplier={1.6}>
            {plan.title}
          </ThemedText>
          <ThemedText
            variant="bodySmall"
            maxFontSizeMultiplier={1.6}
            color="textSecondary">
            {description}
          </ThemedText>
          {isStarted && (
            <Column gap="xs" style={styles.progress}>
              <ProgressBar
                label={doneLabel}
                fraction={doneDays.length / dayCount}
                color={currentDay === null ? 'emerald' : 'primary'}
              />
              <ThemedText variant="footnote" color="textTertiary">
                {doneLabel}
              </ThemedText>
            </Column>
          )}
        </Column>
      </Row>
    </PressableCard>
  );
}

function PlanCover({plan}: {plan: ReadingPlan}) {
  const {t} = useTranslation('readingPlans');
  const {icon, tone} = COVERS_BY_PLAN_ID[plan.id] ?? DEFAULT_COVER;
  return (
    <LinearGradient colors={COVER_GRADIENTS[tone]} style={styles.cover}>
      <Icon name={icon} size={18} color="onHeader" />
      <ThemedText variant="title" color="onHeader" maxFontSizeMultiplier={1}>
        {plan.days.length}
      </ThemedText>
      <ThemedText
        variant="footnote"
        color="onHeader"
        maxFontSizeMultiplier={1.3}>
        {t('dayUnit')}
      </ThemedText>
    </LinearGradient>
  );
}

const COVER_HEIGHT = 92;

const styles = StyleSheet.create({
  card: {padding: SPACING.md},
  cover: {
    width: 80,
    height: COVER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  details: {minHeight: COVER_HEIGHT, paddingRight: SPACING.xs},
  progress: {marginTop: SPACING.xs},
});
