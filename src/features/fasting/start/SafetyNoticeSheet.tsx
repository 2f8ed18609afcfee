import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {Column} from '@/components/Layout';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';

import {BulletList} from '../BulletList';
import {getArticleHref} from '../hrefs';

interface SafetyNoticeSheetProps {
  onAcknowledge(): void;
  onChooseNonFood(): void;
  onClose(): void;
}

export function SafetyNoticeSheet({
  onAcknowledge,
  onChooseNonFood,
  onClose,
}: SafetyNoticeSheetProps) {
  const {t} = useTranslation('fasting');
  return (
    <Sheet
      title={t('safety.title')}
      subtitle={t('safety.subtitle')}
      onClose={onClose}>
      <Card>
        <ThemedText variant="label">{t('safety.riskIntroduction')}</ThemedText>
        <BulletList
          icon="alert-circle"
          tone="amber"
          items={t('safety.risks', {returnObjects: true})}
        />
      </Card>
      <ThemedText variant="bodySmall" color="textSecondary">
        {t('safety.advice')}
      </ThemedText>
      <Column gap="sm">
        <Button
          label={t('safety.acknowledge')}
          variant="tinted"
          onPress={onAcknowledge}
        />
        <Button
          label={t('safety.chooseNonFood')}
          variant="tinted"
          onPress={onChooseNonFood}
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
