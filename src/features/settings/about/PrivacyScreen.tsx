import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {CardHeading} from '@/components/CardHeading';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {useContactSupport} from '@/features/account/useContactSupport';
import {getOperator, getSupportEmail} from '@/lib/environment';
import {SPACING} from '@/styles/tokens';

const TOPICS = [
  {key: 'phone', icon: 'phone-portrait', tone: 'emerald'},
  {key: 'guest', icon: 'cloud-download', tone: 'sky'},
  {key: 'account', icon: 'person', tone: 'primary'},
  {key: 'others', icon: 'people', tone: 'amber'},
  {key: 'permissions', icon: 'key', tone: 'sky'},
  {key: 'control', icon: 'trash', tone: 'rose'},
  {key: 'operator', icon: 'business', tone: 'primary'},
] as const;

export function PrivacyScreen() {
  const {t} = useTranslation('settings');
  const contactSupport = useContactSupport();
  const contactDetails = {...getOperator(), email: getSupportEmail()};
  return (
    <Screen
      header={
        <ScreenHeader
          hasBackButton
          eyebrow={t('privacy.eyebrow')}
          title={t('about.privacy')}
        />
      }>
      <Banner
        icon="lock-closed"
        tone="primary"
        title={t('privacy.summaryTitle')}
        message={t('privacy.summary')}
      />
      {TOPICS.map(({key, icon, tone}) => (
        <Card key={key} style={{gap: SPACING.md}}>
          <CardHeading
            icon={icon}
            tone={tone}
            title={t(`privacy.${key}.title`)}
          />
          {t(`privacy.${key}.paragraphs`, {
            returnObjects: true,
            ...contactDetails,
          }).map(paragraph => (
            <ThemedText
              key={paragraph}
              variant="bodySmall"
              color="textSecondary">
              {paragraph}
            </ThemedText>
          ))}
        </Card>
      ))}
      <Button
        label={t('about.contact')}
        icon="mail"
        variant="secondary"
        onPress={contactSupport}
      />
    </Screen>
  );
}
