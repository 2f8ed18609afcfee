import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import {FASTING_COUNT_PATH} from '@contracts/collections';

import {setUpRulesProject} from './environment';

const UNREADABLE_PATHS = [
  'accounts/owner',
  'groupCodes/ABCDEF',
  'moderationCases/owner_fast',
  'unlisted/owner',
  'users/owner/unlisted/item',
];

const {testAccess} = setUpRulesProject({
  'groupCodes/ABCDEF': {groupId: 'chapel'},
  'moderationCases/owner_fast': {authorId: 'owner'},
  'unlisted/owner': {userId: 'owner'},
  'users/owner/unlisted/item': {userId: 'owner'},
  [FASTING_COUNT_PATH]: {fastingCount: 1, updatedAt: 1},
});

describe.each([...UNREADABLE_PATHS, FASTING_COUNT_PATH])('%s', path => {
  testAccess('list', [], client =>
    getDocs(collection(client, doc(client, path).parent.path)),
  );
  testAccess('create', [], client =>
    setDoc(doc(client, `${path}2`), {userId: 'owner'}),
  );
  testAccess('update', [], client =>
    updateDoc(doc(client, path), {role: 'admin', isPremium: true}),
  );
  testAccess('delete', [], client => deleteDoc(doc(client, path)));
});

describe.each(UNREADABLE_PATHS)('%s', path => {
  testAccess('get', [], client => getDoc(doc(client, path)));
});

testAccess('reset the own suspension and tombstone', [], (client, role) =>
  updateDoc(doc(client, 'accounts', role), {
    isSuspended: false,
    deletedAt: null,
  }),
);
