import {groupRemovalSchema} from '@contracts/groups';
import {readDocument} from '@test/emulator/adminFirestore';
import {expectRefusal} from '@test/emulator/expectRefusal';
import {
  createGroupWithRoles,
  readMemberDocumentIds,
} from '@test/emulator/groups';

let fixture;

// The fixture's leader has already removed `removed`.
beforeAll(async () => {
  fixture = await createGroupWithRoles();
});

function removeMember(callerRole, targetRole) {
  return fixture[callerRole].call('removeMember', {
    groupId: fixture.groupId,
    userId: fixture[targetRole].userId,
  });
}

function readRemoval(role) {
  return readDocument(
    `groups/${fixture.groupId}/removals/${fixture[role].userId}`,
  );
}

test('takes the user out of memberIds and the member documents', async () => {
  const {groupId, leader, member} = fixture;
  const expectedIds = [leader.userId, member.userId];

  expect((await readDocument(`groups/${groupId}`)).memberIds).toEqual(
    expectedIds,
  );
  expect(await readMemberDocumentIds(groupId)).toEqual(expectedIds.sort());
});

test('records the removal with the display name', async () => {
  expect(
    groupRemovalSchema.parse(await readRemoval('removed')).displayName,
  ).toBe('Removed');
});

test('succeeds when repeated', async () => {
  expect(await removeMember('leader', 'removed')).toEqual({});
});

test('does not reveal the name of a stranger through a removal', async () => {
  await removeMember('leader', 'stranger');

  expect(await readRemoval('stranger')).toBeUndefined();
});

test.each([
  ['leader', 'leader', 'invalid_request'],
  ['member', 'leader', 'not_leader'],
  ['removed', 'member', 'group_not_found'],
  ['stranger', 'member', 'group_not_found'],
])('refuses %s removing %s with %s', async (callerRole, targetRole, reason) => {
  await expectRefusal(removeMember(callerRole, targetRole), reason);
});
