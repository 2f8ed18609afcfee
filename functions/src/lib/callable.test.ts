import {GrpcStatus} from 'firebase-admin/firestore';

import {
  createAccount,
  createAuthUser,
  updateAccountState,
} from '@test/emulator/accounts';
import {callFunction} from '@test/emulator/callFunction';
import {expectRefusal} from '@test/emulator/expectRefusal';
import {createGroupRequest} from '@test/emulator/groups';

import {defineCallable} from './callable';

const REQUESTS = {
  saveProfile: {displayName: 'Ruth', country: null, shareInFeed: true},
  deleteAccount: {},
  syncPresence: {fastId: 'fast', revision: 1, fast: null},
  createGroup: createGroupRequest(),
  joinGroupByCode: {code: 'ABCDEF'},
  deleteMembership: {groupId: 'group'},
  updateGroup: {groupId: 'group', change: {type: 'rename', name: 'Chapel'}},
  removeMember: {groupId: 'group', userId: 'user'},
  deleteGroup: {groupId: 'group'},
};
const NAMES = Object.keys(REQUESTS);
const PROFILE_CALLABLES = [
  'syncPresence',
  'createGroup',
  'joinGroupByCode',
  'updateGroup',
  'removeMember',
  'deleteGroup',
];

test.each(NAMES)('%s refuses a guest', async name => {
  await expectRefusal(callFunction(name, REQUESTS[name]), 'sign_in_required');
});

test.each(NAMES)('%s refuses the unknown field role', async name => {
  const account = await createAccount();

  await expectRefusal(
    account.call(name, {...REQUESTS[name], role: 'admin'}),
    'invalid_request',
  );
});

test.each(PROFILE_CALLABLES)(
  '%s refuses a user without a profile',
  async name => {
    const user = await createAuthUser();

    await expectRefusal(user.call(name, REQUESTS[name]), 'profile_required');
  },
);

test.each(['saveProfile', ...PROFILE_CALLABLES])(
  '%s refuses the token of a deleted user',
  async name => {
    const account = await createAccount();
    await updateAccountState(account, {deletedAt: Date.now()});

    await expectRefusal(account.call(name, REQUESTS[name]), 'account_deleted');
  },
);

test.each(['createGroup', 'joinGroupByCode', 'updateGroup', 'removeMember'])(
  '%s refuses a suspended user',
  async name => {
    const account = await createAccount();
    await updateAccountState(account, {isSuspended: true});

    await expectRefusal(
      account.call(name, REQUESTS[name]),
      'account_suspended',
    );
  },
);

test('refuses an id that holds a path', async () => {
  const account = await createAccount();

  await expect(
    account.call('deleteGroup', {groupId: 'a/members/b'}),
  ).rejects.toMatchObject({
    reason: 'invalid_request',
    field: 'groupId',
  });
});

test('reports an aborted transaction as contention', async () => {
  const callable = defineCallable('deleteAccount', () =>
    Promise.reject({code: GrpcStatus.ABORTED}),
  );

  await expect(
    callable.run({auth: {uid: 'user', token: {auth_time: 0}}, data: {}}),
  ).rejects.toMatchObject({
    code: 'aborted',
    details: {reason: 'contention'},
  });
});
