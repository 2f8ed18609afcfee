import {useTranslation} from 'react-i18next';

import {
  useDownloadManager,
  useDownloadState,
} from '@/services/downloads/useDownloads';
import type {MediaItem} from '@contracts/mediaCatalog';

import {Button} from './Button';
import {DownloadStatus, formatFileSize} from './DownloadStatus';
import {Column} from './Layout';

/** A full-width download button with progress, cancel and retry. Nothing once `item` is installed. */
export function DownloadControl({item}: {item: MediaItem}) {
  const {t} = useTranslation(['downloads', 'common']);
  const manager = useDownloadManager();
  const {status} = useDownloadState(item);
  if (status === 'installed') {
    return null;
  }
  return (
    <Column gap="md">
      <DownloadStatus item={item} />
      {status === 'downloading' ? (
        <Button
          label={t('cancelDownload')}
          variant="secondary"
          onPress={() => manager.cancelDownload(item)}
        />
      ) : (
        <Button
          label={
            status === 'failed'
              ? t('common:tryAgain')
              : t('downloadWithSize', {size: formatFileSize(item.sizeBytes)})
          }
          icon={status === 'failed' ? 'refresh' : 'cloud-download-outline'}
          onPress={() => manager.startDownload(item)}
        />
      )}
    </Column>
  );
}
