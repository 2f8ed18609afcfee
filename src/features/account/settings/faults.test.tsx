import {screen} from '@testing-library/react-native';

import {setOnline} from '@test/feed';
import {failNextQueueWrite, SAVE_FAILED_TEXT} from '@test/queueFaults';
import {fillField, pressControl} from '@test/renderApp';
import {renderSignedIn} from '@test/signIn';

async function renderOfflineAccount() {
  const {services} = await renderSignedIn({url: '/account'});
  await setOnline(services, false);
}

test('a display name that cannot be queued keeps its text', async () => {
  await renderOfflineAccount();
  await pressControl('Display name, Ruth');
  await fillField('Display name', 'Naomi');
  failNextQueueWrite();
  await pressControl('Save');

  await screen.findByText(SAVE_FAILED_TEXT);
  expect(screen.getByDisplayValue('Naomi')).toBeOnTheScreen();
});

test('the sharing switch stays on when its change cannot be queued', async () => {
  await renderOfflineAccount();
  failNextQueueWrite();
  await pressControl('Share my fasts', 'switch');

  await screen.findByText(SAVE_FAILED_TEXT);
  expect(screen.getByRole('switch', {name: 'Share my fasts'})).toBeChecked();
});
