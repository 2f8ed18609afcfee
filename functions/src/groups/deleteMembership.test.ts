import {readDocument} from '@test/emulator/adminFirestore';
import {
  createGroupWithRoles,
  insertMembers,
  readMemberDocumentIds,
} from '@test/emulator/groups';

let fixture;

beforeEach(async () => {
  fixture = await createGroupWithRoles();
});

function leaveGroup(role) {
  return fixture[role].call('deleteMembership', {groupId: fixture.groupId});
}

function readGroup() {
  return readDocument(`groups/${fixture.groupId}`);
}

test('takes a member out of memberIds and the member documents', async () => {
  await leaveGroup('member');

  expect((await readGroup()).memberIds).toEqual([fixture.leader.userId]);
  expect(await readMemberDocumentIds(fixture.groupId)).toEqual([
    fixture.leader.userId,
  ]);
});

test('lets a member who left join again', async () => {
  await leaveGroup('member');

  const {group} = await fixture.member.call('joinGroupByCode', {
    code: fixture.code,
  });

  expect(group.memberIds).toContain(fixture.member.userId);
});

test('makes the earliest member the leader when the leader leaves', async () => {
  await insertMembers(fixture.groupId, [{userId: '0-later-member'}]);

  await leaveGroup('leader');

  expect((await readGroup()).leaderId).toBe(fixture.member.userId);
});

test('deletes the group and its code when the last member leaves', async () => {
  await leaveGroup('member');
  await leaveGroup('leader');

  expect(await readGroup()).toBeUndefined();
  expect(await readDocument(`groupCodes/${fixture.code}`)).toBeUndefined();
});

test.each(['removed', 'stranger'])('changes nothing for %s', async role => {
  const group = await readGroup();

  await leaveGroup(role);

  expect(await readGroup()).toEqual(group);
});
