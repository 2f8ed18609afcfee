import {formatFileSize} from '@/components/DownloadStatus';
import {i18n} from '@/i18n/i18n';
import type {CatalogItem} from '@/services/downloads/useDownloads';

/** `item` is null for the translation that ships in the app. */
export function formatAvailability(item: CatalogItem | null): string {
  if (!item) {
    return i18n.t('downloads:status.bundled');
  }
  return i18n.t(`downloads:status.${item.uri ? 'installed' : 'notInstalled'}`, {
    size: formatFileSize(item.sizeBytes),
  });
}
