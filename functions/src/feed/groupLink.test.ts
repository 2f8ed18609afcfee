import {getFastingDay} from '@contracts/fastingIntervals';
import {DAY_MS} from '@contracts/time';
import {createAccount} from '@test/emulator/accounts';
import {readDocument} from '@test/emulator/adminFirestore';
import {createGroup} from '@test/emulator/groups';
import {startFast} from '@test/emulator/posts';

let account;
let groupId;

beforeEach(async () => {
  account = await createAccount({shareInFeed: false});
  groupId = (await createGroup(account)).id;
});

function readMember(memberGroupId = groupId) {
  return readDocument(`groups/${memberGroupId}/members/${account.userId}`);
}

test('gives the member document only timestamps, even with sharing off', async () => {
  const startAt = Date.now();

  await startFast(account, {groupId, startAt, message: 'For the feed only'});

  expect(await readMember()).toEqual({
    userId: account.userId,
    displayName: account.displayName,
    joinedAt: expect.any(Number),
    fastingIntervals: [{startAt, endAt: startAt + 7 * DAY_MS}],
  });
});

test('shows a scheduled fast from its start with no further write', async () => {
  const now = Date.now();

  await startFast(account, {groupId, startAt: now + DAY_MS});

  const {fastingIntervals} = await readMember();
  const days = [0, 1, 7, 8].map(dayCount =>
    getFastingDay(fastingIntervals, now + dayCount * DAY_MS),
  );
  expect(days).toEqual([null, 1, 7, null]);
});

test('shows a paused fast again after the pause with no further write', async () => {
  const now = Date.now();

  await startFast(account, {
    groupId,
    startAt: now - DAY_MS,
    pauseStartTimes: [now],
  });

  const {fastingIntervals} = await readMember();
  expect(
    [now, now + DAY_MS].map(time => getFastingDay(fastingIntervals, time)),
  ).toEqual([null, 2]);
});

test('clears the intervals when the fast ends', async () => {
  const fast = await startFast(account, {groupId});

  await fast.end();

  expect((await readMember()).fastingIntervals).toEqual([]);
});

test('shows nothing of a fast that is not linked', async () => {
  await startFast(account);

  expect((await readMember()).fastingIntervals).toEqual([]);
});

test('moves the intervals when the fast is linked to another group', async () => {
  const otherGroup = await createGroup(account);
  const fast = await startFast(account, {groupId});

  await fast.update({groupId: otherGroup.id});

  expect((await readMember()).fastingIntervals).toEqual([]);
  expect((await readMember(otherGroup.id)).fastingIntervals).toHaveLength(1);
});

test('creates no member document in a group that the user is not in', async () => {
  const otherGroup = await createGroup(await createAccount());

  await startFast(account, {groupId: otherGroup.id});

  expect(await readMember(otherGroup.id)).toBeUndefined();
});
