import Constants from 'expo-constants';
import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {Column} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {Section} from '@/components/Section';
import {ThemedText} from '@/components/ThemedText';
import {useAccount} from '@/features/account/useAccount';
import {useContactSupport} from '@/features/account/useContactSupport';
import {SPACING} from '@/styles/tokens';

export function AboutSection() {
  const {t} = useTranslation('settings', {keyPrefix: 'about'});
  const contactSupport = useContactSupport();
  // A member has the guidelines in the account section.
  const isGuest = useAccount() === null;
  return (
    <Section title={t('section')}>
      <RowGroup>
        <ListRow
          icon="eye-off"
          title={t('privacy')}
          onPress={() => router.push('/settings/privacy')}
        />
        {isGuest && (
          <ListRow
            icon="heart"
            title={t('guidelines')}
            onPress={() => router.push('/guidelines')}
          />
        )}
        <ListRow
          icon="ribbon"
          title={t('credits')}
          onPress={() => router.push('/settings/credits')}
        />
        <ListRow icon="mail" title={t('contact')} onPress={contactSupport} />
      </RowGroup>
      <Column gap="xs" style={{padding: SPACING.md}}>
        <ThemedText variant="label" color="textSecondary" isCentered>
          {t('version', {version: Constants.expoConfig?.version ?? ''})}
        </ThemedText>
        <ThemedText variant="caption" color="textTertiary" isCentered>
          {t('healthNotice')}
        </ThemedText>
      </Column>
    </Section>
  );
}
