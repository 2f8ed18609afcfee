import {createAccount} from '../../test/emulator/accounts';
import {fillSignUpForm, signIn} from '../support/account';
import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {captureScreen} from '../support/capture';

const LONGEST_NAME = 'Oluwadamilare Nwachukwu-Mensah';

test('sign-in and password reset', async ({page}) => {
  await openApp(page, '/account');
  await captureScreen(page, 'account-guest');
  await pressControl(page, 'Sign in');
  await captureScreen(page, 'sign-in');

  await page.getByLabel('Email').fill('nobody@example.com');
  await page.getByLabel('Password', {exact: true}).fill('not-a-password');
  await pressControl(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-refused');

  await pressControl(page, 'Forgot your password?');
  await captureScreen(page, 'reset-password');
  await pressControl(page, 'Send reset link');
  await page.getByText('Check your email').waitFor();
  await captureScreen(page, 'reset-password-sent');
});

test('sign-up', async ({page}) => {
  await openApp(page, '/sign-up');
  await captureScreen(page, 'sign-up', {fullHeight: 1300});
  await pressControl(page, 'Create account');
  await captureScreen(page, 'sign-up-invalid', {fullHeight: 1400});

  await pressControl(page, 'Country, United States');
  await captureScreen(page, 'country');
  await page.getByLabel('Search countries').fill('sa');
  await captureScreen(page, 'country-search');
  await pressControl(page, 'Saint Helena', 'radio');

  await fillSignUpForm(page, LONGEST_NAME);
  await setControls(page, {isOffline: true});
  await pressControl(page, 'Create account');
  await page.getByRole('button', {name: 'Try again'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'sign-up-offline');

  await pressControl(page, 'Read the guidelines');
  await captureScreen(page, 'guidelines', {fullHeight: 1100});
});

test('account settings', async ({page}) => {
  await openApp(page, '/account');
  const {userId} = await signIn(
    page,
    await createAccount({displayName: LONGEST_NAME}),
  );
  await captureScreen(page, 'account');
  await pressControl(page, `Display name, ${LONGEST_NAME}`);
  await captureScreen(page, 'account-name');
  await pressControl(page, 'Close');
  await page.getByRole('button', {name: /^Sign out/}).click();
  await captureScreen(page, 'account-sign-out');

  await visitPath(page, '/account/blocked');
  await captureScreen(page, 'account-blocked-empty');
  await page.evaluate(
    lists =>
      localStorage.setItem('device:blockedPeople', JSON.stringify(lists)),
    {
      [userId]: [
        {userId: 'first', displayName: 'Saul'},
        {userId: 'second', displayName: LONGEST_NAME},
      ],
    },
  );
  await visitPath(page, '/account/blocked');
  await captureScreen(page, 'account-blocked');
});

test('account deletion', async ({page}) => {
  await openApp(page, '/account/delete');
  const {password} = await signIn(page);
  await captureScreen(page, 'account-delete');
  await setControls(page, {isOffline: true});
  await captureScreen(page, 'account-delete-offline');
  await setControls(page, {isOffline: false});

  await page.getByLabel('Password', {exact: true}).fill(password);
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete for good');
  await page.getByText('Your account is deleted').waitFor();
  await captureScreen(page, 'account-deleted');
});
