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
import {stallFirestoreReads} from './stallFirestoreReads';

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
  await captureScreen(page, 'feed-guest');
  await signIn(page);
  await page.getByText('It’s quiet right now').waitFor();
  await captureScreen(page, 'feed-empty');
  await setControls(page, {isOffline: true});
  await page.getByText('You’re offline').waitFor();
  await captureScreen(page, 'feed-offline-empty');
});

test('loading', async ({page}) => {
  await openApp(page, '/account');
  await signIn(page);
  await stallFirestoreReads(page);
  await visitPath(page, '/community');
  await captureScreen(page, 'feed-loading');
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
  const message = page.getByText('Earlier posts could not be loaded.');
  await message.scrollIntoViewIfNeeded({timeout: 60_000});
  await page.mouse.wheel(0, 10_000);
  await captureScreen(page, 'feed-page-error');
});

test('posts', async ({page}) => {
  await openFeed(page);
  await captureScreen(page, 'feed-posts', {fullHeight: 1400});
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
  await captureScreen(page, 'feed-offline');
  await pressControl(page, 'Options for Ruth’s post');
  await captureScreen(page, 'feed-menu');
  await pressControl(page, /^Report this post/);
  await pressControl(page, 'Spam or advertising', 'radio');
  await captureScreen(page, 'feed-report');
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
  await page.getByText('3 praying for you').waitFor();
  await captureScreen(page, 'feed-own-post');

  await visitPath(page, '/fast');
  await page.getByText('3 people are praying for you').waitFor();
  await page
    .getByRole('button', {name: /^Your message/})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'feed-timer-card');
  await pressControl(page, /^Your message/);
  await page.getByLabel('Message for the feed').fill('See example.com');
  await pressControl(page, 'Save');
  await captureScreen(page, 'feed-message-refused');
  await pressControl(page, 'Close');
  await pressControl(page, 'Discard');

  await Promise.all([1, 2, 3].map(() => insertReport(postId)));
  await page.getByText('Your post is hidden').scrollIntoViewIfNeeded();
  await captureScreen(page, 'feed-timer-hidden');
});
