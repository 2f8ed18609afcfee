import {expect, type Page} from '@playwright/test';

import {DAY_MS, HOUR_MS} from '@contracts/time';
import {createFast} from '@test/fixtures/fasts';

import {openApp, pressControl, test} from '../support/app';
import {NOW, openWithFasts} from '../support/fasting';
import {enlargeText, SMALL_VIEWPORT} from '../support/largeText';

test.use({viewport: SMALL_VIEWPORT});

async function openLongestTimer(page: Page) {
  const fast = createFast({
    planId: 'wilderness-40',
    startAt: NOW - 40 * DAY_MS + HOUR_MS,
  });
  await openWithFasts(page, '/fast', [fast]);
  await page.getByText('No check-ins yet').waitFor();
}

/** Enlarges the text, checks that the whole button can be scrolled into view, and presses it. */
async function pressWithLargeText(page: Page, name: string) {
  const button = page.getByRole('button', {name, exact: true});
  await button.waitFor();
  const restoreText = await enlargeText(page);
  await expect(async () => {
    await button.evaluate(element => element.scrollIntoView({block: 'center'}));
    await expect(button).toBeInViewport({ratio: 1, timeout: 1000});
  }).toPass({timeout: 30_000});
  await button.click();
  await restoreText.evaluate(restore => restore());
}

test('the longest clock fits inside the ring at font scale 2', async ({
  page,
}) => {
  await openLongestTimer(page);
  await enlargeText(page);

  const ring = page.getByRole('img', {name: /^Day 40 of 40/});
  const ringBox = await ring.boundingBox();
  const clockBox = await ring.getByText(/^959:\d\d:\d\d$/).boundingBox();
  expect(clockBox.width).toBeLessThan(0.9 * ringBox.width);
});

test('"End fast" is reachable at font scale 2', async ({page}) => {
  await openLongestTimer(page);
  await pressWithLargeText(page, 'End fast');
  await pressWithLargeText(page, 'End fast now');

  await expect(page.getByText('Your fast has ended')).toBeVisible();
});

test('the safety acknowledgement is reachable at font scale 2', async ({
  page,
}) => {
  await openApp(page, '/plan/water-3');
  await pressWithLargeText(page, 'Start');
  await pressWithLargeText(page, 'Start fast');
  await pressWithLargeText(page, 'I understand, continue');

  await expect(page.getByText('Day 1 of 3', {exact: true})).toBeVisible();
});

test('the five moods share one row', async ({page}) => {
  await openLongestTimer(page);
  await pressControl(page, 'Check in');
  const moods = page.getByRole('radio');
  await expect(moods).toHaveCount(5);

  const tops = await moods.evaluateAll(elements =>
    elements.map(element => element.offsetTop),
  );
  expect(new Set(tops).size).toBe(1);
});
