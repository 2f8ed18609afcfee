import {expect} from '@playwright/test';

import {createAccount} from '../../test/emulator/accounts';
import {startFast} from '../../test/emulator/posts';
import {signIn} from '../support/account';
import {openApp, pressControl, test, visitPath} from '../support/app';

test('a member prays for a live post, which leaves the feed when its fast ends', async ({
  page,
}) => {
  const displayName = `Naomi ${Date.now() % 1000}`;
  await openApp(page, '/community');
  await signIn(page);
  await page.getByRole('heading', {name: /fasting now/}).waitFor();

  const fast = await startFast(await createAccount({displayName}));
  await pressControl(page, `Pray for ${displayName}`);
  const prayedButton = page.getByRole('button', {
    name: `Prayed for ${displayName}`,
  });
  await expect(prayedButton).toBeVisible();
  await visitPath(page, '/community');
  await expect(prayedButton).toBeVisible();

  await fast.end();
  await expect(prayedButton).toBeHidden();
});
