import {useTranslation} from 'react-i18next';

import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {RowGroup} from '@/components/Card';
import {useConfirm} from '@/components/Dialog';
import {Column} from '@/components/Layout';
import {ListRow} from '@/components/ListRow';
import {Sheet} from '@/components/Sheet';
import {useToast} from '@/components/Toast';

import {useLastExportText} from '../export/lastExport';
import {useWipe} from './useWipe';

interface WipeSheetProps {
  isSignedIn: boolean;
  retainedSettingKeys: readonly string[];
  onExport(): void;
  onClose(): void;
}

export function WipeSheet({
  isSignedIn,
  retainedSettingKeys,
  onExport,
  onClose,
}: WipeSheetProps) {
  const {t} = useTranslation('backup', {keyPrefix: 'wipe'});
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const lastExportText = useLastExportText();
  const {
    mutate: wipeData,
    data: result,
    isPending,
    isError,
  } = useWipe(retainedSettingKeys, outcome => {
    showToast({message: t(outcome), isError: outcome === 'downloadsRemain'});
    onClose();
  });

  async function confirmWipe() {
    const isConfirmed = await requestConfirmation({
      title: t('confirmTitle'),
      message: t('confirmMessage'),
      confirmLabel: t('confirm'),
      cancelLabel: t('cancel'),
      isDestructive: true,
    });
    if (isConfirmed) wipeData();
  }

  return (
    <Sheet title={t('title')} subtitle={lastExportText} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="trash"
          tone="rose"
          title={t('erased')}
          subtitle={t('erasedHint')}
        />
        {isSignedIn && (
          <ListRow
            icon="person"
            tone="emerald"
            title={t('kept')}
            subtitle={t('keptHint')}
          />
        )}
      </RowGroup>
      {result === 'locked' && (
        <Banner icon="lock-closed" tone="rose" message={t('locked')} />
      )}
      {isError && (
        <Banner icon="alert-circle" tone="rose" message={t('failed')} />
      )}
      <Column gap="sm">
        <Button
          label={t('exportFirst')}
          icon="share-outline"
          isDisabled={isPending}
          onPress={onExport}
        />
        <Button
          label={t('submit')}
          variant="destructive"
          isBusy={isPending}
          onPress={confirmWipe}
        />
      </Column>
    </Sheet>
  );
}
