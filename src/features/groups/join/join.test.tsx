import {screen} from '@testing-library/react-native';
import {FunctionsError, httpsCallable} from 'firebase/functions';

import {
  createGroupWithMember,
  GROUP_LIST_URL,
  readGroup,
  submitCode,
} from '@test/acceptance/groupsSupport';
import {createAccount} from '@test/emulator/accounts';
import {createGroup, insertMembers} from '@test/emulator/groups';
import {setOnline} from '@test/feed';
import {pressControl, renderApp, restartApp} from '@test/renderApp';
import {renderSignedIn, submitSignIn} from '@test/signIn';

jest.mock('firebase/functions', () => {
  const sdk = jest.requireActual('firebase/functions');
  return {...sdk, httpsCallable: jest.fn(sdk.httpsCallable)};
});

async function createOpenGroup() {
  return createGroup(await createAccount({displayName: 'Naomi'}));
}

async function createFullGroup() {
  const result = await createGroupWithMember();
  await insertMembers(result.group.id, Array(198).fill({}));
  return result;
}

async function renderEmptyList() {
  const result = await renderSignedIn({url: GROUP_LIST_URL});
  await screen.findByText('Fast together');
  return result;
}

const findGroupScreen = () =>
  screen.findByRole('button', {name: 'Group options'});

test.each([
  [
    'lowercase with spaces and a hyphen',
    code => ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase(),
  ],
  ['a pasted invite', code => `Open horeb://join/${code} to join us.`],
])('joins with a code entered as %s', async (_name, formatCode) => {
  const group = await createOpenGroup();
  const {account} = await renderEmptyList();
  await submitCode(formatCode(group.code));

  await findGroupScreen();
  expect((await readGroup(group)).memberIds).toContain(account.userId);
});

test('explains a code of the wrong length', async () => {
  await renderEmptyList();
  await submitCode('ABC');

  expect(
    await screen.findByText('A group code has 6 letters and numbers.'),
  ).toBeOnTheScreen();
});

test('shows "Group is full" for the 201st member', async () => {
  const {group} = await createFullGroup();
  await renderEmptyList();
  await submitCode(group.code);

  expect(await screen.findByText('Group is full')).toBeOnTheScreen();
});

test('a member of a full group joins again and is still listed once', async () => {
  const {group, member} = await createFullGroup();
  await renderSignedIn({account: member, url: GROUP_LIST_URL});
  await screen.findByText(group.name);
  await submitCode(group.code);

  expect(await screen.findByText('See and search all 200')).toBeOnTheScreen();
  expect(screen.getAllByText('Boaz')).toHaveLength(1);
});

test('shows "Joining…" and retries after contention', async () => {
  const group = await createOpenGroup();
  await renderSignedIn({url: `/join/${group.code}`});
  let finishFirstAttempt;
  const firstAttempt = new Promise(resolve => {
    finishFirstAttempt = resolve;
  });
  jest.mocked(httpsCallable).mockReturnValueOnce(async () => {
    await firstAttempt;
    throw new FunctionsError('aborted', 'contention', {reason: 'contention'});
  });
  await pressControl('Join group');
  await screen.findByRole('button', {name: 'Joining…'});

  finishFirstAttempt();

  expect(await findGroupScreen()).toBeOnTheScreen();
});

test('a link keeps its code through onboarding and sign-in, and asks before joining', async () => {
  const [group, account] = await Promise.all([
    createOpenGroup(),
    createAccount(),
  ]);
  await renderApp({url: `/join/${group.code}`, isFirstLaunch: true});
  await pressControl('Skip');
  await pressControl('Not now');
  await pressControl('Sign in');
  await submitSignIn(account);
  await screen.findByText('Join this group?');
  expect((await readGroup(group)).memberIds).not.toContain(account.userId);

  await pressControl('Join group');

  await findGroupScreen();
  expect((await readGroup(group)).memberIds).toContain(account.userId);
});

test('a member’s own invite link opens the group without a question', async () => {
  const account = await createAccount();
  const group = await createGroup(account);
  await renderSignedIn({account, url: `/join/${group.code}`});

  expect(await findGroupScreen()).toBeOnTheScreen();
});

test('a link with a replaced code leads on to the user’s groups', async () => {
  await renderSignedIn({url: '/join/000000'});
  await pressControl('Join group');
  await screen.findByText('Group not found');
  await pressControl('Go to my groups');

  expect(await screen.findByText('Fast together')).toBeOnTheScreen();
});

test('explains a truncated link', async () => {
  await renderApp({url: '/join/ABC'});

  expect(
    await screen.findByText(/invite link is incomplete/),
  ).toBeOnTheScreen();
});

test('an offline join stays pending through a restart and is sent on reconnect', async () => {
  const group = await createOpenGroup();
  const {services} = await renderEmptyList();
  await setOnline(services, false);
  await submitCode(group.code);
  await screen.findByText(/It will be sent when/);
  await restartApp(services, GROUP_LIST_URL);
  await screen.findByText(`Join with ${group.code}`);

  await setOnline(services, true);

  await screen.findByText('You joined Grace Chapel');
  expect(
    await screen.findByRole('button', {name: /^Grace Chapel/}),
  ).toBeOnTheScreen();
});

test('reports the refusal of a queued join', async () => {
  const {services} = await renderEmptyList();
  await setOnline(services, false);
  await submitCode('000000');
  await screen.findByText('Join with 000000');

  await setOnline(services, true);

  expect(
    await screen.findByText('Join with 000000: Group not found'),
  ).toBeOnTheScreen();
});
