import {LinearGradient} from 'expo-linear-gradient';
import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {PressableCard} from '@/components/Card';
import {Badge} from '@/components/Chip';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import type {FastPlan, PlanLevel} from '@/content/plans/types';
import {formatReference} from '@/lib/scripture/passage';
import {COVER_GRADIENTS, type Tone} from '@/styles/themes';
import {RADIUS, SPACING} from '@/styles/tokens';

import {PLAN_APPEARANCE} from '../appearance';

const LEVEL_TONES: Record<PlanLevel, Tone> = {
  beginner: 'emerald',
  intermediate: 'amber',
  advanced: 'rose',
};

export function PlanCard({
  plan,
  isCurrent,
}: {
  plan: FastPlan;
  isCurrent: boolean;
}) {
  const {t} = useTranslation('fasting');
  const {icon, tone} = PLAN_APPEARANCE[plan.id];
  const reference = formatReference(plan.scriptureBasis);
  const level = t(`levels.${plan.level}`);
  const type = t(`types.${plan.type}`);
  const label = [
    plan.title,
    t('dayCount', {count: plan.durationDays}),
    level,
    type,
    reference,
    isCurrent && t('plans.current'),
    plan.summary,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <PressableCard
      label={label}
      style={styles.card}
      onPress={() => router.push(`/plan/${plan.id}`)}>
      <LinearGradient
        colors={COVER_GRADIENTS[tone]}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={styles.cover}>
        <Icon name={icon} color="onHeader" />
        <ThemedText
          variant="title"
          color="onHeader"
          maxFontSizeMultiplier={1.2}>
          {plan.durationDays}
        </ThemedText>
        <ThemedText
          variant="footnote"
          color="onHeader"
          maxFontSizeMultiplier={1.2}>
          {t('plans.days')}
        </ThemedText>
      </LinearGradient>
      <Column gap="sm" justify="center" isFlexible>
        <Column style={styles.titles}>
          <ThemedText variant="bodyStrong" maxFontSizeMultiplier={1.5}>
            {plan.title}
          </ThemedText>
          <ThemedText
            variant="bodySmall"
            color="textSecondary"
            maxFontSizeMultiplier={1.6}>
            {plan.summary}
          </ThemedText>
          <ThemedText
            variant="caption"
            color="textTertiary"
            maxFontSizeMultiplier={1.6}>
            {reference}
          </ThemedText>
        </Column>
        <Row gap="xs" isWrapping>
          <Badge label={level} tone={LEVEL_TONES[plan.level]} />
          <Badge label={type} />
          {isCurrent && (
            <Badge label={t('plans.current')} tone="sky" icon="hourglass" />
          )}
        </Row>
      </Column>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: 14, padding: SPACING.md},
  cover: {
    width: '26%',
    maxWidth: 96,
    minHeight: 94,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  titles: {gap: 2},
});
