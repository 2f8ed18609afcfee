import {randomUUID} from 'node:crypto';

import {createAccount} from '../../test/emulator/accounts';
import {fillSignUpForm, signIn} from '../support/account';
import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {captureScrolledState, captureState} from '../support/captureStates';
import {stallRequests} from './stallServer';

const LONGEST_NAME = 'Oluwadamilare Nwachukwu-Mensah';

/** Returns a unique address of a realistic length. */
const createEmail = () => `${randomUUID().slice(0, 6)}-r@mail.test`;

test('sign-in and password reset', async ({page}) => {
  await openApp(page, '/account');
  await captureState(page, 'account-guest', 'You don’t have to fast alone');
  await pressControl(page, 'Sign in');
  await captureState(page, 'sign-in', 'Welcome back');

  await page.getByLabel('Email').fill('nobody@example.com');
  await page.getByLabel('Password', {exact: true}).fill('not-a-password');
  await pressControl(page, 'Sign in');
  await captureState(page, 'sign-in-refused', 'don’t match an account');

  await pressControl(page, 'Forgot your password?');
  await captureState(page, 'reset-password', 'Send reset link');
  await pressControl(page, 'Send reset link');
  await captureState(page, 'reset-password-sent', 'Check your email');
});

test('sign-in and password reset without a server', async ({page}) => {
  await openApp(page, '/sign-in');
  await page.getByLabel('Email').fill('ruth@example.com');
  await page.getByLabel('Password', {exact: true}).fill('test-password');
  await stallRequests(page, /accounts:signInWithPassword/);
  await pressControl(page, 'Sign in');
  await captureState(page, 'sign-in-loading', 'Signing in…');
  await captureState(page, 'sign-in-timeout', 'This is taking too long');

  await setControls(page, {isOffline: true});
  await pressControl(page, 'Forgot your password?');
  await pressControl(page, 'Send reset link');
  await captureState(page, 'reset-password-offline', 'Horeb can’t be reached');
});

test('a refused and a slow sign-up', async ({page}) => {
  const {email} = await createAccount({password: 'another-password'});
  await openApp(page, '/sign-up');
  await fillSignUpForm(page, 'Ruth');
  await page.getByLabel('Email').fill(email);
  await pressControl(page, 'Create account');
  await captureScrolledState(page, 'sign-up-refused', 'already has an account');

  await stallRequests(page, /accounts:signUp/);
  await pressControl(page, 'Create account');
  await captureScrolledState(page, 'sign-up-loading', 'Creating your account…');
});

test('sign-up', async ({page}) => {
  await openApp(page, '/sign-up');
  await captureState(page, 'sign-up', 'Only for signing in', {
    fullHeight: 1300,
  });
  await pressControl(page, 'Create account');
  await captureState(page, 'sign-up-invalid', 'Please accept the guidelines', {
    fullHeight: 1400,
  });

  await pressControl(page, 'Country, United States');
  await captureState(page, 'country', 'Don’t show a country');
  await page.getByLabel('Search countries').fill('sa');
  await captureState(page, 'country-search', 'Saint Helena');
  await page.getByLabel('Search countries').fill('Atlantis');
  await captureState(page, 'country-no-match', 'No country matches');
  await page.getByLabel('Search countries').fill('sa');
  await pressControl(page, 'Saint Helena', 'radio');

  await fillSignUpForm(page, LONGEST_NAME);
  await setControls(page, {isOffline: true});
  await pressControl(page, 'Create account');
  await captureScrolledState(page, 'sign-up-offline', 'Horeb can’t be reached');

  await pressControl(page, 'Read the guidelines');
  await captureState(page, 'guidelines', 'Keep each other safe', {
    fullHeight: 1100,
  });
});

test('account settings', async ({page}) => {
  await openApp(page, '/account');
  const {userId} = await signIn(
    page,
    await createAccount({displayName: LONGEST_NAME, email: createEmail()}),
  );
  await captureState(page, 'account', 'Share my fasts');
  await pressControl(page, `Display name, ${LONGEST_NAME}`);
  await captureState(page, 'account-name', 'Change your name');
  await pressControl(page, 'Close');
  await page.getByRole('button', {name: /^Sign out/}).click();
  await captureState(page, 'account-sign-out', 'Sign out?');

  await visitPath(page, '/account/blocked');
  await captureState(
    page,
    'account-blocked-empty',
    'You haven’t blocked anyone',
  );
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
  await captureState(page, 'account-blocked', 'Saul');
});

test('account deletion', async ({page}) => {
  await openApp(page, '/account/delete');
  const {password} = await signIn(
    page,
    await createAccount({email: createEmail()}),
  );
  await captureState(page, 'account-delete', 'Deleted for good');
  await setControls(page, {isOffline: true});
  await captureState(page, 'account-delete-offline', 'You need a connection');
  await setControls(page, {isOffline: false});

  await page.getByLabel('Password', {exact: true}).fill('not-a-password');
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete for good');
  await captureScrolledState(
    page,
    'account-delete-refused',
    'That password isn’t right',
  );

  await page.getByLabel('Password', {exact: true}).fill(password);
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete for good');
  await captureState(page, 'account-deleted', 'Your account is deleted');
});
