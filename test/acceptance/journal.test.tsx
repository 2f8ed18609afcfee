import {screen, waitFor} from '@testing-library/react-native';

import {DAY_MS, HOUR_MS, MINUTE_MS} from '@contracts/time';
import {getPromptForDay} from '@/content/prompts';
import {createTestServices} from '@test/fakes/createTestServices';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';
import {
  fillField,
  pressControl,
  renderApp,
  restartApp,
  resumeAfter,
} from '@test/renderApp';

const NOW = Date.parse('2027-01-10T10:00:00-05:00');

function renderJournal(bodies: string[]) {
  const entries = bodies.map((body, index) =>
    createJournalEntry({id: `entry-${index}`, title: '', body}),
  );
  return renderApp({
    url: '/journal',
    seed: transaction => insertJournalEntries(transaction, entries),
  });
}

test('acceptance 9: an entry linked to a fast and marked answered shows its date and passes the answered filter', async () => {
  await renderApp({
    url: '/journal',
    services: createTestServices({now: NOW}),
    seed: async transaction => {
      await insertFasts(transaction, [createFast({startAt: NOW - 2 * DAY_MS})]);
      await insertJournalEntries(transaction, [createJournalEntry()]);
    },
  });
  await pressControl('New entry');
  await screen.findByRole('button', {name: 'Linked fast: Daniel Fast'});
  await fillField('Title', 'Work for my brother');
  await fillField('Your entry', 'Please open a door for him.');
  await pressControl('Save');

  await pressControl(/^Work for my brother, Prayer/);
  await pressControl('Mark as answered');
  await fillField('What happened? (optional)', 'He starts on Monday.');
  await pressControl('Save');
  expect(await screen.findByText('Answered Jan 10, 2027')).toBeOnTheScreen();
  expect(screen.getByText('He starts on Monday.')).toBeOnTheScreen();

  await pressControl('Back');
  await pressControl('Answered', 'radio');
  await waitFor(() =>
    expect(screen.queryByText('For a quiet heart')).toBeNull(),
  );
  expect(
    await screen.findByRole('button', {
      name: 'Work for my brother, Answered Jan 10, Today, Daniel Fast, day 3',
    }),
  ).toBeOnTheScreen();
});

test('the daily prompt is current after resuming on the next morning', async () => {
  const services = await renderApp({
    services: createTestServices({
      now: Date.parse('2027-01-10T23:50:00-05:00'),
    }),
  });
  await screen.findByText(getPromptForDay(10).text);

  await resumeAfter(services, 7 * HOUR_MS + 10 * MINUTE_MS);

  expect(await screen.findByText(getPromptForDay(11).text)).toBeOnTheScreen();
});

test('a draft of 200 characters is restored after the app is killed', async () => {
  const body = 'Keep this.'.repeat(20);
  const services = await renderApp({url: '/entry/new'});
  await fillField('Your entry', body);
  await screen.findByText('Draft saved');

  await restartApp(services, '/journal');
  await pressControl(/^Keep this.*, Draft/);

  expect(await screen.findByLabelText('Your entry')).toHaveDisplayValue(body);
});

test.each([
  ['jose', 'Oración por José'],
  ['JOSÉ', 'Oración por José'],
  ['Jose\u0301', 'Oración por José'],
  ['%', '100% sure'],
])('a search for %j finds only %j', async (searchText, expectedBody) => {
  await renderJournal(['Oración por José', '100% sure']);
  await screen.findByText(expectedBody);

  await fillField('Search your journal', searchText);

  await waitFor(() =>
    expect(screen.getAllByRole('button', {name: /, Prayer, /})).toHaveLength(1),
  );
  expect(screen.getByText(expectedBody)).toBeOnTheScreen();
});
