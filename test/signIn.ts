import {signInWithEmailAndPassword} from 'firebase/auth';

import {MEMBER_SETTING} from '@/features/account/session/settings';

import {createAccount, type TestAccount} from './emulator/accounts';
import {createTestServices} from './fakes/createTestServices';
import {fillField, pressControl, renderApp, storeSetting} from './renderApp';

type Options = Parameters<typeof renderApp>[0] & {account?: TestAccount};

/**
 * Like `renderApp`, on a phone where `account`, or a new account, signed in earlier.
 * The default clock starts at the real time, which the server uses.
 */
export async function renderSignedIn({
  services = createTestServices({now: Date.now()}),
  account: existingAccount,
  ...options
}: Options = {}) {
  const account = existingAccount ?? (await createAccount());
  const {userId, email, password, profile} = account;
  const {auth} = services.connectFirebase();
  await signInWithEmailAndPassword(auth, email, password);
  await storeSetting(MEMBER_SETTING, {userId, email, profile});
  await renderApp({...options, services});
  return {services, account};
}

/** Fills in and submits the open sign-in screen. */
export async function submitSignIn({
  email,
  password,
}: {
  email: string;
  password: string;
}) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressControl('Sign in');
}
