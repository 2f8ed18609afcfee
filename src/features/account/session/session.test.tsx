import {act, screen, waitFor} from '@testing-library/react-native';
import {router} from 'expo-router';
import {getApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';

import {useDatabaseQuery} from '@/services/storage';
import {HOUR_MS} from '@contracts/time';
import {createAccount} from '@test/emulator/accounts';
import {readDocument} from '@test/emulator/adminFirestore';
import {PROJECT_ID} from '@test/emulator/environment';
import {createTestServices} from '@test/fakes/createTestServices';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {
  pressControl,
  renderApp,
  restartApp,
  resumeAfter,
  storeSetting,
} from '@test/renderApp';
import {renderSignedIn, submitSignIn} from '@test/signIn';

import {MEMBER_SETTING} from './settings';

const GUEST_TEXT = 'You don’t have to fast alone';

async function signOut() {
  await pressControl(/^Sign out, /);
  await pressControl('Sign out');
  await screen.findByText(GUEST_TEXT);
}

async function signIn(account) {
  await pressControl('Sign in');
  await submitSignIn(account);
  await screen.findByText(`Signed in as ${account.displayName}`);
}

/** Signs a new account out while its change to `shareInFeed` is still queued. */
async function signOutWithQueuedAction() {
  const {services, account} = await renderSignedIn({url: '/account'});
  await act(async () => services.network.setOnline(false));
  await pressControl('Share my fasts', 'switch');
  await screen.findByRole('switch', {name: 'Share my fasts', checked: false});
  await signOut();
  await act(async () => services.network.setOnline(true));
  return account;
}

const readProfile = ({userId}) => readDocument(`users/${userId}`);

afterEach(() => jest.useRealTimers());

describe('a guest whose open fast a signed-out account shared with a group', () => {
  function renderGuest() {
    const services = createTestServices();
    const fast = createFast({
      startAt: services.clock.getNow() - HOUR_MS,
      userId: 'user-1',
      isShared: true,
      groupId: 'group-1',
    });
    return renderApp({
      services,
      seed: transaction => insertFasts(transaction, [fast]),
    });
  }

  test('makes no Firebase call on any tab, nor on a resume', async () => {
    const services = await renderGuest();
    await screen.findByText('Day 1 of 7');
    for (const name of ['Plans', 'Bible', 'Journal', 'Community']) {
      await pressControl(name, 'tab');
      await screen.findByRole('tab', {name, selected: true});
    }
    await screen.findByText(GUEST_TEXT);
    await resumeAfter(services, HOUR_MS);

    expect(services.firebase.callCount).toBe(0);
  });

  test.each([
    ['/fast', 'End fast'],
    ['/group/group-1', GUEST_TEXT],
    ['/join/ABCDEF', 'First, a free account'],
  ])('makes no Firebase call on %s', async (url, readyText) => {
    const services = await renderGuest();
    await act(async () => router.push(url));
    await screen.findByText(readyText);

    expect(services.firebase.callCount).toBe(0);
  });
});

test('the member is known after a restart, before the session is restored', async () => {
  const services = await renderApp({url: '/account'});
  await signIn(await createAccount());
  jest
    .spyOn(services.connectFirebase().auth, 'authStateReady')
    .mockReturnValue(new Promise(() => {}));
  services.network.isOnline = false;
  await restartApp(services, '/account');

  expect(
    screen.getByRole('button', {name: 'Display name, Ruth'}),
  ).toBeOnTheScreen();
});

test('a member’s launch starts Firebase only after the database queries', async () => {
  const {userId, email, profile} = await createAccount();
  await storeSetting(MEMBER_SETTING, {userId, email, profile});
  let finishQuery;
  const queryResult = new Promise(resolve => (finishQuery = resolve));
  function SlowQuery() {
    useDatabaseQuery(['slow'], () => queryResult);
    return null;
  }
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'setInterval', 'queueMicrotask'],
  });
  const {firebase} = await renderApp({accessory: <SlowQuery />});
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(firebase.callCount).toBe(0);

  jest.useRealTimers();
  finishQuery(null);
  await waitFor(() => expect(firebase.callCount).toBeGreaterThan(0));
});

test('a launch after sign-out makes no Firebase call', async () => {
  const {services} = await renderSignedIn({url: '/account'});
  await signOut();
  services.firebase.callCount = 0;
  await restartApp(services, '/account');

  await screen.findByText(GUEST_TEXT);
  expect(services.firebase.callCount).toBe(0);
});

test('a revoked session returns to guest', async () => {
  const {services, account} = await renderSignedIn({url: '/account'});
  await getAuth(getApp(PROJECT_ID)).updateUser(account.userId, {
    disabled: true,
  });
  const {currentUser} = services.connectFirebase().auth;
  await act(() => expect(currentUser.getIdToken(true)).rejects.toThrow());

  await screen.findByText(/^You were signed out/);
  expect(screen.getByText(GUEST_TEXT)).toBeOnTheScreen();
});

test('deletion on another phone returns to guest', async () => {
  const {account} = await renderSignedIn({url: '/account'});
  await act(() => account.call('deleteAccount', {}));

  expect(await screen.findByText(GUEST_TEXT)).toBeOnTheScreen();
});

test('an action that A queued is not sent as B', async () => {
  const second = await createAccount({displayName: 'Naomi'});
  const first = await signOutWithQueuedAction();
  await signIn(second);
  // B's queue is in order, so any action before this one has been sent when it arrives.
  await pressControl('Country, United States');
  await pressControl('Don’t show a country', 'radio');
  await waitFor(async () =>
    expect((await readProfile(second)).country).toBeNull(),
  );

  screen.unmount();
  expect((await readProfile(second)).shareInFeed).toBe(true);
  expect((await readProfile(first)).shareInFeed).toBe(true);
});

test('an action that A queued is sent when A signs in again', async () => {
  const account = await signOutWithQueuedAction();
  await signIn(account);

  await waitFor(async () =>
    expect((await readProfile(account)).shareInFeed).toBe(false),
  );
});
