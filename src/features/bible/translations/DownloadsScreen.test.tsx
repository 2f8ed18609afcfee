import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {router} from 'expo-router';

import {createTestServices} from '@test/fakes/createTestServices';
import {pressControl, renderApp, storeSetting} from '@test/renderApp';

import {TRANSLATION_SETTING} from './translation';

const KJV_PATH = 'bibles/kjv.sqlite';

let services;

beforeEach(() => {
  services = createTestServices();
});

function openDownloads() {
  return renderApp({url: '/downloads', services});
}

it('shows the size and credit of a translation', async () => {
  await openDownloads();

  expect(await screen.findByText('Not downloaded · 8.3 MB')).toBeVisible();
  expect(screen.getByText(/1769 text, from eBible.org/)).toBeVisible();
});

it('shows the progress of a download', async () => {
  services.mediaStore.holdDownloads();
  await openDownloads();

  await pressControl('Download King James Version');

  expect(await screen.findByText('4.2 MB of 8.3 MB')).toBeVisible();
});

it('finishes a download after the user leaves the screen', async () => {
  const resumeDownloads = services.mediaStore.holdDownloads();
  await openDownloads();
  await pressControl('Download King James Version');

  await pressControl('Back');
  await act(async () => resumeDownloads());
  await act(async () => router.push('/downloads'));

  expect(await screen.findByText('On this phone · 8.3 MB')).toBeVisible();
});

it('offers the download again after a cancellation', async () => {
  services.mediaStore.holdDownloads();
  await openDownloads();
  await pressControl('Download King James Version');

  await pressControl('Cancel downloading King James Version');

  expect(
    await screen.findByLabelText('Download King James Version'),
  ).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

it.each([
  ['network', /Check your connection/],
  ['stalled', /stopped making progress/],
  ['corrupt', /arrived damaged/],
  ['diskFull', /not enough space/],
])(
  'explains a %s failure and keeps what is installed',
  async (reason, message) => {
    services.mediaStore.install(KJV_PATH);
    services.mediaStore.setFailure(reason);
    await openDownloads();

    await pressControl('Download Reina-Valera 1909');

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByText('On this phone · 8.3 MB')).toBeVisible();
  },
);

it('installs on a retry', async () => {
  services.mediaStore.setFailure('stalled');
  await openDownloads();
  await pressControl('Download King James Version');
  services.mediaStore.setFailure(null);

  await pressControl('Try downloading King James Version again');

  expect(await screen.findByText('On this phone · 8.3 MB')).toBeVisible();
});

it('returns to the WEB when the chosen translation is removed', async () => {
  services.mediaStore.install(KJV_PATH);
  await storeSetting(TRANSLATION_SETTING, 'kjv');
  await openDownloads();

  await pressControl('Remove King James Version');
  await pressControl('Remove');
  await screen.findByText('Not downloaded · 8.3 MB');

  expect(await AsyncStorage.getItem(TRANSLATION_SETTING.key)).toBe('"web"');
});

it('lists only the downloaded tracks', async () => {
  services.mediaStore.install('audio/amazing-grace.m4a');
  await openDownloads();

  expect(await screen.findByText('Amazing Grace')).toBeVisible();
  expect(screen.queryByText('Rock of Ages')).toBeNull();
});

it('refreshes the catalog on reconnection', async () => {
  services.network.setOnline(false);
  await openDownloads();
  await screen.findByText(/You are offline/);
  services.mediaStore.refreshCount = 0;

  await act(async () => services.network.setOnline(true));

  await waitFor(() => expect(services.mediaStore.refreshCount).toBe(1));
  expect(await screen.findByText('King James Version')).toBeVisible();
});

it('keeps a translation whose removal fails', async () => {
  services.mediaStore.install(KJV_PATH);
  services.mediaStore.remove = () => Promise.reject(new Error('I/O error'));
  await openDownloads();

  await pressControl('Remove King James Version');
  await pressControl('Remove');

  expect(await screen.findByText(/could not be removed/)).toBeVisible();
  expect(screen.getByText('On this phone · 8.3 MB')).toBeVisible();
});
