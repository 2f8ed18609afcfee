import {screen} from '@testing-library/react-native';

import {THEME_SETTING} from '@/styles/useTheme';
import {createTestServices} from '@test/fakes/createTestServices';
import {pressControl, renderApp, storeSetting} from '@test/renderApp';

test('an unknown route offers the way to Home', async () => {
  await renderApp({url: '/unknown'});

  await pressControl('Go to Home');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
});

test('a database that fails to open is opened again on retry', async () => {
  const services = createTestServices();
  services.databaseFiles.failNextOpen();
  await renderApp({services});

  await pressControl('Try again');

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
});

test('a database with a newer user_version asks for an app update', async () => {
  await renderApp({
    seed: transaction => transaction.exec('PRAGMA user_version = 999'),
  });

  expect(
    await screen.findByText(/saved by a newer version of Horeb/),
  ).toBeVisible();
});

test('the theme preference also applies to what the system draws', async () => {
  await storeSetting(THEME_SETTING, 'dark');

  const services = await renderApp();

  await screen.findByRole('tab', {name: 'Home'});
  expect(services.setNativeColorScheme).toHaveBeenLastCalledWith('dark');
});

describe('a notification tap that launches the app', () => {
  beforeEach(() => {
    const services = createTestServices();
    services.pushService.tap('/learn');
    return renderApp({services});
  });

  test('opens its screen', async () => {
    expect(await screen.findByText('A Daniel food guide')).toBeVisible();
  });

  test('leaves Home beneath its screen', async () => {
    await pressControl('Back');

    expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
  });
});
