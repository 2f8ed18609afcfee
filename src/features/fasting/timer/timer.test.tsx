import {act, screen} from '@testing-library/react-native';

import * as themedTextModule from '@/components/ThemedText';
import {DAY_MS, HOUR_MS} from '@contracts/time';
import {NOW, renderWithFasts} from '@test/acceptance/fastingSupport';
import {createFast, parseLocalTimestamp} from '@test/fixtures/fasts';
import {pressControl, resumeAfter} from '@test/renderApp';

const fast = createFast({startAt: NOW - 50 * HOUR_MS});

afterEach(() => jest.restoreAllMocks());

it('renders only the ring’s text and runs no query on a tick', async () => {
  const textSpy = jest.spyOn(themedTextModule, 'ThemedText');
  const services = await renderWithFasts('/fast', [
    {...fast, eatingWindow: {start: '12:00', end: '18:00'}},
  ]);
  await screen.findByText('No check-ins yet');
  const {queryCount} = services.databaseFiles;
  textSpy.mockClear();

  await act(async () => services.clock.advance(1000));

  expect(textSpy.mock.calls.map(([props]) => props.children)).toEqual([
    'Day 3 of 7',
    '50:00:01',
    '4\u00a0d 21\u00a0h remaining',
  ]);
  expect(services.databaseFiles.queryCount).toBe(queryCount);
});

it('shows the current day after a night in the background', async () => {
  const now = parseLocalTimestamp('2027-01-10 23:50');
  const services = await renderWithFasts(
    '/fast',
    [createFast({startAt: now - 20 * HOUR_MS})],
    {now},
  );
  await screen.findByText('Day 1 of 7');
  await resumeAfter(services, parseLocalTimestamp('2027-01-11 07:00') - now);

  expect(await screen.findByText('Day 2 of 7')).toBeVisible();
});

it('shows when the eating window next changes', async () => {
  await renderWithFasts('/fast', [
    {...fast, eatingWindow: {start: '12:00', end: '18:00'}},
  ]);

  expect(await screen.findByText('Opens at 12:00 PM, in 3 h')).toBeVisible();
});

it('shows a non-food subject in place of the food rules', async () => {
  await renderWithFasts('/fast', [{...fast, nonFoodSubject: 'TV'}]);

  expect(await screen.findByText('You are giving up: TV')).toBeVisible();
  expect(screen.queryByText(/^Set aside meat/)).toBeNull();
});

it('pauses after a confirmation and shows the resume time', async () => {
  await renderWithFasts('/fast', [fast]);
  await pressControl('Pause day');
  await pressControl('Pause for 24 hours');

  expect(
    await screen.findByText('Your fast resumes by itself on Mon, 9:00 AM.'),
  ).toBeVisible();
});

it('shows a Sunday of Lent as a rest day, without "Pause day"', async () => {
  const lentFast = createFast({
    planId: 'lent',
    startAt: parseLocalTimestamp('2027-02-10 00:00'),
  });
  await renderWithFasts('/fast', [lentFast], {
    now: parseLocalTimestamp('2027-02-14 10:00'),
  });

  expect(await screen.findByText('Sunday is a rest day')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Pause day'})).toBeNull();
});

it('counts down to the start of a scheduled fast', async () => {
  const {clock} = await renderWithFasts('/fast', [
    createFast({startAt: NOW + 2 * HOUR_MS}),
  ]);
  await screen.findByText('Starts in');

  await act(async () => clock.advance(1000));

  expect(screen.getByText('01:59:59')).toBeVisible();
});

it.each(['Check in', 'Pause day'])(
  'offers no "%s" for a scheduled fast',
  async name => {
    await renderWithFasts('/fast', [createFast({startAt: NOW + DAY_MS})]);
    await screen.findByRole('button', {name: 'Cancel fast'});

    expect(screen.queryByRole('button', {name})).toBeNull();
  },
);

it('removes a scheduled fast when it is cancelled', async () => {
  await renderWithFasts('/fast', [createFast({startAt: NOW + DAY_MS})]);
  await pressControl('Cancel fast');
  await pressControl('Yes, cancel it');

  expect(
    await screen.findByRole('button', {name: 'Start a fast'}),
  ).toBeVisible();
});
