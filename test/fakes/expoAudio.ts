import type {AudioMetadata, AudioMode, AudioStatus} from 'expo-audio';

type StatusListener = (status: Partial<AudioStatus>) => void;

/** Plays nothing. A test moves the position and raises the system's events by hand. */
export class FakeAudioPlayer {
  uri: string | null = null;
  paused = true;
  currentTime = 0;
  playbackRate = 1;
  lockScreenMetadata: AudioMetadata | null = null;
  isReleased = false;
  /** Thrown by `play`, as iOS does when a call holds the audio session. */
  playError: Error | null = null;
  private listeners = new Set<StatusListener>();

  addListener(_eventName: string, listener: StatusListener) {
    this.listeners.add(listener);
    return {remove: () => this.listeners.delete(listener)};
  }

  replace(source: {uri: string}) {
    this.uri = source.uri;
    this.currentTime = 0;
  }

  play() {
    if (this.playError) {
      throw this.playError;
    }
    this.paused = false;
  }

  pause() {
    this.paused = true;
  }

  async seekTo(positionSec: number) {
    this.currentTime = positionSec;
  }

  setPlaybackRate(playbackRate: number) {
    this.playbackRate = playbackRate;
  }

  setActiveForLockScreen(isActive: boolean, metadata?: AudioMetadata) {
    this.lockScreenMetadata = isActive ? (metadata ?? {}) : null;
  }

  updateLockScreenMetadata(metadata: AudioMetadata) {
    this.lockScreenMetadata &&= metadata;
  }

  clearLockScreenControls() {
    this.lockScreenMetadata = null;
  }

  release() {
    this.isReleased = true;
    this.paused = true;
  }

  emitPosition(positionSec: number) {
    this.currentTime = positionSec;
    this.emitStatus();
  }

  /** A pause or a resume that the app did not ask for: a call, or the lock screen's button. */
  emitPaused(isPaused: boolean) {
    this.paused = isPaused;
    this.emitStatus();
  }

  emitFinish() {
    this.paused = true;
    this.emitStatus({didJustFinish: true});
  }

  emitError(error: string) {
    this.paused = true;
    this.emitStatus({isLoaded: false, error});
  }

  private emitStatus(overrides?: Partial<AudioStatus>) {
    const status = {
      isLoaded: true,
      playing: !this.paused,
      currentTime: this.currentTime,
      didJustFinish: false,
      error: null,
      ...overrides,
    };
    this.listeners.forEach(listener => listener(status));
  }
}

/** What the app asked of expo-audio during the current test. */
export const fakeAudio: {
  players: FakeAudioPlayer[];
  mode: Partial<AudioMode> | null;
} = {players: [], mode: null};

export function resetFakeAudio() {
  Object.assign(fakeAudio, {players: [], mode: null});
}

export function createAudioPlayer() {
  const player = new FakeAudioPlayer();
  fakeAudio.players.push(player);
  return player;
}

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  fakeAudio.mode = mode;
}
