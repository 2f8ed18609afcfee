import {screen} from '@testing-library/react-native';

import {createTestServices} from '@test/fakes/createTestServices';
import {pressControl, renderApp, restartApp} from '@test/renderApp';

async function finishOnboarding(choice) {
  await pressControl('Skip');
  await pressControl('Not now');
  await pressControl(choice);
}

test('Next shows the second card', async () => {
  await renderApp({isFirstLaunch: true});

  await pressControl('Next');

  expect(screen.getByText('Make room to pray')).toBeVisible();
});

test('requests notification permission when the user turns on reminders', async () => {
  const services = createTestServices();
  services.pushService.setPermission('undetermined');
  await renderApp({services, isFirstLaunch: true});

  await pressControl('Skip');
  await pressControl('Turn on reminders');

  expect(services.pushService.promptCount).toBe(1);
});

test('continues when the permission request fails', async () => {
  const {pushService} = await renderApp({isFirstLaunch: true});
  jest
    .spyOn(pushService, 'permission')
    .mockRejectedValueOnce(new Error('unavailable'));

  await pressControl('Skip');
  await pressControl('Turn on reminders');

  expect(await screen.findByText('Welcome to Horeb')).toBeVisible();
});

test('does not show again after a restart', async () => {
  const services = await renderApp({isFirstLaunch: true});
  await finishOnboarding('Continue as guest');
  await screen.findByRole('tab', {name: 'Home'});

  await restartApp(services);

  expect(await screen.findByRole('tab', {name: 'Home'})).toBeSelected();
});

test('opens the link that launched the app once it is finished', async () => {
  await renderApp({url: '/plans', isFirstLaunch: true});

  await finishOnboarding('Continue as guest');

  expect(await screen.findByRole('tab', {name: 'Plans'})).toBeSelected();
});

test('Sign in opens the sign-in form', async () => {
  await renderApp({isFirstLaunch: true});

  await finishOnboarding('Sign in');

  expect(await screen.findByLabelText('Password')).toBeVisible();
});
