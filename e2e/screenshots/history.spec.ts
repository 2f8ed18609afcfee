import {DAY_MS} from '@contracts/time';
import {createCompletedFast, insertFasts} from '@test/fixtures/fasts';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';

import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {captureScreen} from '../support/capture';
import {seedAndVisit} from '../support/journal';

const NOW = '2027-01-24T15:00:00Z';

async function openSampleHistory(page, scale: number) {
  await openApp(page, '/history', {now: NOW});
  await page.getByText('No fasts yet').waitFor();
  await page.evaluate(
    value => globalThis.horebDev.loadSampleData(value),
    scale,
  );
  await visitPath(page, '/history');
  await page.getByText('Hours by kind of fast').waitFor();
}

test('history without data', async ({page}) => {
  await openApp(page, '/history', {now: NOW});
  await page.getByText('No fasts yet').first().waitFor();
  await captureScreen(page, 'history/empty');
  await pressControl(page, 'Growth', 'tab');
  await captureScreen(page, 'history/growth-empty');
});

test('history with one added fast', async ({page}) => {
  await openApp(page, '/history', {now: NOW});
  await pressControl(page, 'Add a past fast');
  await captureScreen(page, 'history/add');
  await pressControl(page, 'Add to History');
  await pressControl(page, 'View');
  await captureScreen(page, 'history/story-without-records');
  await pressControl(page, 'Back');
  await pressControl(page, 'Growth', 'tab');
  await captureScreen(page, 'history/growth-one-fast');
  await pressControl(page, 'Add a past fast');
  await pressControl(page, 'Add to History');
  await page.getByText('View that fast').waitFor();
  await captureScreen(page, 'history/add-overlap');
});

test('history of five years', async ({page}) => {
  test.slow();
  await openSampleHistory(page, 1);
  await captureScreen(page, 'history/fasts', {fullHeight: 1500});
  await pressControl(page, 'Growth', 'tab');
  await page.getByText('Your year').waitFor();
  await captureScreen(page, 'history/growth', {fullHeight: 2400});
});

test('story of a fast', async ({page}) => {
  await openSampleHistory(page, 0.05);
  await page.evaluate(() =>
    globalThis.horebDev.runSql(
      `INSERT INTO highlights SELECT 'Dan', 1, 8, 'yellow', startAt, startAt
       FROM fasts WHERE id = 'sample-fast-1'`,
    ),
  );
  await visitPath(page, '/history/sample-fast-1');
  await page.getByText('Mood in this fast').first().waitFor();
  await captureScreen(page, 'history/story', {fullHeight: 2400});
  await pressControl(page, 'Correct times');
  await page.getByLabel('End date').fill('2026-01-01');
  await pressControl(page, 'Save');
  await page.getByText('The end must come after the start.').first().waitFor();
  await captureScreen(page, 'history/correct-refused');
  await pressControl(page, 'Close');
  await pressControl(page, 'Delete fast');
  await captureScreen(page, 'history/delete');
});

test('story with an answered prayer, open and locked', async ({page}) => {
  const fast = createCompletedFast({
    startAt: Date.parse(NOW) - 20 * DAY_MS,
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
  await openApp(page, '/history', {now: NOW});
  await seedAndVisit(page, `/history/${fast.id}`, async transaction => {
    await insertFasts(transaction, [fast]);
    await insertJournalEntries(transaction, [prayer]);
  });
  await page.getByText('Prayers since answered').waitFor();
  await captureScreen(page, 'history/story-answered', {fullHeight: 1700});

  await page.evaluate(() =>
    localStorage.setItem('device:isJournalLockEnabled', 'true'),
  );
  await visitPath(page, `/history/${fast.id}`);
  await page.getByText('Your journal is locked').first().waitFor();
  await captureScreen(page, 'history/story-locked', {fullHeight: 1700});
});

test('history of an open fast', async ({page}) => {
  await openApp(page, '/plan/daniel-7', {now: NOW});
  await pressControl(page, /^Start/);
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Start fast/})
    .click();
  await page.getByText('Day 1 of 7').first().waitFor();
  await visitPath(page, '/history');
  await page
    .getByLabel(/fast planned/)
    .first()
    .waitFor();
  await captureScreen(page, 'history/fasts-open');
  await pressControl(page, /^Daniel Fast, In progress/);
  await captureScreen(page, 'history/story-open');
  await pressControl(page, 'Correct times');
  await captureScreen(page, 'history/correct-open');
});

test('history while loading and after a failure', async ({page}) => {
  await openApp(page, '/history', {now: NOW});
  await setControls(page, {databaseMode: 'readsFail'});
  await pressControl(page, 'Growth', 'tab');
  await page.getByRole('button', {name: 'Try again'}).waitFor();
  await captureScreen(page, 'history/error');
  await setControls(page, {databaseMode: 'readsHang'});
  await pressControl(page, 'Try again');
  await captureScreen(page, 'history/loading');
});
