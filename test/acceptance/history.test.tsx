import {screen} from '@testing-library/react-native';

import {HOUR_MS} from '@contracts/time';

import {createTestServices} from '../fakes/createTestServices';
import {createFast, insertFasts} from '../fixtures/fasts';
import {fillField, pressControl, renderApp, restartApp} from '../renderApp';

const NOW = Date.parse('2027-01-12T09:00-05:00');

it('acceptance 4: History lists a fast that was ended early, with its check-ins', async () => {
  const fast = createFast({startAt: NOW - 50 * HOUR_MS});
  const services = await renderApp({
    url: '/fast',
    services: createTestServices({now: NOW}),
    seed: transaction => insertFasts(transaction, [fast]),
  });
  await pressControl('Check in');
  await pressControl(/Hopeful/, 'radio');
  await fillField('Note (optional)', 'Prayed through lunch.');
  await pressControl('Save check-in');
  await pressControl('Done');
  await pressControl('End fast');
  await pressControl(/^I am ending early/, 'radio');
  await pressControl('End fast now');
  await screen.findByText('Your fast has ended');

  await restartApp(services, '/history');
  await pressControl(
    'Daniel Fast, Ended early, You chose to stop, Jan 10–12, 2 of 7 days, 1 check-in',
  );

  expect(await screen.findByText('Prayed through lunch.')).toBeOnTheScreen();
  expect(screen.getByText('Hopeful')).toBeOnTheScreen();
});
