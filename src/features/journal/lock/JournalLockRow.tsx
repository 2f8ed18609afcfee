import {useTranslation} from 'react-i18next';

import {SwitchRow} from '@/components/ListRow';

import {useJournalLock} from './JournalLockProvider';

/** The lock's switch, for a RowGroup. */
export function JournalLockRow() {
  const {t} = useTranslation('journal');
  const {isEnabled, setEnabled} = useJournalLock();
  return (
    <SwitchRow
      icon="lock-closed"
      title={t('lock.setting')}
      subtitle={t('lock.settingHint')}
      value={isEnabled}
      onChange={setEnabled}
    />
  );
}
