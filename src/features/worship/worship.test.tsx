import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Profiler} from 'react';

import {Button} from '@/components/Button';
import {useAudioFocus} from '@/services/audioFocus';
import {useDownloadManager} from '@/services/downloads/useDownloads';
import {createTestServices} from '@test/fakes/createTestServices';
import {fakeAudio, resetFakeAudio} from '@test/fakes/expoAudio';
import {pressControl, renderApp} from '@test/renderApp';

import {TransportControls} from './player/TransportControls';

const HYMN_PATH = 'audio/amazing-grace.m4a';

beforeEach(resetFakeAudio);

const getOutput = () => fakeAudio.players[0];

function waitForPlayback() {
  return waitFor(() => expect(getOutput()?.paused).toBe(false));
}

async function playTrack(name = /^Amazing Grace/, options = {}) {
  const services = await renderApp({url: '/worship', ...options});
  await pressControl(name);
  await waitForPlayback();
  return services;
}

describe('list', () => {
  test('leaves the audio session alone until the first play', async () => {
    await renderApp({url: '/worship'});
    await screen.findByText('Amazing Grace');
    expect(fakeAudio).toEqual({players: [], mode: null});
  });

  test('offers a retry when the catalog cannot be read', async () => {
    const services = createTestServices();
    const list = jest
      .spyOn(services.mediaStore, 'list')
      .mockRejectedValue(new Error('I/O error'));
    await renderApp({url: '/worship', services});
    await screen.findByText('This could not be loaded');
    list.mockRestore();
    await pressControl('Try again');
    expect(await screen.findByText('Amazing Grace')).toBeOnTheScreen();
  });

  test('filters by kind', async () => {
    await renderApp({url: '/worship'});
    await pressControl('Prayers', 'radio');
    await screen.findByText('Morning Prayer');
    expect(screen.queryByText('Amazing Grace')).toBeNull();
  });

  test('plays a downloaded track offline', async () => {
    const services = createTestServices();
    services.mediaStore.install(HYMN_PATH);
    services.network.setOnline(false);
    await playTrack('Amazing Grace, 2:33, Downloaded', {services});
    expect(services.mediaStore.downloadCalls).toEqual([]);
  });

  test('explains that a track needs a connection when offline', async () => {
    const services = createTestServices();
    services.network.setOnline(false);
    await renderApp({url: '/worship', services});
    await pressControl('Amazing Grace, 2:33, Needs a connection');
    expect(
      await screen.findByText(/Connect to the internet/),
    ).toBeOnTheScreen();
  });
});

describe('download before playback', () => {
  test.each([
    ['network', /Check your connection/],
    ['stalled', /stopped making progress/],
    ['corrupt', /arrived damaged/],
    ['diskFull', /not enough space/],
  ])('offers a retry after a %s failure', async (reason, expectedMessage) => {
    const {mediaStore} = await renderApp({url: '/worship'});
    mediaStore.setFailure(reason);
    await pressControl(/^Amazing Grace/);
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(mediaStore.installedPaths.size).toBe(0);

    mediaStore.setFailure(null);
    await pressControl('Try again');
    await waitForPlayback();
  });

  test('leaves nothing playing or installed after a cancel', async () => {
    const {mediaStore} = await renderApp({url: '/worship'});
    mediaStore.holdDownloads();
    await pressControl(/^Amazing Grace/);
    await pressControl('Cancel download');
    await screen.findByRole('button', {name: 'Play'});
    expect(mediaStore.installedPaths.size).toBe(0);
  });
});

describe('player', () => {
  test('shows a hymn’s author, year, meditation and passage', async () => {
    await playTrack();
    expect(await screen.findByText('John Newton, 1779')).toBeOnTheScreen();
    expect(screen.getByText('Meditation')).toBeOnTheScreen();
    expect(
      await screen.findByText(/by grace you have been saved/),
    ).toBeOnTheScreen();
  });

  test('shows a prayer’s text and labels its voice as synthesized', async () => {
    await playTrack(/^A Prayer of Thanksgiving/);
    expect(
      await screen.findByText(/^Name three small things/),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Guided prayer · Synthesized voice'),
    ).toBeOnTheScreen();
  });

  test('pauses and resumes', async () => {
    await playTrack();
    await pressControl('Pause');
    expect(getOutput().paused).toBe(true);
    await pressControl('Play');
    expect(getOutput().paused).toBe(false);
  });

  test('seeks when the slider is released', async () => {
    await playTrack();
    fireEvent(await screen.findByRole('slider'), 'slidingComplete', 75);
    expect(getOutput().currentTime).toBe(75);
    expect(screen.getByText('1:15', {hidden: true})).toBeOnTheScreen();
  });

  test('seeks when a screen reader adjusts the slider', async () => {
    await playTrack();
    fireEvent(await screen.findByRole('slider'), 'valueChange', 15);
    expect(getOutput().currentTime).toBe(15);
  });

  test('changes the speed of a prayer', async () => {
    await playTrack(/^Morning Prayer/);
    await pressControl('Prayer speed, 1×');
    await pressControl('1.25×', 'radio');
    await waitFor(() => expect(getOutput().playbackRate).toBe(1.25));
  });

  test('shows the time left on the sleep timer', async () => {
    await playTrack();
    await pressControl('Sleep timer');
    await pressControl('15 minutes');
    expect(
      await screen.findByRole('button', {
        name: 'Sleep timer, Stops in 15 minutes',
      }),
    ).toBeOnTheScreen();
  });

  test('offers a retry after a playback error', async () => {
    await playTrack();
    await act(async () => getOutput().emitError('Source error'));
    await pressControl('Try again');
    await waitForPlayback();
  });

  test('does not render the controls for a position update', async () => {
    const onRender = jest.fn();
    await playTrack(undefined, {
      accessory: (
        <Profiler id="controls" onRender={onRender}>
          <TransportControls />
        </Profiler>
      ),
    });
    await screen.findByText(/by grace you have been saved/);
    onRender.mockClear();
    await act(async () => getOutput().emitPosition(12));
    expect(screen.getByText('0:12', {hidden: true})).toBeOnTheScreen();
    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('outside the player', () => {
  function ReadAloudButton({onFocusLost = () => {}}) {
    return (
      <Button label="Take audio focus" onPress={useAudioFocus(onFocusLost)} />
    );
  }

  function RemoveAllButton() {
    const manager = useDownloadManager();
    return (
      <Button
        label="Remove all downloads"
        onPress={() => manager.removeAllDownloads()}
      />
    );
  }

  test('keeps playing above the tab bar until closed', async () => {
    await playTrack();
    await pressControl('Back');
    await pressControl('Back');
    await pressControl('Plans', 'tab');
    expect(getOutput().paused).toBe(false);
    await pressControl('Stop and close the player');
    expect(getOutput().paused).toBe(true);
    expect(screen.queryByRole('button', {name: /^Open the player/})).toBeNull();
  });

  test('pauses when read-aloud takes the audio focus', async () => {
    await playTrack(undefined, {accessory: <ReadAloudButton />});
    await pressControl('Take audio focus');
    expect(getOutput().paused).toBe(true);
  });

  test('takes the audio focus from read-aloud', async () => {
    const onFocusLost = jest.fn();
    await playTrack(undefined, {
      accessory: <ReadAloudButton onFocusLost={onFocusLost} />,
    });
    expect(onFocusLost).toHaveBeenCalledTimes(1);
  });

  test('stops when the track’s download is removed', async () => {
    await playTrack(undefined, {accessory: <RemoveAllButton />});
    fireEvent.press(screen.getByRole('button', {name: 'Remove all downloads'}));
    await screen.findByText('Nothing is playing');
    expect(getOutput().paused).toBe(true);
  });
});
