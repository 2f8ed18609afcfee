import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

import {listSmallTouchTargets} from './touchTargets';

const PHONE_VIEWPORT = {width: 390, height: 844};
export const SMALL_VIEWPORT = {width: 320, height: 640};
/** Covers a layout pass and the sheet's resize after a change of scheme or viewport. */
const SETTLE_MS = 350;
const MIN_TOUCH_TARGET_SIZE = 44;

/**
 * A browser has no system font scale, so this applies 2.0 to each text, up to the
 * `maxFontSizeMultiplier` of its React element. Returns a handle whose function undoes it.
 */
export function enlargeText(page: Page) {
  return page.evaluateHandle(() => {
    function getMultiplier(element) {
      const fiberKey = Object.keys(element).find(key =>
        key.startsWith('__reactFiber'),
      );
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const {allowFontScaling, maxFontSizeMultiplier} =
          fiber.memoizedProps ?? {};
        if (allowFontScaling === false || maxFontSizeMultiplier) {
          return allowFontScaling === false ? 1 : maxFontSizeMultiplier;
        }
      }
      return 1;
    }
    const texts = [
      ...document.querySelectorAll('[dir=auto], span, input, textarea'),
    ].map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {
        style: element.style,
        cssText: element.style.cssText,
        fontSize,
        lineHeight,
        multiplier: getMultiplier(element),
      };
    });
    for (const {style, fontSize, lineHeight, multiplier} of texts) {
      style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
      style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
    }
    return () => texts.forEach(({style, cssText}) => (style.cssText = cssText));
  });
}

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({
    path: `screenshots/${fileName}.png`,
    style: '.__expo_fast_refresh {display: none !important}',
  });
}

async function expectNoSeriousViolation(page: Page, name: string) {
  const {violations} = await new AxeBuilder({page})
    // A phone has no keyboard focus order, and its scroll views need none.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  const seriousViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
    );
  expect.soft(seriousViolations, `axe violations in ${name}`).toEqual([]);
}

/**
 * Saves the current state as `screenshots/<name>.{light,dark,large}.png` and checks it with axe
 * and for small touch targets. `large` is width 320 at font scale 2.0. `fullHeight` adds a tall
 * `full` picture of a long screen.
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

  await page.setViewportSize(SMALL_VIEWPORT);
  await page.waitForTimeout(SETTLE_MS);
  const restoreText = await enlargeText(page);
  await saveScreenshot(page, `${name}.large`);
  await restoreText.evaluate(restore => restore());
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.waitForTimeout(SETTLE_MS);
}
