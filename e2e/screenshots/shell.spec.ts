import {expect} from '@playwright/test';

import {openApp, pressControl, test} from '../support/app';
import {captureScreen} from '../support/capture';

test('unknown route', async ({page}) => {
  await openApp(page, '/unknown');
  await captureScreen(page, 'shell/not-found');
});

test('storage failure', async ({page}) => {
  await openApp(page, '/', {controls: {databaseMode: 'readsFail'}});
  await captureScreen(page, 'shell/storage-failed');
});

test('crash', async ({page}) => {
  await openApp(page, '/learn', {controls: {isMenuHidden: false}});
  await pressControl(page, 'Developer menu');
  await captureScreen(page, 'shell/developer-menu');
  await pressControl(page, 'Crash the screen');
  // Metro's development overlay covers the app after a render error.
  await page.addStyleTag({
    content: '#error-overlay, #error-toast {display: none}',
  });
  await captureScreen(page, 'shell/crash');
  await pressControl(page, 'Go to Home');
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
});

test('tab bar', async ({page}) => {
  await openApp(page, '/community');
  await captureScreen(page, 'shell/tab-bar');
});

test('header tabs', async ({page}) => {
  await openApp(page, '/history');
  await page.getByText('No fasts yet').waitFor();
  await captureScreen(page, 'shell/header-tabs');
});
