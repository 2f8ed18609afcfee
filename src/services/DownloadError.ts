export type DownloadFailureReason =
  'network' | 'stalled' | 'corrupt' | 'diskFull' | 'cancelled';

export class DownloadError extends Error {
  readonly reason: DownloadFailureReason;

  constructor(
    reason: DownloadFailureReason,
    remotePath: string,
    cause?: unknown,
  ) {
    const detail = cause instanceof Error ? `: ${cause.message}` : '';
    super(`Download of ${remotePath} failed with reason ${reason}${detail}`, {
      cause,
    });
    this.name = 'DownloadError';
    this.reason = reason;
  }
}
