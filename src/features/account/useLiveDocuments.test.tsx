import {act, screen, waitFor} from '@testing-library/react-native';
import {doc} from 'firebase/firestore';

import {ThemedText} from '@/components/ThemedText';
import {groupSchema} from '@contracts/groups';
import {setAppState} from '@test/appState';
import {failTableWrites} from '@test/databaseFaults';
import {createAccount} from '@test/emulator/accounts';
import {adminFirestore} from '@test/emulator/adminFirestore';
import {createGroup} from '@test/emulator/groups';
import {pressControl, renderApp, restartApp} from '@test/renderApp';
import {renderSignedIn, submitSignIn} from '@test/signIn';

import {useLiveDocuments} from './useLiveDocuments';

function GroupName({path}) {
  const {status, documents} = useLiveDocuments({
    cacheKey: path,
    createSource: firestore => doc(firestore, path),
    schema: groupSchema,
  });
  return (
    <ThemedText>{`${status}: ${documents?.[0].name ?? 'none'}`}</ThemedText>
  );
}

async function renderLiveGroup() {
  const account = await createAccount();
  const path = `groups/${(await createGroup(account)).id}`;
  const accessory = <GroupName path={path} />;
  const {services} = await renderSignedIn({
    url: '/account',
    account,
    accessory,
  });
  await screen.findByText('live: Grace Chapel');
  return {
    services,
    accessory,
    failCacheWrites: statementType =>
      failTableWrites(
        services.databaseFiles.userConnection,
        statementType,
        'serverCache',
      ),
    updateGroup: changes => act(() => adminFirestore.doc(path).update(changes)),
    readCache: () =>
      services.databaseFiles.userConnection.getAll('SELECT * FROM serverCache'),
  };
}

async function signOut() {
  await pressControl(/^Sign out, /);
  await pressControl('Sign out');
  await screen.findByText('Signed out');
}

test('shows a change on the server', async () => {
  const {updateGroup} = await renderLiveGroup();
  await updateGroup({name: 'Hope Church'});

  expect(await screen.findByText('live: Hope Church')).toBeOnTheScreen();
});

test('catches up after the background', async () => {
  const {updateGroup} = await renderLiveGroup();
  await act(async () => setAppState('background'));
  await updateGroup({name: 'Hope Church'});
  expect(screen.queryByText(/Hope Church/)).toBeNull();

  await act(async () => setAppState('active'));
  expect(await screen.findByText('live: Hope Church')).toBeOnTheScreen();
});

test('serves the saved copy after an offline restart', async () => {
  const {services, accessory} = await renderLiveGroup();
  screen.unmount();
  services.network.setOnline(false);
  await renderApp({url: '/account', services, accessory});

  expect(await screen.findByText('offline: Grace Chapel')).toBeOnTheScreen();
});

test('drops the saved copy when access is denied', async () => {
  const {updateGroup, readCache} = await renderLiveGroup();
  await updateGroup({memberIds: []});

  await screen.findByText('denied: none');
  await waitFor(async () => expect(await readCache()).toEqual([]));
});

test('sign-out clears the saved copy', async () => {
  const {readCache} = await renderLiveGroup();
  expect(await readCache()).not.toEqual([]);
  await signOut();

  expect(await readCache()).toEqual([]);
});

test('shows a change whose copy cannot be saved', async () => {
  const {failCacheWrites, updateGroup} = await renderLiveGroup();
  await failCacheWrites('INSERT');
  await updateGroup({name: 'Hope Church'});

  expect(await screen.findByText('live: Hope Church')).toBeOnTheScreen();
});

test('hides a denied document whose copy cannot be deleted', async () => {
  const {failCacheWrites, updateGroup} = await renderLiveGroup();
  await failCacheWrites('DELETE');
  await updateGroup({memberIds: []});

  expect(await screen.findByText('denied: none')).toBeOnTheScreen();
});

describe('a saved copy that sign-out fails to clear', () => {
  async function signOutWithCacheFault() {
    const result = await renderLiveGroup();
    const removeFault = await result.failCacheWrites('DELETE');
    await signOut();
    expect(await result.readCache()).not.toEqual([]);
    return {...result, removeFault};
  }

  async function signInAsOtherAccount() {
    const account = await createAccount({displayName: 'Naomi'});
    await pressControl('Sign in');
    await submitSignIn(account);
    await screen.findByText('Signed in as Naomi');
  }

  test('is deleted at the next launch', async () => {
    const {services, readCache, removeFault} = await signOutWithCacheFault();
    await removeFault();
    await restartApp(services);

    await waitFor(async () => expect(await readCache()).toEqual([]));
  });

  test('is deleted at the next sign-in', async () => {
    const {readCache, removeFault} = await signOutWithCacheFault();
    await removeFault();
    await signInAsOtherAccount();

    expect(await readCache()).toEqual([]);
  });

  test('is not shown to the next account while the fault lasts', async () => {
    const {services, accessory} = await signOutWithCacheFault();
    await signInAsOtherAccount();
    screen.unmount();
    services.network.setOnline(false);
    await renderApp({url: '/account', services, accessory});

    expect(await screen.findByText('offline: none')).toBeOnTheScreen();
  });
});
