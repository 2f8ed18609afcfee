import {assertFails} from '@firebase/rules-unit-testing';
import {
  arrayUnion,
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  groupMemberSchema,
  groupRemovalSchema,
  groupSchema,
} from '@contracts/groups';

import {getRolesExcept, setUpRulesProject} from './environment';

const group = groupSchema.parse({
  id: 'chapel',
  name: 'Grace Chapel',
  code: 'ABCDEF',
  leaderId: 'leader',
  planId: 'daniel-7',
  startDate: '2027-02-10',
  memberIds: ['leader', 'member'],
  note: null,
  createdAt: 1,
});
const member = groupMemberSchema.parse({
  userId: 'member',
  displayName: 'Ruth',
  joinedAt: 1,
  fastingIntervals: [],
});
const removal = groupRemovalSchema.parse({
  userId: 'removed',
  displayName: 'Demas',
  removedAt: 1,
});
const {getClient, testAccess} = setUpRulesProject({
  'groups/chapel': group,
  'groups/chapel/members/member': member,
  'groups/chapel/removals/removed': removal,
});

describe.each([
  {path: 'groups/chapel', data: group, readers: ['leader', 'member']},
  {
    path: 'groups/chapel/members/member',
    data: member,
    readers: ['leader', 'member'],
  },
  {path: 'groups/chapel/removals/removed', data: removal, readers: ['leader']},
])('$path', ({path, data, readers}) => {
  testAccess('get', readers, client => getDoc(doc(client, path)));
  testAccess('create a sibling', [], (client, role) =>
    setDoc(doc(doc(client, path).parent, role), data),
  );
  testAccess('update', [], client => setDoc(doc(client, path), data));
  testAccess('delete', [], client => deleteDoc(doc(client, path)));

  describe.each(['leader', 'member'])('as %s', role => {
    test.each([...Object.keys(data), 'role', 'isPremium'])(
      'denies a write to %s',
      async field => {
        await assertFails(
          updateDoc(doc(getClient(role), path), {[field]: role}),
        );
      },
    );
  });
});

function queryGroups(client, ...constraints) {
  return getDocs(query(collection(client, 'groups'), ...constraints));
}

testAccess('list the own groups', getRolesExcept('guest'), (client, role) =>
  queryGroups(client, where('memberIds', 'array-contains', role)),
);
testAccess('list the groups of the leader', ['leader'], client =>
  queryGroups(client, where('memberIds', 'array-contains', 'leader')),
);
testAccess('list all groups', [], client => queryGroups(client));
testAccess('find a group by code', [], client =>
  queryGroups(client, where('code', '==', group.code)),
);
testAccess('add oneself to memberIds', [], (client, role) =>
  updateDoc(doc(client, 'groups/chapel'), {memberIds: arrayUnion(role)}),
);
testAccess('list the members', ['leader', 'member'], client =>
  getDocs(collection(client, 'groups/chapel/members')),
);
testAccess('list the removals', ['leader'], client =>
  getDocs(collection(client, 'groups/chapel/removals')),
);
testAccess('list the members of all groups', [], client =>
  getDocs(collectionGroup(client, 'members')),
);
