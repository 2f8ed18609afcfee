import {act, fireEvent, screen} from '@testing-library/react-native';

import {readQueue} from '@/lib/server/queueStorage';
import {HOUR_MS} from '@contracts/time';
import {
  createGroupWithMember,
  GROUP_LIST_URL,
  pressMenuItem,
  renderGroup,
} from '@test/acceptance/groupsSupport';
import {failTableWrites} from '@test/databaseFaults';
import {setOnline} from '@test/feed';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {failNextQueueWrite, SAVE_FAILED_TEXT} from '@test/queueFaults';
import {fillField, pressControl} from '@test/renderApp';
import {renderSignedIn} from '@test/signIn';

async function renderOfflineList() {
  const {account, services} = await renderSignedIn({url: GROUP_LIST_URL});
  await screen.findByText('Fast together');
  await setOnline(services, false);
  return account;
}

async function renderOfflineGroup() {
  const {group, leader} = await createGroupWithMember();
  await setOnline(await renderGroup(group, leader), false);
  return leader;
}

describe('a form whose action cannot be queued', () => {
  test.each([
    ['Create a group', 'Group name', 'Grace Chapel', 'Create group'],
    ['Join with a code', 'Group code', 'ABCDEF', 'Join group'],
  ])('"%s" keeps its text', async (opener, label, text, submitLabel) => {
    await renderOfflineList();
    await pressControl(opener);
    await fillField(label, text);
    failNextQueueWrite();
    await pressControl(submitLabel);

    await screen.findByText(SAVE_FAILED_TEXT);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  test.each([
    ['Rename the group', 'Group name', 'Hope Church'],
    ['Post a note', 'Note', 'We pray at noon.'],
  ])('"%s" queues its text on a retry', async (menuItem, label, text) => {
    const {userId} = await renderOfflineGroup();
    await pressMenuItem(menuItem);
    await fillField(label, text);
    failNextQueueWrite();
    await pressControl('Save');
    await screen.findByText(SAVE_FAILED_TEXT);
    await pressControl('Save');

    await screen.findByText('Will be sent when you’re online');
    expect(JSON.stringify(await readQueue(userId))).toContain(text);
  });
});

test.each([
  ['Group options', 'Change plan or date', 'Save'],
  ['Group options', 'Replace the code', 'Replace code'],
  ['Group options', 'Leave the group', 'Leave'],
  ['Group options', 'Delete the group', 'Delete for everyone'],
  ['Boaz', 'Remove from the group', 'Remove'],
  ['Boaz', 'Make leader', 'Hand over'],
])(
  '%s, "%s" stays on the group with an error when it cannot be queued',
  async (opener, menuItem, confirmLabel) => {
    await renderOfflineGroup();
    await pressControl(opener);
    await pressControl(menuItem);
    failNextQueueWrite();
    await pressControl(confirmLabel);

    await screen.findByText(SAVE_FAILED_TEXT);
    expect(
      screen.getByText('Invite with this code', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  },
);

test('a queued change that the server refuses names the action and the cause', async () => {
  const {group, leader, member} = await createGroupWithMember();
  const services = await renderGroup(group, leader);
  await setOnline(services, false);
  await pressMenuItem('Replace the code');
  await pressControl('Replace code');
  await leader.call('updateGroup', {
    groupId: group.id,
    change: {type: 'transfer_leadership', userId: member.userId},
  });
  await setOnline(services, true);

  expect(
    await screen.findByText(
      'Replace the code: Only the group’s leader can do that.',
    ),
  ).toBeOnTheScreen();
});

test('a link that cannot be stored leaves the fast unlinked', async () => {
  const {group, member} = await createGroupWithMember();
  const fast = createFast({startAt: Date.now() - HOUR_MS});
  const services = await renderGroup(group, member, {
    seed: transaction => insertFasts(transaction, [fast]),
  });
  await pressControl('Link my fast');
  // Online, the cache of a snapshot could take the failure.
  await setOnline(services, false);
  services.databaseFiles.failNextWrite();
  await pressControl('Link fast');

  await screen.findByText(SAVE_FAILED_TEXT);
  expect(
    await services.databaseFiles.userConnection.getAll(
      'SELECT groupId FROM fasts',
    ),
  ).toEqual([{groupId: null}]);
});

test('an unlink that cannot be stored leaves the fast linked', async () => {
  const {group, member} = await createGroupWithMember();
  const fast = createFast({
    startAt: Date.now() - HOUR_MS,
    userId: member.userId,
    groupId: group.id,
  });
  const {databaseFiles} = await renderGroup(group, member, {
    seed: transaction => insertFasts(transaction, [fast]),
  });
  await failTableWrites(databaseFiles.userConnection, 'UPDATE', 'fasts');
  await pressMenuItem(/^Unlink my fast/);

  await screen.findByText(SAVE_FAILED_TEXT);
  expect(
    await screen.findByRole('button', {name: 'Open my fast'}),
  ).toBeOnTheScreen();
});

test('a double tap on "Create group" queues one group', async () => {
  const {userId} = await renderOfflineList();
  await pressControl('Create a group');
  await fillField('Group name', 'Grace Chapel');
  const button = screen.getByRole('button', {name: 'Create group'});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findAllByText('Create “Grace Chapel”');
  expect(await readQueue(userId)).toHaveLength(1);
});
