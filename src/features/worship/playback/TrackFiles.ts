import type {DownloadManager} from '@/services/downloads/DownloadManager';
import type {MediaStore} from '@/services/types';

import {isTrack, type Track} from '../tracks';

/** The player's access to the media files. It bypasses React Query, which notifies through timers. */
export class TrackFiles {
  constructor(
    private readonly mediaStore: MediaStore,
    private readonly downloads: DownloadManager,
  ) {}

  async listTracks(): Promise<Track[]> {
    return (await this.mediaStore.list()).filter(isTrack);
  }

  /** Downloads `track` if necessary. Resolves to null after a failure or a cancellation. */
  async resolveUri(track: Track): Promise<string | null> {
    return (
      (await this.mediaStore.localPath(track.remotePath)) ??
      this.downloads.startDownload(track)
    );
  }

  async findFirstInstalled(
    tracks: readonly Track[],
  ): Promise<Track | undefined> {
    const uris = await Promise.all(
      tracks.map(({remotePath}) => this.mediaStore.localPath(remotePath)),
    );
    return tracks.find((_, index) => uris[index]);
  }

  /** Clears its own failure, since the user did not ask for this download. */
  async prefetch(track: Track): Promise<void> {
    const transfer = this.downloads.transferStore.getState()[track.remotePath];
    if (!transfer && !(await this.resolveUri(track))) {
      this.downloads.cancelDownload(track);
    }
  }
}
