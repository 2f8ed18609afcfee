import {MAX_MEMBER_COUNT} from '@contracts/groups';
import {
  createAccount,
  createAccounts,
  exhaustRateLimit,
} from '@test/emulator/accounts';
import {readDocument} from '@test/emulator/adminFirestore';
import {expectRefusal} from '@test/emulator/expectRefusal';
import {
  createGroup,
  createGroupWithRoles,
  insertMembers,
  readMemberDocumentIds,
} from '@test/emulator/groups';

import {admitUsersWithRetry, handleJoinGroup} from './joinGroup';

/** No group has it, because codes exclude 0. */
const WRONG_CODE = '000000';

function joinGroup(account, code) {
  return account.call('joinGroupByCode', {code});
}

async function createGroupOfSize(memberCount) {
  const leader = await createAccount();
  const group = await createGroup(leader);
  await insertMembers(
    group.id,
    Array.from({length: memberCount - 1}, () => ({})),
  );
  return {leader, group};
}

test('adds the caller to memberIds and the member documents', async () => {
  const {groupId, code, stranger} = await createGroupWithRoles();

  const {group} = await joinGroup(stranger, code);

  expect(group.memberIds.at(-1)).toBe(stranger.userId);
  expect(await readMemberDocumentIds(groupId)).toEqual(
    [...group.memberIds].sort(),
  );
});

test('ignores case, spaces and a hyphen in the code', async () => {
  const {groupId, code, stranger} = await createGroupWithRoles();

  const {group} = await joinGroup(
    stranger,
    ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase(),
  );

  expect(group.id).toBe(groupId);
});

test('refuses a wrong code', async () => {
  await expectRefusal(
    joinGroup(await createAccount(), WRONG_CODE),
    'group_not_found',
  );
});

test('refuses a removed member as if the code were wrong', async () => {
  const {code, removed} = await createGroupWithRoles();

  await expectRefusal(joinGroup(removed, code), 'group_not_found');
});

test('stores a failed join although it refuses', async () => {
  const account = await createAccount();

  await joinGroup(account, WRONG_CODE).catch(() => {});

  expect(await readDocument(`accounts/${account.userId}`)).toMatchObject({
    rateLimits: {failedJoin: {count: 1}},
  });
});

test('refuses even a correct code after too many failed joins', async () => {
  const {code, stranger} = await createGroupWithRoles();
  await exhaustRateLimit(stranger, 'failedJoin');

  await expectRefusal(joinGroup(stranger, code), 'rate_limited');
});

test('refuses a newcomer to a full group', async () => {
  const {group} = await createGroupOfSize(MAX_MEMBER_COUNT);

  await expectRefusal(
    joinGroup(await createAccount(), group.code),
    'group_full',
  );
});

test('lists a member of a full group once after a repeated join', async () => {
  const {leader, group} = await createGroupOfSize(MAX_MEMBER_COUNT);

  const response = await joinGroup(leader, group.code);

  expect(
    response.group.memberIds.filter(id => id === leader.userId),
  ).toHaveLength(1);
});

// The emulator gives each call a process of its own. These tests call the
// handler directly, which is how concurrent calls reach a deployed instance.
describe('under concurrency', () => {
  test('205 joins give exactly 200 members and group_full for the rest', async () => {
    const group = await createGroup(await createAccount());
    const accounts = await createAccounts(205);

    const reasons = await Promise.all(
      accounts.map(({userId}) =>
        handleJoinGroup({code: group.code}, {userId}).then(
          () => undefined,
          error => error.details.reason,
        ),
      ),
    );

    const admittedIds = accounts
      .filter((_, index) => !reasons[index])
      .map(({userId}) => userId);
    const expectedIds = [group.leaderId, ...admittedIds].sort();
    expect(reasons.filter(Boolean)).toEqual(Array(6).fill('group_full'));
    expect((await readDocument(`groups/${group.id}`)).memberIds.sort()).toEqual(
      expectedIds,
    );
    expect(await readMemberDocumentIds(group.id)).toEqual(expectedIds);
  });

  test('6 instances that race for 3 vacancies admit exactly 3 users', async () => {
    const {group} = await createGroupOfSize(MAX_MEMBER_COUNT - 3);
    const accounts = await createAccounts(6);

    const results = await Promise.all(
      accounts.map(({userId}) => admitUsersWithRetry(group.code, [userId])),
    );

    const {memberIds} = await readDocument(`groups/${group.id}`);
    expect(results.filter(({refusals}) => refusals.size === 0)).toHaveLength(3);
    expect(memberIds).toHaveLength(MAX_MEMBER_COUNT);
    expect(await readMemberDocumentIds(group.id)).toEqual(memberIds.sort());
  });

  test('a user who is twice in one batch is listed once', async () => {
    const group = await createGroup(await createAccount());
    const {userId} = await createAccount();

    const result = await admitUsersWithRetry(group.code, [userId, userId]);

    expect(result.group.memberIds).toEqual([group.leaderId, userId]);
  });
});
