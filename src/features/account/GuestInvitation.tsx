import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {Column} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {ThemedText} from '@/components/ThemedText';
import {SPACING} from '@/styles/tokens';

const BENEFITS = [
  {key: 'feed', icon: 'earth', tone: 'sky'},
  {key: 'groups', icon: 'people', tone: 'amber'},
  {key: 'privacy', icon: 'lock-closed', tone: 'emerald'},
] as const;

/** What an account adds, as the content of a Screen. Signing in or up returns to that screen. */
export function GuestInvitation({
  title,
  message,
}: {
  title?: string;
  message?: string;
}) {
  const {t} = useTranslation('account');
  return (
    <Column gap="lg" style={{paddingTop: SPACING.xs}}>
      <Column gap="xs">
        <ThemedText role="heading" variant="heading">
          {title ?? t('invitation.title')}
        </ThemedText>
        <ThemedText color="textSecondary">
          {message ?? t('invitation.message')}
        </ThemedText>
      </Column>
      <RowGroup>
        {BENEFITS.map(({key, icon, tone}) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`invitation.${key}.title`)}
            subtitle={t(`invitation.${key}.message`)}
          />
        ))}
      </RowGroup>
      <Column gap="sm">
        <Button
          label={t('createAccount')}
          onPress={() => router.push('/sign-up')}
        />
        <Button
          label={t('signIn.title')}
          variant="secondary"
          onPress={() => router.push('/sign-in')}
        />
      </Column>
    </Column>
  );
}
