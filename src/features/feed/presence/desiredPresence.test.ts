import {DAY_MS, HOUR_MS} from '@contracts/time';
import {createFast} from '@test/fixtures/fasts';

import {
  getDesiredPresence,
  getOwnershipChanges,
  getPresenceVersion,
} from './desiredPresence';

const START_AT = Date.UTC(2027, 1, 20);
const member = {userId: 'user-1', profile: {shareInFeed: true}};
const createSharedFast = (fields = {}) =>
  createFast({startAt: START_AT, userId: 'user-1', isShared: true, ...fields});

test('a late start of Lent is sent with the start of the season', () => {
  const seasonStartAt = START_AT - 10 * DAY_MS;
  const fast = createSharedFast({seasonStartAt, durationDays: 40});
  expect(getDesiredPresence(fast, member, START_AT).fast.startAt).toBe(
    seasonStartAt,
  );
});

test('linking another account’s shared fast publishes neither its post nor its message', () => {
  const fast = createSharedFast({userId: 'user-2', feedMessage: 'Pray for me'});
  const linkedFast = {
    ...fast,
    ...getOwnershipChanges(fast, 'user-1'),
    groupId: 'group-1',
  };
  expect(getDesiredPresence(linkedFast, member, START_AT).fast).toMatchObject({
    groupId: 'group-1',
    isShared: false,
    message: null,
  });
});

describe('getPresenceVersion', () => {
  const fast = createSharedFast({pauseStartTimes: [START_AT + 2 * HOUR_MS]});
  const getVersion = hours =>
    getPresenceVersion(fast, member, START_AT + hours * HOUR_MS);

  test.each([
    ['a scheduled start passes', -1, 0],
    ['a pause ends', 25, 26],
    ['the next day begins', 47, 48],
  ])('changes when %s', (_event, hoursBefore, hoursAfter) => {
    expect(getVersion(hoursAfter)).not.toBe(getVersion(hoursBefore));
  });

  test('stays the same while only time passes', () => {
    expect(getVersion(40)).toBe(getVersion(30));
  });
});
