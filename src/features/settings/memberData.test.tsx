import {act, screen, waitFor} from '@testing-library/react-native';

import {getPostId} from '@contracts/identifiers';
import {HOUR_MS} from '@contracts/time';
import {createAccount} from '@test/emulator/accounts';
import {readDocument} from '@test/emulator/adminFirestore';
import {createTestServices} from '@test/fakes/createTestServices';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {pressControl, restartApp} from '@test/renderApp';
import {renderSignedIn} from '@test/signIn';

async function wipeData() {
  await pressControl('Erase data on this phone');
  await pressControl('Erase everything');
  await pressControl('Erase for good');
  await screen.findByText('Your data is erased from this phone');
}

test('the export holds the server profile', async () => {
  const {services, account} = await renderSignedIn({url: '/settings/data'});
  await pressControl('Export my data');

  await pressControl(/^Leave private text out/, 'radio');
  await pressControl('Export');

  await screen.findByText(/^Last export/);
  const profile = await readDocument(`users/${account.userId}`);
  expect(JSON.parse(services.sharing.sharedFiles[0].json).account).toEqual({
    email: account.email,
    profile,
  });
});

test('a wipe keeps the member signed in', async () => {
  const {services, account} = await renderSignedIn({url: '/settings/data'});

  await wipeData();
  await restartApp(services, '/settings');

  expect(await screen.findByText(account.email)).toBeOnTheScreen();
});

test('a wipe while offline withdraws the post after a restart', async () => {
  const account = await createAccount();
  const now = Date.now();
  const fast = createFast({
    startAt: now - HOUR_MS,
    userId: account.userId,
    isShared: true,
  });
  const readPost = () =>
    readDocument(`feedPosts/${getPostId(account.userId, fast.id)}`);
  const {services} = await renderSignedIn({
    url: '/settings/data',
    account,
    services: createTestServices({now}),
    seed: transaction => insertFasts(transaction, [fast]),
  });
  await waitFor(async () => expect(await readPost()).toBeDefined());
  act(() => services.network.setOnline(false));

  await wipeData();
  await restartApp(services);
  act(() => services.network.setOnline(true));

  await waitFor(async () => expect(await readPost()).toBeUndefined());
});
