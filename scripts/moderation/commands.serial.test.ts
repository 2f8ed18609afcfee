import {createAccount} from '@test/emulator/accounts';
import {readDocument} from '@test/emulator/adminFirestore';
import {insertReport, startFast} from '@test/emulator/posts';

import {recordReport} from '../../functions/src/moderation/recordReport';
import {runModerationCommand} from './commands';

let author;
let fast;

beforeEach(async () => {
  author = await createAccount();
  fast = await startFast(author, {message: 'Reported \u001B[2J text'});
});

function readPost(postId = fast.postId) {
  return readDocument(`feedPosts/${postId}`);
}

async function reportPost(...reporterIds) {
  for (const reporterId of reporterIds) {
    await insertReport(fast.postId, reporterId);
    await recordReport(`${fast.postId}_${reporterId}`);
  }
}

test('list prints a hidden post with its control characters escaped', async () => {
  await reportPost('a', 'b', 'c');

  const output = await runModerationCommand(['list']);

  expect(output).toContain(`Post ${fast.postId}\n  Author:  ${author.userId}`);
  expect(output).toContain('Reported \\u001b[2J text');
});

test('only list open prints a post with one report', async () => {
  await reportPost('a');

  expect(await runModerationCommand(['list'])).not.toContain(fast.postId);
  expect(await runModerationCommand(['list', 'open'])).toContain(fast.postId);
});

describe('restore', () => {
  beforeEach(async () => {
    await reportPost('a', 'b', 'c');
    await runModerationCommand(['restore', fast.postId]);
  });

  test('shows the post again', async () => {
    expect(await readPost()).toMatchObject({hidden: false, reportCount: 0});
  });

  test('ignores the earlier reporters', async () => {
    await recordReport(`${fast.postId}_a`);
    await recordReport(`${fast.postId}_b`);
    await reportPost('d');

    expect(await readPost()).toMatchObject({hidden: false, reportCount: 1});
  });

  test('opens the case again on a new report', async () => {
    await reportPost('d');

    expect(await runModerationCommand(['list', 'open'])).toContain(fast.postId);
  });

  test('lets 3 new reporters hide the post', async () => {
    await reportPost('d', 'e', 'f');

    expect(await readPost()).toMatchObject({hidden: true});
  });
});

test('remove keeps the post hidden and without its message through a refresh', async () => {
  await reportPost('a');

  await runModerationCommand(['remove', fast.postId]);
  await fast.update();

  expect(await readPost()).toMatchObject({hidden: true, message: null});
});

describe('suspend', () => {
  beforeEach(() => runModerationCommand(['suspend', author.userId]));

  test('hides the current post', async () => {
    expect(await readPost()).toMatchObject({hidden: true});
  });

  test('hides the post of a later fast', async () => {
    expect((await startFast(author)).response.isHidden).toBe(true);
  });

  test('is reversed by unsuspend', async () => {
    await runModerationCommand(['unsuspend', author.userId]);

    expect(await readPost()).toMatchObject({hidden: false});
  });
});

test.each([
  [
    ['restore', 'author_unknown'],
    'No moderation case has postId author_unknown',
  ],
  [['suspend', 'unknown'], 'No account has userId unknown'],
  [['restore'], 'Usage'],
  [['ban', 'user'], 'Usage'],
  [['suspend', 'first', 'second'], 'Usage'],
])('rejects the arguments %j', async (args, expectedMessage) => {
  await expect(runModerationCommand(args)).rejects.toThrow(expectedMessage);
});
