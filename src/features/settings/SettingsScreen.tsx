import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '@/components/Card';
import {formatFileSize} from '@/components/DownloadStatus';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {Section} from '@/components/Section';
import {AccountSettingsSection} from '@/features/account/settings/AccountSettingsSection';
import {useLastExportText} from '@/features/backup/export/lastExport';
import {JournalLockRow} from '@/features/journal/lock/JournalLockRow';
import {useMediaCatalog} from '@/services/downloads/useDownloads';

import {AboutSection} from './about/AboutSection';
import {AppearanceSection} from './AppearanceSection';
import {NotificationSection} from './NotificationSection';

export function SettingsScreen() {
  const {t} = useTranslation('settings');
  const lastExportText = useLastExportText();
  return (
    <Screen
      header={
        <ScreenHeader hasBackButton eyebrow={t('eyebrow')} title={t('title')} />
      }>
      <AccountSettingsSection />
      <NotificationSection />
      <AppearanceSection />
      <Section title={t('data.section')}>
        <RowGroup>
          <JournalLockRow />
          <ListRow
            icon="shield-checkmark"
            tone="emerald"
            title={t('data.backup')}
            subtitle={t('data.backupHint', {lastExport: lastExportText})}
            onPress={() => router.push('/settings/data')}
          />
          <DownloadsRow />
        </RowGroup>
      </Section>
      <AboutSection />
    </Screen>
  );
}

function DownloadsRow() {
  const {t} = useTranslation('settings', {keyPrefix: 'data'});
  const installedItems = useMediaCatalog().data?.filter(
    ({uri}) => uri !== null,
  );

  function formatUsage(items: {sizeBytes: number}[]) {
    const sizeBytes = items.reduce((total, item) => total + item.sizeBytes, 0);
    return items.length === 0
      ? t('noDownloads')
      : t('usage', {count: items.length, size: formatFileSize(sizeBytes)});
  }

  return (
    <ListRow
      icon="cloud-download"
      tone="sky"
      title={t('downloads')}
      subtitle={installedItems && formatUsage(installedItems)}
      onPress={() => router.push('/downloads')}
    />
  );
}
