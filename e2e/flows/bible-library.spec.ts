import {expect} from '@playwright/test';

import {openApp, pressControl, setControls, test} from '../support/app';

test('searches a downloaded translation while offline', async ({page}) => {
  await openApp(page, '/bible-search');
  await pressControl(page, /^Change translation/);
  await pressControl(page, /^Reina-Valera 1909/, 'radio');
  await pressControl(page, /^Download \(/);
  await page.getByText('Try a search').waitFor();

  await setControls(page, {isOffline: true});
  await page.getByLabel('Search the Bible').fill('"lloro Jesus"');

  await expect(page.getByText('John 11:35')).toBeVisible();
});
