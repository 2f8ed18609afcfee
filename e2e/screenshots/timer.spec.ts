import {DAY_MS, HOUR_MS} from '@contracts/time';
import {
  createCheckIn,
  createFast,
  parseLocalTimestamp,
} from '@test/fixtures/fasts';

import {
  CHECK_IN_NOTE_LIMITS,
  INTENTION_LIMITS,
  NON_FOOD_SUBJECT_LIMITS,
  REFLECTION_LIMITS,
} from '@/features/fasting/limits';

import {
  openApp,
  pressControl,
  setClock,
  setControls,
  test,
} from '../support/app';
import {captureScreen} from '../support/capture';
import {captureState, getSkeletons} from '../support/captureStates';
import {createLongText, NOW, openWithFasts} from '../support/fasting';

const DAY_THREE_START_AT = NOW - 58.8 * HOUR_MS;

test('checking in', async ({page}) => {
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
  await openWithFasts(page, '/fast', [fast], {checkIns});
  await captureState(page, 'timer/active', 'Weary', {fullHeight: 2300});
  await pressControl(page, 'Check in');
  await pressControl(page, 'Struggling', 'radio');
  await captureState(page, 'timer/check-in', 'Save check-in');
  await pressControl(page, 'Save check-in');
  await captureState(page, 'timer/check-in-answer', / · WEB$/);
});

test('ending a fast', async ({page}) => {
  await openWithFasts(page, '/fast', [
    createFast({startAt: DAY_THREE_START_AT}),
  ]);
  await pressControl(page, 'More options');
  await captureState(page, 'timer/menu', 'About this plan');
  await pressControl(page, 'Close');
  await pressControl(page, 'I feel unwell');
  await captureState(page, 'timer/unwell', 'End my fast now');
  await pressControl(page, 'Close');
  await pressControl(page, 'End fast');
  await captureState(page, 'timer/end', 'End fast now');
  await pressControl(page, 'End fast now');
  await captureState(page, 'completion/ended-early', / · WEB$/);
});

test('using the last pause day', async ({page}) => {
  await openWithFasts(page, '/fast', [
    createFast({
      startAt: DAY_THREE_START_AT,
      pauseStartTimes: [NOW - 2 * DAY_MS],
    }),
  ]);
  await pressControl(page, 'Pause day');
  await captureState(page, 'timer/pause', 'Pause for 24 hours');
  await pressControl(page, 'Pause for 24 hours');
  await captureState(page, 'timer/paused', 'Paused for a day');
});

test('scheduled fast without notifications', async ({page}) => {
  await openWithFasts(
    page,
    '/fast',
    [createFast({startAt: NOW + 22 * HOUR_MS})],
    {controls: {notificationPermission: 'denied'}},
  );
  await captureState(page, 'timer/scheduled', 'Notifications are off');
  await pressControl(page, 'Cancel fast');
  await captureState(page, 'timer/cancel', 'Yes, cancel it');
});

test('Sunday of Lent', async ({page}) => {
  const startAt = parseLocalTimestamp('2027-02-10 00:00');
  await openWithFasts(page, '/fast', [createFast({planId: 'lent', startAt})], {
    now: '2027-02-21T15:00:00Z',
  });
  await captureState(page, 'timer/lent-sunday', 'Sunday is a rest day');
});

test('the longest fast and text, offline', async ({page}) => {
  const fast = createFast({
    planId: 'wilderness-40',
    startAt: NOW - 40 * DAY_MS + HOUR_MS / 2,
    intention: createLongText(INTENTION_LIMITS.max),
    nonFoodSubject: createLongText(NON_FOOD_SUBJECT_LIMITS.max),
  });
  const note = createLongText(CHECK_IN_NOTE_LIMITS.max);
  await openWithFasts(page, '/fast', [fast], {
    checkIns: [createCheckIn({fastId: fast.id, at: NOW - HOUR_MS, note})],
    controls: {isOffline: true},
  });
  await captureState(page, 'timer/longest-offline', 'Steady', {
    fullHeight: 2400,
  });

  await setClock(page, '2027-01-10T15:00:00Z');
  await pressControl(page, 'Write a reflection');
  await page
    .getByLabel(/^What will you carry/)
    .fill(createLongText(REFLECTION_LIMITS.max));
  await captureState(page, 'completion/reflection', 'Save reflection');
  await pressControl(page, 'Save reflection');
  await captureState(page, 'completion/longest', 'Edit reflection');
});

test('completing a fast', async ({page}) => {
  await openWithFasts(page, '/plans', [
    createFast({planId: 'water-3', startAt: NOW - 2 * DAY_MS}),
  ]);
  await setClock(page, '2027-01-12T15:00:00Z');
  await captureState(page, 'completion/completed', / · WEB$/, {
    fullHeight: 1500,
  });
});

test('timer without a fast', async ({page}) => {
  await openApp(page, '/fast');
  await captureState(page, 'timer/empty', 'No fast right now');
});

test('completion of a deleted fast', async ({page}) => {
  await openApp(page, '/completion/deleted');
  await captureState(page, 'completion/not-found', 'Go to Home');
});

for (const [directory, href] of [
  ['timer', '/fast'],
  ['completion', '/completion/any'],
  ['story', '/history/any'],
]) {
  test(`${directory} after a failure and while loading`, async ({page}) => {
    await openApp(page, '/plans');
    await setControls(page, {databaseMode: 'readsFail'});
    await page.evaluate(
      value => globalThis.horebDev.tapNotification(value),
      href,
    );
    await captureState(page, `${directory}/error`, 'Try again');

    await setControls(page, {databaseMode: 'readsHang'});
    await pressControl(page, 'Try again');
    await getSkeletons(page).waitFor();
    await captureScreen(page, `${directory}/loading`);
  });
}
