import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {router} from 'expo-router';
import {setLogLevel} from 'firebase/firestore';

import {deleteFast} from '@/features/fasting/data/fastRepository';
import {readQueue} from '@/lib/server/queueStorage';
import {prepareDatabase} from '@/lib/database/database';
import {DAY_MS} from '@contracts/time';
import {readDocument} from '@test/emulator/adminFirestore';
import {createAccount} from '@test/emulator/accounts';
import {createGroup} from '@test/emulator/groups';
import {deleteAllPosts, insertPost} from '@test/emulator/posts';
import {
  listPosts,
  renderMember,
  renderMemberFast,
  setOnline,
  waitForServer,
} from '@test/feed';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {
  fillField,
  pressControl,
  restartApp,
  resumeAfter,
} from '@test/renderApp';

beforeEach(deleteAllPosts);
afterEach(() => jest.restoreAllMocks());

const openPath = path => act(async () => router.push(path));

async function renderPublishedFast() {
  const result = await renderMemberFast();
  await screen.findByText('You’re in the feed');
  return result;
}

const waitForNoPost = readPost =>
  waitForServer(async () => expect(await readPost()).toBeUndefined());

async function checkIn(note) {
  await pressControl('Check in');
  await pressControl('Steady', 'radio');
  await fillField('Note (optional)', note);
  await pressControl('Save check-in');
}

test('a check-in renews the post', async () => {
  const {readPost} = await renderPublishedFast();
  const {expiresAt} = await readPost();
  await checkIn('');
  await waitForServer(async () =>
    expect((await readPost()).expiresAt).toBeGreaterThan(expiresAt),
  );
});

test('a pause removes the post', async () => {
  const {readPost} = await renderPublishedFast();
  await pressControl('Pause day');
  await pressControl('Pause for 24 hours');
  await waitForNoPost(readPost);
});

test('completion removes the post', async () => {
  const {readPost, services} = await renderPublishedFast();
  await resumeAfter(services, 7 * DAY_MS);
  await waitForNoPost(readPost);
});

test('a fast that was deleted just before the app was killed leaves the feed at the next launch', async () => {
  const {readPost, services, fast} = await renderPublishedFast();
  const database = await prepareDatabase(services.databaseFiles.userConnection);
  await database.write(transaction => deleteFast(transaction, fast.id));
  await restartApp(services);
  await waitForNoPost(readPost);
});

test('a fast that starts and ends offline leaves no post after the reconnect', async () => {
  const {account, services} = await renderMember('/plan/daniel-7');
  await setOnline(services, false);
  await pressControl('Start');
  await pressControl('Start fast');
  await screen.findByText('Day 1 of 7');
  await openPath('/fast');
  await pressControl('End fast');
  await pressControl('End fast now');
  await waitForServer(async () =>
    expect(await readQueue(account.userId)).toMatchObject([
      {action: {request: {fast: null}}},
    ]),
  );

  await setOnline(services, true);
  await waitForServer(async () =>
    expect(await readQueue(account.userId)).toEqual([]),
  );
  expect(await listPosts(account.userId)).toEqual([]);
});

test('signing out removes the post', async () => {
  const {readPost} = await renderPublishedFast();
  await openPath('/account');
  await pressControl('Sign out');
  await screen.findByText('Sign out?');
  await act(async () =>
    fireEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1)),
  );
  await screen.findByText('Signed out');
  await waitForNoPost(readPost);
});

test('account deletion removes the presence record', async () => {
  const {account} = await renderPublishedFast();
  const readRecord = () => AsyncStorage.getItem(`presence:${account.userId}`);
  expect(await readRecord()).not.toBeNull();
  await openPath('/account/delete');
  await fillField('Password', account.password);
  await pressControl('Delete my account');
  await pressControl('Delete for good');

  await screen.findByText('Your account is deleted');
  expect(await readRecord()).toBeNull();
});

test('a linked fast that is not shared reaches only its group', async () => {
  const account = await createAccount();
  const {userId} = account;
  const {id: groupId} = await createGroup(account);
  const fast = createFast({startAt: Date.now(), userId, groupId});
  await renderMember('/', {
    account,
    seed: transaction => insertFasts(transaction, [fast]),
  });

  await waitForServer(async () => {
    const member = await readDocument(`groups/${groupId}/members/${userId}`);
    expect(member.fastingIntervals).toHaveLength(1);
  });
  expect(await listPosts(userId)).toEqual([]);
});

test('a message that the server rejects is reported and removed from the fast', async () => {
  await renderMemberFast({feedMessage: 'Visit example.com/pray'});
  expect(await screen.findByText(/without its message/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', {name: 'Add a message'}),
  ).toBeOnTheScreen();
});

test('no request holds journal text, a check-in note, an intention or a non-food choice', async () => {
  const otherPost = await insertPost({displayName: 'Zipporah'});
  // Callables and Auth use fetch. Firestore's debug log holds every message of its streams.
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const logSpy = jest.spyOn(console, 'log').mockImplementation();
  setLogLevel('debug');
  const {account} = await renderMember('/plan/daniel-7');

  await pressControl('Start');
  await pressControl('Give up something else', 'switch');
  await fillField('What will you give up?', 'SECRET choice');
  await fillField(/^What are you fasting for/, 'SECRET intention');
  await fillField('Message for the feed (optional)', 'Public message');
  await pressControl('Start fast');
  await screen.findByText('Day 1 of 7');
  await openPath('/fast');
  await checkIn('SECRET note');
  await screen.findByText('Check-in saved');
  await openPath('/entry/new');
  await fillField('Your entry', 'SECRET entry');
  await act(async () => router.dismissTo('/community'));
  await pressControl('Pray for Zipporah');
  await waitForServer(async () => {
    expect(
      await readDocument(`prays/${otherPost.id}_${account.userId}`),
    ).toBeDefined();
    expect(await readQueue(account.userId)).toEqual([]);
  });
  setLogLevel('error');

  const fetchedText = JSON.stringify(fetchSpy.mock.calls);
  const streamedText = JSON.stringify(logSpy.mock.calls);
  expect(fetchedText).toContain('Public message');
  expect(streamedText).toContain(`prays/${otherPost.id}`);
  expect(fetchedText + streamedText).not.toContain('SECRET');
});
