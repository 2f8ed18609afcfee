import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {FASTING_COUNT_PATH} from '@contracts/collections';
import {MAX_FEED_QUERY_LIMIT} from '@contracts/feed';
import {createPostData} from '@test/emulator/posts';

import {getRolesExcept, setUpRulesProject} from './environment';

const post = createPostData({userId: 'owner'});
const hiddenPost = createPostData({userId: 'owner', hidden: true});
const postPath = `feedPosts/${post.id}`;
const {getClient, testAccess} = setUpRulesProject({
  [postPath]: post,
  [`feedPosts/${hiddenPost.id}`]: hiddenPost,
  [FASTING_COUNT_PATH]: {fastingCount: 1, updatedAt: 1},
});
const isVisible = where('hidden', '==', false);

function listPosts(client, ...constraints) {
  return getDocs(query(collection(client, 'feedPosts'), ...constraints));
}

testAccess('get a post', getRolesExcept('guest'), client =>
  getDoc(doc(client, postPath)),
);
testAccess('get a hidden post', ['owner'], client =>
  getDoc(doc(client, 'feedPosts', hiddenPost.id)),
);
testAccess('get a post before it exists', ['owner'], client =>
  getDoc(doc(client, 'feedPosts/owner_next')),
);
testAccess('run the feed query', getRolesExcept('guest'), client =>
  listPosts(
    client,
    isVisible,
    where('expiresAt', '>', Date.now()),
    orderBy('createdAt', 'desc'),
    orderBy('expiresAt', 'desc'),
    limit(20),
  ),
);
testAccess('create an own post', [], (client, role) => {
  const ownPost = createPostData({userId: role});
  return setDoc(doc(client, 'feedPosts', ownPost.id), ownPost);
});
testAccess('update a post', [], client =>
  updateDoc(doc(client, postPath), {message: 'Unfiltered'}),
);
testAccess('delete a post', [], client => deleteDoc(doc(client, postPath)));
testAccess('get the fasting count', getRolesExcept('guest'), client =>
  getDoc(doc(client, FASTING_COUNT_PATH)),
);

test('allows a query with MAX_FEED_QUERY_LIMIT', async () => {
  await assertSucceeds(
    listPosts(getClient('stranger'), isVisible, limit(MAX_FEED_QUERY_LIMIT)),
  );
});

test.each([
  ['above MAX_FEED_QUERY_LIMIT', [isVisible, limit(MAX_FEED_QUERY_LIMIT + 1)]],
  ['without a limit', [isVisible]],
  ['without the hidden filter', [limit(20)]],
  ['for hidden posts', [where('hidden', '==', true), limit(20)]],
])('denies a query %s', async (_description, constraints) => {
  await assertFails(listPosts(getClient('stranger'), ...constraints));
});

test.each([...Object.keys(post), 'role', 'isPremium'])(
  'denies the author a write to %s',
  async field => {
    await assertFails(
      updateDoc(doc(getClient('owner'), postPath), {[field]: 99}),
    );
  },
);
