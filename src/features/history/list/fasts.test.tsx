import {screen} from '@testing-library/react-native';

import {HOUR_MS} from '@contracts/time';
import {createTestServices} from '@test/fakes/createTestServices';
import {
  createCompletedFast,
  createFast,
  insertFasts,
} from '@test/fixtures/fasts';
import {pressControl, renderApp} from '@test/renderApp';

function renderHistory(fasts, now = '2027-02-10T09:00-05:00') {
  return renderApp({
    url: '/history',
    services: createTestServices({now: Date.parse(now)}),
    seed: transaction => insertFasts(transaction, fasts),
  });
}

const WATER_FAST = createCompletedFast({
  planId: 'water-3',
  startAt: Date.parse('2027-01-30T18:00-05:00'),
});

it('invites a user without fasts to choose a plan', async () => {
  await renderHistory([]);

  expect(await screen.findByText('No fasts yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Choose a plan'})).toBeOnTheScreen();
});

it('shows 3 days and 72 h for a 3-day water fast', async () => {
  await renderHistory([WATER_FAST]);

  expect(
    await screen.findByText('Jan 30 – Feb 2 · 3 of 3 days'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Water 72 h')).toBeOnTheScreen();
  expect(screen.getByText('3 d')).toBeOnTheScreen();
});

it('marks a fast in both months that it spans', async () => {
  await renderHistory([WATER_FAST]);
  await screen.findByLabelText('Tuesday, February 2, fasted');

  await pressControl('Previous month');

  expect(
    await screen.findByLabelText('Saturday, January 30, fasted'),
  ).toBeOnTheScreen();
});

it('shows the start in the local time zone', async () => {
  const fast = createCompletedFast({startAt: Date.parse('2027-01-11T02:00Z')});
  await renderHistory([fast], '2027-01-20T09:00-05:00');
  await screen.findByLabelText('Sunday, January 10, fasted');

  await pressControl(/^Daniel Fast/);

  expect(await screen.findByText('Jan 10, 9:00 PM')).toBeOnTheScreen();
});

it('shows the end an hour later after DST starts', async () => {
  const fast = createCompletedFast({
    startAt: Date.parse('2027-03-10T00:00-05:00'),
  });
  await renderHistory([fast], '2027-03-20T09:00-04:00');
  await screen.findByLabelText('Sunday, March 14, fasted');

  await pressControl(/^Daniel Fast/);

  expect(await screen.findByText('Mar 17, 1:00 AM')).toBeOnTheScreen();
});

it('shows the end answer beside the status', async () => {
  const {startAt} = WATER_FAST;
  await renderHistory([
    createFast({startAt, endedAt: startAt + HOUR_MS, endAnswer: 'completed'}),
  ]);

  expect(await screen.findByText('Ended early')).toBeOnTheScreen();
  expect(screen.getByText('You called it complete')).toBeOnTheScreen();
});

it('deletes a fast after a confirmation', async () => {
  await renderHistory([WATER_FAST]);
  await pressControl(/^Return to Me/);
  await pressControl('Delete fast');

  await pressControl('Delete');

  expect(await screen.findByText('No fasts yet')).toBeOnTheScreen();
});
