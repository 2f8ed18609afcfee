import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {createAccount, type TestAccount} from '../../test/emulator/accounts';
import {pressControl} from './app';

/** Signs the open app in as `account`, or as a new account. It stays on the current screen. */
export async function signIn(page: Page, account?: TestAccount) {
  const signedInAccount = account ?? (await createAccount());
  const {email, password} = signedInAccount;
  await page.evaluate(
    login => globalThis.horebDev.signIn(login.email, login.password),
    {email, password},
  );
  return signedInAccount;
}

/** Fills the open sign-up screen with new credentials, and returns them. */
export async function fillSignUpForm(page: Page, displayName: string) {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  const password = 'test-password';
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await page.getByLabel('Display name').fill(displayName);
  await pressControl(page, 'I accept the community guidelines', 'checkbox');
  await pressControl(page, 'I am 16 or older', 'checkbox');
  return {email, password};
}
