import {screen} from '@testing-library/react-native';

import {readQueue} from '@/lib/server/queueStorage';
import {DAY_MS} from '@contracts/time';
import {createAccount} from '@test/emulator/accounts';
import {readDocument} from '@test/emulator/adminFirestore';
import {insertPray, insertReport} from '@test/emulator/posts';
import {
  listPosts,
  renderMember,
  renderMemberFast,
  waitForServer,
} from '@test/feed';
import {fillField, pressControl, renderApp, resumeAfter} from '@test/renderApp';

const MESSAGE_LABEL = 'Message for the feed (optional)';

async function openStartSheet(account) {
  const result = await renderMember('/plan/daniel-7', {account});
  await pressControl('Start');
  return result;
}

describe('the start sheet', () => {
  test('has no sharing fields for a guest', async () => {
    await renderApp({url: '/plan/daniel-7'});
    await pressControl('Start');
    await screen.findByRole('button', {name: 'Start fast'});
    expect(
      screen.queryByRole('switch', {name: 'Share in the feed'}),
    ).toBeNull();
  });

  test('previews the post', async () => {
    await openStartSheet();
    expect(
      await screen.findByText(
        'Others see: Ruth · United States · Daniel Fast · Day 1 of 7',
      ),
    ).toBeOnTheScreen();
  });

  test.each([
    ['a link', 'Visit example.com/pray', /^Please reword this/],
    ['141 characters', 'a'.repeat(141), /1 character over the limit of 140/],
  ])(
    'keeps a message with %s and explains the refusal',
    async (_name, message, error) => {
      await openStartSheet();
      await fillField(MESSAGE_LABEL, message);
      await pressControl('Start fast');
      expect(await screen.findByText(error)).toBeOnTheScreen();
      expect(screen.getByLabelText(MESSAGE_LABEL)).toHaveDisplayValue(message);
    },
  );

  test('forgets a discarded message', async () => {
    await openStartSheet();
    await fillField(MESSAGE_LABEL, 'Second thoughts');
    await pressControl('Close');
    await pressControl('Discard');
    await pressControl('Start');
    expect(await screen.findByLabelText(MESSAGE_LABEL)).toHaveDisplayValue('');
  });

  test('tells the server nothing when the switch is off', async () => {
    const {account} = await openStartSheet();
    await pressControl('Share in the feed', 'switch');
    await pressControl('Start fast');
    await screen.findByText('Day 1 of 7');
    expect(await readQueue(account.userId)).toEqual([]);
    expect(
      (await readDocument(`accounts/${account.userId}`)).recentFasts,
    ).toEqual([]);
  });

  test('shares the fast of an account that had sharing off', async () => {
    const {account} = await openStartSheet(
      await createAccount({shareInFeed: false}),
    );
    await pressControl('Share in the feed', 'switch');
    await pressControl('Start fast');
    await waitForServer(async () =>
      expect(await listPosts(account.userId)).toHaveLength(1),
    );
  });
});

describe('the timer’s card', () => {
  test('counts the people who are praying', async () => {
    const {postId} = await renderMemberFast();
    await screen.findByText('You’re in the feed');
    await insertPray(postId);
    expect(
      await screen.findByText('1 person is praying for you'),
    ).toBeOnTheScreen();
  });

  test('previews the message as it is typed', async () => {
    await renderMemberFast();
    await pressControl('Add a message');
    await fillField(MESSAGE_LABEL, 'Saved from hell by grace');
    expect(
      await screen.findByText('Saved from hell by grace'),
    ).toBeOnTheScreen();
  });

  test('changes the message', async () => {
    const {readPost} = await renderMemberFast({feedMessage: 'For rain'});
    await pressControl('Your message, For rain');
    await fillField(MESSAGE_LABEL, ' For our harvest ');
    await pressControl('Save');
    await waitForServer(async () =>
      expect(await readPost()).toMatchObject({message: 'For our harvest'}),
    );
  });

  test('removes the post when sharing is turned off', async () => {
    const {readPost} = await renderMemberFast();
    await screen.findByText('You’re in the feed');
    await pressControl('Share in the feed', 'switch');
    await waitForServer(async () => expect(await readPost()).toBeUndefined());
  });

  test.each([
    ['a guest', null],
    ['another account', 'other-user'],
  ])(
    'publishes the fast of %s only after the member agrees',
    async (_name, userId) => {
      const {readPost} = await renderMemberFast({
        userId,
        feedMessage: 'Not my words',
      });
      await pressControl('Share in the feed', 'switch');
      await screen.findByText('What other members see');
      expect(await readPost()).toBeUndefined();

      await pressControl('Share in the feed');
      await waitForServer(async () =>
        expect(await readPost()).toMatchObject({message: null}),
      );
    },
  );

  test('tells the author that the post is hidden, and a refresh keeps it hidden', async () => {
    const {postId, readPost, services} = await renderMemberFast();
    await screen.findByText('You’re in the feed');
    await Promise.all([1, 2, 3].map(() => insertReport(postId)));
    await screen.findByText('Your post is hidden');
    const {expiresAt} = await readPost();

    await resumeAfter(services, 0);
    await waitForServer(async () =>
      expect((await readPost()).expiresAt).toBeGreaterThan(expiresAt),
    );
    expect(await readPost()).toMatchObject({hidden: true});
  });

  test('says when the post of a scheduled fast appears', async () => {
    await renderMemberFast({startAt: Date.now() + DAY_MS});
    expect(await screen.findByText('Not in the feed yet')).toBeOnTheScreen();
  });
});
