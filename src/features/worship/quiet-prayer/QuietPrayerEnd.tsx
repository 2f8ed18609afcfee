import {router} from 'expo-router';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';

import {Button} from '@/components/Button';
import {IconTile} from '@/components/Icon';
import {Column} from '@/components/Layout';
import {navigateBack} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';

import {QuietPrayerFrame} from './QuietPrayerFrame';

export function QuietPrayerEnd({reference}: {reference: string}) {
  const {t} = useTranslation(['worship', 'common']);
  useEffect(
    () =>
      AccessibilityInfo.announceForAccessibility(t('quiet.endAnnouncement')),
    [t],
  );
  return (
    <QuietPrayerFrame
      actions={
        <>
          <Button
            label={t('quiet.writeEntry')}
            icon="create-outline"
            variant="onHeader"
            onPress={() =>
              router.replace({
                pathname: '/entry/new',
                params: {type: 'prayer', reference},
              })
            }
          />
          <Button
            label={t('common:done')}
            variant="onHeaderSecondary"
            onPress={navigateBack}
          />
        </>
      }>
      <Column gap="lg" align="center">
        <IconTile name="leaf" tone="header" size={72} />
        <ThemedText
          role="heading"
          variant="display"
          color="onHeader"
          isCentered>
          {t('quiet.endTitle')}
        </ThemedText>
        <ThemedText variant="scripture" color="onHeaderSecondary" isCentered>
          {t('quiet.endMessage')}
        </ThemedText>
      </Column>
    </QuietPrayerFrame>
  );
}
