import {expect} from '@playwright/test';

import {openApp, pressControl, test} from '../support/app';

test('a reference in an article opens the reader', async ({page}) => {
  await openApp(page, '/learn');
  await pressControl(page, /^A Daniel food guide/);
  await pressControl(page, 'Daniel 10:2–3', 'link');
  await expect(page.getByText(/I, Daniel, was mourning/)).toBeVisible();
});
