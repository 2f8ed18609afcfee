import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {EmptyContent} from './EmptyContent';
import {Screen} from './Screen';
import {ScreenHeader} from './ScreenHeader';

/** For an unknown route, and for a link to a record that does not exist. */
export function NotFoundScreen() {
  const {t} = useTranslation();
  return (
    <Screen
      header={<ScreenHeader title={t('notFound.header')} hasBackButton />}>
      <EmptyContent
        icon="trail-sign"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{label: t('goHome'), onPress: () => router.dismissTo('/')}}
      />
    </Screen>
  );
}
