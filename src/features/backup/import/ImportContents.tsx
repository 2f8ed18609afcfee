import {useTranslation} from 'react-i18next';

import {Card} from '@/components/Card';
import {Icon, type IconName} from '@/components/Icon';
import {Row} from '@/components/Layout';
import {ThemedText} from '@/components/ThemedText';
import {SPACING} from '@/styles/tokens';

import {TABLE_NAMES, type TableName, type Tables} from '../data/tables';

const TABLE_ICONS: Record<TableName, IconName> = {
  fasts: 'flame',
  checkIns: 'heart',
  journalEntries: 'create',
  journalDrafts: 'document-text',
  chapterReads: 'book',
  highlights: 'color-fill',
  bookmarks: 'bookmark',
  readingPlanProgress: 'calendar',
  articleReads: 'school',
};

/** Lists how many records of each kind `tables` holds, and how many of them are in `changes`. */
export function ImportContents({
  tables,
  changes,
}: {
  tables: Tables;
  changes: Tables;
}) {
  const {t} = useTranslation('backup');
  const names = TABLE_NAMES.filter(name => tables[name].length > 0);
  return (
    <Card style={{gap: SPACING.md}}>
      {names.length === 0 && (
        <ThemedText color="textSecondary">{t('import.noRecords')}</ThemedText>
      )}
      {names.map(name => (
        <Row key={name} gap="md">
          <Icon name={TABLE_ICONS[name]} size={18} color="primary" />
          <Row gap="xs" justify="space-between" isFlexible isWrapping>
            <ThemedText variant="label">
              {t(`counts.${name}`, {count: tables[name].length})}
            </ThemedText>
            <ThemedText
              variant="caption"
              color={changes[name].length > 0 ? 'emerald' : 'textTertiary'}>
              {changes[name].length > 0
                ? t('import.changeCount', {count: changes[name].length})
                : t('import.noChanges')}
            </ThemedText>
          </Row>
        </Row>
      ))}
    </Card>
  );
}
