import {screen} from '@testing-library/react-native';

import {HOUR_MS} from '@contracts/time';
import {createAccount} from '@test/emulator/accounts';
import {readDocument} from '@test/emulator/adminFirestore';
import {createGroup} from '@test/emulator/groups';
import {listPosts, renderMember, setOnline, waitForServer} from '@test/feed';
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

describe('a wipe during a fast that is shared and linked to a group', () => {
  async function renderPublishedFast() {
    const account = await createAccount();
    const {userId} = account;
    const {id: groupId} = await createGroup(account);
    const fast = createFast({
      startAt: Date.now() - HOUR_MS,
      userId,
      groupId,
      isShared: true,
    });
    const {services} = await renderMember('/settings/data', {
      account,
      seed: transaction => insertFasts(transaction, [fast]),
    });

    function waitForPublishedCount(expectedCount: number) {
      return waitForServer(async () => {
        const member = await readDocument(
          `groups/${groupId}/members/${userId}`,
        );
        expect(member.fastingIntervals).toHaveLength(expectedCount);
        expect(await listPosts(userId)).toHaveLength(expectedCount);
      });
    }

    await waitForPublishedCount(1);
    return {services, waitForPublishedCount};
  }

  test('withdraws the post and the link', async () => {
    const {waitForPublishedCount} = await renderPublishedFast();

    await wipeData();

    await waitForPublishedCount(0);
  });

  test('while offline withdraws them after a restart', async () => {
    const {services, waitForPublishedCount} = await renderPublishedFast();
    await setOnline(services, false);

    await wipeData();
    await restartApp(services);
    await setOnline(services, true);

    await waitForPublishedCount(0);
  });
});
