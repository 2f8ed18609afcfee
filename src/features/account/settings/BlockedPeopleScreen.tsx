import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card} from '@/components/Card';
import {EmptyContent} from '@/components/EmptyContent';
import {Column, Row} from '@/components/Layout';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {useToast} from '@/components/Toast';

import {Avatar} from '../Avatar';
import {useBlockedPeople} from '../useBlockedPeople';

export function BlockedPeopleScreen() {
  const {t} = useTranslation('account');
  const showToast = useToast();
  const {blockedPeople, unblockPerson} = useBlockedPeople();
  return (
    <Screen
      header={
        <ScreenHeader hasBackButton title={t('settings.blockedPeople')} />
      }>
      {blockedPeople.length === 0 ? (
        <EmptyContent
          icon="people"
          title={t('blocked.emptyTitle')}
          message={t('blocked.emptyMessage')}
        />
      ) : (
        <ThemedText color="textSecondary">{t('blocked.intro')}</ThemedText>
      )}
      {blockedPeople.map(({userId, displayName}) => (
        <Card key={userId}>
          <Row gap="md" isWrapping>
            <Row gap="md" style={{flexGrow: 1, flexBasis: 170}}>
              <Avatar displayName={displayName} />
              <Column isFlexible>
                <ThemedText variant="bodyStrong" maxFontSizeMultiplier={1.5}>
                  {displayName}
                </ThemedText>
              </Column>
            </Row>
            <Button
              isCompact
              variant="tinted"
              label={t('blocked.unblock')}
              accessibleLabel={t('blocked.unblockPerson', {displayName})}
              onPress={() => {
                unblockPerson(userId);
                showToast({message: t('blocked.unblocked', {displayName})});
              }}
            />
          </Row>
        </Card>
      ))}
    </Screen>
  );
}
