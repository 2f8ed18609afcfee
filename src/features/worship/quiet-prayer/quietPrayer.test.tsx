import {screen, waitFor} from '@testing-library/react-native';
import {useKeepAwake} from 'expo-keep-awake';

import {MINUTE_MS} from '@contracts/time';
import {createTestServices} from '@test/fakes/createTestServices';
import {fakeAudio, resetFakeAudio} from '@test/fakes/expoAudio';
import {pressControl, renderApp, resumeAfter} from '@test/renderApp';

jest.mock('expo-keep-awake', () => ({useKeepAwake: jest.fn()}));

beforeEach(() => {
  resetFakeAudio();
  jest.mocked(useKeepAwake).mockClear();
});

function openQuietPrayer(
  services = createTestServices({now: Date.parse('2027-01-11T15:00:00Z')}),
) {
  return renderApp({url: '/worship/quiet-prayer', services});
}

async function beginWithMusic() {
  await pressControl('Soft music', 'switch');
  await screen.findByRole('switch', {checked: true});
  await pressControl('Begin');
}

function waitForMusic(isPlaying) {
  return waitFor(() => expect(fakeAudio.players[0]?.paused).toBe(!isPlaying));
}

test('counts time in the background', async () => {
  const services = await openQuietPrayer();
  await pressControl('10 min', 'tab');
  await screen.findByText('10:00');
  await pressControl('Begin');
  await resumeAfter(services, 4 * MINUTE_MS);
  expect(await screen.findByText('6:00')).toBeOnTheScreen();
});

test('keeps the screen awake only once the timer runs', async () => {
  await openQuietPrayer();
  expect(useKeepAwake).not.toHaveBeenCalled();
  await pressControl('Begin');
  expect(useKeepAwake).toHaveBeenCalled();
});

test('ends by offering a prayer entry linked to the verse', async () => {
  const services = await openQuietPrayer();
  await screen.findByText(/Be still, and know/);
  await pressControl('Begin');
  await resumeAfter(services, 5 * MINUTE_MS);
  await pressControl('Write in your journal');
  await screen.findByPlaceholderText('What would you like to say to God?');
  expect(
    screen.getByRole('button', {name: 'Remove Psalm 46:10'}),
  ).toBeOnTheScreen();
});

test('pauses the music with the timer', async () => {
  await openQuietPrayer();
  await beginWithMusic();
  await waitForMusic(true);
  await pressControl('Pause');
  await waitForMusic(false);
});

test('stops the music at the end', async () => {
  const services = await openQuietPrayer();
  await beginWithMusic();
  await waitForMusic(true);
  await resumeAfter(services, 5 * MINUTE_MS);
  await waitForMusic(false);
});

test('keeps counting when the music fails to download', async () => {
  const services = await openQuietPrayer();
  services.mediaStore.setFailure('network');
  await beginWithMusic();
  await screen.findByText(/The music could not start/);
  await resumeAfter(services, MINUTE_MS);
  expect(await screen.findByText('4:00')).toBeOnTheScreen();
});

test('offers no music offline when no hymn is downloaded', async () => {
  const services = createTestServices();
  services.network.setOnline(false);
  await openQuietPrayer(services);
  await screen.findByText('Download a hymn to have music offline');
  expect(screen.queryByRole('switch', {name: 'Soft music'})).toBeNull();
});
