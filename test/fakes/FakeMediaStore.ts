import {readFileSync} from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

import {
  DownloadError,
  type DownloadFailureReason,
} from '@/services/DownloadError';
import type {DownloadOptions, MediaStore} from '@/services/types';
import {mediaCatalogSchema} from '@contracts/mediaCatalog';

import type {FakeNetwork} from './FakeNetwork';

const MEDIA_DIRECTORY = path.resolve(__dirname, '../../media');

/** Serves the repository's media directory. Requests fail while `network` is offline. */
export class FakeMediaStore implements MediaStore {
  items = mediaCatalogSchema.parse(
    JSON.parse(
      readFileSync(path.join(MEDIA_DIRECTORY, 'catalog.json'), 'utf8'),
    ),
  ).items;
  installedPaths = new Set<string>();
  /** The `remotePath` of each `download` call, in order. */
  downloadCalls: string[] = [];
  refreshCount = 0;
  private failureReason: DownloadFailureReason | null = null;
  private resumed = Promise.resolve();

  constructor(private network: FakeNetwork) {}

  list = async (options?: {shouldRefresh: boolean}) => {
    if (options?.shouldRefresh) {
      this.refreshCount += 1;
      this.assertOnline('catalog.json');
    }
    return this.items;
  };

  download = async (
    remotePath: string,
    {signal, onProgress}: DownloadOptions,
  ) => {
    this.downloadCalls.push(remotePath);
    this.assertOnline(remotePath);
    const aborted = new Promise(resolve =>
      signal.addEventListener('abort', resolve),
    );
    if (!signal.aborted) {
      onProgress(0.5);
      await Promise.race([this.resumed, aborted]);
    }
    const reason = signal.aborted ? 'cancelled' : this.failureReason;
    if (reason) {
      throw new DownloadError(reason, remotePath);
    }
    this.assertOnline(remotePath);
    onProgress(1);
    this.install(remotePath);
  };

  localPath = async (remotePath: string) =>
    this.installedPaths.has(remotePath)
      ? pathToFileURL(path.join(MEDIA_DIRECTORY, remotePath)).href
      : null;

  remove = async (remotePath: string) => {
    this.installedPaths.delete(remotePath);
  };

  install(remotePath: string) {
    this.installedPaths.add(remotePath);
  }

  /** Fails every download with `reason` until it is set to null. */
  setFailure(reason: DownloadFailureReason | null) {
    this.failureReason = reason;
  }

  /** Suspends downloads at 50%, and returns the function that resumes them. */
  holdDownloads() {
    let resumeDownloads = () => {};
    this.resumed = new Promise(resolve => {
      resumeDownloads = resolve;
    });
    return resumeDownloads;
  }

  private assertOnline(remotePath: string) {
    if (!this.network.isOnline) {
      throw new DownloadError('network', remotePath);
    }
  }
}
