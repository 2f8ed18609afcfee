import {screen} from '@testing-library/react-native';

import {saveChapterRead} from '@/features/bible/habit/chapterReads';
import {JOURNAL_LOCK_SETTING} from '@/features/journal/lock/JournalLockProvider';
import {createTestServices} from '@test/fakes/createTestServices';
import {createCompletedFast, insertFasts} from '@test/fixtures/fasts';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';
import {pressControl, renderApp, storeSetting} from '@test/renderApp';

const NOW = Date.parse('2027-01-20T09:00-05:00');

async function renderGrowth(seed = undefined) {
  await renderApp({
    url: '/history',
    services: createTestServices({now: NOW}),
    seed,
  });
  await pressControl('Growth', 'tab');
}

/** Each fast spans four dates. */
function renderWaterFasts(startDates) {
  const fasts = startDates.map(date =>
    createCompletedFast({
      planId: 'water-3',
      startAt: Date.parse(`${date}T18:00-05:00`),
    }),
  );
  return renderGrowth(transaction => insertFasts(transaction, fasts));
}

it('explains what will appear when there is no data', async () => {
  await renderGrowth();

  expect(await screen.findByText('Growth takes time')).toBeOnTheScreen();
});

it('shows only the heatmap for one fast', async () => {
  await renderWaterFasts(['2027-01-04']);

  expect(
    await screen.findByLabelText('January 2027: 4 days'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Fasting days')).toBeNull();
  expect(screen.queryByText('Through the Bible')).toBeNull();
  expect(screen.queryByText('Typical mood by day of a fast')).toBeNull();
});

it('charts the months once two have fasting days', async () => {
  await renderWaterFasts(['2026-12-04', '2027-01-04']);

  expect(
    await screen.findByText('You fasted on 8 days across 2 months.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/November: 0\. December: 4\. January: 4\.$/),
  ).toBeOnTheScreen();
});

it('filters the heatmap by practice', async () => {
  await renderWaterFasts(['2027-01-04']);

  await pressControl('Reading', 'radio');

  expect(
    screen.getByText('These months have no reading days.'),
  ).toBeOnTheScreen();
});

it('goes back as far as the first year with data', async () => {
  await renderWaterFasts(['2025-12-04']);

  await pressControl('Earlier 12 months');

  expect(
    await screen.findByLabelText('December 2025: 4 days'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Earlier 12 months'}),
  ).toBeDisabled();
});

it('states how much of the Bible has been read', async () => {
  await renderGrowth(async transaction => {
    for (let chapter = 1; chapter <= 12; chapter++) {
      const read = {book: 'Dan', chapter, translation: 'web'};
      await saveChapterRead(transaction, read, NOW, 'UTC');
    }
  });

  expect(
    await screen.findByText(
      'You have read 12 of the Bible’s 1,189 chapters. That is 1%. You have finished 1 book.',
    ),
  ).toBeOnTheScreen();
});

it('counts answered prayers without their text while the journal is locked', async () => {
  const entry = createJournalEntry({type: 'answered'});
  await storeSetting(JOURNAL_LOCK_SETTING, true);

  await renderGrowth(transaction => insertJournalEntries(transaction, [entry]));

  expect(
    await screen.findByText('You have marked 1 prayer as answered.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(entry.title)).toBeNull();
});
