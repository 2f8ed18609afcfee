import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {HOUR_MS} from '@contracts/time';
import {createAccount} from '@test/emulator/accounts';
import {adminFirestore, readDocument} from '@test/emulator/adminFirestore';
import {deleteAllPosts, insertPost, insertPray} from '@test/emulator/posts';
import {renderMember, setOnline, waitForServer} from '@test/feed';
import {pressControl, renderApp, restartApp} from '@test/renderApp';

beforeEach(deleteAllPosts);

const getList = () => screen.getByTestId('feed-list');
const waitForRemoval = text =>
  waitFor(() => expect(screen.queryByText(text)).toBeNull());

function scrollList(y) {
  return act(async () =>
    fireEvent.scroll(getList(), {
      nativeEvent: {
        contentOffset: {x: 0, y},
        contentSize: {width: 390, height: 4000},
        layoutMeasurement: {width: 390, height: 844},
      },
    }),
  );
}

function waitForPrayCount(post, prayCount) {
  return waitForServer(async () =>
    expect(await readDocument(`feedPosts/${post.id}`)).toMatchObject({
      prayCount,
    }),
  );
}

describe('the list', () => {
  test('invites a guest without calling Firebase', async () => {
    const services = await renderApp({url: '/community'});
    expect(
      await screen.findByRole('button', {name: 'Create an account'}),
    ).toBeOnTheScreen();
    expect(services.firebase.callCount).toBe(0);
  });

  test('replaces the empty state with a post as it arrives', async () => {
    await renderMember('/community');
    await screen.findByText('It’s quiet right now');
    await insertPost({displayName: 'Naomi', country: 'NG', day: 3});
    expect(
      await screen.findByText(/^Nigeria · .* · Day 3 of 7$/),
    ).toBeOnTheScreen();
  });

  test('skips an invalid document', async () => {
    await insertPost({displayName: 'Naomi'});
    await insertPost({displayName: 'Broken', day: 'three'});
    await renderMember('/community');
    await screen.findByText('Naomi');
    expect(screen.queryByText('Broken')).toBeNull();
  });

  test('removes a post when the clock passes its expiresAt', async () => {
    await insertPost({displayName: 'Naomi', expiresAt: Date.now() + HOUR_MS});
    const {services} = await renderMember('/community');
    await screen.findByText('Naomi');
    await setOnline(services, false);
    await act(async () => services.clock.advance(2 * HOUR_MS));
    expect(screen.queryByText('Naomi')).toBeNull();
  });

  test('marks the member’s own post, which has no Pray button', async () => {
    const account = await createAccount();
    await insertPost({userId: account.userId, prayCount: 2});
    await renderMember('/community', {account});
    await screen.findByText('2 praying for you');
    expect(screen.queryByRole('button', {name: /^Pray for/})).toBeNull();
  });

  test('pages through posts of the same millisecond without skipping one', async () => {
    const createdAt = Date.now();
    await Promise.all(
      Array.from({length: 22}, (_, index) =>
        insertPost({
          userId: `user-${99 - index}`,
          displayName: `Member ${index + 1}`,
          createdAt,
          expiresAt: createdAt + HOUR_MS,
        }),
      ),
    );
    await renderMember('/community');
    await screen.findByRole('button', {name: 'Show earlier posts'});
    await scrollList(1200);
    expect(await screen.findByText('Member 22')).toBeOnTheScreen();
    expect(screen.getByText('That’s everyone for now.')).toBeOnTheScreen();
  });

  test('withholds a new post until the member scrolls back to the top', async () => {
    await insertPost({displayName: 'Naomi'});
    await renderMember('/community');
    await screen.findByText('Naomi');
    await scrollList(40);

    await insertPost({displayName: 'Boaz'});
    await screen.findByRole('button', {name: '1 new post'});
    expect(screen.queryByText('Boaz')).toBeNull();

    await scrollList(0);
    expect(await screen.findByText('Boaz')).toBeOnTheScreen();
  });

  test('withholds a new post until the finger lifts', async () => {
    const post = await insertPost({displayName: 'Naomi'});
    await renderMember('/community');
    await screen.findByText('Naomi');
    fireEvent(getList(), 'touchStart');

    await insertPost({displayName: 'Boaz'});
    await adminFirestore.doc(`feedPosts/${post.id}`).update({message: 'Amen'});
    await screen.findByText('Amen');
    expect(screen.queryByText('Boaz')).toBeNull();

    fireEvent(getList(), 'touchEnd');
    expect(await screen.findByText('Boaz')).toBeOnTheScreen();
  });

  test('shows the saved feed, marked offline, after a restart without a connection', async () => {
    await insertPost({displayName: 'Naomi'});
    const {services} = await renderMember('/community');
    await screen.findByText('Naomi');
    await setOnline(services, false);
    await restartApp(services, '/community');
    expect(await screen.findByText(/^This copy is from/)).toBeOnTheScreen();
    expect(screen.getByText('Naomi')).toBeOnTheScreen();
  });
});

describe('Pray', () => {
  test('shows at once offline, survives a restart and counts once after the reconnect', async () => {
    const post = await insertPost({displayName: 'Naomi'});
    const {services} = await renderMember('/community');
    await screen.findByText('Naomi');
    await setOnline(services, false);

    await pressControl('Pray for Naomi');
    await screen.findByText('1 praying');
    await restartApp(services, '/community');
    await screen.findByRole('button', {name: 'Prayed for Naomi'});

    await setOnline(services, true);
    await waitForPrayCount(post, 1);
    await adminFirestore.doc(`feedPosts/${post.id}`).update({message: 'Amen'});
    await screen.findByText('Amen');
    expect(screen.getByText('1 praying')).toBeOnTheScreen();
  });

  test('shows a pray that was made on another phone', async () => {
    const account = await createAccount();
    const post = await insertPost({displayName: 'Naomi'});
    await insertPray(post.id, account.userId);
    await renderMember('/community', {account});
    expect(
      await screen.findByRole('button', {name: 'Prayed for Naomi'}),
    ).toBeOnTheScreen();
  });
});

describe('the post menu', () => {
  test('sends a report with its reason and hides the post from the reporter', async () => {
    const post = await insertPost({displayName: 'Naomi'});
    const {account} = await renderMember('/community');
    await pressControl('Options for Naomi’s post');
    await pressControl(/^Report this post/);
    await pressControl('Spam or advertising', 'radio');
    await pressControl('Send report');

    await waitForRemoval('Naomi');
    await waitForServer(async () =>
      expect(
        await readDocument(`reports/${post.id}_${account.userId}`),
      ).toMatchObject({
        reason: 'spam',
      }),
    );
  });

  test('blocks the author until Undo', async () => {
    await insertPost({displayName: 'Naomi'});
    await renderMember('/community');
    await pressControl('Options for Naomi’s post');
    await pressControl(/^Block this person/);
    await waitForRemoval('Naomi');
    await pressControl('Undo');
    expect(await screen.findByText('Naomi')).toBeOnTheScreen();
  });
});
