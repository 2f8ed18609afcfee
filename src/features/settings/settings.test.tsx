import {screen, waitFor} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';

import {createTestServices} from '@test/fakes/createTestServices';
import {
  createFast,
  insertFasts,
  parseLocalTimestamp,
} from '@test/fixtures/fasts';
import {fillField, pressControl, renderApp, restartApp} from '@test/renderApp';

const NOW = parseLocalTimestamp('2027-01-10 10:00');

let services;

beforeEach(() => {
  services = createTestServices({now: NOW});
  services.pushService.setPermission('granted');
});

function renderSettings(seed?) {
  return renderApp({url: '/settings', services, seed});
}

function listFireTimes() {
  return services.pushService.pending.map(({fireAt}) => fireAt);
}

test('changing the reading time moves its reminder', async () => {
  await renderSettings();
  await pressControl('Bible reading', 'switch');

  await fillField('Reading time', '21:30');

  await waitFor(() =>
    expect(listFireTimes()).toContain(parseLocalTimestamp('2027-01-10 21:30')),
  );
});

test('turning off the check-in reminder leaves only the completion', async () => {
  const fast = createFast({startAt: NOW - 1});
  await renderSettings(transaction => insertFasts(transaction, [fast]));

  await pressControl('Daily check-in', 'switch');

  await waitFor(() => expect(listFireTimes()).toEqual([fast.plannedEndAt]));
});

test('turning on a reminder shows the system prompt if it was never shown', async () => {
  services.pushService.setPermission('undetermined');
  await renderSettings();
  await screen.findByText('Notifications are off');

  await pressControl('Bible reading', 'switch');

  await waitFor(() => expect(services.pushService.promptCount).toBe(1));
});

describe('the exact alarm row', () => {
  function mockAndroidApiLevel(apiLevel: number) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  }

  afterEach(() => jest.restoreAllMocks());

  test('opens the system setting on API level 34', async () => {
    mockAndroidApiLevel(34);
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    await renderSettings();

    await pressControl(/^On-time reminders/);

    expect(sendIntent).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    );
  });

  test('is hidden on API level 33', async () => {
    mockAndroidApiLevel(33);

    await renderSettings();

    await screen.findByText('Daily check-in');
    expect(screen.queryByText('On-time reminders')).toBeNull();
  });
});

test('the theme survives a restart', async () => {
  await renderSettings();
  await pressControl('Dark', 'radio');

  await restartApp(services, '/settings');

  expect(await screen.findByRole('radio', {name: 'Dark'})).toBeChecked();
});

test('the translation row shows the chosen translation', async () => {
  await renderSettings();
  await pressControl('Bible translation, World English Bible');

  await pressControl(/^King James Version/, 'radio');

  expect(
    await screen.findByRole('button', {
      name: 'Bible translation, King James Version',
    }),
  ).toBeOnTheScreen();
});

test('the downloads row adds up the storage used', async () => {
  const items = services.mediaStore.items.slice(0, 2);
  items.forEach(({remotePath}) => services.mediaStore.install(remotePath));
  const megabytes = ((items[0].sizeBytes + items[1].sizeBytes) / 1e6).toFixed(
    1,
  );

  await renderSettings();

  expect(
    await screen.findByText(`2 downloads use ${megabytes} MB`),
  ).toBeOnTheScreen();
});

test.each([
  ['Privacy policy', 'What stays on your phone'],
  ['Credits', 'Nave’s Topical Bible'],
])('%s opens offline', async (rowName, expectedText) => {
  services.network.setOnline(false);
  await renderSettings();

  await pressControl(rowName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the privacy policy states the operator of the release settings', async () => {
  await renderApp({url: '/settings/privacy', services});

  expect(await screen.findByText(/run by Test operator,/)).toBeOnTheScreen();
  expect(screen.getByText('Test address')).toBeOnTheScreen();
  expect(screen.getByText(/^Write to support@example.com/)).toBeOnTheScreen();
});
