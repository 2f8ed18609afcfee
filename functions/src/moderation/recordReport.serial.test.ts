import {createAccount} from '@test/emulator/accounts';
import {readDocument} from '@test/emulator/adminFirestore';
import {insertReport, startFast} from '@test/emulator/posts';
import {waitUntil} from '@test/emulator/waitUntil';

import {recordReport} from './recordReport';

let fast;

beforeEach(async () => {
  fast = await startFast(await createAccount(), {message: 'First text'});
});

function readPost() {
  return readDocument(`feedPosts/${fast.postId}`);
}

async function reportPost(...reporterIds) {
  await Promise.all(reporterIds.map(id => insertReport(fast.postId, id)));
  await waitUntil(async () => {
    const moderationCase = await readDocument(`moderationCases/${fast.postId}`);
    expect(moderationCase?.reporterIds).toEqual(
      expect.arrayContaining(reporterIds),
    );
  });
}

test('keeps a post visible at 2 reporters', async () => {
  await reportPost('a', 'b');

  expect(await readPost()).toMatchObject({hidden: false, reportCount: 2});
});

test('hides a post at 3 reporters', async () => {
  await reportPost('a', 'b', 'c');

  expect(await readPost()).toMatchObject({hidden: true, reportCount: 3});
});

test('counts a repeated event once', async () => {
  await reportPost('a');

  await recordReport(`${fast.postId}_a`);
  await recordReport(`${fast.postId}_a`);

  expect(await readPost()).toMatchObject({hidden: false, reportCount: 1});
});

test('opens no case for a report that was deleted before its event', async () => {
  await recordReport(`${fast.postId}_a`);

  expect(await readDocument(`moderationCases/${fast.postId}`)).toBeUndefined();
});

test('tells the author on a refresh that the post is hidden', async () => {
  await reportPost('a', 'b', 'c');

  expect(await fast.update()).toMatchObject({isHidden: true});
});

test('keeps a post hidden through a pause', async () => {
  await reportPost('a', 'b', 'c');
  await fast.update({pauseStartTimes: [Date.now()]});

  await fast.update();

  expect(await readPost()).toMatchObject({hidden: true, reportCount: 3});
});

test('counts a report whose event arrives during a pause', async () => {
  await reportPost('a', 'b');
  await fast.update({pauseStartTimes: [Date.now()]});
  await reportPost('c');

  await fast.update();

  expect(await readPost()).toMatchObject({hidden: true});
});

test('keeps each reported text after the post is deleted', async () => {
  await reportPost('a', 'b');
  await fast.update({message: 'Second text'});
  await reportPost('c');

  await fast.end();

  const {reportedTexts} = await readDocument(`moderationCases/${fast.postId}`);
  expect(reportedTexts.map(({message}) => message)).toEqual([
    'First text',
    'Second text',
  ]);
});
