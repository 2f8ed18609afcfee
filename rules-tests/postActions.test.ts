import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  createPrayWrite,
  createReportWrite,
  reportReasonSchema,
} from '@contracts/feed';
import {createPostData} from '@test/emulator/posts';

import {getRolesExcept, setUpRulesProject} from './environment';

const {getClient, insertDocuments, testAccess} = setUpRulesProject({});

function createPray(postId, userId) {
  return createPrayWrite({postId, userId}, serverTimestamp());
}

function createReport(postId, reporterId, reason = 'spam') {
  return createReportWrite({postId, reporterId, reason}, serverTimestamp());
}

function sendWrite(client, {path, data}) {
  return setDoc(doc(client, path), data);
}

async function insertPost(userId = 'author', hidden = false) {
  const post = createPostData({userId, hidden});
  await insertDocuments({[`feedPosts/${post.id}`]: post});
  return post.id;
}

describe.each([
  {
    name: 'prays',
    createWrite: createPray,
    userField: 'userId',
    timeField: 'createdAt',
    readers: ['owner'],
  },
  {
    name: 'reports',
    createWrite: createReport,
    userField: 'reporterId',
    timeField: 'at',
    readers: [],
  },
])('$name', ({name, createWrite, userField, timeField, readers}) => {
  let unusedPostId;
  let sharedPostId;
  let stored;

  beforeAll(async () => {
    unusedPostId = await insertPost();
    sharedPostId = await insertPost();
    stored = createWrite(await insertPost(), 'owner');
    await sendWrite(getClient('owner'), stored);
  });

  testAccess(
    'create as oneself',
    getRolesExcept('guest', 'deleted', 'suspended'),
    (client, role) => sendWrite(client, createWrite(sharedPostId, role)),
  );
  testAccess('create as another user', [], client =>
    sendWrite(client, createWrite(unusedPostId, 'other')),
  );
  testAccess('create a second time', [], client => sendWrite(client, stored));
  testAccess('get', readers, client => getDoc(doc(client, stored.path)));
  testAccess('get a missing document', readers, client =>
    getDoc(doc(client, createWrite(unusedPostId, 'owner').path)),
  );
  testAccess('list by user', readers, client =>
    getDocs(query(collection(client, name), where(userField, '==', 'owner'))),
  );
  testAccess('list all', [], client => getDocs(collection(client, name)));
  testAccess('update', [], client =>
    updateDoc(doc(client, stored.path), {[timeField]: serverTimestamp()}),
  );
  testAccess('update without a change', ['owner'], client =>
    updateDoc(doc(client, stored.path), {postId: stored.data.postId}),
  );
  testAccess('update a missing document', [], client =>
    updateDoc(doc(client, createWrite(unusedPostId, 'owner').path), {
      postId: unusedPostId,
    }),
  );
  testAccess('take over the document', [], (client, role) =>
    updateDoc(doc(client, stored.path), {
      [userField]: role,
      postId: unusedPostId,
    }),
  );
  testAccess('delete', [], client => deleteDoc(doc(client, stored.path)));

  test.each([
    ['a role', {role: 'admin'}],
    ['isPremium', {isPremium: true}],
    ['a client time', {[timeField]: Timestamp.fromMillis(1)}],
    ['the id of another user', {[userField]: 'stranger'}],
  ])('denies a document with %s', async (_description, fields) => {
    const {path, data} = createWrite(unusedPostId, 'owner');

    await assertFails(
      sendWrite(getClient('owner'), {path, data: {...data, ...fields}}),
    );
  });

  test('denies a document without its time', async () => {
    const {path, data} = createWrite(unusedPostId, 'owner');
    delete data[timeField];

    await assertFails(sendWrite(getClient('owner'), {path, data}));
  });

  test('denies a second document under another id', async () => {
    await assertFails(
      sendWrite(getClient('owner'), {...stored, path: `${stored.path}2`}),
    );
  });

  test('denies a document for a missing post', async () => {
    await assertFails(
      sendWrite(getClient('owner'), createWrite('author_missing', 'owner')),
    );
  });

  test('denies a user without an account document', async () => {
    await assertFails(
      sendWrite(getClient('unknown'), createWrite(unusedPostId, 'unknown')),
    );
  });
});

test('denies a pray for a hidden post', async () => {
  const postId = await insertPost('author', true);
  await assertFails(sendWrite(getClient('owner'), createPray(postId, 'owner')));
});

test('allows a report on a hidden post, whose review needs every reason', async () => {
  const postId = await insertPost('author', true);
  await assertSucceeds(
    sendWrite(getClient('owner'), createReport(postId, 'owner')),
  );
});

test.each(reportReasonSchema.options)(
  'allows the report reason %s',
  async reason => {
    await assertSucceeds(
      sendWrite(
        getClient('owner'),
        createReport(await insertPost(), 'owner', reason),
      ),
    );
  },
);

test('denies a free-text report reason', async () => {
  await assertFails(
    sendWrite(
      getClient('owner'),
      createReport(await insertPost(), 'owner', 'Any text'),
    ),
  );
});

test('denies a report on the own post', async () => {
  await assertFails(
    sendWrite(
      getClient('owner'),
      createReport(await insertPost('owner'), 'owner'),
    ),
  );
});
