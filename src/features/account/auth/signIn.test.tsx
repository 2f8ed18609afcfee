import {act, screen} from '@testing-library/react-native';
import {
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import {createAccount, createAuthUser} from '@test/emulator/accounts';
import {fillField, pressControl, renderApp} from '@test/renderApp';
import {submitSignIn} from '@test/signIn';

import {SIGN_IN_TIMEOUT_MS} from '../session/Session';

jest.mock('firebase/auth', () => {
  const sdk = jest.requireActual('firebase/auth');
  return {
    ...sdk,
    sendPasswordResetEmail: jest.fn(sdk.sendPasswordResetEmail),
    signInWithEmailAndPassword: jest.fn(sdk.signInWithEmailAndPassword),
  };
});

afterEach(() => jest.useRealTimers());

async function openSignIn() {
  const services = await renderApp({url: '/account'});
  await pressControl('Sign in');
  return services;
}

/** Submits a request that hangs past the timeout. Returns the function that lets it reach the server. */
async function timeOutSignIn(account) {
  let releaseRequest;
  signInWithEmailAndPassword.mockImplementationOnce(
    (...args) =>
      new Promise(resolve => {
        releaseRequest = () => {
          const request = jest
            .requireActual('firebase/auth')
            .signInWithEmailAndPassword(...args);
          resolve(request);
          return request;
        };
      }),
  );
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'setInterval', 'queueMicrotask'],
  });
  await submitSignIn(account);
  await act(() => jest.advanceTimersByTimeAsync(SIGN_IN_TIMEOUT_MS - 1000));
  expect(screen.getByRole('button', {name: 'Signing in…'})).toBeBusy();
  await act(() => jest.advanceTimersByTimeAsync(1100));
  jest.useRealTimers();
  return releaseRequest;
}

test('signs in with a padded, upper-case email and returns to the previous screen', async () => {
  const {email, password} = await createAccount();
  await openSignIn();
  await submitSignIn({email: ` ${email.toUpperCase()} `, password});

  expect(
    await screen.findByRole('button', {name: 'Display name, Ruth'}),
  ).toBeOnTheScreen();
});

test('a wrong password shows an error and keeps the email', async () => {
  const {email} = await createAccount();
  await openSignIn();
  await submitSignIn({email, password: 'wrong-password'});

  await screen.findByText('That email and password don’t match an account.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('an invalid email is refused without a Firebase call', async () => {
  const services = await openSignIn();
  await submitSignIn({email: 'ruth@', password: 'test-password'});

  await screen.findByText('Enter your whole email address.');
  expect(services.firebase.callCount).toBe(0);
});

test('an unreachable server shows an error, and the retry signs in', async () => {
  const account = await createAccount();
  await openSignIn();
  signInWithEmailAndPassword.mockRejectedValueOnce({
    code: 'auth/network-request-failed',
  });
  await submitSignIn(account);
  await screen.findByText(/^Horeb can’t be reached/);

  await pressControl('Try again');
  expect(await screen.findByText('Signed in as Ruth')).toBeOnTheScreen();
});

test('a sign-in that succeeds after the 15 s timeout leaves the user a guest', async () => {
  const services = await openSignIn();
  const releaseRequest = await timeOutSignIn(await createAccount());
  await screen.findByText(/^This is taking too long/);

  await expect(releaseRequest()).rejects.toMatchObject({
    code: 'auth/login-blocked',
  });
  expect(services.connectFirebase().auth.currentUser).toBeNull();
  expect(screen.getByRole('button', {name: 'Try again'})).toBeEnabled();
});

test('a late success does not replace the account that signed in since', async () => {
  const services = await openSignIn();
  const releaseRequest = await timeOutSignIn(await createAccount());
  const other = await createAccount({displayName: 'Naomi'});
  await fillField('Email', other.email);
  await pressControl('Try again');
  await screen.findByText('Signed in as Naomi');

  await expect(releaseRequest()).rejects.toMatchObject({
    code: 'auth/login-blocked',
  });
  expect(services.connectFirebase().auth.currentUser.uid).toBe(other.userId);
});

test('an account without a profile is finished through sign-up', async () => {
  const user = await createAuthUser();
  await openSignIn();
  await submitSignIn(user);
  await pressControl('Finish my account');
  await fillField('Display name', 'Lydia');
  await fillField('Password', user.password);
  await pressControl('I accept the community guidelines', 'checkbox');
  await pressControl('I am 16 or older', 'checkbox');
  await pressControl('Create account');

  expect(
    await screen.findByRole('button', {name: 'Display name, Lydia'}),
  ).toBeOnTheScreen();
});

test('Show password reveals the password', async () => {
  await openSignIn();
  expect(await screen.findByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    true,
  );

  await pressControl('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('password reset sends a link to the email typed at sign-in', async () => {
  const {email} = await createAccount();
  await openSignIn();
  await fillField('Email', email);
  await pressControl('Forgot your password?');
  await pressControl('Send reset link');

  await screen.findByText('Check your email');
  expect(sendPasswordResetEmail).toHaveBeenLastCalledWith(
    expect.anything(),
    email,
  );
});

test('password reset does not reveal that an email has no account', async () => {
  await renderApp({url: '/reset-password?email=nobody@example.com'});
  await pressControl('Send reset link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});
