import {useTranslation} from 'react-i18next';

import {i18n} from '@/i18n/i18n';
import {useDownloadState} from '@/services/downloads/useDownloads';
import type {MediaItem} from '@contracts/mediaCatalog';

import {Banner} from './Banner';
import {Column} from './Layout';
import {ProgressBar} from './ProgressBar';
import {ThemedText} from './ThemedText';

const BYTES_PER_MEGABYTE = 1_000_000;

export function formatFileSize(sizeBytes: number): string {
  return i18n.t('downloads:megabytes', {
    size: (sizeBytes / BYTES_PER_MEGABYTE).toFixed(1),
  });
}

/** The progress of a running download of `item`, or the reason why it failed. Otherwise nothing. */
export function DownloadStatus({item}: {item: MediaItem}) {
  const {t} = useTranslation('downloads');
  const state = useDownloadState(item);
  if (state.status === 'failed') {
    return (
      <Banner
        icon="alert-circle"
        tone="rose"
        message={t(`failure.${state.reason}`)}
      />
    );
  }
  if (state.status !== 'downloading') {
    return null;
  }
  return (
    <Column gap="sm">
      <ProgressBar
        label={t('progressLabel', {title: item.title})}
        fraction={state.fraction}
      />
      <ThemedText variant="caption" color="textTertiary" isTabular>
        {t('progress', {
          receivedSize: formatFileSize(item.sizeBytes * state.fraction),
          totalSize: formatFileSize(item.sizeBytes),
        })}
      </ThemedText>
    </Column>
  );
}
