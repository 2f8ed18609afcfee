import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {httpsCallable} from 'firebase/functions';

import {HOUR_MS} from '@contracts/time';
import {createAccount} from '@test/emulator/accounts';
import {adminFirestore, readDocument} from '@test/emulator/adminFirestore';
import {waitUntil} from '@test/emulator/waitUntil';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {createJournalEntry, insertJournalEntries} from '@test/fixtures/journal';
import {
  fillField,
  pressControl,
  restartApp,
  storeSetting,
} from '@test/renderApp';
import {renderSignedIn} from '@test/signIn';

import {BLOCKED_PEOPLE_SETTING} from '../session/settings';

jest.mock('firebase/functions', () => {
  const sdk = jest.requireActual('firebase/functions');
  return {...sdk, httpsCallable: jest.fn(sdk.httpsCallable)};
});

const SAUL = {userId: 'saul', displayName: 'Saul'};

const readProfile = ({userId}) => readDocument(`users/${userId}`);

async function saveDisplayName(displayName) {
  await pressControl('Display name, Ruth');
  await fillField('Display name', displayName);
  await pressControl('Save');
}

async function submitDeletion(password) {
  await fillField('Password', password);
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

async function deleteAccount({password}) {
  await submitDeletion(password);
  await screen.findByText('Your account is deleted');
}

async function signOut() {
  await pressControl(/^Sign out, /);
  await pressControl('Sign out');
  await screen.findByText('Signed out');
}

test('saves a new display name', async () => {
  const {account} = await renderSignedIn({url: '/account'});
  await saveDisplayName('Dickson');

  await screen.findByText('Display name saved');
  expect((await readProfile(account)).displayName).toBe('Dickson');
});

test('a change made offline survives a restart and is sent on reconnect', async () => {
  const {services, account} = await renderSignedIn({url: '/account'});
  await act(async () => services.network.setOnline(false));
  await saveDisplayName('Naomi');
  await screen.findByText(/when you’re back online/);
  await restartApp(services, '/account');
  await screen.findByRole('button', {name: 'Display name, Naomi'});

  await act(async () => services.network.setOnline(true));
  await waitFor(async () =>
    expect((await readProfile(account)).displayName).toBe('Naomi'),
  );
});

test('a refusal after a restart is reported and undoes the change', async () => {
  const {services, account} = await renderSignedIn({url: '/account'});
  await act(async () => services.network.setOnline(false));
  await saveDisplayName('Naomi');
  await screen.findByText(/when you’re back online/);
  screen.unmount();
  await adminFirestore
    .doc(`accounts/${account.userId}`)
    .update({isSuspended: true});
  services.network.setOnline(true);
  await restartApp(services, '/account');

  await screen.findByText(/was not saved. This account has been suspended/);
  expect(
    await screen.findByRole('button', {name: 'Display name, Ruth'}),
  ).toBeOnTheScreen();
});

test('unblocks a person', async () => {
  const account = await createAccount();
  await storeSetting(BLOCKED_PEOPLE_SETTING, {[account.userId]: [SAUL]});
  await renderSignedIn({url: '/account', account});
  await pressControl('Blocked people, 1 person');
  await pressControl('Unblock Saul');

  expect(
    await screen.findByText('You haven’t blocked anyone'),
  ).toBeOnTheScreen();
});

test('does not list the people whom another account blocked', async () => {
  await storeSetting(BLOCKED_PEOPLE_SETTING, {'other-account': [SAUL]});
  await renderSignedIn({url: '/account/blocked'});

  expect(
    await screen.findByText('You haven’t blocked anyone'),
  ).toBeOnTheScreen();
});

test('deletion removes the profile from the server and the user id from AsyncStorage', async () => {
  const account = await createAccount();
  await storeSetting(BLOCKED_PEOPLE_SETTING, {[account.userId]: [SAUL]});
  await renderSignedIn({url: '/account/delete', account});
  await submitDeletion(account.password);

  await screen.findByText('Your account is deleted');
  expect(await readProfile(account)).toBeUndefined();
  const storedEntries = await AsyncStorage.multiGet(
    await AsyncStorage.getAllKeys(),
  );
  expect(JSON.stringify(storedEntries)).not.toContain(account.userId);
});

test('a deletion whose response is lost still shows as done', async () => {
  const {services, account} = await renderSignedIn({url: '/account/delete'});
  httpsCallable.mockReturnValueOnce(async () => {
    await account.call('deleteAccount', {});
    await waitUntil(() =>
      expect(services.connectFirebase().auth.currentUser).toBeNull(),
    );
    throw {code: 'functions/internal'};
  });
  await submitDeletion(account.password);

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
});

test('deletion with a wrong password keeps the account', async () => {
  const {account} = await renderSignedIn({url: '/account/delete'});
  await submitDeletion('wrong-password');

  await screen.findByText('That password isn’t right.');
  expect(await readProfile(account)).toEqual(account.profile);
});

test('deletion is unavailable offline', async () => {
  const {services} = await renderSignedIn({url: '/account/delete'});
  await act(async () => services.network.setOnline(false));

  expect(
    screen.getByRole('button', {name: 'Delete my account'}),
  ).toBeDisabled();
});

describe.each([
  ['sign-out', '/account', signOut],
  ['deletion', '/account/delete', deleteAccount],
])('after %s and a restart', (_title, url, endSession) => {
  test('the member’s fast is still running', async () => {
    const account = await createAccount();
    const fast = createFast({
      startAt: Date.now() - HOUR_MS,
      userId: account.userId,
    });
    const {services} = await renderSignedIn({
      url,
      account,
      seed: transaction => insertFasts(transaction, [fast]),
    });
    await endSession(account);
    await restartApp(services, '/');

    expect(await screen.findByText('Day 1 of 7')).toBeOnTheScreen();
  });

  test('the journal still has its entry', async () => {
    const entry = createJournalEntry();
    const {services, account} = await renderSignedIn({
      url,
      seed: transaction => insertJournalEntries(transaction, [entry]),
    });
    await endSession(account);
    await restartApp(services, '/journal');

    expect(await screen.findByText(entry.title)).toBeOnTheScreen();
  });
});
