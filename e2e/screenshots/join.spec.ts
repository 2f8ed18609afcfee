import {signIn} from '../support/account';
import {openApp, pressControl, test, visitPath} from '../support/app';
import {captureState} from '../support/captureStates';
import {createFullGroup, GROUP_LIST_PATH, openAs} from './groupsSupport';
import {stallRequests} from './stallServer';

test('joining by a link', async ({page}) => {
  const {group} = await createFullGroup();
  await openApp(page, `/join/${group.code}`);
  await captureState(page, 'join-guest', 'First, a free account');
  await signIn(page);
  await captureState(page, 'join-confirm', 'Join this group?');
  await pressControl(page, 'Join group');
  await captureState(page, 'join-full', 'Group is full');

  await pressControl(page, 'Try again');
  await stallRequests(page, /joinGroupByCode/);
  await pressControl(page, 'Join group');
  await captureState(page, 'join-loading', 'Joining…');

  await visitPath(page, '/join/K7M');
  await captureState(
    page,
    'join-invalid-link',
    'This invite link is incomplete',
  );
});

test('joining by a wrong code', async ({page}) => {
  await openAs(page, undefined, GROUP_LIST_PATH, 'Fast together');
  await pressControl(page, 'Join with a code');
  await page.getByLabel('Group code').fill('K7M2Q0');
  await pressControl(page, 'Join group');
  await captureState(page, 'join-not-found', 'Group not found');
});
