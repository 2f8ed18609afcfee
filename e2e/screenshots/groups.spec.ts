import {createGroup, getDateFromNow} from '../../test/emulator/groups';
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
import {
  captureLoadingState,
  captureScrolledState,
  captureState,
} from '../support/captureStates';
import {createFullGroup, GROUP_LIST_PATH, openAs} from './groupsSupport';
import {stallFirestoreReads} from './stallServer';

test('groups: creating and inviting', async ({page}) => {
  await openAs(page, undefined, GROUP_LIST_PATH, 'Fast together');
  await captureState(page, 'groups-empty', 'Fast together');
  await pressControl(page, 'Create a group');
  await pressControl(page, 'Create group');
  await captureState(page, 'groups-create-invalid', 'Use 3 to 40 characters');
  await page.getByLabel('Group name').fill('Grace Chapel');
  await captureState(page, 'groups-create', 'You’ll get a code to share.');
  await pressControl(page, /^Plan, /);
  await captureState(page, 'groups-plan-picker', 'Choose a plan');
  await pressControl(page, /Lent/, 'radio');
  await pressControl(page, 'Create group');
  await captureState(page, 'group-one-member', 'You · Leader');
  await pressControl(page, 'Show QR code');
  await captureState(page, 'group-qr', 'Fast with us');
  await page.setViewportSize({width: 1180, height: 820});
  await page.waitForFunction(
    () => document.querySelector('[aria-label^="QR code"]').clientWidth > 500,
  );
  await page.screenshot({path: 'screenshots/group-qr.landscape.png'});
});

test('groups: a member among 200', async ({page}) => {
  const {group, member} = await createFullGroup();
  await openAs(page, member, `/group/${group.id}`, 'See and search all 200');
  await captureState(page, 'group-full', 'See and search all 200', {
    fullHeight: 1400,
  });
  await pressControl(page, 'Fast with the group');
  await captureState(page, 'group-start', 'My own day 1');
  await pressControl(page, 'Start fast');
  await pressControl(page, /^I understand/);
  await captureScrolledState(page, 'group-on-home', 'Fasting with');
  await visitPath(page, '/fast');
  await captureScrolledState(page, 'group-on-timer', /of 200 fasting now/);
});

test('groups: the leader of 200', async ({page}) => {
  const {group, leader} = await createFullGroup();
  await openAs(page, leader, `/group/${group.id}`, 'See and search all 200');
  await pressControl(page, 'Group options');
  await captureState(page, 'group-menu', 'Replace the code');
  await pressControl(page, /^Manage members/);
  await page
    .getByRole('button', {name: /^Caleb/})
    .first()
    .waitFor();
  await captureScreen(page, 'group-members');
  await page.getByLabel('Search members').fill('Zebedee');
  await captureState(page, 'group-members-empty', 'No one by that name');
  await page.getByLabel('Search members').fill('boaz');
  await pressControl(page, 'Boaz');
  await pressControl(page, 'Remove from the group');
  await captureState(page, 'group-remove-member', 'Remove Boaz?');
  await pressControl(page, 'Remove');
  await pressControl(page, 'Removed', 'radio');
  await page.getByRole('button', {name: 'Readmit Boaz'}).waitFor();
  await captureScreen(page, 'group-removals');
});

test('groups: the list, offline and pending', async ({page}) => {
  test.slow();
  const {leader} = await createFullGroup();
  await createGroup(leader, {
    name: 'Youth group',
    planId: 'first-fast',
    startDate: getDateFromNow(9),
  });
  await openAs(page, leader, GROUP_LIST_PATH, 'Youth group');
  await captureState(page, 'groups-list', 'Youth group');
  await pressControl(page, /^Grace Community/);
  await page.getByText('See and search all 200').waitFor();
  await setControls(page, {isOffline: true});
  await pressControl(page, 'Edit the note');
  await page.getByRole('textbox', {name: 'Note'}).fill('We meet at noon.');
  await captureState(page, 'group-note', 'Save it empty');
  await pressControl(page, 'Save');
  await captureState(page, 'group-offline', 'Will be sent when you’re online');
  await pressControl(page, 'See and search all 200');
  await page.getByLabel('Search members').waitFor();
  await captureState(page, 'group-members-offline', 'This copy is from');
  await pressControl(page, 'Back');
  await pressControl(page, 'Show QR code');
  await captureState(page, 'group-qr-offline', 'Fast with us');
  await pressControl(page, 'Close');
  await pressControl(page, 'Back');
  await pressControl(page, 'Join with a code');
  await page.getByLabel('Group code').fill('K7M2QX');
  await pressControl(page, 'Join group');
  await captureState(page, 'groups-offline', 'Join with K7M2QX');
});

test('groups: loading, and offline without a copy', async ({page}) => {
  await openAs(page, undefined, '/account', 'Display name');
  await stallFirestoreReads(page);
  for (const [name, path] of [
    ['groups', GROUP_LIST_PATH],
    ['group', '/group/unsaved'],
  ]) {
    await visitPath(page, path);
    await captureLoadingState(page, `${name}-loading`);
    await captureState(page, `${name}-offline-empty`, 'You’re offline');
  }
});

test('groups: a finished fast', async ({page}) => {
  const {group, leader} = await createFullGroup();
  await openAs(page, leader, `/group/${group.id}`, 'See and search all 200');
  await setClock(page, `${getDateFromNow(22)}T12:00Z`);
  await captureState(page, 'group-finished', 'Our last fast');
  await pressControl(page, 'Set the next fast');
  await captureState(
    page,
    'group-schedule',
    'Fasts that members have already started',
  );
});

test('groups: a date that the leader has moved', async ({page}) => {
  const {group, leader, member} = await createFullGroup();
  const setDate = dayCount =>
    leader.call('updateGroup', {
      groupId: group.id,
      change: {
        type: 'set_plan',
        planId: 'daniel-7',
        startDate: getDateFromNow(dayCount),
      },
    });
  await setDate(5);
  await openAs(page, member, `/group/${group.id}`, 'See and search all 200');
  await pressControl(page, 'Fast with the group');
  await pressControl(page, 'Schedule fast');
  await pressControl(page, /^Fasting with/);
  await setDate(12);
  await captureState(page, 'group-moved', 'Your own fast is set for');
});

test('groups: members while loading, and offline without a copy', async ({
  page,
}) => {
  const {group, member} = await createFullGroup();
  await openAs(page, member, GROUP_LIST_PATH, group.name);
  await stallFirestoreReads(page, encodeURIComponent('"members"'));
  await visitPath(page, `/group/${group.id}/members`);
  await page.getByLabel('Search members').waitFor();
  await captureLoadingState(page, 'group-members-loading');
  await captureState(
    page,
    'group-members-offline-empty',
    'The members will appear',
  );
});

test('groups: a link for a guest, and to a deleted group', async ({page}) => {
  const {group, leader, member} = await createFullGroup();
  await leader.call('deleteGroup', {groupId: group.id});
  await openApp(page, `/group/${group.id}`);
  await captureState(page, 'group-guest', 'You don’t have to fast alone');
  await signIn(page, member);
  await captureState(page, 'group-unavailable', 'You’re not in this group');
  await visitPath(page, `/join/${group.code}`);
  await pressControl(page, 'Join group');
  await captureState(page, 'join-deleted', 'Group not found');
});
