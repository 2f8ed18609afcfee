import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {ListRow} from '@/components/ListRow';

import {useJournalLock} from './JournalLockProvider';

/** Renders `children`, or a row that unlocks the journal while it is locked. */
export function JournalLockGate({children}: PropsWithChildren) {
  const {t} = useTranslation('journal');
  const {isLocked, requestUnlock} = useJournalLock();
  if (!isLocked) {
    return children;
  }
  return (
    <RowGroup>
      <ListRow
        icon="lock-closed"
        title={t('lock.title')}
        subtitle={t('lock.tapToUnlock')}
        onPress={requestUnlock}
      />
    </RowGroup>
  );
}
