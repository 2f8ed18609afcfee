import {
  createAudioPlayer,
  type AudioMetadata,
  type AudioPlayer,
} from 'expo-audio';

import {enablePlaybackMode} from '@/services/audioMode';

export type OutputEvent =
  | {type: 'progress'; isPlaying: boolean; positionSec: number}
  | {type: 'finish'}
  | {type: 'error'};

/** The app's one native player. Nothing native exists until `prepare` is first called. */
export class AudioOutput {
  private player: AudioPlayer | null = null;
  private hasLockScreenControls = false;

  constructor(private readonly onEvent: (event: OutputEvent) => void) {}

  async prepare(): Promise<void> {
    if (this.player) {
      return;
    }
    await enablePlaybackMode();
    this.player ??= this.createPlayer();
  }

  load(uri: string, metadata: AudioMetadata): void {
    this.player?.replace({uri});
    // iOS adds another handler to each remote command on every activation, so activate only once.
    if (this.hasLockScreenControls) {
      this.player?.updateLockScreenMetadata(metadata);
    } else {
      this.player?.setActiveForLockScreen(true, metadata, {
        showSeekBackward: true,
        showSeekForward: true,
      });
      this.hasLockScreenControls = true;
    }
  }

  /** Throws on iOS while a call holds the audio session. */
  play(): void {
    this.player?.play();
  }

  pause(): void {
    this.player?.pause();
  }

  seekTo(positionSec: number): void {
    // Without zero tolerances, iOS may land anywhere in the track.
    void this.player?.seekTo(positionSec, 0, 0);
  }

  setSpeed(speed: number): void {
    this.player?.setPlaybackRate(speed, 'high');
  }

  stop(): void {
    this.player?.pause();
    this.player?.clearLockScreenControls();
    this.hasLockScreenControls = false;
  }

  release(): void {
    this.stop();
    this.player?.release();
    this.player = null;
  }

  private createPlayer(): AudioPlayer {
    // By default iOS deactivates the session after each track and pause. That would suspend
    // the app between tracks while the screen is locked, and cut off the Bible's read-aloud.
    const player = createAudioPlayer(null, {keepAudioSessionActive: true});
    player.addListener('playbackStatusUpdate', status => {
      if (status.error) {
        this.onEvent({type: 'error'});
      } else if (status.didJustFinish) {
        this.onEvent({type: 'finish'});
      } else if (status.isLoaded) {
        // `status.playing` can predate the last `play` or `pause` call; `paused` is current.
        this.onEvent({
          type: 'progress',
          isPlaying: !player.paused,
          positionSec: status.currentTime,
        });
      }
    });
    return player;
  }
}
