import {expect, type Page} from '@playwright/test';

import {pressControl, setControls, visitPath} from './app';
import {captureScreen} from './capture';

export function getSkeletons(page: Page) {
  return page.getByRole('progressbar', {name: 'Loading'});
}

/** Captures the screen once it shows `text`, which only this state has, and nothing is loading. */
export async function captureState(
  page: Page,
  name: string,
  text: string | RegExp,
  options?: Parameters<typeof captureScreen>[2],
) {
  await page.getByText(text).filter({visible: true}).first().waitFor();
  await expect(getSkeletons(page)).toHaveCount(0);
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

export async function captureSheet(page: Page, name: string, title: string) {
  await page.getByRole('dialog', {name: title}).waitFor();
  await captureScreen(page, name);
}

/**
 * Captures `<name>-error` and `<name>-loading` of the screen that `openScreen` leads to, by
 * failing and then suspending the database's reads.
 */
export async function captureErrorAndLoading(
  page: Page,
  name: string,
  openScreen: () => Promise<unknown>,
) {
  await setControls(page, {databaseMode: 'readsFail'});
  await openScreen();
  await page.getByRole('heading', {name: 'This could not be loaded'}).waitFor();
  await captureScreen(page, `${name}-error`);
  await setControls(page, {databaseMode: 'readsHang'});
  await pressControl(page, 'Try again');
  await captureLoadingState(page, `${name}-loading`);
}

/** Reloads the app at `path`, which names a record that does not exist. */
export async function captureNotFound(page: Page, name: string, path: string) {
  await visitPath(page, path);
  await page.getByText('There is nothing here').waitFor();
  await captureScreen(page, `${name}-not-found`);
}
