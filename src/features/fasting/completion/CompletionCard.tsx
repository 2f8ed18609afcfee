import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '@/components/Button';
import {IconTile} from '@/components/Icon';
import {Column} from '@/components/Layout';
import {HeaderGradient} from '@/components/ScreenHeader';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {useToast} from '@/components/Toast';
import {getPlan} from '@/content/plans/catalog';
import {useServices} from '@/services/ServicesContext';
import {RADIUS, SPACING} from '@/styles/tokens';

import {PLAN_APPEARANCE} from '../appearance';
import {Scripture} from '../PassageTextContext';
import {getDaysDone} from '../progress';
import type {Fast} from '../types';

/**
 * The shareable image of an ended fast: the plan, the days and a verse, and nothing private.
 * Draws nothing for a fast without a whole day.
 */
export function CompletionCard({fast}: {fast: Fast}) {
  const {t} = useTranslation('fasting');
  const {sharing} = useServices();
  const showToast = useToast();
  const cardRef = useRef<View>(null);
  const {mutate: shareCard, isPending} = useMutation({
    mutationFn: () => sharing.shareImage(cardRef),
    meta: {isErrorHandled: () => true},
    onError: () => showToast({message: t('card.shareFailed'), isError: true}),
  });
  const plan = getPlan(fast.planId);
  const daysDone = getDaysDone(fast, fast.plannedEndAt);
  if (daysDone === 0) return null;
  return (
    <Section title={t('card.title')}>
      {/* The corners are clipped outside the captured view, so the image has no transparent pixels. */}
      <View style={styles.frame}>
        <View ref={cardRef} collapsable={false}>
          <HeaderGradient mountainHeight={110} style={styles.card}>
            <Column gap="sm" align="center">
              <IconTile
                name={PLAN_APPEARANCE[plan.id].icon}
                tone="header"
                size={48}
              />
              <ThemedText variant="display" color="onHeader" isCentered>
                {t('dayCount', {count: daysDone})}
              </ThemedText>
              <ThemedText variant="overline" color="ringProgress" isCentered>
                {plan.title}
              </ThemedText>
            </Column>
            <Scripture
              reference={plan.cardReference}
              variant="quote"
              color="onHeader"
              isCentered
            />
            <ThemedText
              variant="overline"
              color="onHeader"
              isCentered
              style={styles.brand}>
              {t('card.brand')}
            </ThemedText>
          </HeaderGradient>
        </View>
      </View>
      <Button
        label={t('card.share')}
        variant="secondary"
        icon="share-outline"
        isBusy={isPending}
        onPress={() => shareCard()}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: RADIUS.card, overflow: 'hidden'},
  card: {gap: SPACING.xl, padding: SPACING.xxl},
  brand: {marginTop: SPACING.xxxl},
});
