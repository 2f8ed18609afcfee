import {expect} from '@playwright/test';

import {createAccount} from '../../test/emulator/accounts';
import {fillSignUpForm, signIn} from '../support/account';
import {openApp, pressControl, test} from '../support/app';

test('a guest joins from the projected code and fasts, and the leader sees both live', async ({
  page: leaderPage,
  browser,
}) => {
  await openApp(leaderPage, '/community?view=groups');
  await signIn(leaderPage, await createAccount({displayName: 'Naomi'}));
  await expect(leaderPage.getByText('Fast together')).toBeVisible();
  await pressControl(leaderPage, 'Create a group');
  await leaderPage.getByLabel('Group name').fill('Grace Chapel');
  await pressControl(leaderPage, 'Create group');
  const codeLabel = await leaderPage
    .getByRole('img', {name: /^Group code/})
    .getAttribute('aria-label');
  const code = codeLabel.replace(/^Group code| /g, '');
  await pressControl(leaderPage, 'Show QR code');
  await expect(leaderPage.getByRole('img', {name: /^QR code/})).toBeVisible();

  const memberContext = await browser.newContext();
  const memberPage = await memberContext.newPage();
  await openApp(memberPage, `/join/${code}`);
  await pressControl(memberPage, 'Create an account');
  await fillSignUpForm(memberPage, 'Boaz');
  await pressControl(memberPage, 'Create account');
  await pressControl(memberPage, 'Join group');
  await expect(
    leaderPage.getByText('2 members').filter({visible: true}),
  ).toBeVisible();

  await pressControl(leaderPage, 'Close');
  await pressControl(memberPage, 'Fast with the group');
  await pressControl(memberPage, 'Now', 'radio');
  await pressControl(memberPage, 'Start fast');
  await expect(
    leaderPage.getByRole('button', {name: 'Boaz, Fasting, day 1'}),
  ).toBeVisible();
  await expect(
    memberPage.getByRole('button', {name: /^Fasting with, Grace Chapel/}),
  ).toBeVisible();
  await memberContext.close();
});
