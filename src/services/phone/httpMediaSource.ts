import {File} from 'expo-file-system';

import {getMediaBaseUrl} from '@/lib/environment';

import {STALL_TIMEOUT_MS, type MediaSource} from './mediaTransfer';

export const httpMediaSource: MediaSource = {
  async fetchCatalog() {
    const url = `${getMediaBaseUrl()}/catalog.json`;
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    try {
      const response = await fetch(url, {
        headers: {'Cache-Control': 'no-cache'},
        signal: controller.signal,
      });
      if (!response.ok) {
        throw new Error(`GET ${url} returned status ${response.status}`);
      }
      return await response.json();
    } finally {
      clearTimeout(timeoutId);
    }
  },
  async fetchFile(remotePath, destination, options) {
    await File.downloadFileAsync(
      `${getMediaBaseUrl()}/${remotePath}`,
      destination,
      options,
    );
  },
};
