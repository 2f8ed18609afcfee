import {DAY_MS, HOUR_MS} from '@contracts/time';
import {
  createCheckIn,
  createCompletedFast,
  createFast,
  insertFasts,
} from '@test/fixtures/fasts';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';

import {
  CHECK_IN_NOTE_LIMITS,
  INTENTION_LIMITS,
  NON_FOOD_SUBJECT_LIMITS,
  REFLECTION_LIMITS,
} from '@/features/fasting/limits';

import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {captureScreen} from '../support/capture';
import {captureState, getSkeletons} from '../support/captureStates';
import {
  createLongText,
  expectText,
  NOW,
  openWithFasts,
} from '../support/fasting';
import {seedAndVisit} from '../support/journal';

async function openSampleHistory(page, scale: number) {
  await openApp(page, '/history', {now: '2027-01-24T15:00:00Z'});
  await expectText(page, 'No fasts yet');
  await page.evaluate(
    value => globalThis.horebDev.loadSampleData(value),
    scale,
  );
}

test('history without data', async ({page}) => {
  await openApp(page, '/history');
  await captureState(page, 'history/empty', 'No fasts yet');
  await pressControl(page, 'Growth', 'tab');
  await captureState(page, 'growth/empty', 'Growth takes time');
});

test('history with one added fast', async ({page}) => {
  await openWithFasts(page, '/history');
  await pressControl(page, 'Add a past fast');
  await captureState(page, 'history/add', 'Add to History');
  await pressControl(page, 'Add to History');
  await pressControl(page, 'View');
  await captureState(page, 'story/empty', / · WEB$/);
  await pressControl(page, 'Back');
  await pressControl(page, 'Growth', 'tab');
  await captureState(page, 'growth/one-fast', 'Your year');
  await pressControl(page, 'Add a past fast');
  await pressControl(page, 'Add to History');
  await captureState(page, 'history/add-overlap', 'View that fast');
});

test('history of five years', async ({page}) => {
  test.slow();
  await openSampleHistory(page, 1);
  await visitPath(page, '/history');
  await page
    .getByLabel(/fasted/)
    .first()
    .waitFor();
  await captureState(page, 'history/full', 'Hours by kind of fast', {
    fullHeight: 1500,
  });
  await pressControl(page, 'Growth', 'tab');
  await captureState(page, 'growth/full', 'Your year', {
    fullHeight: 2400,
  });
});

test('story of a fast', async ({page}) => {
  await openSampleHistory(page, 0.05);
  await seedAndVisit(page, '/history/sample-fast-1', transaction =>
    transaction.run(
      `INSERT INTO highlights SELECT 'Dan', 1, 8, 'yellow', startAt, startAt
       FROM fasts WHERE id = 'sample-fast-1'`,
    ),
  );
  await captureState(page, 'story/full', 'Mood in this fast', {
    fullHeight: 2400,
  });
  await pressControl(page, 'Correct times');
  await page.getByLabel('End date').fill('2026-01-01');
  await pressControl(page, 'Save');
  await captureState(
    page,
    'story/correct-refused',
    'The end must come after the start.',
  );
  await pressControl(page, 'Close');
  await pressControl(page, 'Delete fast');
  await captureState(page, 'story/delete', 'Delete this fast?');
});

test('story with an answered prayer, open and locked', async ({page}) => {
  const fast = createCompletedFast({
    startAt: NOW - 20 * DAY_MS,
    intention: 'Work for my brother',
    reflection: 'I asked less and listened more.',
  });
  const prayer = createJournalEntry({
    fastId: fast.id,
    type: 'answered',
    title: 'The interview on Thursday',
    body: 'Give him peace, and the right words.',
    createdAt: fast.startAt + DAY_MS,
    answeredAt: fast.startAt + 12 * DAY_MS,
  });
  await openApp(page, '/history', {now: new Date(NOW).toISOString()});
  await seedAndVisit(page, `/history/${fast.id}`, async transaction => {
    await insertFasts(transaction, [fast]);
    await insertJournalEntries(transaction, [prayer]);
  });
  await captureState(page, 'story/answered', 'Prayers since answered', {
    fullHeight: 1700,
  });

  await page.evaluate(() =>
    localStorage.setItem('device:isJournalLockEnabled', 'true'),
  );
  await visitPath(page, `/history/${fast.id}`);
  await captureState(page, 'story/locked', 'Your journal is locked', {
    fullHeight: 1700,
  });
});

test('story with the longest text, offline', async ({page}) => {
  const startAt = NOW - 50 * DAY_MS;
  const fast = createFast({
    planId: 'wilderness-40',
    startAt,
    pauseStartTimes: [startAt + DAY_MS, startAt + 9 * DAY_MS],
    endedAt: startAt + 41.5 * DAY_MS,
    endAnswer: 'completed',
    intention: createLongText(INTENTION_LIMITS.max),
    nonFoodSubject: createLongText(NON_FOOD_SUBJECT_LIMITS.max),
    reflection: createLongText(REFLECTION_LIMITS.max),
  });
  const note = createLongText(CHECK_IN_NOTE_LIMITS.max);
  await openWithFasts(page, `/history/${fast.id}`, [fast], {
    checkIns: [createCheckIn({fastId: fast.id, at: startAt + HOUR_MS, note})],
    controls: {isOffline: true},
  });
  await captureState(page, 'story/longest-offline', 'Ended early', {
    fullHeight: 2400,
  });
});

test('story of a deleted fast', async ({page}) => {
  await openApp(page, '/history/deleted');
  await captureState(page, 'story/not-found', 'Go to Home');
});

test('history of an open fast', async ({page}) => {
  await openWithFasts(page, '/history', [
    createFast({
      startAt: NOW - 2 * DAY_MS,
      eatingWindow: {start: '12:00', end: '18:00'},
    }),
  ]);
  await page
    .getByLabel(/fast planned/)
    .first()
    .waitFor();
  await captureState(page, 'history/open', 'In progress');
  await pressControl(page, /^Daniel Fast, In progress/);
  await captureState(page, 'story/open', 'Planned end');
  await pressControl(page, 'Correct times');
  await captureState(page, 'story/correct-open', 'I’ve already ended it');
});

test('history and growth after a failure and while loading', async ({page}) => {
  await openApp(page, '/');
  await setControls(page, {databaseMode: 'readsFail'});
  await pressControl(page, 'History');
  for (const [directory, tabName] of [
    ['history', 'Fasts'],
    ['growth', 'Growth'],
  ]) {
    await pressControl(page, tabName, 'tab');
    await captureState(page, `${directory}/error`, 'Try again');
  }

  await setControls(page, {databaseMode: 'readsHang'});
  for (const [directory, tabName] of [
    ['history', 'Fasts'],
    ['growth', 'Growth'],
  ]) {
    await pressControl(page, tabName, 'tab');
    await getSkeletons(page).waitFor();
    await captureScreen(page, `${directory}/loading`);
  }
});
