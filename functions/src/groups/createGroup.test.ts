import {MAX_GROUPS_PER_USER} from '@contracts/groups';
import {createAccount, exhaustRateLimit} from '@test/emulator/accounts';
import {adminFirestore} from '@test/emulator/adminFirestore';
import {expectRefusal} from '@test/emulator/expectRefusal';
import {
  createGroup,
  getDateFromNow,
  readMemberDocumentIds,
} from '@test/emulator/groups';

let leader;

beforeEach(async () => {
  leader = await createAccount();
});

test('makes the caller the leader and only member', async () => {
  const group = await createGroup(leader);

  expect(group).toMatchObject({
    leaderId: leader.userId,
    memberIds: [leader.userId],
  });
  expect(await readMemberDocumentIds(group.id)).toEqual([leader.userId]);
});

test('gives the group an unambiguous code', async () => {
  expect((await createGroup(leader)).code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
});

test('returns the same group when repeated', async () => {
  const group = await createGroup(leader);

  expect(await createGroup(leader, {groupId: group.id})).toEqual(group);
});

test('refuses the id of another group', async () => {
  const group = await createGroup(leader);

  await expectRefusal(
    createGroup(await createAccount(), {groupId: group.id}),
    'invalid_request',
  );
});

test.each([
  [{name: 'ab'}, 'invalid_request'],
  [{name: 'a'.repeat(41)}, 'invalid_request'],
  [{name: 'example.com'}, 'blocked_text'],
  [{planId: 'Any text'}, 'invalid_request'],
  [{startDate: '2027-02-30'}, 'invalid_request'],
  [{leaderId: 'other'}, 'invalid_request'],
  [{code: 'ABCDEF'}, 'invalid_request'],
])('refuses %j with %s', async (fields, reason) => {
  await expectRefusal(createGroup(leader, fields), reason);
});

test.each([-46, 366])(
  'accepts a startDate %d days from now',
  async dayCount => {
    const startDate = getDateFromNow(dayCount);

    expect(await createGroup(leader, {startDate})).toMatchObject({startDate});
  },
);

test.each([-49, 369])(
  'refuses a startDate %d days from now',
  async dayCount => {
    await expectRefusal(
      createGroup(leader, {startDate: getDateFromNow(dayCount)}),
      'start_date_out_of_range',
    );
  },
);

test('refuses a call over the rate limit', async () => {
  await exhaustRateLimit(leader, 'createGroup');

  await expectRefusal(createGroup(leader), 'rate_limited');
});

test('refuses a user who is in MAX_GROUPS_PER_USER groups', async () => {
  await Promise.all(
    Array.from({length: MAX_GROUPS_PER_USER}, () =>
      adminFirestore.collection('groups').add({memberIds: [leader.userId]}),
    ),
  );

  await expectRefusal(createGroup(leader), 'too_many_groups');
});
