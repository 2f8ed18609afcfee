import {copyAsset} from '@/services/phone/files';
import type {MediaSource} from '@/services/phone/mediaTransfer';

import catalog from '../../media/catalog.json';
import {getMediaAsset} from './mediaAssets';

/** Serves media/ from the dev bundle to the phone's MediaStore. */
export const bundleMediaSource: MediaSource = {
  fetchCatalog: async () => catalog,
  async fetchFile(remotePath, destination, {onProgress}) {
    await copyAsset(getMediaAsset(remotePath), destination);
    onProgress({bytesWritten: destination.size});
  },
};
