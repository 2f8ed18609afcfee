import {expect, type Page} from '@playwright/test';

import {getDateFromNow} from '../../test/emulator/groups';
import {fillSignUpForm} from '../support/account';
import {openApp, pressControl, setClock, test} from '../support/app';

// The server checks a start date against its own clock, so dates count from today, in UTC.
test.use({timezoneId: 'UTC'});

/** Takes a fresh install that opens at `path` through onboarding and sign-up. */
async function installAndSignUp(page: Page, path: string, displayName: string) {
  await openApp(page, path, {isFirstLaunch: true});
  await pressControl(page, 'Skip');
  await pressControl(page, 'Not now');
  await pressControl(page, 'Sign in');
  await pressControl(page, 'New to Horeb?, Create an account');
  await fillSignUpForm(page, displayName);
  await pressControl(page, 'Create account');
}

/** Screens below the top one stay mounted, so this ignores their text. */
function expectText(page: Page, text: string) {
  const matches = page.getByText(text, {exact: true}).filter({visible: true});
  return expect(matches.last()).toBeVisible();
}

test('a leader takes a group from its invite to its completion, and sees a member join and fast live', async ({
  page: leaderPage,
  browser,
}) => {
  test.slow();
  const memberContext = await browser.newContext();
  const memberPage = await memberContext.newPage();
  const [firstChoiceDate, startDate, secondDate, dateAfterEnd] = [
    2, 3, 4, 6,
  ].map(getDateFromNow);
  const setClocks = (now: string) =>
    Promise.all([setClock(leaderPage, now), setClock(memberPage, now)]);

  const code =
    await test.step('the leader projects a new group’s code', async () => {
      await installAndSignUp(leaderPage, '/', 'Naomi');
      await pressControl(leaderPage, 'Community', 'tab');
      await pressControl(leaderPage, 'Groups', 'tab');
      await expectText(leaderPage, 'Fast together');
      await pressControl(leaderPage, 'Create a group');
      await leaderPage.getByLabel('Group name').fill('Grace Chapel');
      await pressControl(leaderPage, /^Plan, /);
      await pressControl(leaderPage, /^A First Fast/, 'radio');
      await leaderPage.getByLabel('Start date').fill(firstChoiceDate);
      await pressControl(leaderPage, 'Create group');
      const codeLabel = await leaderPage
        .getByRole('img', {name: /^Group code/})
        .getAttribute('aria-label');
      await pressControl(leaderPage, 'Show QR code');
      await expect(
        leaderPage.getByRole('img', {name: /^QR code/}),
      ).toBeVisible();
      return codeLabel.replace(/^Group code| /g, '');
    });

  await test.step('a newcomer joins by the link', async () => {
    await installAndSignUp(memberPage, `/join/${code}`, 'Boaz');
    await pressControl(memberPage, 'Join group');
    await expectText(leaderPage, '2 members');
    await pressControl(leaderPage, 'Close');
  });

  await test.step('the leader’s note reaches the member', async () => {
    await pressControl(leaderPage, /^Post a note/);
    await leaderPage.getByRole('textbox', {name: 'Note'}).fill('Pray at noon.');
    await pressControl(leaderPage, 'Save');
    await expectText(memberPage, 'Pray at noon.');
  });

  await test.step('the leader schedules a fast', async () => {
    await pressControl(leaderPage, 'Fast with the group');
    await pressControl(leaderPage, 'Schedule fast');
    await pressControl(leaderPage, /^Fasting with, Grace Chapel/);
  });

  await test.step('the leader postpones the start, and their own fast with it', async () => {
    await pressControl(leaderPage, 'Group options');
    await pressControl(leaderPage, 'Change plan or date');
    await leaderPage.getByLabel('Start date').fill(startDate);
    await pressControl(leaderPage, 'Save');
    await pressControl(leaderPage, /^Move it to/);
    await expectText(leaderPage, 'Open my fast');
  });

  await test.step('on day 2 the member catches up, and each sees the other', async () => {
    await setClocks(`${secondDate}T12:00Z`);
    await expectText(memberPage, 'Leader · Fasting, day 2');
    await pressControl(memberPage, 'Fast with the group');
    await pressControl(memberPage, 'Start fast');
    await expectText(memberPage, 'Day 2 of 3');
    await expect(
      leaderPage.getByRole('button', {name: 'Boaz, Fasting, day 2'}),
    ).toBeVisible();
    await pressControl(leaderPage, 'Back');
  });

  await test.step('both complete it', async () => {
    await setClocks(`${dateAfterEnd}T08:00Z`);
    for (const page of [leaderPage, memberPage]) {
      await expectText(page, 'Your fast is complete');
      await pressControl(page, 'Done');
    }
  });

  await test.step('Home leads the leader to the next fast', async () => {
    await pressControl(leaderPage, /^Your group, Grace Chapel, .*Finished$/);
    await pressControl(leaderPage, 'Set the next fast');
    await pressControl(leaderPage, 'Save');
    await expectText(memberPage, 'A First Fast · Starts tomorrow');
  });
  await memberContext.close();
});
