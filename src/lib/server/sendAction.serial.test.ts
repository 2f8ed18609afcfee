import AsyncStorage from '@react-native-async-storage/async-storage';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {setLogLevel} from 'firebase/firestore';

import {createAccount} from '@test/emulator/accounts';
import {adminFirestore, readDocument} from '@test/emulator/adminFirestore';
import {
  createGroup,
  createGroupRequest,
  insertMembers,
} from '@test/emulator/groups';
import {createPresence, insertPost} from '@test/emulator/posts';
import {waitUntil} from '@test/emulator/waitUntil';
import {EmulatorFirebase} from '@test/fakes/EmulatorFirebase';

import {ActionQueue} from './ActionQueue';
import {sendAction} from './sendAction';
import {ServerError} from './serverError';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('./backoff', () => ({getBackoffDelayMs: () => 0}));

// The SDK warns about each repeated pray and report, which the rules refuse by design.
setLogLevel('error');

const firebase = new EmulatorFirebase();

afterEach(async () => {
  await firebase.dispose();
  await AsyncStorage.clear();
});

async function countDocuments(collectionName, field, value) {
  const query = adminFirestore
    .collection(collectionName)
    .where(field, '==', value);
  return (await query.get()).size;
}

describe.each(['request', 'response'])(
  'when the first %s is lost',
  lostPart => {
    let account;

    beforeEach(async () => {
      account = await createAccount();
    });

    /** Queues the action, waits for the queue to empty, and returns the one reported result. */
    async function deliverAction(type, request) {
      const client = firebase.connect();
      await signInWithEmailAndPassword(
        client.auth,
        account.email,
        account.password,
      );
      const connect = async () => ({...client, userId: account.userId});
      const send = jest
        .fn(action => sendAction(connect, action))
        .mockImplementationOnce(async action => {
          if (lostPart === 'response') {
            await sendAction(connect, action);
          }
          throw new ServerError('timeout');
        });
      const queue = new ActionQueue(account.userId, send);
      const results = [];
      queue.subscribeToOutcomes(({result}) => results.push(result));
      queue.start();
      await queue.enqueue({type, request});
      await waitUntil(() => expect(queue.store.getState()).toEqual([]));
      expect(results).toHaveLength(1);
      return results[0];
    }

    async function expectSent(type, request) {
      expect(await deliverAction(type, request)).toMatchObject({
        status: 'sent',
      });
    }

    const readMemberIds = async groupId =>
      (await readDocument(`groups/${groupId}`)).memberIds;

    test('pray is stored once', async () => {
      const post = await insertPost();
      await expectSent('pray', {postId: post.id});
      expect(await countDocuments('prays', 'postId', post.id)).toBe(1);
    });

    test('report is stored once', async () => {
      const post = await insertPost();
      await expectSent('report', {postId: post.id, reason: 'spam'});
      expect(await countDocuments('reports', 'postId', post.id)).toBe(1);
    });

    test('updateProfile is applied', async () => {
      const change = {country: null, shareInFeed: false};
      await expectSent('updateProfile', change);
      expect(await readDocument(`users/${account.userId}`)).toMatchObject(
        change,
      );
    });

    test('saveProfile is applied', async () => {
      const change = {displayName: 'Naomi', country: 'KE', shareInFeed: true};
      await expectSent('saveProfile', change);
      expect(await readDocument(`users/${account.userId}`)).toMatchObject(
        change,
      );
    });

    test('syncPresence creates one post', async () => {
      await expectSent('syncPresence', {
        fastId: 'fast',
        revision: 1,
        fast: createPresence(),
      });
      expect(await countDocuments('feedPosts', 'userId', account.userId)).toBe(
        1,
      );
    });

    test('createGroup creates one group', async () => {
      await expectSent('createGroup', createGroupRequest());
      expect(await countDocuments('groups', 'leaderId', account.userId)).toBe(
        1,
      );
    });

    test('joinGroupByCode adds the member once', async () => {
      const {id, code, leaderId} = await createGroup(await createAccount());
      await expectSent('joinGroupByCode', {code});
      expect(await readMemberIds(id)).toEqual([leaderId, account.userId]);
    });

    test('deleteMembership removes the member', async () => {
      const {id, leaderId} = await createGroup(await createAccount());
      await insertMembers(id, [account]);
      await expectSent('deleteMembership', {groupId: id});
      expect(await readMemberIds(id)).toEqual([leaderId]);
    });

    test('updateGroup passes leadership on', async () => {
      const {id} = await createGroup(account);
      const member = await createAccount();
      await insertMembers(id, [member]);
      await expectSent('updateGroup', {
        groupId: id,
        change: {type: 'transfer_leadership', userId: member.userId},
      });
      expect((await readDocument(`groups/${id}`)).leaderId).toBe(member.userId);
    });

    test('removeMember removes the member', async () => {
      const {id} = await createGroup(account);
      const member = await createAccount();
      await insertMembers(id, [member]);
      await expectSent('removeMember', {groupId: id, userId: member.userId});
      expect(await readMemberIds(id)).toEqual([account.userId]);
    });

    test('deleteGroup deletes the group', async () => {
      const {id} = await createGroup(account);
      await expectSent('deleteGroup', {groupId: id});
      expect(await readDocument(`groups/${id}`)).toBeUndefined();
    });
  },
);
