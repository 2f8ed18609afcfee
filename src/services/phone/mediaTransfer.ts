import {CryptoDigestAlgorithm, digest} from 'expo-crypto';
import {Paths, type File} from 'expo-file-system';

import type {MediaItem} from '@contracts/mediaCatalog';

import {DownloadError, type DownloadFailureReason} from '../DownloadError';
import type {DownloadOptions} from '../types';

export const STALL_TIMEOUT_MS = 30_000;
/** Space that a download leaves free, so that the user's database can still be written. */
const RESERVED_BYTES = 20_000_000;

interface TransferOptions {
  signal: AbortSignal;
  onProgress(progress: {bytesWritten: number}): void;
}

/** Where the catalog and the files come from. Nothing that it returns is trusted. */
export interface MediaSource {
  fetchCatalog(): Promise<unknown>;
  fetchFile(
    remotePath: string,
    destination: File,
    options: TransferOptions,
  ): Promise<void>;
}

export function hasSpaceFor(item: MediaItem): boolean {
  return Paths.availableDiskSpace >= item.sizeBytes + RESERVED_BYTES;
}

/** Fetches `item` into `destination`. Rejects at once on a stall, an abort or an oversized response. */
export async function transferFile(
  source: MediaSource,
  {remotePath, sizeBytes}: MediaItem,
  destination: File,
  {signal, onProgress}: DownloadOptions,
): Promise<void> {
  const controller = new AbortController();
  let stallTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let cancelTransfer = () => {};

  try {
    await new Promise<void>((resolve, reject) => {
      function abortTransfer(reason: DownloadFailureReason) {
        reject(new DownloadError(reason, remotePath));
        controller.abort();
      }
      function restartStallTimeout() {
        clearTimeout(stallTimeoutId);
        stallTimeoutId = setTimeout(
          () => abortTransfer('stalled'),
          STALL_TIMEOUT_MS,
        );
      }
      function handleProgress({bytesWritten}: {bytesWritten: number}) {
        if (bytesWritten > sizeBytes) {
          abortTransfer('corrupt');
        } else if (!controller.signal.aborted) {
          restartStallTimeout();
          onProgress(bytesWritten / sizeBytes);
        }
      }

      cancelTransfer = () => abortTransfer('cancelled');
      signal.addEventListener('abort', cancelTransfer);
      restartStallTimeout();
      source
        .fetchFile(remotePath, destination, {
          signal: controller.signal,
          onProgress: handleProgress,
        })
        .then(resolve, reject);
    });
  } finally {
    clearTimeout(stallTimeoutId);
    signal.removeEventListener('abort', cancelTransfer);
  }
}

/** Returns whether `file` has the size and the SHA-256 that the catalog gives for `item`. */
export async function verifyFile(
  file: File,
  item: MediaItem,
): Promise<boolean> {
  if (file.size !== item.sizeBytes) {
    return false;
  }
  const hash = await digest(CryptoDigestAlgorithm.SHA256, await file.bytes());
  const hexDigits = Array.from(new Uint8Array(hash), byte =>
    byte.toString(16).padStart(2, '0'),
  );
  return hexDigits.join('') === item.sha256;
}
