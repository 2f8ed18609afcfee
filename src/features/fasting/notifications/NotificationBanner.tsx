import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {Banner} from '@/components/Banner';

import {usePushPermission, useRequestPushPermission} from './usePushPermission';

/** Draws nothing while notifications are allowed. */
export function NotificationBanner() {
  const {t} = useTranslation('notifications');
  const permission = usePushPermission();
  const {mutate: requestPermission} = useRequestPushPermission();
  if (permission === undefined || permission === 'granted') return null;
  return (
    <Banner
      icon="notifications-off"
      title={t('banner.title')}
      message={t('banner.message')}
      action={
        permission === 'denied'
          ? {
              label: t('banner.openSettings'),
              onPress: () => void Linking.openSettings(),
            }
          : {label: t('banner.turnOn'), onPress: () => requestPermission()}
      }
    />
  );
}
