import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Card, RowGroup} from '@/components/Card';
import {CardHeading} from '@/components/CardHeading';
import {HeaderStats} from '@/components/HeaderStats';
import {ListRow} from '@/components/ListRow';
import {Screen} from '@/components/Screen';
import {ScreenHeader} from '@/components/ScreenHeader';
import {ThemedText} from '@/components/ThemedText';
import {useDatabaseQuery} from '@/services/storage';
import {SPACING} from '@/styles/tokens';

import type {ExportedAccount} from './data/backupFile';
import {countStoredRows} from './data/tables';
import {ExportSheet} from './export/ExportSheet';
import {useLastExportText} from './export/lastExport';
import {ImportErrorBanner} from './import/ImportErrorBanner';
import {ImportSheet} from './import/ImportSheet';
import {useImportPreview} from './import/useImport';
import {WipeSheet} from './wipe/WipeSheet';

const STAT_TABLES = ['fasts', 'journalEntries', 'chapterReads'] as const;

interface DataScreenProps {
  account: ExportedAccount | null;
  /** The settings that a wipe leaves alone. */
  retainedSettingKeys: readonly string[];
}

export function DataScreen({account, retainedSettingKeys}: DataScreenProps) {
  const {t} = useTranslation('backup');
  const lastExportText = useLastExportText();
  const importPreview = useImportPreview();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const [isWipeOpen, setIsWipeOpen] = useState(false);
  return (
    <Screen header={<DataHeader />} isHeaderScrolling>
      <Card style={{gap: SPACING.md}}>
        <CardHeading
          icon="shield-checkmark"
          tone="emerald"
          title={t('export.heading')}
          subtitle={lastExportText}
        />
        <ThemedText variant="bodySmall" color="textSecondary">
          {t('export.intro')}
        </ThemedText>
        <Button
          label={t('export.title')}
          icon="share-outline"
          onPress={() => setIsExportOpen(true)}
        />
      </Card>
      <Card style={{gap: SPACING.md}}>
        <CardHeading
          icon="download"
          tone="sky"
          title={t('import.heading')}
          subtitle={t('import.intro')}
        />
        {importPreview.error && (
          <ImportErrorBanner error={importPreview.error} />
        )}
        <Button
          label={t('import.pick')}
          variant="tinted"
          isBusy={importPreview.isPending}
          onPress={() => importPreview.mutate()}
        />
      </Card>
      <RowGroup>
        <ListRow
          icon="trash"
          tone="rose"
          title={t('wipe.title')}
          onPress={() => setIsWipeOpen(true)}
        />
      </RowGroup>
      {isExportOpen && (
        <ExportSheet account={account} onClose={() => setIsExportOpen(false)} />
      )}
      {importPreview.data && (
        <ImportSheet
          preview={importPreview.data}
          onClose={importPreview.reset}
        />
      )}
      {isWipeOpen && !isExportOpen && (
        <WipeSheet
          isSignedIn={account !== null}
          retainedSettingKeys={retainedSettingKeys}
          onExport={() => setIsExportOpen(true)}
          onClose={() => setIsWipeOpen(false)}
        />
      )}
    </Screen>
  );
}

function DataHeader() {
  const {t} = useTranslation('backup');
  const {data: rowCounts} = useDatabaseQuery(['rowCounts'], countStoredRows);
  const stats = STAT_TABLES.map(name => ({
    value: rowCounts
      ? t('stats.value', {count: rowCounts[name]})
      : t('stats.unknown'),
    label: t(`stats.${name}`, {count: rowCounts?.[name] ?? 0}),
  }));
  return (
    <ScreenHeader hasBackButton eyebrow={t('eyebrow')} title={t('title')}>
      <HeaderStats stats={stats} />
    </ScreenHeader>
  );
}
