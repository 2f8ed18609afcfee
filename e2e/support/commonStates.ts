import type {Page} from '@playwright/test';

import {pressControl, setControls, visitPath} from './app';
import {captureScreen} from './capture';
import {getSkeletons} from './fasting';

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
  await getSkeletons(page).first().waitFor();
  await captureScreen(page, `${name}-loading`);
}

/** Reloads the app at `path`, which names a record that does not exist. */
export async function captureNotFound(page: Page, name: string, path: string) {
  await visitPath(page, path);
  await page.getByText('There is nothing here').waitFor();
  await captureScreen(page, `${name}-not-found`);
}
