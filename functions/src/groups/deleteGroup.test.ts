import {readDocument} from '@test/emulator/adminFirestore';
import {expectRefusal} from '@test/emulator/expectRefusal';
import {
  createGroupWithRoles,
  readMemberDocumentIds,
} from '@test/emulator/groups';

let fixture;

beforeEach(async () => {
  fixture = await createGroupWithRoles();
});

function deleteGroup(role) {
  return fixture[role].call('deleteGroup', {groupId: fixture.groupId});
}

test('deletes the group with its code, members and removals', async () => {
  const {groupId, code, removed} = fixture;

  await deleteGroup('leader');

  expect(await readDocument(`groups/${groupId}`)).toBeUndefined();
  expect(await readDocument(`groupCodes/${code}`)).toBeUndefined();
  expect(
    await readDocument(`groups/${groupId}/removals/${removed.userId}`),
  ).toBeUndefined();
  expect(await readMemberDocumentIds(groupId)).toEqual([]);
});

test('succeeds when repeated', async () => {
  await deleteGroup('leader');

  expect(await deleteGroup('leader')).toEqual({});
});

test('refuses a member', async () => {
  await expectRefusal(deleteGroup('member'), 'not_leader');
});

test.each(['removed', 'stranger'])(
  'keeps the group when %s calls',
  async role => {
    await deleteGroup(role);

    expect(await readDocument(`groups/${fixture.groupId}`)).toBeDefined();
  },
);
