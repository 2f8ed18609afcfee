import {signInWithEmailAndPassword} from 'firebase/auth';
import {serverTimestamp, setLogLevel} from 'firebase/firestore';

import {createPrayWrite, createReportWrite} from '@contracts/feed';
import {createAccount, updateAccountState} from '@test/emulator/accounts';
import {adminFirestore, readDocument} from '@test/emulator/adminFirestore';
import {insertPost} from '@test/emulator/posts';
import {EmulatorFirebase} from '@test/fakes/EmulatorFirebase';

import {writePostAction} from './writePostAction';

// The SDK warns about each denied write.
setLogLevel('error');

const firebase = new EmulatorFirebase();
let account;
let firestore;
let post;

beforeEach(async () => {
  [account, post] = await Promise.all([createAccount(), insertPost()]);
  const client = firebase.connect();
  await signInWithEmailAndPassword(
    client.auth,
    account.email,
    account.password,
  );
  firestore = client.firestore;
});

afterEach(() => firebase.dispose());

const getPostRef = () => adminFirestore.doc(`feedPosts/${post.id}`);
const createPray = () =>
  createPrayWrite({postId: post.id, userId: account.userId}, serverTimestamp());
const createReport = (reason = 'spam') =>
  createReportWrite(
    {postId: post.id, reporterId: account.userId, reason},
    serverTimestamp(),
  );

describe.each([
  ['pray', createPray],
  ['report', createReport],
])('a %s', (_type, createWrite) => {
  const sendWrite = () => writePostAction(firestore, createWrite());

  test('succeeds when it is replayed after the post is deleted', async () => {
    await sendWrite();
    await getPostRef().delete();
    await expect(sendWrite()).resolves.toBeUndefined();
  });

  test('is refused with post_unavailable when the post is deleted', async () => {
    await getPostRef().delete();
    await expect(sendWrite()).rejects.toMatchObject({
      reason: 'post_unavailable',
    });
  });

  test('is refused with account_suspended for a suspended account', async () => {
    await updateAccountState(account, {isSuspended: true});
    await expect(sendWrite()).rejects.toMatchObject({
      reason: 'account_suspended',
    });
  });
});

test('a pray is refused with post_unavailable when the post is hidden', async () => {
  await getPostRef().update({hidden: true});
  await expect(writePostAction(firestore, createPray())).rejects.toMatchObject({
    reason: 'post_unavailable',
  });
});

test('a second report succeeds and leaves the first unchanged', async () => {
  const write = createReport('spam');
  await writePostAction(firestore, write);
  const firstReport = await readDocument(write.path);
  await writePostAction(firestore, createReport('other'));

  expect(await readDocument(write.path)).toEqual(firstReport);
});
