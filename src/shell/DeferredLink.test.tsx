import {act, screen} from '@testing-library/react-native';

import {pressControl, renderApp} from '@test/renderApp';

/** Delivers each opened URL to the app's listeners in a later task, as the OS does for the app's own scheme. */
function mockSystemLinking() {
  const linking = jest.requireMock('expo-linking');
  const listeners = new Set();
  jest
    .spyOn(linking, 'addEventListener')
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return jest.spyOn(linking, 'openURL').mockImplementation(async url => {
    await new Promise(resolve => setImmediate(resolve));
    listeners.forEach(listener => listener({url}));
  });
}

test('a link that arrives during onboarding opens after it', async () => {
  const openUrl = mockSystemLinking();
  await renderApp({isFirstLaunch: true});
  await pressControl('Skip');

  await act(() => openUrl('horeb://learn'));
  await pressControl('Not now');
  await pressControl('Continue as guest');

  expect(await screen.findByText('A Daniel food guide')).toBeVisible();
});

test('a link that arrives after onboarding opens at once', async () => {
  const openUrl = mockSystemLinking();
  await renderApp();
  await screen.findByRole('tab', {name: 'Home'});

  await act(() => openUrl('horeb://learn'));

  expect(await screen.findByText('A Daniel food guide')).toBeVisible();
});
