import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  useDownloadManager,
  useDownloadState,
} from '@/services/downloads/useDownloads';
import {MIN_TOUCH_TARGET} from '@/styles/tokens';
import type {MediaItem} from '@contracts/mediaCatalog';

import {IconButton} from './Button';
import {useConfirm} from './Dialog';
import {formatFileSize} from './DownloadStatus';
import {Icon} from './Icon';
import {ProgressRing} from './ProgressRing';
import {useToast} from './Toast';
import {Touchable} from './Touchable';

const BUTTON_SIZE = 40;

interface DownloadButtonProps {
  item: MediaItem;
  onRemoved?(): void;
}

/** One round control that downloads, cancels, retries or, after a confirmation, removes `item`. */
export function DownloadButton({item, onRemoved}: DownloadButtonProps) {
  const {t} = useTranslation('downloads');
  const manager = useDownloadManager();
  const state = useDownloadState(item);
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const removal = useMutation({
    mutationFn: () => manager.removeDownload(item),
    meta: {isErrorHandled: () => true},
    onSuccess: onRemoved,
    onError: () => showToast({message: t('removal.failed'), isError: true}),
  });
  const {title} = item;

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t('removal.title', {title}),
      message: t('removal.message', {size: formatFileSize(item.sizeBytes)}),
      confirmLabel: t('removal.confirm'),
      icon: 'trash',
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate();
    }
  }

  switch (state.status) {
    case 'installed':
      return (
        <IconButton
          label={t('action.remove', {title})}
          icon="trash-outline"
          color="textTertiary"
          onPress={confirmRemoval}
        />
      );
    case 'downloading':
      return (
        <Touchable
          label={t('action.cancel', {title})}
          hitSlop={(MIN_TOUCH_TARGET - BUTTON_SIZE) / 2}
          onPress={() => manager.cancelDownload(item)}
          style={styles.cancelButton}>
          <View aria-hidden>
            <ProgressRing
              label={t('progressLabel', {title})}
              fraction={state.fraction}
              size={30}
              color="primary"
              trackColor="border">
              <Icon name="stop" size={12} color="primary" />
            </ProgressRing>
          </View>
        </Touchable>
      );
    case 'failed':
    case 'notInstalled': {
      const hasFailed = state.status === 'failed';
      return (
        <IconButton
          label={t(hasFailed ? 'action.retry' : 'action.download', {title})}
          icon={hasFailed ? 'refresh' : 'cloud-download-outline'}
          color="primary"
          onPress={() => manager.startDownload(item)}
        />
      );
    }
  }
}

const styles = StyleSheet.create({
  cancelButton: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
