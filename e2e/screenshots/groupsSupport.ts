import {DAY_MS, HOUR_MS} from '../../contracts/time';
import {createAccount} from '../../test/emulator/accounts';
import {
  createGroup,
  getDateFromNow,
  insertMembers,
} from '../../test/emulator/groups';
import {signIn} from '../support/account';
import {openApp} from '../support/app';

export const GROUP_LIST_PATH = '/community?view=groups';
const NAMES = [
  'Abigail',
  'Caleb',
  'Deborah',
  'Ezra',
  'Hannah',
  'Lydia',
  'Micah',
  'Priscilla',
  'Silas',
  'Tabitha',
];

/** Returns a group on day 3 with 200 members, a note and the longest name. */
export async function createFullGroup() {
  const [leader, member] = await Promise.all([
    createAccount({displayName: 'Naomi'}),
    createAccount({displayName: 'Boaz', shareInFeed: false}),
  ]);
  const group = await createGroup(leader, {
    name: 'Grace Community Church of the North Side',
    planId: 'daniel-21',
    startDate: getDateFromNow(-2),
  });
  const others = Array.from({length: 198}, (_, index) => {
    const startAt = Date.now() - (index % 3) * DAY_MS - HOUR_MS;
    return {
      displayName: `${NAMES[index % 10]} ${String.fromCharCode(65 + Math.floor(index / 10))}.`,
      fastingIntervals:
        index % 7 < 5 ? [{startAt, endAt: startAt + 21 * DAY_MS}] : [],
    };
  });
  await insertMembers(group.id, [member, ...others]);
  await leader.call('updateGroup', {
    groupId: group.id,
    change: {
      type: 'set_note',
      text: 'This week we pray for our neighbors. The chapel is open at noon for anyone who wants to pray together.',
    },
  });
  return {group, leader, member};
}

export async function openAs(page, account, path, readyText) {
  await openApp(page, path);
  await signIn(page, account);
  await page.getByText(readyText).first().waitFor();
}
