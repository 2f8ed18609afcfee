import {act, screen, waitFor} from '@testing-library/react-native';
import {router} from 'expo-router';

import {createAccount} from '../emulator/accounts';
import {readDocument} from '../emulator/adminFirestore';
import {deleteAllPosts, insertReport, startFast} from '../emulator/posts';
import {
  listPosts,
  renderMember,
  renderMemberFast,
  waitForServer,
} from '../feed';
import {fillField, pressControl} from '../renderApp';

beforeEach(deleteAllPosts);

const openPath = path => act(async () => router.push(path));
const openFeed = () => act(async () => router.dismissTo('/community'));
const findCount = count =>
  screen.findByRole('heading', {name: `${count} fasting now`});
const waitForRemoval = text =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());

test('acceptance 6: a shared fast adds a post and 1 to "fasting now", and its end removes both', async () => {
  await startFast(await createAccount({displayName: 'Boaz'}));
  await renderMember('/community');
  await findCount(1);

  await openPath('/plan/daniel-7');
  await pressControl('Start');
  await fillField('Message for the feed (optional)', 'For my family');
  await pressControl('Start fast');
  await screen.findByText('Day 1 of 7');
  await pressControl('Community', 'tab');
  expect(await screen.findByText('For my family')).toBeOnTheScreen();
  await findCount(2);

  await openPath('/fast');
  await pressControl('End fast');
  await pressControl('End fast now');
  await openFeed();
  await findCount(1);
  await act(async () =>
    screen.getByTestId('feed-list').props.refreshControl.props.onRefresh(),
  );
  await waitForRemoval('For my family');
  expect(screen.getByText('Boaz')).toBeOnTheScreen();
});

test('acceptance 11: the third report hides a post from all feeds', async () => {
  const {postId} = await startFast(await createAccount({displayName: 'Boaz'}));
  await Promise.all([insertReport(postId), insertReport(postId)]);
  await renderMember('/community');
  await pressControl('Options for Boaz’s post');
  await pressControl(/^Report this post/);
  await pressControl('Offensive or inappropriate', 'radio');
  await pressControl('Send report');
  await waitForServer(async () =>
    expect(await readDocument(`feedPosts/${postId}`)).toMatchObject({
      hidden: true,
    }),
  );

  screen.unmount();
  await renderMember('/community');
  expect(await screen.findByText('It’s quiet right now')).toBeOnTheScreen();
  await findCount(0);
});

test('acceptance 12: deleting the account removes its post for other users', async () => {
  const {account} = await renderMemberFast({}, {displayName: 'Orpah'});
  await screen.findByText('You’re in the feed');
  await openPath('/account/delete');
  await fillField('Password', account.password);
  await pressControl('Delete my account');
  await pressControl('Delete for good');
  await screen.findByText('Your account is deleted');
  expect(await listPosts(account.userId)).toEqual([]);

  screen.unmount();
  await renderMember('/community');
  expect(await screen.findByText('It’s quiet right now')).toBeOnTheScreen();
  await findCount(0);
});
