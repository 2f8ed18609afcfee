import {i18n} from '@/i18n/i18n';
import type {MediaItem} from '@contracts/mediaCatalog';

export type Track = Extract<MediaItem, {kind: 'prayer' | 'music'}>;

export function isTrack(item: MediaItem): item is Track {
  return item.kind === 'prayer' || item.kind === 'music';
}

export function getByline(track: Track): string {
  return track.kind === 'music' ? track.author : i18n.t('worship:guidedPrayer');
}

/** Returns `m:ss`. */
export function formatPlaybackTime(totalSec: number): string {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}
