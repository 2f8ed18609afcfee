import {DAY_MS, HOUR_MS} from '../../contracts/time';
import {createAccount} from '../../test/emulator/accounts';
import {
  createGroup,
  getDateFromNow,
  insertMembers,
} from '../../test/emulator/groups';
import {signIn} from '../support/account';
import {
  openApp,
  pressControl,
  setClock,
  setControls,
  test,
  visitPath,
} from '../support/app';
import {captureScreen} from '../support/capture';
import {stallFirestoreReads} from './stallFirestoreReads';

const GROUP_LIST_PATH = '/community?view=groups';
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
async function createFullGroup() {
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

async function openAs(page, account, path, readyText) {
  await openApp(page, path);
  await signIn(page, account);
  await page.getByText(readyText).first().waitFor();
}

test('groups: creating and inviting', async ({page}) => {
  await openAs(page, undefined, GROUP_LIST_PATH, 'Fast together');
  await captureScreen(page, 'groups-empty');
  await pressControl(page, 'Create a group');
  await page.getByLabel('Group name').fill('Grace Chapel');
  await captureScreen(page, 'groups-create');
  await pressControl(page, /^Plan, /);
  await captureScreen(page, 'groups-plan-picker');
  await pressControl(page, /Lent/, 'radio');
  await pressControl(page, 'Create group');
  await page.getByText('You · Leader').waitFor();
  await captureScreen(page, 'group-one-member');
  await pressControl(page, 'Show QR code');
  await captureScreen(page, 'group-qr');
  await page.setViewportSize({width: 1180, height: 820});
  await page.waitForFunction(
    () => document.querySelector('[aria-label^="QR code"]').clientWidth > 500,
  );
  await page.screenshot({path: 'screenshots/group-qr.landscape.png'});
});

test('groups: a member among 200', async ({page}) => {
  const {group, member} = await createFullGroup();
  await openAs(page, member, `/group/${group.id}`, 'See and search all 200');
  await captureScreen(page, 'group-full', {fullHeight: 1400});
  await pressControl(page, 'Fast with the group');
  await captureScreen(page, 'group-start');
  await pressControl(page, 'Start fast');
  await pressControl(page, /^I understand/);
  await page.getByRole('button', {name: /^Fasting with/}).waitFor();
  await captureScreen(page, 'group-on-home');
  await visitPath(page, '/fast');
  await page.getByText(/of 200 fasting now/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'group-on-timer');
});

test('groups: the leader of 200', async ({page}) => {
  const {group, leader} = await createFullGroup();
  await openAs(page, leader, `/group/${group.id}`, 'See and search all 200');
  await pressControl(page, 'Group options');
  await captureScreen(page, 'group-menu');
  await pressControl(page, /^Manage members/);
  await page
    .getByRole('button', {name: /^Caleb/})
    .first()
    .waitFor();
  await captureScreen(page, 'group-members');
  await page.getByLabel('Search members').fill('boaz');
  await pressControl(page, 'Boaz');
  await pressControl(page, 'Remove from the group');
  await captureScreen(page, 'group-remove-member');
  await pressControl(page, 'Remove');
  await pressControl(page, 'Removed', 'radio');
  await page.getByRole('button', {name: 'Readmit Boaz'}).waitFor();
  await captureScreen(page, 'group-removals');
});

test('groups: the list, offline and pending', async ({page}) => {
  const {leader} = await createFullGroup();
  await createGroup(leader, {
    name: 'Youth group',
    planId: 'first-fast',
    startDate: getDateFromNow(9),
  });
  await openAs(page, leader, GROUP_LIST_PATH, 'Youth group');
  await captureScreen(page, 'groups-list');
  await pressControl(page, /^Grace Community/);
  await page.getByText('See and search all 200').waitFor();
  await setControls(page, {isOffline: true});
  await pressControl(page, 'Edit the note');
  await page.getByRole('textbox', {name: 'Note'}).fill('We meet at noon.');
  await captureScreen(page, 'group-note');
  await pressControl(page, 'Save');
  await captureScreen(page, 'group-offline');
});

test('groups: loading, and offline without a copy', async ({page}) => {
  await openAs(page, undefined, '/account', 'Display name');
  await stallFirestoreReads(page);
  for (const [name, path] of [
    ['groups', GROUP_LIST_PATH],
    ['group', '/group/unsaved'],
  ]) {
    await visitPath(page, path);
    await captureScreen(page, `${name}-loading`);
    await page.getByText('You’re offline').waitFor();
    await captureScreen(page, `${name}-offline-empty`);
  }
});

test('groups: a finished fast', async ({page}) => {
  const {group, leader} = await createFullGroup();
  await openAs(page, leader, `/group/${group.id}`, 'See and search all 200');
  await setClock(page, `${getDateFromNow(22)}T12:00Z`);
  await page.getByText('Our last fast').waitFor();
  await captureScreen(page, 'group-finished');
  await pressControl(page, 'Set the next fast');
  await captureScreen(page, 'group-schedule');
});

test('groups: joining', async ({page}) => {
  await openApp(page, '/join/K7M2QX');
  await captureScreen(page, 'join-guest');
  await signIn(page);
  await page.getByText('Join this group?').waitFor();
  await captureScreen(page, 'join-confirm');
  await visitPath(page, GROUP_LIST_PATH);
  await page.getByText('Fast together').waitFor();
  await pressControl(page, 'Join with a code');
  await page.getByLabel('Group code').fill('K7M2Q0');
  await pressControl(page, 'Join group');
  await page.getByText('Group not found').waitFor();
  await captureScreen(page, 'join-not-found');
  await visitPath(page, '/join/K7M');
  await captureScreen(page, 'join-invalid-link');
  await visitPath(page, '/group/deleted');
  await page.getByText('You’re not in this group').waitFor();
  await captureScreen(page, 'group-gone');
});
