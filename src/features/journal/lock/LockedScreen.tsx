import {useTranslation} from 'react-i18next';

import {EmptyContent} from '@/components/EmptyContent';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';

import {useJournalLock} from './JournalLockProvider';

/** Replaces a journal screen while the journal is locked. */
export function LockedScreen({isTab}: {isTab?: boolean}) {
  const {t} = useTranslation('journal');
  const {requestUnlock} = useJournalLock();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          eyebrow={t('eyebrow')}
          icon={isTab ? 'create' : undefined}
          hasBackButton={!isTab}
        />
      }>
      <EmptyContent
        icon="lock-closed"
        title={t('lock.title')}
        message={t('lock.message')}
        action={{label: t('lock.unlock'), onPress: requestUnlock}}
      />
    </Screen>
  );
}
