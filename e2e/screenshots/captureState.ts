import type {Page} from '@playwright/test';

import {captureScreen} from '../support/capture';
import {getSkeletons} from '../support/fasting';

/** Waits for `text`, which only this state shows, then captures the screen. */
export async function captureState(
  page: Page,
  name: string,
  text: string | RegExp,
  options?: Parameters<typeof captureScreen>[2],
) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await captureScreen(page, name, options);
}

export async function captureLoadingState(page: Page, name: string) {
  await getSkeletons(page).first().waitFor();
  await captureScreen(page, name);
}

/** Like `captureState`, and keeps `text` scrolled into view through each size and font scale. */
export async function captureScrolledState(
  page: Page,
  name: string,
  text: string | RegExp,
) {
  const intervalId = await page
    .getByText(text)
    .filter({visible: true})
    .first()
    .evaluate(
      element =>
        setInterval(() => element.scrollIntoView({block: 'center'}), 50),
      undefined,
      // A stalled request fails only after its own timeout of 30 s.
      {timeout: 60_000},
    );
  await captureScreen(page, name);
  await page.evaluate(id => clearInterval(id), intervalId);
}
