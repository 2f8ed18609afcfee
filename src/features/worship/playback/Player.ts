import {createStore} from 'zustand';

import type {Clock} from '@/services/types';

import {getByline, type Track} from '../tracks';
import {AudioOutput, type OutputEvent} from './AudioOutput';
import {
  hasExpired,
  isActive,
  isLoaded,
  STOPPED_STATE,
  type PlayerState,
  type SleepTimer,
} from './playerState';
import {listSkipTargets, listSuccessors, type RepeatMode} from './queue';
import type {TrackFiles} from './TrackFiles';

/** Past this position, Previous restarts the track. */
const RESTART_THRESHOLD_SEC = 3;
/** iOS suspends a silent app, so the next track must be downloaded before this one ends. */
const PREFETCH_LEAD_SEC = 45;

/**
 * Android suspends JavaScript timers while the screen is locked, so the next track and the
 * sleep timer depend only on native status events, never on a timeout or a render.
 */
export class Player {
  readonly store = createStore<PlayerState>(() => STOPPED_STATE);
  private readonly output = new AudioOutput(event => this.handleEvent(event));
  /** Incremented by each command that makes a pending load obsolete. */
  private commandId = 0;
  private hasPrefetched = false;
  private prayerSpeed = 1;

  constructor(
    private readonly files: TrackFiles,
    private readonly clock: Clock,
  ) {}

  /** Plays `track` from its start, after downloading it if necessary. */
  playTrack(track: Track): void {
    void this.loadTrack(track);
  }

  resume(): void {
    const {track, status} = this.state;
    if (status === 'paused') {
      this.startOutput();
    } else if (track && !isActive(this.state)) {
      this.playTrack(track);
    }
  }

  pause(): void {
    if (isActive(this.state)) {
      this.commandId += 1;
      this.output.pause();
      this.store.setState({
        status: isLoaded(this.state) ? 'paused' : 'unloaded',
      });
    }
  }

  stop(): void {
    this.commandId += 1;
    this.output.stop();
    this.store.setState(STOPPED_STATE);
  }

  release(): void {
    this.stop();
    this.output.release();
  }

  seekTo(positionSec: number): void {
    if (isLoaded(this.state)) {
      this.output.seekTo(positionSec);
      this.store.setState({positionSec});
    }
  }

  /** Offline, it passes over the tracks that are not downloaded. */
  async skip(direction: 'next' | 'previous', isOnline: boolean): Promise<void> {
    const {track, positionSec} = this.state;
    if (
      !track ||
      (direction === 'previous' &&
        positionSec > RESTART_THRESHOLD_SEC &&
        isLoaded(this.state))
    ) {
      this.seekTo(0);
      return;
    }
    const targets = listSkipTargets(
      await this.files.listTracks(),
      track,
      direction,
    );
    const target = isOnline
      ? targets[0]
      : await this.files.findFirstInstalled(targets);
    this.playTrack(target ?? track);
  }

  setRepeatMode(repeatMode: RepeatMode): void {
    this.hasPrefetched = false;
    this.store.setState({repeatMode});
  }

  setSleepTimer(sleepTimer: SleepTimer | null): void {
    this.store.setState({sleepTimer});
  }

  setPrayerSpeed(speed: number): void {
    this.prayerSpeed = speed;
    this.applySpeed();
  }

  async stopIfRemoved(): Promise<void> {
    const {track} = this.state;
    if (
      track &&
      isLoaded(this.state) &&
      !(await this.files.findFirstInstalled([track])) &&
      this.state.track === track
    ) {
      this.stop();
    }
  }

  private get state(): PlayerState {
    return this.store.getState();
  }

  private applySpeed(): void {
    this.output.setSpeed(
      this.state.track?.kind === 'prayer' ? this.prayerSpeed : 1,
    );
  }

  private async loadTrack(track: Track): Promise<void> {
    const commandId = ++this.commandId;
    this.hasPrefetched = false;
    this.output.pause();
    this.store.setState({track, status: 'loading', positionSec: 0});
    try {
      const uri = await this.files.resolveUri(track);
      if (uri) {
        await this.output.prepare();
      }
      if (commandId !== this.commandId) {
        return;
      }
      if (uri) {
        this.output.load(uri, {title: track.title, artist: getByline(track)});
        this.applySpeed();
        this.startOutput();
      } else {
        // The lock screen would otherwise still offer the previous track.
        this.output.stop();
        this.store.setState({status: 'unloaded'});
      }
    } catch {
      if (commandId === this.commandId) {
        this.store.setState({status: 'failed'});
      }
    }
  }

  private startOutput(): void {
    this.clearExpiredTimer();
    this.store.setState({status: 'playing'});
    try {
      this.output.play();
    } catch {
      this.store.setState({status: 'failed'});
    }
  }

  /** Returns whether the sleep timer had expired. */
  private clearExpiredTimer(): boolean {
    const isExpired = hasExpired(this.state.sleepTimer, this.clock.getNow());
    if (isExpired) {
      this.setSleepTimer(null);
    }
    return isExpired;
  }

  private handleEvent(event: OutputEvent): void {
    const {track, status} = this.state;
    if (!track || !isLoaded(this.state)) {
      return;
    }
    if (event.type === 'error') {
      this.output.stop();
      this.store.setState({status: 'failed'});
    } else if (event.type === 'finish') {
      void this.playSuccessor(track);
    } else {
      const {isPlaying, positionSec} = event;
      this.store.setState({
        status: isPlaying ? 'playing' : 'paused',
        positionSec,
      });
      // A timer that expired during a pause must not stop playback that has just resumed.
      if (this.clearExpiredTimer() && status === 'playing') {
        this.pause();
      } else if (
        isPlaying &&
        track.durationSec - positionSec <= PREFETCH_LEAD_SEC
      ) {
        void this.prefetchSuccessor(track);
      }
    }
  }

  private async listSuccessors(track: Track): Promise<Track[]> {
    const {repeatMode, sleepTimer} = this.state;
    return sleepTimer?.type === 'endOfTrack' ||
      hasExpired(sleepTimer, this.clock.getNow())
      ? []
      : listSuccessors(await this.files.listTracks(), track, repeatMode);
  }

  private async prefetchSuccessor(track: Track): Promise<void> {
    if (this.hasPrefetched) {
      return;
    }
    this.hasPrefetched = true;
    const [successor] = await this.listSuccessors(track);
    if (successor) {
      await this.files.prefetch(successor);
    }
  }

  private async playSuccessor(track: Track): Promise<void> {
    const commandId = ++this.commandId;
    const successor = await this.files.findFirstInstalled(
      await this.listSuccessors(track),
    );
    if (commandId !== this.commandId) {
      return;
    }
    if (successor) {
      this.playTrack(successor);
    } else {
      // Android would start playing again on a seek without a pause.
      this.output.pause();
      this.seekTo(0);
      this.store.setState({status: 'paused', sleepTimer: null});
    }
  }
}
