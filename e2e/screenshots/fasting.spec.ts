import {expect, type Page} from '@playwright/test';

import {DAY_MS, HOUR_MS} from '@contracts/time';
import {
  createCheckIn,
  createCompletedFast,
  createFast,
  insertFasts,
} from '@test/fixtures/fasts';

import {
  openApp,
  pressControl,
  setClock,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {captureScreen} from '../support/capture';

const NOW_ISO = '2027-01-10T12:48:00Z';
const NOW = Date.parse(NOW_ISO);
const DAY_THREE_START_AT = NOW - 58.8 * HOUR_MS;

async function visitLoadedPath(page: Page, path: string) {
  await visitPath(page, path);
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(0);
}

async function openWithFasts(
  page: Page,
  path: string,
  fasts,
  {checkIns = [], now = NOW_ISO, controls = {}} = {},
) {
  await openApp(page, '/plans', {
    now,
    controls: {timeZone: 'America/New_York', ...controls},
  });
  const run = (sql, params) =>
    page.evaluate(
      statement => globalThis.horebDev.runSql(statement.sql, statement.params),
      {sql, params},
    );
  await insertFasts({run}, fasts, checkIns);
  await visitLoadedPath(page, path);
}

test('plans', async ({page}) => {
  await openWithFasts(page, '/', []);
  await page.getByRole('button', {name: 'Start a fast'}).waitFor();
  await captureScreen(page, 'fasting/home-no-fast');
  await pressControl(page, 'Start a fast');
  await captureScreen(page, 'fasting/plans');
  await pressControl(page, /^Daniel Fast/);
  await captureScreen(page, 'fasting/plan', {fullHeight: 2300});
  await pressControl(page, /^Day 3/);
  await captureScreen(page, 'fasting/plan-day');
});

test('start sheet', async ({page}) => {
  await openWithFasts(page, '/plan/daniel-21', []);
  await pressControl(page, 'Start');
  await captureScreen(page, 'fasting/start');
  await pressControl(page, 'Start fast');
  await captureScreen(page, 'fasting/safety-notice');
  await pressControl(page, 'Give up something else instead');
  await pressControl(page, 'Start fast');
  await captureScreen(page, 'fasting/start-non-food');
});

test('start sheet with every field', async ({page}) => {
  const previousFast = createCompletedFast({
    startAt: NOW - 90 * DAY_MS,
    intention: 'Wisdom about the move',
    reflection: 'No clear answer yet, but I am less afraid of the question.',
  });
  await openWithFasts(page, '/plan/daniel-7', [previousFast]);
  await pressControl(page, 'Start');
  await page.getByText('Wisdom about the move').waitFor();
  await captureScreen(page, 'fasting/start-again');
  await pressControl(page, 'Pick a time', 'radio');
  await pressControl(page, 'Daily eating window', 'switch');
  await page.getByLabel('Start date').fill('2027-03-01');
  await captureScreen(page, 'fasting/start-full', {fullHeight: 1300});
});

test('active fast', async ({page}) => {
  const fast = createFast({
    startAt: DAY_THREE_START_AT,
    intention: 'Wisdom for the year ahead',
    eatingWindow: {start: '12:00', end: '18:00'},
  });
  const checkIns = [
    createCheckIn({
      fastId: fast.id,
      at: NOW - 36 * HOUR_MS,
      mood: 2,
      note: 'Headache in the afternoon. Prayed on the walk home.',
    }),
    createCheckIn({fastId: fast.id, at: NOW - 12 * HOUR_MS, mood: 1}),
  ];
  await openWithFasts(page, '/', [fast], {checkIns});
  await captureScreen(page, 'fasting/home-active');
  await pressControl(page, 'Open the timer');
  await captureScreen(page, 'fasting/timer', {fullHeight: 2300});
  await pressControl(page, 'Check in');
  await pressControl(page, 'Struggling', 'radio');
  await captureScreen(page, 'fasting/check-in');
  await pressControl(page, 'Save check-in');
  await page.getByText('Check-in saved').waitFor();
  await captureScreen(page, 'fasting/check-in-answer');
});

test('ending a fast', async ({page}) => {
  await openWithFasts(page, '/plan/water-3', [
    createFast({startAt: DAY_THREE_START_AT}),
  ]);
  await pressControl(page, 'Start');
  await captureScreen(page, 'fasting/end-current-prompt');
  await visitLoadedPath(page, '/fast');
  await pressControl(page, 'I feel unwell');
  await captureScreen(page, 'fasting/unwell');
  await pressControl(page, 'Close');
  await pressControl(page, 'End fast');
  await captureScreen(page, 'fasting/end');
  await pressControl(page, 'End fast now');
  await page.getByText('Your fast has ended').waitFor();
  await captureScreen(page, 'fasting/ended-early');
});

test('pausing a fast', async ({page}) => {
  await openWithFasts(page, '/fast', [
    createFast({startAt: DAY_THREE_START_AT}),
  ]);
  await pressControl(page, 'Pause day');
  await captureScreen(page, 'fasting/pause-dialog');
  await pressControl(page, 'Pause for 24 hours');
  await page.getByText('Paused for a day').first().waitFor();
  await captureScreen(page, 'fasting/timer-paused');
  await visitLoadedPath(page, '/');
  await captureScreen(page, 'fasting/home-paused');
});

test('scheduled fast without notifications', async ({page}) => {
  await openWithFasts(page, '/', [createFast({startAt: NOW + 22 * HOUR_MS})], {
    controls: {notificationPermission: 'denied'},
  });
  await captureScreen(page, 'fasting/home-scheduled');
  await pressControl(page, 'View fast');
  await captureScreen(page, 'fasting/timer-scheduled');
});

test('completing the longest fast', async ({page}) => {
  const fast = createFast({
    planId: 'wilderness-40',
    startAt: NOW - 40 * DAY_MS + HOUR_MS / 2,
  });
  await openWithFasts(page, '/fast', [fast]);
  await captureScreen(page, 'fasting/timer-longest');
  await setClock(page, '2027-01-10T15:00:00Z');
  await page.getByText('Your fast is complete').waitFor();
  await captureScreen(page, 'fasting/completion', {fullHeight: 1500});
  await pressControl(page, 'Write a reflection');
  await captureScreen(page, 'fasting/reflection');
  await visitLoadedPath(page, '/');
  await captureScreen(page, 'fasting/home-completed');
});

test('Lent', async ({page}) => {
  await openWithFasts(page, '/', [], {now: '2027-02-20T15:00:00Z'});
  await captureScreen(page, 'fasting/lent-offer');
  await pressControl(page, 'See the Lent plan');
  await pressControl(page, 'Start');
  await captureScreen(page, 'fasting/lent-start');
  await pressControl(page, 'Start fast');
  await pressControl(page, 'I understand, continue');
  await pressControl(page, 'Open the timer');
  await setClock(page, '2027-02-21T15:00:00Z');
  await captureScreen(page, 'fasting/lent-sunday');
});

test('timer without a fast', async ({page}) => {
  await openWithFasts(page, '/fast', []);
  await captureScreen(page, 'fasting/timer-empty');
});

for (const [databaseMode, state] of [
  ['readsFail', 'error'],
  ['readsHang', 'loading'],
]) {
  test(`${state} states`, async ({page}) => {
    await openApp(page, '/plans');
    await setControls(page, {databaseMode});
    await pressControl(page, 'Home', 'tab');
    await captureScreen(page, `fasting/home-${state}`);
    for (const [name, href] of [
      ['fasting/timer', '/fast'],
      ['fasting/completion', '/completion/any'],
      ['history/story', '/history/any'],
    ]) {
      await page.evaluate(
        value => globalThis.horebDev.tapNotification(value),
        href,
      );
      await captureScreen(page, `${name}-${state}`);
    }
  });
}
