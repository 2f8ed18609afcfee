import {DAY_MS, HOUR_MS} from '@contracts/time';
import {createCompletedFast, createFast} from '@test/fixtures/fasts';

import {INTENTION_LIMITS, REFLECTION_LIMITS} from '@/features/fasting/limits';

import {openApp, pressControl, setControls, test} from '../support/app';
import {captureState} from '../support/captureStates';
import {createLongText, NOW, openWithFasts} from '../support/fasting';

const SAFETY_SUMMARY = /^Ask a clinician/;

test('plans', async ({page}) => {
  await openWithFasts(page, '/plans', [
    createFast({planId: 'first-fast', startAt: NOW - HOUR_MS}),
  ]);
  await captureState(page, 'plans/list', 'Your fast');
  await pressControl(page, /^Daniel Fast/);
  await captureState(page, 'plans/plan', SAFETY_SUMMARY, {
    fullHeight: 2300,
  });
  await pressControl(page, /^Day 3/);
  await captureState(page, 'plans/day', 'Read Daniel 3');
});

test('unknown plan', async ({page}) => {
  await openApp(page, '/plan/unknown');
  await captureState(page, 'plans/not-found', 'Go to Home');
});

test('start sheet', async ({page}) => {
  await openWithFasts(page, '/plan/daniel-21');
  await pressControl(page, 'Start');
  await captureState(page, 'plans/start', 'Start fast');
  await pressControl(page, 'Start fast');
  await captureState(page, 'plans/safety', 'I understand, continue');
  await pressControl(page, 'Give up something else instead');
  await pressControl(page, 'Start fast');
  await captureState(page, 'plans/start-non-food', 'Name it in a word or two.');
});

test('start sheet with every field and the longest text', async ({page}) => {
  const previousFast = createCompletedFast({
    startAt: NOW - 8 * DAY_MS,
    intention: 'Wisdom about the move',
    reflection: createLongText(REFLECTION_LIMITS.max),
  });
  await openWithFasts(page, '/plan/daniel-7', [previousFast]);
  await pressControl(page, 'Start');
  await captureState(page, 'plans/start-again', 'Wisdom about the move');
  await pressControl(page, 'Pick a time', 'radio');
  await pressControl(page, 'Daily eating window', 'switch');
  await page.getByLabel('Start date').fill('2027-01-08');
  await page
    .getByLabel(/^What are you fasting for/)
    .fill(createLongText(INTENTION_LIMITS.max));
  await pressControl(page, 'Start fast');
  await captureState(page, 'plans/start-overlap', 'View that fast', {
    fullHeight: 1500,
  });
});

test('start during another fast', async ({page}) => {
  await openWithFasts(page, '/plan/water-3', [
    createFast({startAt: NOW - 2 * DAY_MS}),
  ]);
  await pressControl(page, 'Start');
  await captureState(page, 'plans/start-blocked', 'Keep my fast');
});

test('start with a failing write', async ({page}) => {
  await openWithFasts(page, '/plan/first-fast');
  await pressControl(page, 'Start');
  await setControls(page, {databaseMode: 'writesFail'});
  await pressControl(page, 'Start fast');
  await captureState(page, 'plans/start-error', /could not be saved/);
});

test('Lent before it opens', async ({page}) => {
  await openWithFasts(page, '/plan/lent');
  await captureState(page, 'plans/lent', /^You can join from/);
});

test('Lent in season', async ({page}) => {
  await openApp(page, '/plan/lent', {now: '2027-02-20T15:00:00Z'});
  await pressControl(page, 'Start');
  await captureState(page, 'plans/lent-start', /You join on Day 10/);
});
