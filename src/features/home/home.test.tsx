import {screen} from '@testing-library/react-native';

import {HOUR_MS} from '@contracts/time';
import {NOW, renderWithFasts} from '@test/acceptance/fastingSupport';
import {createFast, parseLocalTimestamp} from '@test/fixtures/fasts';
import {resumeAfter} from '@test/renderApp';

it('shows the current date after a night in the background', async () => {
  const now = parseLocalTimestamp('2027-01-10 23:50');
  const services = await renderWithFasts('/', [], {now});
  await screen.findByText('Sunday, January 10');
  await resumeAfter(services, parseLocalTimestamp('2027-01-11 07:00') - now);

  expect(await screen.findByText('Monday, January 11')).toBeVisible();
});

it.each([
  ['03:59', 'Good evening'],
  ['04:00', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['17:00', 'Good evening'],
])('greets the user at %s with "%s"', async (time, expectedGreeting) => {
  await renderWithFasts('/', [], {
    now: parseLocalTimestamp(`2027-01-10 ${time}`),
  });

  expect(await screen.findByText(expectedGreeting)).toBeVisible();
});

it('gives the ring a text equivalent', async () => {
  await renderWithFasts('/', [createFast({startAt: NOW - 50 * HOUR_MS})]);

  expect(
    await screen.findByHintText(
      'Day 3 of 7, 2 d 2 h elapsed, 4 d 22 h remaining',
    ),
  ).toBeVisible();
});
