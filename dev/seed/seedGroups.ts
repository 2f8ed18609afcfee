import {getFastingIntervals} from '@contracts/fastingIntervals';
import {MAX_MEMBER_COUNT, type Group} from '@contracts/groups';
import {DAY_MS, HOUR_MS} from '@contracts/time';
import type {TestAccount} from '@test/emulator/accounts';
import {
  createGroup,
  getDateFromNow,
  insertMembers,
} from '@test/emulator/groups';

const GIVEN_NAMES = (
  'Abigail Andre Beatriz Caleb Chloe Daniel Deborah Elijah Esther Femi Gloria Isaac ' +
  'Ji-woo José Joy Kofi Leah Lydia Marcus Miriam Nathan Priya Rosa Tobias Zoë'
).split(' ');
const SURNAMES =
  'Adeyemi Bennett Castillo Johnson Kim Nguyen Okafor Williams'.split(' ');

/** Fictional members with distinct names. Three in four are fasting, and some started late. */
function createMembers(count: number, fastStartAt: number, now: number) {
  return Array.from({length: count}, (_, index) => ({
    displayName: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`,
    joinedAt: now + index,
    fastingIntervals:
      index % 4 === 3
        ? []
        : getFastingIntervals({
            startAt: fastStartAt + (index % 7 === 6 ? 2 * DAY_MS : 0),
            durationDays: 21,
            pauseStartTimes: [],
          }),
  }));
}

/** A full group on day 5 of its fast. */
export async function seedLargeGroup(
  leader: TestAccount,
  member: TestAccount,
): Promise<Group> {
  const now = Date.now();
  const group = await createGroup(leader, {
    name: 'Grace Community Church',
    planId: 'daniel-21',
    startDate: getDateFromNow(-4),
  });
  await insertMembers(group.id, [
    member,
    ...createMembers(MAX_MEMBER_COUNT - 2, now - 4 * DAY_MS - HOUR_MS, now),
  ]);
  await leader.call('updateGroup', {
    groupId: group.id,
    change: {
      type: 'set_note',
      text: 'We meet to pray on Wednesday at 7 pm. Bring one name to pray for, and be gentle with yourself this week.',
    },
  });
  return group;
}

/** A group with room, whose fast starts in three days. */
export async function seedSmallGroup(leader: TestAccount): Promise<Group> {
  const group = await createGroup(leader, {
    name: 'Tuesday Bible Study',
    planId: 'daniel-7',
    startDate: getDateFromNow(3),
  });
  await insertMembers(
    group.id,
    ['Naomi', 'Peter', 'Adaeze', 'Tom', 'Sofía'].map(displayName => ({
      displayName,
    })),
  );
  return group;
}
