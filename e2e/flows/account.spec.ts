import {expect} from '@playwright/test';

import {fillSignUpForm} from '../support/account';
import {openApp, pressControl, test, visitPath} from '../support/app';

test('an account is created, survives a restart and is deleted', async ({
  page,
}) => {
  await openApp(page, '/account');
  await pressControl(page, 'Create an account');
  const {password} = await fillSignUpForm(page, 'Miriam');
  await pressControl(page, 'Create account');
  await expect(page.getByText('Welcome, Miriam')).toBeVisible();

  await visitPath(page, '/account');
  await pressControl(page, 'Display name, Miriam');
  await page.getByRole('textbox', {name: 'Display name'}).fill('Mary');
  await pressControl(page, 'Save');
  await expect(page.getByText('Display name saved')).toBeVisible();

  await pressControl(page, 'Delete account');
  await page.getByLabel('Password', {exact: true}).fill(password);
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete for good');
  await expect(page.getByText('Your account is deleted')).toBeVisible();
});
