import {expect} from '@playwright/test';

import {openApp, pressControl, test, visitPath} from '../support/app';

test('a guest adds a past fast, corrects its end and deletes it', async ({
  page,
}) => {
  await openApp(page, '/history', {now: '2027-01-20T15:00:00Z'});
  await pressControl(page, 'Add a past fast');
  await pressControl(page, 'Daniel Fast', 'radio');
  await page.getByLabel('Start date').fill('2027-01-04');
  await pressControl(page, 'Add to History');
  await expect(page.getByText('Daniel 168 h')).toBeVisible();

  await visitPath(page, '/history');
  await pressControl(page, /^Daniel Fast, Completed/);
  await pressControl(page, 'Correct times');
  await page.getByLabel('End date').fill('2027-01-06');
  await pressControl(page, 'Save');
  await expect(page.getByText('2 of 7', {exact: true})).toBeVisible();

  await pressControl(page, 'Delete fast');
  await pressControl(page, 'Delete');
  await expect(page.getByText('No fasts yet')).toBeVisible();
});
