import type {Track} from '../tracks';
import type {RepeatMode} from './queue';

/**
 * `loading` includes the download. `unloaded` follows a failed or cancelled download, or a pause
 * during loading. `failed` means that the phone could not play the file.
 */
export type PlaybackStatus =
  'loading' | 'unloaded' | 'playing' | 'paused' | 'failed';

export type SleepTimer = {type: 'endOfTrack'} | {type: 'timed'; endsAt: number};

export interface PlayerState {
  track: Track | null;
  status: PlaybackStatus;
  positionSec: number;
  repeatMode: RepeatMode;
  sleepTimer: SleepTimer | null;
}

export const STOPPED_STATE: PlayerState = {
  track: null,
  status: 'unloaded',
  positionSec: 0,
  repeatMode: 'off',
  sleepTimer: null,
};

/** Returns whether a track is playing or about to. */
export function isActive({status}: PlayerState): boolean {
  return status === 'playing' || status === 'loading';
}

export function isLoaded({status}: PlayerState): boolean {
  return status === 'playing' || status === 'paused';
}

export function hasExpired(
  sleepTimer: SleepTimer | null,
  now: number,
): boolean {
  return sleepTimer?.type === 'timed' && now >= sleepTimer.endsAt;
}
