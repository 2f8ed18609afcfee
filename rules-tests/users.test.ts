import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import {createProfileUpdatePayload} from '@contracts/profile';

import {createProfileData, setUpRulesProject} from './environment';

const {getClient, testAccess} = setUpRulesProject({
  'users/owner': createProfileData('owner'),
  'users/suspended': createProfileData('suspended'),
  // The state between the tombstone and the end of a deletion.
  'users/deleted': createProfileData('deleted'),
});
const payload = createProfileUpdatePayload({country: 'KE', shareInFeed: false});

function updateOwnProfile(role, data) {
  return updateDoc(doc(getClient(role), 'users', role), data);
}

testAccess('get a profile', ['owner'], client =>
  getDoc(doc(client, 'users/owner')),
);
testAccess('list profiles', [], client => getDocs(collection(client, 'users')));
testAccess('update country and shareInFeed', ['owner'], client =>
  updateDoc(doc(client, 'users/owner'), payload),
);
testAccess('delete a profile', [], client =>
  deleteDoc(doc(client, 'users/owner')),
);

test('denies creating the own profile', async () => {
  await assertFails(
    setDoc(
      doc(getClient('stranger'), 'users/stranger'),
      createProfileData('stranger'),
    ),
  );
});

test('allows clearing the country', async () => {
  await assertSucceeds(
    updateOwnProfile(
      'owner',
      createProfileUpdatePayload({country: null, shareInFeed: true}),
    ),
  );
});

test('allows a suspended user to turn sharing off', async () => {
  await assertSucceeds(updateOwnProfile('suspended', payload));
});

test('denies a deleted user an update of the own profile', async () => {
  await assertFails(updateOwnProfile('deleted', payload));
});

test.each([
  {id: 'stranger'},
  {displayName: 'Unfiltered'},
  {createdAt: 2},
  {role: 'admin'},
  {isPremium: true},
])('denies the owner the server-only field %j', async data => {
  await assertFails(updateOwnProfile('owner', {...payload, ...data}));
});

test.each([
  {country: 'USA'},
  {country: 'us'},
  {country: 1},
  {shareInFeed: 'yes'},
  {shareInFeed: null},
])('denies the invalid value %j', async data => {
  await assertFails(updateOwnProfile('owner', data));
});

test.each(['country', 'shareInFeed', 'displayName'])(
  'denies deleting the field %s',
  async field => {
    await assertFails(updateOwnProfile('owner', {[field]: deleteField()}));
  },
);
