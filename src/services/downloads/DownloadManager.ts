import {createStore} from 'zustand';

import type {MediaItem} from '@contracts/mediaCatalog';

import {DownloadError, type DownloadFailureReason} from '../DownloadError';
import type {Services} from '../types';
import {MediaDatabases} from './MediaDatabases';

export type FailureReason = Exclude<DownloadFailureReason, 'cancelled'>;

export type Transfer =
  | {status: 'downloading'; fraction: number}
  | {status: 'failed'; reason: FailureReason};

interface PendingDownload {
  controller: AbortController;
  result: Promise<string | null>;
}

/** Runs downloads independently of any screen. */
export class DownloadManager {
  /** The running and failed downloads, by `remotePath`. */
  readonly transferStore = createStore<Partial<Record<string, Transfer>>>(
    () => ({}),
  );
  readonly databases: MediaDatabases;
  private readonly pendingDownloads = new Map<string, PendingDownload>();

  /** `onFilesChanged` runs after each installation and removal. */
  constructor(
    private readonly services: Services,
    private readonly onFilesChanged: () => Promise<void>,
  ) {
    this.databases = new MediaDatabases(services);
  }

  /**
   * Resolves to the URI of the installed file, or to null after a failure or a cancellation.
   * A call during a download of the same item joins that download.
   */
  startDownload({remotePath}: MediaItem): Promise<string | null> {
    const pendingDownload = this.pendingDownloads.get(remotePath);
    if (pendingDownload) {
      return pendingDownload.result;
    }
    const controller = new AbortController();
    const result = this.runDownload(remotePath, controller.signal);
    this.pendingDownloads.set(remotePath, {controller, result});
    return result;
  }

  /** Also clears a failure. */
  cancelDownload({remotePath}: MediaItem): void {
    this.pendingDownloads.get(remotePath)?.controller.abort();
    this.endTransfer(remotePath);
  }

  removeDownload(item: MediaItem): Promise<void> {
    return this.removeItems([item]);
  }

  async removeAllDownloads(): Promise<void> {
    await this.removeItems(await this.services.mediaStore.list());
  }

  private async removeItems(items: MediaItem[]): Promise<void> {
    items.forEach(item => this.cancelDownload(item));
    try {
      for (const {id, remotePath} of items) {
        await this.databases.closeAndRemove(id, () =>
          this.services.mediaStore.remove(remotePath),
        );
      }
    } finally {
      await this.onFilesChanged();
    }
  }

  // After `signal` aborts, the state of `remotePath` may belong to a later download.
  private async runDownload(
    remotePath: string,
    signal: AbortSignal,
  ): Promise<string | null> {
    const {mediaStore} = this.services;
    const onProgress = (fraction: number) => {
      if (!signal.aborted) {
        this.transferStore.setState({
          [remotePath]: {status: 'downloading', fraction},
        });
      }
    };
    let failure: Transfer | undefined;
    try {
      onProgress(0);
      if (!(await mediaStore.localPath(remotePath))) {
        await mediaStore.download(remotePath, {signal, onProgress});
      }
      await this.onFilesChanged();
      return signal.aborted ? null : await mediaStore.localPath(remotePath);
    } catch (error) {
      const reason = error instanceof DownloadError ? error.reason : 'network';
      failure = reason === 'cancelled' ? undefined : {status: 'failed', reason};
      return null;
    } finally {
      if (!signal.aborted) {
        this.endTransfer(remotePath, failure);
      }
    }
  }

  private endTransfer(remotePath: string, failure?: Transfer): void {
    this.pendingDownloads.delete(remotePath);
    this.transferStore.setState({[remotePath]: failure});
  }
}
