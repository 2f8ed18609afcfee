import {parseCatalog} from '@/services/phone/mediaCatalog';
import type {MediaStore} from '@/services/types';

import catalog from '../../../media/catalog.json';
import {getMediaAsset} from '../mediaAssets';

function getStorageKey(remotePath: string): string {
  return `horeb-installed:${remotePath}`;
}

/** A download only marks the file as installed: it is then read from the dev bundle. */
export const mediaStore: MediaStore = {
  list: async () => parseCatalog(catalog),
  async download(remotePath, {onProgress}) {
    localStorage.setItem(getStorageKey(remotePath), 'true');
    onProgress(1);
  },
  localPath: async remotePath =>
    localStorage.getItem(getStorageKey(remotePath))
      ? getMediaAsset(remotePath).uri
      : null,
  remove: async remotePath =>
    localStorage.removeItem(getStorageKey(remotePath)),
};
