import {expect, type Page} from '@playwright/test';

import {expectNoSeriousViolation} from './axe';
import {listClippedWords} from './clippedText';
import {enlargeText, SMALL_VIEWPORT} from './largeText';
import {listSmallTouchTargets} from './touchTargets';

const PHONE_VIEWPORT = {width: 390, height: 844};
const TABLET_VIEWPORT = {width: 820, height: 1180};
/** Covers a layout pass and the sheet's resize after a change of scheme or viewport. */
const SETTLE_MS = 350;
const MIN_TOUCH_TARGET_SIZE = 48;

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({
    path: `screenshots/${fileName}.png`,
    style: '.__expo_fast_refresh {display: none !important}',
  });
}

async function captureLargeText(page: Page, name: string) {
  await page.setViewportSize(SMALL_VIEWPORT);
  await page.waitForTimeout(SETTLE_MS);
  const restoreText = await enlargeText(page);
  await saveScreenshot(page, `${name}.large`);
  expect
    .soft(await listClippedWords(page), `clipped words in ${name}`)
    .toEqual([]);
  await restoreText.evaluate(restore => restore());
}

/**
 * Saves the current state as `screenshots/<name>.{light,dark,tablet,large}.png` and checks it
 * with axe, for small touch targets and for clipped words. `large` is width 320 at font scale
 * 2.0. `fullHeight` adds a tall `full` picture of a long screen.
 */
export async function captureScreen(
  page: Page,
  name: string,
  {fullHeight = 0} = {},
) {
  await page.emulateMedia({colorScheme: 'dark'});
  await saveScreenshot(page, `${name}.dark`);
  await page.emulateMedia({colorScheme: 'light'});
  await saveScreenshot(page, `${name}.light`);
  await expectNoSeriousViolation(page, name);
  expect
    .soft(
      await listSmallTouchTargets(page, MIN_TOUCH_TARGET_SIZE),
      `small touch targets in ${name}`,
    )
    .toEqual([]);

  if (fullHeight > 0) {
    await page.setViewportSize({...PHONE_VIEWPORT, height: fullHeight});
    await saveScreenshot(page, `${name}.full`);
  }

  await page.setViewportSize(TABLET_VIEWPORT);
  await saveScreenshot(page, `${name}.tablet`);
  await captureLargeText(page, name);
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.waitForTimeout(SETTLE_MS);
}
