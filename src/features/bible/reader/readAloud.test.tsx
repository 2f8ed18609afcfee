import {act, screen} from '@testing-library/react-native';
import * as Speech from 'expo-speech';

import {Button} from '@/components/Button';
import {useAudioFocus} from '@/services/audioFocus';
import {createTestServices} from '@test/fakes/createTestServices';
import {fakeAudio, resetFakeAudio} from '@test/fakes/expoAudio';
import {findVerse, selectVerses} from '@test/reader';
import {pressControl, renderApp, storeSetting} from '@test/renderApp';

import {TRANSLATION_SETTING} from '../translations/translation';

jest.mock('expo-speech', () => ({speak: jest.fn(), stop: jest.fn()}));

beforeEach(() => {
  resetFakeAudio();
  Speech.speak.mockClear();
  Speech.stop.mockClear();
});

function getUtterance(index = 0) {
  const [text, options] = Speech.speak.mock.calls[index];
  return {text, ...options};
}

function OtherPlayer({onFocusLost}) {
  const requestFocus = useAudioFocus(onFocusLost);
  return <Button label="Play other audio" onPress={requestFocus} />;
}

test('queues every verse of the chapter at once', async () => {
  await renderApp({url: '/passage/Ps.117'});

  await pressControl('Read aloud');

  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual([
    expect.stringMatching(/^Praise Yahweh/),
    expect.stringMatching(/^For his loving kindness/),
  ]);
});

test('speaks at the chosen speed', async () => {
  await renderApp({url: '/passage/Ps.117'});
  await pressControl('Reading preferences');
  await pressControl('Slow', 'radio');
  await pressControl('Close');

  await pressControl('Read aloud');

  expect(getUtterance().rate).toBe(0.8);
});

test('continues from the spoken verse when the speed changes', async () => {
  await renderApp({url: '/passage/Ps.117'});
  await pressControl('Read aloud');
  await act(async () => getUtterance(1).onStart());
  await pressControl('Reading preferences');
  Speech.speak.mockClear();

  await pressControl('Quick', 'radio');

  expect(Speech.speak.mock.calls).toEqual([
    [
      expect.stringMatching(/^For his loving kindness/),
      expect.objectContaining({rate: 1.2}),
    ],
  ]);
});

test('ends after the last verse', async () => {
  await renderApp({url: '/passage/Ps.117'});
  await pressControl('Read aloud');

  await act(async () => getUtterance(1).onDone());

  expect(screen.getByRole('button', {name: 'Read aloud'})).toBeVisible();
});

test('speaks with the silent switch on and the screen locked', async () => {
  await renderApp({url: '/passage/Ps.117'});

  await pressControl('Read aloud');

  expect(fakeAudio.mode).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
  });
});

test('mounts a spoken verse that no scroll has reached', async () => {
  await renderApp({url: '/passage/Ps.103'});
  await pressControl('Read aloud');

  await act(async () => getUtterance(19).onStart());

  expect(await findVerse(20)).toBeOnTheScreen();
});

test('starts at the selected verse and skips an omitted one', async () => {
  await renderApp({url: '/passage/Acts.8.36'});
  await selectVerses(37);

  await pressControl('Read aloud');

  expect(getUtterance().text).toMatch(/^He commanded the chariot/);
});

test('speaks in the language of the translation', async () => {
  const services = createTestServices();
  services.mediaStore.install('bibles/rv1909.sqlite');
  await storeSetting(TRANSLATION_SETTING, 'rv1909');
  await renderApp({url: '/passage/Ps.117', services});

  await pressControl('Read aloud');

  expect(getUtterance().language).toBe('es');
});

test('ignores an utterance that starts after the stop', async () => {
  await renderApp({url: '/passage/Ps.117'});
  await pressControl('Read aloud');

  await pressControl('Stop reading aloud');
  await act(async () => getUtterance(1).onStart());

  expect(screen.getByRole('button', {name: 'Read aloud'})).toBeVisible();
});

test('stops when the user chooses a translation that is not installed', async () => {
  await renderApp({url: '/passage/Ps.117'});
  await pressControl('Read aloud');

  await pressControl(/choose a translation/);
  await pressControl(/^King James Version/, 'radio');
  await screen.findByText('Download this translation to read offline');

  expect(screen.queryByLabelText('Stop reading aloud')).toBeNull();
});

test('stops when the reader loses focus', async () => {
  await renderApp({url: '/bible/read/Ps.117'});
  await pressControl('Read aloud');

  await pressControl('Search the Bible');
  await screen.findByRole('heading', {name: 'Search'});

  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('takes the audio focus and gives it back', async () => {
  const onFocusLost = jest.fn();
  await renderApp({
    url: '/passage/Ps.117',
    accessory: <OtherPlayer onFocusLost={onFocusLost} />,
  });

  await pressControl('Read aloud');
  await pressControl('Play other audio');

  expect(onFocusLost).toHaveBeenCalledTimes(1);
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('a speech error points to the phone’s voices', async () => {
  await renderApp({url: '/passage/Ps.117'});
  await pressControl('Read aloud');

  await act(async () => getUtterance().onError(new Error('no voice')));

  expect(screen.getByText(/could not read this aloud/)).toBeVisible();
});
