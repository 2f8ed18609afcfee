import {act, fireEvent, screen} from '@testing-library/react-native';

import {Session} from '@/features/account/session/Session';
import {ServerError} from '@/lib/server/serverError';
import {HOUR_MS} from '@contracts/time';
import {failTableWrites} from '@test/databaseFaults';
import {
  createAccount,
  exhaustRateLimit,
  updateAccountState,
} from '@test/emulator/accounts';
import {adminFirestore} from '@test/emulator/adminFirestore';
import {deleteAllPosts, insertPost} from '@test/emulator/posts';
import {
  renderMember,
  renderMemberFast,
  setOnline,
  waitForServer,
} from '@test/feed';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {failNextQueueWrite, SAVE_FAILED_TEXT} from '@test/queueFaults';
import {
  fillField,
  pressControl,
  restartApp,
  resumeAfter,
} from '@test/renderApp';

const MESSAGE_LABEL = 'Message for the feed (optional)';

beforeEach(deleteAllPosts);
afterEach(() => jest.restoreAllMocks());

async function renderOfflineFeed() {
  const post = await insertPost({displayName: 'Boaz'});
  const {services, account} = await renderMember('/community');
  await screen.findByText('Boaz');
  await setOnline(services, false);
  return {services, account, post};
}

async function fillReportSheet() {
  await pressControl('Options for Boaz’s post');
  await pressControl(/^Report this post/);
  await pressControl('Spam or advertising', 'radio');
}

async function renderOfflineFast() {
  const result = await renderMemberFast();
  await screen.findByText('You’re in the feed');
  await setOnline(result.services, false);
  return result;
}

test('a page that failed to load waits for "Try again"', async () => {
  await Promise.all(Array.from({length: 21}, () => insertPost()));
  await renderMember('/community');
  await screen.findAllByText('Ruth');
  const connect = jest
    .spyOn(Session.prototype, 'connect')
    .mockRejectedValueOnce(new ServerError('network'));
  const reachEnd = () =>
    act(async () => fireEvent(screen.getByTestId('feed-list'), 'endReached'));
  await reachEnd();
  await screen.findByText('Earlier posts could not be loaded.');
  connect.mockClear();
  await reachEnd();

  expect(connect).not.toHaveBeenCalled();
});

test('a pray that cannot be queued is not shown as prayed', async () => {
  await renderOfflineFeed();
  failNextQueueWrite();
  await pressControl('Pray for Boaz');

  await screen.findByText(SAVE_FAILED_TEXT);
  expect(screen.getByRole('button', {name: 'Pray for Boaz'})).toBeEnabled();
});

test('a report that cannot be queued keeps its reason', async () => {
  await renderOfflineFeed();
  await fillReportSheet();
  failNextQueueWrite();
  await pressControl('Send report');

  await screen.findByText(SAVE_FAILED_TEXT);
  expect(
    screen.getByRole('radio', {name: 'Spam or advertising'}),
  ).toBeChecked();
});

test('a refused pray names the cause and is undone', async () => {
  const {services, account} = await renderOfflineFeed();
  await pressControl('Pray for Boaz');
  await screen.findByText('1 praying');
  await updateAccountState(account, {isSuspended: true});
  await setOnline(services, true);

  await screen.findByText(
    'We couldn’t tell them that you prayed. This account has been suspended.',
  );
  await screen.findByRole('button', {name: 'Pray for Boaz'});
  expect(screen.queryByText('1 praying')).toBeNull();
});

test('a refused report names the cause and shows the post again', async () => {
  const {services, account} = await renderOfflineFeed();
  await fillReportSheet();
  await pressControl('Send report');
  await screen.findByText(/^Thank you/);
  await updateAccountState(account, {isSuspended: true});
  await setOnline(services, true);

  await screen.findByText(
    'Your report could not be sent. This account has been suspended.',
  );
  expect(await screen.findByText('Boaz')).toBeOnTheScreen();
});

test('a pray that is refused after a restart is reported on Home', async () => {
  const {services, post} = await renderOfflineFeed();
  await pressControl('Pray for Boaz');
  await screen.findByText('1 praying');
  await adminFirestore.doc(`feedPosts/${post.id}`).delete();
  await restartApp(services, '/');
  await setOnline(services, true);

  expect(
    await screen.findByText(/That post is no longer in the feed\.$/),
  ).toBeOnTheScreen();
});

test('a message that cannot be stored keeps its text', async () => {
  const {services} = await renderOfflineFast();
  await pressControl('Add a message');
  await fillField(MESSAGE_LABEL, 'For rain');
  services.databaseFiles.failNextWrite();
  await pressControl('Save');

  await screen.findByText(SAVE_FAILED_TEXT);
  expect(screen.getByLabelText(MESSAGE_LABEL)).toHaveDisplayValue('For rain');
});

test('a rejected message that cannot be removed is removed after the next resume', async () => {
  const account = await createAccount();
  const fast = createFast({
    startAt: Date.now() - HOUR_MS,
    userId: account.userId,
    isShared: true,
    feedMessage: 'Visit example.com/pray',
  });
  let removeFault;
  const {services} = await renderMember('/fast', {
    account,
    seed: async transaction => {
      await insertFasts(transaction, [fast]);
      removeFault = await failTableWrites(transaction, 'UPDATE', 'fasts');
    },
  });
  await screen.findByText(SAVE_FAILED_TEXT);
  await removeFault();
  await resumeAfter(services, HOUR_MS);

  expect(
    await screen.findByRole('button', {name: 'Add a message'}),
  ).toBeOnTheScreen();
});

test('a refused post names the cause', async () => {
  const {services, account} = await renderOfflineFast();
  await exhaustRateLimit(account, 'publishPost');
  await resumeAfter(services, HOUR_MS);
  await setOnline(services, true);

  expect(
    await screen.findByText(
      /^Your fast could not be shared\. You’ve done that too often/,
    ),
  ).toBeOnTheScreen();
});

test('the switch stays on when turning sharing off cannot be stored', async () => {
  const {services} = await renderOfflineFast();
  services.databaseFiles.failNextWrite();
  await pressControl('Share in the feed', 'switch');

  await screen.findByText(SAVE_FAILED_TEXT);
  expect(screen.getByRole('switch', {name: 'Share in the feed'})).toBeChecked();
});

test('a withdrawal that cannot be queued is sent after the next resume', async () => {
  const {services, readPost} = await renderOfflineFast();
  failNextQueueWrite();
  await pressControl('Share in the feed', 'switch');
  await screen.findByText(SAVE_FAILED_TEXT);
  await setOnline(services, true);
  await resumeAfter(services, HOUR_MS);

  await waitForServer(async () => expect(await readPost()).toBeUndefined());
});
