import {screen} from '@testing-library/react-native';

import {listLocalDates} from '@/lib/dates/localDate';
import {HOUR_MS} from '@contracts/time';
import {createTestServices} from '@test/fakes/createTestServices';
import {insertReadingDays} from '@test/fixtures/bibleLibrary';
import {pressControl, renderApp, resumeAfter} from '@test/renderApp';

/** A run of 6 days in December, and one of 4 days that ends yesterday. */
function openStreak(url = '/streak') {
  return renderApp({
    url,
    services: createTestServices({now: Date.parse('2027-01-10T23:50-05:00')}),
    seed: transaction =>
      insertReadingDays(transaction, [
        ...listLocalDates('2026-12-01', '2026-12-06'),
        ...listLocalDates('2027-01-06', '2027-01-09'),
      ]),
  });
}

it('shows the current and the best streak', async () => {
  await openStreak();

  await screen.findByText('best streak');
  expect(screen.root).toHaveTextContent(/4days in a row6best streak/);
});

it('uses the singular after the first chapter', async () => {
  await renderApp({
    url: '/streak',
    seed: transaction => insertReadingDays(transaction, ['2026-12-01']),
  });

  await screen.findByText('reading day');
  expect(screen.getByText('chapter read')).toBeVisible();
});

it('marks the reading days of an earlier month', async () => {
  await openStreak();

  await pressControl('Previous month');

  expect(
    screen.getByLabelText('Tuesday, December 1, 1 chapter read'),
  ).toBeVisible();
});

it('resets the streak when the app resumes after a missed day', async () => {
  const services = await openStreak('/');
  await screen.findByLabelText('Bible streak, 4 days');

  await resumeAfter(services, 7 * HOUR_MS);

  expect(await screen.findByLabelText('Bible streak, 0 days')).toBeVisible();
});

it('opens the Bible tab when nothing was read today', async () => {
  await openStreak();

  await pressControl('Open the Bible');

  expect(
    await screen.findByRole('tab', {name: 'Bible', selected: true}),
  ).toBeVisible();
});
