import {DownloadManager} from '@/services/downloads/DownloadManager';
import {MINUTE_MS} from '@contracts/time';
import {fakeAudio, resetFakeAudio} from '@test/fakes/expoAudio';
import {FakeClock} from '@test/fakes/FakeClock';
import {FakeMediaStore} from '@test/fakes/FakeMediaStore';
import {FakeNetwork} from '@test/fakes/FakeNetwork';

import {Player} from './Player';
import {TrackFiles} from './TrackFiles';

jest.mock('expo-audio', () => require('@test/fakes/expoAudio'));

const FIRST_HYMN = 'be-thou-my-vision';
const SECOND_HYMN = 'amazing-grace';
const LAST_HYMN = 'abide-with-me';
const PRAYER = 'morning-prayer';

let clock, network, mediaStore, downloads, player;

// Timers never fire here, as on Android with the screen locked.
beforeEach(() => {
  jest.useFakeTimers({doNotFake: ['setImmediate']});
  resetFakeAudio();
  clock = new FakeClock(0, 'UTC');
  network = new FakeNetwork();
  mediaStore = new FakeMediaStore(network);
  downloads = new DownloadManager({mediaStore}, async () => {});
  player = new Player(new TrackFiles(mediaStore, downloads), clock);
});

const flushPromises = () => new Promise(setImmediate);
const getTrack = trackId => mediaStore.items.find(({id}) => id === trackId);
const getState = () => player.store.getState();
const getOutput = () => fakeAudio.players[0];
const installTrack = trackId =>
  mediaStore.install(getTrack(trackId).remotePath);

function playTrack(trackId) {
  player.playTrack(getTrack(trackId));
  return flushPromises();
}

function finishTrack() {
  getOutput().emitFinish();
  return flushPromises();
}

function expectPlaying(trackId) {
  expect(getState()).toMatchObject({track: {id: trackId}, status: 'playing'});
  expect(getOutput()).toMatchObject({
    uri: expect.stringContaining(trackId),
    paused: false,
  });
}

function expectPaused() {
  expect(getState().status).toBe('paused');
  expect(getOutput().paused).toBe(true);
}

describe('loading', () => {
  test('downloads a track, then plays it', async () => {
    await playTrack(PRAYER);
    expect(mediaStore.downloadCalls).toEqual([getTrack(PRAYER).remotePath]);
    expectPlaying(PRAYER);
  });

  test('uses one native player for every track', async () => {
    await playTrack(PRAYER);
    await playTrack(FIRST_HYMN);
    expect(fakeAudio.players).toHaveLength(1);
  });

  test('plays only the later of two requested tracks', async () => {
    installTrack(PRAYER);
    const resumeDownloads = mediaStore.holdDownloads();
    await playTrack(FIRST_HYMN);
    await playTrack(PRAYER);
    resumeDownloads();
    await flushPromises();
    expectPlaying(PRAYER);
  });

  test('stays silent when paused during the download', async () => {
    const resumeDownloads = mediaStore.holdDownloads();
    await playTrack(PRAYER);
    player.pause();
    resumeDownloads();
    await flushPromises();
    expect(getState().status).toBe('unloaded');
    expect(getOutput()?.paused ?? true).toBe(true);
  });

  test('keeps the track selected but unloaded when the download is cancelled', async () => {
    mediaStore.holdDownloads();
    await playTrack(PRAYER);
    downloads.cancelDownload(getTrack(PRAYER));
    await flushPromises();
    expect(getState()).toMatchObject({track: {id: PRAYER}, status: 'unloaded'});
  });

  test('fails when the system refuses to play', async () => {
    await playTrack(PRAYER);
    getOutput().playError = new Error('Session activation failed');
    await playTrack(FIRST_HYMN);
    expect(getState().status).toBe('failed');
  });
});

describe('system integration', () => {
  test('plays in the background and yields to other audio', async () => {
    await playTrack(PRAYER);
    expect(fakeAudio.mode).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
  });

  test('shows the current track on the lock screen', async () => {
    await playTrack(PRAYER);
    await playTrack(SECOND_HYMN);
    expect(getOutput().lockScreenMetadata).toEqual({
      title: 'Amazing Grace',
      artist: 'John Newton',
    });
  });

  test('names a prayer as a guided prayer on the lock screen', async () => {
    await playTrack(PRAYER);
    expect(getOutput().lockScreenMetadata.artist).toBe('Guided prayer');
  });

  test('removes the lock-screen controls on stop', async () => {
    await playTrack(PRAYER);
    player.stop();
    expect(getOutput()).toMatchObject({lockScreenMetadata: null, paused: true});
  });

  test('follows a pause by a call and the resume after it', async () => {
    await playTrack(PRAYER);
    getOutput().emitPaused(true);
    expectPaused();
    getOutput().emitPaused(false);
    expectPlaying(PRAYER);
  });
});

describe('skipping', () => {
  test('restarts the track on previous after its first seconds', async () => {
    await playTrack(SECOND_HYMN);
    getOutput().emitPosition(20);
    await player.skip('previous', true);
    expect(getOutput().currentTime).toBe(0);
    expectPlaying(SECOND_HYMN);
  });

  test('goes to the previous track within the first seconds', async () => {
    await playTrack(SECOND_HYMN);
    await player.skip('previous', true);
    await flushPromises();
    expectPlaying(FIRST_HYMN);
  });

  test('passes over tracks that are not downloaded while offline', async () => {
    installTrack(LAST_HYMN);
    await playTrack(FIRST_HYMN);
    await player.skip('next', false);
    await flushPromises();
    expectPlaying(LAST_HYMN);
  });
});

describe('end of a track', () => {
  test('downloads the next hymn near the end, and continues with it', async () => {
    await playTrack(FIRST_HYMN);
    getOutput().emitPosition(120);
    await flushPromises();
    await finishTrack();
    expectPlaying(SECOND_HYMN);
  });

  test('downloads nothing more early in a hymn', async () => {
    await playTrack(FIRST_HYMN);
    getOutput().emitPosition(30);
    await flushPromises();
    expect(mediaStore.downloadCalls).toHaveLength(1);
  });

  test('continues with a downloaded hymn when the prefetch failed', async () => {
    installTrack(LAST_HYMN);
    await playTrack(FIRST_HYMN);
    network.setOnline(false);
    getOutput().emitPosition(120);
    await flushPromises();
    await finishTrack();
    expectPlaying(LAST_HYMN);
  });

  test('reports no failure for a failed prefetch', async () => {
    await playTrack(FIRST_HYMN);
    network.setOnline(false);
    getOutput().emitPosition(120);
    await flushPromises();
    expect(
      downloads.transferStore.getState()[getTrack(SECOND_HYMN).remotePath],
    ).toBeUndefined();
  });

  test('rewinds and pauses after a prayer', async () => {
    await playTrack(PRAYER);
    getOutput().emitPosition(103);
    await finishTrack();
    expectPaused();
    expect(getOutput().currentTime).toBe(0);
  });

  test('plays the track again when repeating one', async () => {
    await playTrack(PRAYER);
    player.setRepeatMode('one');
    await finishTrack();
    expectPlaying(PRAYER);
  });
});

describe('sleep timer', () => {
  beforeEach(async () => {
    installTrack(SECOND_HYMN);
    await playTrack(FIRST_HYMN);
    player.setSleepTimer({type: 'timed', endsAt: 5 * MINUTE_MS});
  });

  test('pauses on the first status event at endsAt', () => {
    clock.advance(5 * MINUTE_MS);
    getOutput().emitPosition(10);
    expectPaused();
  });

  test('keeps running across a track change', async () => {
    await finishTrack();
    expectPlaying(SECOND_HYMN);
    expect(getState().sleepTimer).toEqual({
      type: 'timed',
      endsAt: 5 * MINUTE_MS,
    });
  });

  test.each([
    ['the app', () => player.resume()],
    ['the lock screen', () => getOutput().emitPaused(false)],
  ])(
    'lets %s resume after it expired during a pause',
    (_source, resumePlayback) => {
      player.pause();
      clock.advance(10 * MINUTE_MS);
      resumePlayback();
      getOutput().emitPosition(10);
      expectPlaying(FIRST_HYMN);
    },
  );

  test('overrides repeat when set to the end of the track', async () => {
    player.setRepeatMode('one');
    player.setSleepTimer({type: 'endOfTrack'});
    await finishTrack();
    expectPaused();
  });
});

test('applies the prayer speed to prayers only', async () => {
  player.setPrayerSpeed(1.25);
  await playTrack(PRAYER);
  expect(getOutput().playbackRate).toBe(1.25);
  await playTrack(FIRST_HYMN);
  expect(getOutput().playbackRate).toBe(1);
});
