import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {Column} from '@/components/Layout';
import {ChoiceRow} from '@/components/ListRow';
import {Sheet} from '@/components/Sheet';
import {ThemedText} from '@/components/ThemedText';

import type {ExportedAccount} from '../data/backupFile';
import {useExport} from './useExport';

interface ExportSheetProps {
  account: ExportedAccount | null;
  onClose(): void;
}

export function ExportSheet({account, onClose}: ExportSheetProps) {
  const {t} = useTranslation('backup', {keyPrefix: 'export'});
  const [hasPrivateText, setHasPrivateText] = useState<boolean | null>(null);
  const {
    mutate: exportData,
    data: result,
    isPending,
    isError,
  } = useExport(account, onClose);
  return (
    <Sheet title={t('title')} subtitle={t('question')} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('question')}>
        <RowGroup>
          <ChoiceRow
            role="radio"
            title={t('full')}
            subtitle={t('fullHint')}
            isChecked={hasPrivateText === true}
            onPress={() => setHasPrivateText(true)}
          />
          <ChoiceRow
            role="radio"
            title={t('partial')}
            subtitle={t('partialHint')}
            isChecked={hasPrivateText === false}
            onPress={() => setHasPrivateText(false)}
          />
        </RowGroup>
      </Column>
      <ThemedText variant="bodySmall" color="textSecondary">
        {t('onlyBackup')}
        {account && ` ${t('account')}`}
      </ThemedText>
      {result === 'locked' && (
        <Banner icon="lock-closed" tone="rose" message={t('locked')} />
      )}
      {isError && (
        <Banner icon="alert-circle" tone="rose" message={t('failed')} />
      )}
      <Button
        label={t('submit')}
        icon="share-outline"
        isDisabled={hasPrivateText === null}
        isBusy={isPending}
        onPress={() => exportData(hasPrivateText === true)}
      />
    </Sheet>
  );
}
