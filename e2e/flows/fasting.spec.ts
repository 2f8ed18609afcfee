import {expect} from '@playwright/test';

import {openApp, pressControl, test, visitPath} from '../support/app';

test('a guest starts a fast, reloads, checks in, ends it and finds it in History', async ({
  page,
}) => {
  await openApp(page);
  await pressControl(page, 'Start a fast');
  await pressControl(page, /^Daniel Fast/);
  await pressControl(page, 'Start');
  await pressControl(page, 'Start fast');
  await expect(page.getByText('Day 1 of 7')).toBeVisible();
  await expect(page.getByText(/^00:0\d:\d[1-9]$/)).toBeVisible();

  await visitPath(page, '/');
  await pressControl(page, 'Open the timer');
  await pressControl(page, 'Check in');
  await pressControl(page, 'Hopeful', 'radio');
  await page.getByLabel('Note (optional)').fill('A quiet first morning');
  await pressControl(page, 'Save check-in');
  await pressControl(page, 'Done');

  await pressControl(page, 'End fast');
  await pressControl(page, 'End fast now');
  await pressControl(page, 'See this fast in History');
  await expect(page.getByText('Ended early').first()).toBeVisible();
  await expect(page.getByText('A quiet first morning')).toBeVisible();
});
