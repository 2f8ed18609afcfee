import {DAY_MS, HOUR_MS} from '@contracts/time';
import {createCompletedFast, createFast} from '@test/fixtures/fasts';

import {openApp, pressControl, setControls, test} from '../support/app';
import {captureScreen} from '../support/capture';
import {captureState, getSkeletons} from '../support/captureStates';
import {expectText, NOW, openWithFasts} from '../support/fasting';

const DAY_THREE_START_AT = NOW - 58.8 * HOUR_MS;

for (const {name, expectedText, fasts, options} of [
  {name: 'no-fast', expectedText: 'Start a fast', fasts: []},
  {
    name: 'active',
    expectedText: 'Day 3 of 7',
    fasts: [createFast({startAt: DAY_THREE_START_AT})],
  },
  {
    name: 'longest-offline',
    expectedText: 'Day 40 of 40',
    fasts: [
      createFast({planId: 'wilderness-40', startAt: NOW - 39.5 * DAY_MS}),
    ],
    options: {controls: {isOffline: true}},
  },
  {
    name: 'paused',
    expectedText: 'Paused',
    fasts: [
      createFast({
        startAt: DAY_THREE_START_AT,
        pauseStartTimes: [NOW - HOUR_MS],
      }),
    ],
  },
  {
    name: 'scheduled',
    expectedText: 'Notifications are off',
    fasts: [createFast({startAt: NOW + 22 * HOUR_MS})],
    options: {controls: {notificationPermission: 'denied'}},
  },
  {
    name: 'completed',
    expectedText: 'Fast complete',
    fasts: [createCompletedFast({startAt: NOW - 8 * DAY_MS})],
  },
  {
    name: 'lent-offer',
    expectedText: 'Lent has begun',
    fasts: [],
    options: {now: '2027-02-20T15:00:00Z'},
  },
]) {
  test(`Home: ${name}`, async ({page}) => {
    await openWithFasts(page, '/', fasts, options);
    await captureState(page, `home/${name}`, expectedText);
  });
}

test('Home after a failure and while loading', async ({page}) => {
  await openApp(page, '/plans');
  await setControls(page, {databaseMode: 'readsFail'});
  await pressControl(page, 'Home', 'tab');
  await expectText(page, 'The passage could not be loaded.');
  await captureState(page, 'home/error', 'Your fast could not be loaded');

  await setControls(page, {databaseMode: 'readsHang'});
  await pressControl(page, 'Try again');
  await getSkeletons(page).first().waitFor();
  await captureScreen(page, 'home/loading');
});
