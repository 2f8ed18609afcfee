import {expect} from '@playwright/test';

import {createAccount} from '../../test/emulator/accounts';
import {adminFirestore} from '../../test/emulator/adminFirestore';
import {
  deleteAllPosts,
  insertPost,
  insertPray,
  insertReport,
} from '../../test/emulator/posts';
import {signIn} from '../support/account';
import {
  openApp,
  pressControl,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {captureScreen} from '../support/capture';
import {
  captureLoadingState,
  captureScrolledState,
  captureState,
} from '../support/captureStates';
import {stallFirestoreReads} from './stallServer';

test.beforeEach(deleteAllPosts);

const POSTS = [
  {
    displayName: 'Ruth',
    country: 'NG',
    planId: 'daniel-21',
    day: 12,
    prayCount: 23,
    message: 'Fasting for my family and our church.',
  },
  {
    displayName: 'Boaz',
    country: 'BR',
    planId: 'esther-3',
    day: 1,
    prayCount: 6,
  },
  {
    displayName: 'Lydia',
    country: 'CA',
    planId: 'first-fast',
    day: 2,
    prayCount: 41,
    message: 'My first fast. Please pray that I stay close to God.',
  },
  {
    displayName: 'Mahershalalhashbaz of Anathoth',
    country: 'VC',
    planId: 'wilderness-40',
    day: 39,
    prayCount: 1204,
    message: 'For wisdom and patience. '.repeat(6).slice(0, 140),
  },
  {displayName: 'Silas', country: null, planId: 'daniel-7', day: 1},
  {displayName: 'Phoebe', country: 'KR', planId: 'daniel-7', day: 4},
];

async function openFeed(page) {
  const createdAt = Date.now();
  await Promise.all(
    POSTS.map((post, index) =>
      insertPost({...post, createdAt: createdAt - index}),
    ),
  );
  await openApp(page, '/community');
  await signIn(page);
  await page.getByText('Boaz').waitFor();
}

test('guest and empty', async ({page}) => {
  await openApp(page, '/community');
  await captureState(page, 'feed-guest', 'You don’t have to fast alone');
  await signIn(page);
  await captureState(page, 'feed-empty', 'It’s quiet right now');
  await setControls(page, {isOffline: true});
  await captureState(page, 'feed-offline-empty', 'You’re offline');
});

test('loading', async ({page}) => {
  await openApp(page, '/account');
  await signIn(page);
  await stallFirestoreReads(page);
  await visitPath(page, '/community');
  await captureLoadingState(page, 'feed-loading');
});

test('a page that fails to load', async ({page}) => {
  await Promise.all(
    Array.from({length: 20}, (_, index) =>
      insertPost({displayName: `Member ${index + 1}`, createdAt: index + 1}),
    ),
  );
  await openFeed(page);
  // Only the query of an older page has a cursor.
  await stallFirestoreReads(page, 'startAt');
  await page.getByText('Lydia').hover();
  await page.mouse.wheel(0, 10_000);
  await captureScrolledState(
    page,
    'feed-page-error',
    'Earlier posts could not be loaded.',
  );
});

test('posts', async ({page}) => {
  await openFeed(page);
  await captureState(page, 'feed-posts', 'Lydia', {fullHeight: 1400});
  await page.getByText('Lydia').hover();
  await page.mouse.wheel(0, 350);
  await insertPost({displayName: 'Tabitha'});
  await page.getByRole('button', {name: '1 new post'}).waitFor();
  await captureScreen(page, 'feed-new-posts');
  await pressControl(page, '1 new post');
  await expect(page.getByText('Tabitha')).toBeInViewport();
});

test('offline and the post menu', async ({page}) => {
  await openFeed(page);
  await setControls(page, {isOffline: true});
  await pressControl(page, 'Pray for Ruth');
  await page.getByText('When you were last online').waitFor();
  await captureState(page, 'feed-offline', '24 praying');
  await pressControl(page, 'Options for Ruth’s post');
  await captureState(page, 'feed-menu', 'Block this person');
  await pressControl(page, /^Report this post/);
  await pressControl(page, 'Spam or advertising', 'radio');
  await captureState(page, 'feed-report', 'What is wrong with this post?');
});

test('a refused pray', async ({page}) => {
  await openFeed(page);
  await setControls(page, {isOffline: true});
  await pressControl(page, 'Pray for Ruth');
  await deleteAllPosts();
  await setControls(page, {isOffline: false});
  await captureState(page, 'feed-pray-refused', 'no longer in the feed');
});

test('sharing a fast', async ({page}) => {
  test.slow();
  await openApp(page, '/plan/daniel-7');
  const {userId} = await signIn(
    page,
    await createAccount({displayName: 'Miriam'}),
  );
  await pressControl(page, 'Start');
  await expect(page.getByRole('button', {name: 'Start fast'})).toBeInViewport();
  await page
    .getByLabel('Message for the feed')
    .fill('For my brother, who starts work on Monday.');
  await captureScreen(page, 'feed-start-sheet', {fullHeight: 1150});
  await pressControl(page, 'Start fast');

  await pressControl(page, 'Community', 'tab');
  await page.getByText('You', {exact: true}).waitFor();
  const {docs} = await adminFirestore
    .collection('feedPosts')
    .where('userId', '==', userId)
    .get();
  const postId = docs[0].id;
  await Promise.all([1, 2, 3].map(() => insertPray(postId)));
  await captureState(page, 'feed-own-post', '3 praying for you');

  await visitPath(page, '/fast');
  await captureScrolledState(
    page,
    'feed-timer-card',
    '3 people are praying for you',
  );
  await pressControl(page, /^Your message/);
  await page.getByLabel('Message for the feed').fill('See example.com');
  await pressControl(page, 'Save');
  await captureState(page, 'feed-message-refused', 'Please reword this');
  await pressControl(page, 'Close');
  await pressControl(page, 'Discard');

  await Promise.all([1, 2, 3].map(() => insertReport(postId)));
  await captureScrolledState(page, 'feed-timer-hidden', 'Your post is hidden');
});
