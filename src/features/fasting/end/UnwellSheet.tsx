import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Column} from '@/components/Layout';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';
import {useDatabaseMutation} from '@/services/storage';

import {BulletList} from '../BulletList';
import {endFast} from '../data/fastRepository';
import {getArticleHref} from '../hrefs';
import {LabeledCard} from '../LabeledCard';
import type {EndSheetProps} from './EndFastSheet';

/** It ends the fast like any early end: the reason is stored nowhere. */
export function UnwellSheet({fast, onClose, onEnded}: EndSheetProps) {
  const {t} = useTranslation('fasting');
  const {mutate: saveEnd, isPending} = useDatabaseMutation(endFast, {
    onSuccess: endedFast => onEnded(endedFast),
  });
  return (
    <Sheet
      title={t('unwell.title')}
      subtitle={t('unwell.subtitle')}
      onClose={onClose}>
      <LabeledCard label={t('unwell.emergencyLabel')} tone="rose">
        <ThemedText variant="label">{t('unwell.emergencyMessage')}</ThemedText>
        <BulletList
          icon="alert-circle"
          tone="rose"
          items={t('unwell.emergencySigns', {returnObjects: true})}
        />
      </LabeledCard>
      <LabeledCard label={t('unwell.urgentLabel')} tone="amber">
        <ThemedText variant="bodySmall">{t('unwell.urgentMessage')}</ThemedText>
      </LabeledCard>
      <ThemedText variant="bodySmall" color="textSecondary">
        {t('unwell.otherwise')}
      </ThemedText>
      <Column gap="sm">
        <Button
          label={t('unwell.end')}
          isBusy={isPending}
          onPress={() => saveEnd({id: fast.id, endAnswer: 'ended_early'})}
        />
        <Button
          label={t('safety.readMore')}
          variant="ghost"
          onPress={() => router.push(getArticleHref('safety'))}
        />
      </Column>
    </Sheet>
  );
}
