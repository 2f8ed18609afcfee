import {MAX_MEMBER_COUNT} from '@contracts/groups';
import {exhaustRateLimit} from '@test/emulator/accounts';
import {readDocument} from '@test/emulator/adminFirestore';
import {expectRefusal} from '@test/emulator/expectRefusal';
import {
  createGroupWithRoles,
  getDateFromNow,
  insertMembers,
  readMemberDocumentIds,
} from '@test/emulator/groups';

const CHANGE_FACTORIES = {
  rename: () => ({name: 'New name'}),
  set_plan: () => ({planId: 'lent', startDate: getDateFromNow(300)}),
  set_note: () => ({text: 'We meet at 7.'}),
  replace_code: ({code}) => ({currentCode: code}),
  transfer_leadership: ({member}) => ({userId: member.userId}),
  readmit_member: ({removed}) => ({userId: removed.userId}),
};
const CHANGE_TYPES = Object.keys(CHANGE_FACTORIES);

let fixture;

async function sendChange(type, fields = {}, caller = fixture.leader) {
  const change = {type, ...CHANGE_FACTORIES[type](fixture), ...fields};
  return (await caller.call('updateGroup', {groupId: fixture.groupId, change}))
    .group;
}

describe('refusals', () => {
  beforeAll(async () => {
    fixture = await createGroupWithRoles();
  });

  describe.each([
    ['member', 'not_leader'],
    ['removed', 'group_not_found'],
    ['stranger', 'group_not_found'],
  ])('for %s', (role, reason) => {
    test.each(CHANGE_TYPES)(`%s gives ${reason}`, async type => {
      await expectRefusal(sendChange(type, {}, fixture[role]), reason);
    });
  });

  test.each([
    ['rename', 'a blocked name', {name: 'Sh1t'}, 'blocked_text'],
    ['set_note', 'a link', {text: 'Give at example.com'}, 'blocked_text'],
    ['set_note', '501 code points', {text: 'a'.repeat(501)}, 'invalid_request'],
    [
      'set_plan',
      'a date over a year ahead',
      {startDate: getDateFromNow(400)},
      'start_date_out_of_range',
    ],
  ])('%s refuses %s', async (type, _description, fields, reason) => {
    await expectRefusal(sendChange(type, fields), reason);
  });

  test.each(['transfer_leadership', 'readmit_member'])(
    '%s refuses a stranger as its target',
    async type => {
      await expectRefusal(
        sendChange(type, {userId: fixture.stranger.userId}),
        'member_not_found',
      );
    },
  );
});

describe('changes', () => {
  beforeEach(async () => {
    fixture = await createGroupWithRoles();
  });

  test.each(CHANGE_TYPES)('a repeated %s changes nothing more', async type => {
    const group = await sendChange(type);

    await sendChange(type);

    expect(await readDocument(`groups/${group.id}`)).toEqual(group);
  });

  test('rename sets the name', async () => {
    expect(await sendChange('rename')).toMatchObject({name: 'New name'});
  });

  test('set_plan sets the plan and date', async () => {
    const fields = {planId: 'lent', startDate: getDateFromNow(365)};

    expect(await sendChange('set_plan', fields)).toMatchObject(fields);
  });

  test('set_note replaces the current note', async () => {
    await sendChange('set_note');

    expect(
      (await sendChange('set_note', {text: 'Line 1\nLine 2'})).note.text,
    ).toBe('Line 1\nLine 2');
  });

  test('set_note with blank text clears the note', async () => {
    await sendChange('set_note');

    expect((await sendChange('set_note', {text: ' '})).note).toBeNull();
  });

  test('replace_code makes only the new code work', async () => {
    const {code} = await sendChange('replace_code');

    await expectRefusal(
      fixture.stranger.call('joinGroupByCode', {code: fixture.code}),
      'group_not_found',
    );
    expect(
      (await fixture.stranger.call('joinGroupByCode', {code})).group.id,
    ).toBe(fixture.groupId);
  });

  test('transfer_leadership keeps the former leader as a member', async () => {
    const {leader, member} = fixture;

    expect(await sendChange('transfer_leadership')).toMatchObject({
      leaderId: member.userId,
      memberIds: [leader.userId, member.userId],
    });
  });

  test('readmit_member replaces the removal with a membership', async () => {
    const {groupId, removed} = fixture;

    const {memberIds} = await sendChange('readmit_member');

    expect(memberIds).toContain(removed.userId);
    expect(await readMemberDocumentIds(groupId)).toContain(removed.userId);
    expect(
      await readDocument(`groups/${groupId}/removals/${removed.userId}`),
    ).toBeUndefined();
  });

  test('readmit_member refuses when the group is full', async () => {
    await insertMembers(
      fixture.groupId,
      Array.from({length: MAX_MEMBER_COUNT - 2}, () => ({})),
    );

    await expectRefusal(sendChange('readmit_member'), 'group_full');
  });

  test('a change over the rate limit is refused', async () => {
    await exhaustRateLimit(fixture.leader, 'updateGroup');

    await expectRefusal(sendChange('rename'), 'rate_limited');
  });
});
