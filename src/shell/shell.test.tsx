import {screen} from '@testing-library/react-native';

import {createTestServices} from '@test/fakes/createTestServices';
import {pressControl, renderApp} from '@test/renderApp';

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
