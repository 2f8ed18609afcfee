import type {Page} from '@playwright/test';

import {createAccount, type TestAccount} from '../../test/emulator/accounts';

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
