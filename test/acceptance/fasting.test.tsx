import {act, screen} from '@testing-library/react-native';

import {HOUR_MS} from '@contracts/time';
import {createFast} from '@test/fixtures/fasts';
import {pressControl} from '@test/renderApp';

import {NOW, renderWithFasts} from './fastingSupport';

const activeFast = createFast({startAt: NOW - 50 * HOUR_MS});

async function startDanielFast() {
  await pressControl('Plans', 'tab');
  await pressControl(/^Daniel Fast, 7 days/);
  await pressControl('Start');
  await pressControl('Start fast');
}

test('acceptance 1: a guest starts the 7-day Daniel fast, and Home shows day 1 with a running timer', async () => {
  const services = await renderWithFasts('/');
  await startDanielFast();

  expect(await screen.findByText('Day 1 of 7')).toBeVisible();
  expect(screen.getByRole('tab', {name: 'Home', selected: true})).toBeVisible();
  await act(async () => services.clock.advance(5000));
  expect(screen.getByText('00:00:05')).toBeVisible();
});

test('acceptance 2: the timer shows day 3 when startAt is 50 h ago', async () => {
  await renderWithFasts('/fast', [activeFast]);

  expect(await screen.findByText('Day 3 of 7')).toBeVisible();
});

test('acceptance 3: starting another plan prompts the user to end the current fast', async () => {
  await renderWithFasts('/plan/first-fast', [activeFast]);
  await pressControl('Start');

  expect(await screen.findByText('End your current fast first')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Start fast'})).toBeNull();
});

test('acceptance 5: with notifications denied, a new fast shows the banner and schedules nothing', async () => {
  const services = await renderWithFasts('/', [], {permission: 'denied'});
  await startDanielFast();

  expect(await screen.findByText('Notifications are off')).toBeVisible();
  expect(services.pushService.calls.map(({method}) => method)).not.toContain(
    'schedule',
  );
});
