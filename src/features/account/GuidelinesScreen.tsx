import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {IconTile} from '@/components/Icon';
import {Column, Row} from '@/components/Layout';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';

import {useContactSupport} from './useContactSupport';

const GUIDELINES = [
  {key: 'kindness', icon: 'heart', tone: 'rose'},
  {key: 'safety', icon: 'shield-checkmark', tone: 'emerald'},
  {key: 'privacy', icon: 'lock-closed', tone: 'sky'},
  {key: 'honesty', icon: 'hand-left', tone: 'amber'},
] as const;

export function GuidelinesScreen() {
  const {t} = useTranslation('account');
  const openSupportEmail = useContactSupport();
  return (
    <Screen
      header={
        <ScreenHeader
          hasBackButton
          eyebrow={t('guidelines.eyebrow')}
          title={t('guidelines.title')}
        />
      }>
      <ThemedText color="textSecondary">{t('guidelines.intro')}</ThemedText>
      {GUIDELINES.map(({key, icon, tone}) => (
        <Card key={key}>
          <Row gap="md" align="flex-start">
            <IconTile name={icon} tone={tone} />
            <Column gap="xs" isFlexible>
              <ThemedText role="heading" variant="bodyStrong">
                {t(`guidelines.${key}.title`)}
              </ThemedText>
              <ThemedText variant="bodySmall" color="textSecondary">
                {t(`guidelines.${key}.message`)}
              </ThemedText>
            </Column>
          </Row>
        </Card>
      ))}
      <Section title={t('guidelines.enforcementTitle')}>
        <ThemedText color="textSecondary">
          {t('guidelines.enforcement')}
        </ThemedText>
        <Button
          label={t('guidelines.contact')}
          icon="mail"
          variant="secondary"
          onPress={openSupportEmail}
        />
      </Section>
    </Screen>
  );
}
