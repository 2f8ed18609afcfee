import {screen} from '@testing-library/react-native';

import {JOURNAL_LOCK_SETTING} from '@/features/journal/lock/JournalLockProvider';
import {DAY_MS, HOUR_MS} from '@contracts/time';
import {createTestServices} from '@test/fakes/createTestServices';
import {
  createCheckIn,
  createCompletedFast,
  createFast,
  insertFasts,
} from '@test/fixtures/fasts';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';
import {
  fillField,
  pressControl,
  renderApp,
  resumeAfter,
  storeSetting,
} from '@test/renderApp';

const FAST = createCompletedFast({
  startAt: Date.parse('2027-01-04T06:00-05:00'),
  intention: 'For wisdom about the move',
  reflection: 'I am quieter than I was.',
});

function renderStory({fast = FAST, url = `/history/${fast.id}`} = {}) {
  const {id: fastId, startAt} = fast;
  return renderApp({
    url,
    services: createTestServices({now: startAt + 20 * DAY_MS}),
    seed: async transaction => {
      await insertFasts(
        transaction,
        [fast],
        [
          createCheckIn({fastId, at: startAt + HOUR_MS, mood: 2}),
          createCheckIn({fastId, at: startAt + 2 * HOUR_MS, mood: 3}),
          createCheckIn({fastId, at: startAt + DAY_MS, mood: 4}),
        ],
      );
      await transaction.run(
        "INSERT INTO highlights VALUES ('John', 11, 35, 'yellow', ?, 0)",
        [startAt + HOUR_MS],
      );
      await insertJournalEntries(transaction, [
        createJournalEntry({
          fastId,
          title: 'Work for my brother',
          type: 'answered',
          createdAt: startAt + HOUR_MS,
          answeredAt: startAt + 10 * DAY_MS,
        }),
      ]);
    },
  });
}

it('shows the intention and the closing reflection', async () => {
  await renderStory();

  expect(await screen.findByText(FAST.intention)).toBeOnTheScreen();
  expect(await screen.findByText(FAST.reflection)).toBeOnTheScreen();
});

it('quotes a verse that was highlighted during the fast', async () => {
  await renderStory();

  expect(await screen.findByText('Jesus wept.')).toBeOnTheScreen();
});

it('opens the correction form from a link', async () => {
  await renderStory({url: `/history/${FAST.id}?action=correct`});

  expect(await screen.findByLabelText('Start date')).toBeOnTheScreen();
});

it('gives the mood chart a text equivalent', async () => {
  await renderStory();

  expect(
    await screen.findByLabelText('Day 1: 2.5 of 5. Day 2: 4 of 5.'),
  ).toBeOnTheScreen();
});

it('shows an answered prayer on its day and among those since answered', async () => {
  await renderStory();

  await screen.findByText('Prayers since answered');
  expect(await screen.findAllByText('Work for my brother')).toHaveLength(2);
});

it('hides journal text and the reflection while the journal is locked', async () => {
  await storeSetting(JOURNAL_LOCK_SETTING, true);
  await renderStory();

  expect(await screen.findAllByText('Your journal is locked')).toHaveLength(3);
  expect(screen.queryByText('Work for my brother')).toBeNull();
  expect(screen.queryByText(FAST.reflection)).toBeNull();
});

it('keeps a typed reflection when the journal locks in the background', async () => {
  await storeSetting(JOURNAL_LOCK_SETTING, true);
  const services = await renderStory({fast: {...FAST, reflection: ''}});
  await pressControl('Write a reflection');
  await pressControl(/^Your journal is locked/);
  await fillField(/^What will you carry/, 'Patience');

  await resumeAfter(services, HOUR_MS);
  await pressControl(/^Your journal is locked/);

  expect(await screen.findByDisplayValue('Patience')).toBeOnTheScreen();
});

it('offers the share card of a completed fast', async () => {
  await renderStory();

  expect(
    await screen.findByRole('button', {name: 'Share as an image'}),
  ).toBeOnTheScreen();
});

it('offers the share card of a fast that ended early', async () => {
  const {startAt} = FAST;
  await renderStory({
    fast: createFast({startAt, endedAt: startAt + 2 * DAY_MS}),
  });

  expect(
    await screen.findByRole('button', {name: 'Share as an image'}),
  ).toBeOnTheScreen();
});

it('shows the not-found screen for an unknown id', async () => {
  await renderStory({url: '/history/missing'});

  expect(
    await screen.findByRole('button', {name: 'Go to Home'}),
  ).toBeOnTheScreen();
});
