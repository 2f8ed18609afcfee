import {act, screen, waitFor} from '@testing-library/react-native';

import {createAccount} from '../emulator/accounts';
import {createGroup, insertMembers} from '../emulator/groups';
import {fillField, pressControl} from '../renderApp';
import {renderSignedIn} from '../signIn';
import {
  createGroupWithMember,
  GROUP_LIST_URL,
  readGroup,
  renderGroup,
  submitCode,
} from './groupsSupport';

test('acceptance 10: a new group shows a code with which a second account appears as a member', async () => {
  const member = await createAccount({displayName: 'Boaz'});
  await renderSignedIn({url: GROUP_LIST_URL});
  await screen.findByText('Fast together');
  await pressControl('Create a group');
  await fillField('Group name', 'Grace Chapel');
  await pressControl('Create group');

  const tiles = await screen.findByRole('img', {name: /^Group code/});
  const code = tiles.props['aria-label'].replace('Group code', '');
  await act(() => member.call('joinGroupByCode', {code}));

  expect(await screen.findByText('Boaz')).toBeOnTheScreen();
});

test('acceptance 10: an account that enters the code is listed with the leader', async () => {
  const group = await createGroup(await createAccount({displayName: 'Naomi'}));
  await renderSignedIn({url: GROUP_LIST_URL});
  await screen.findByText('Fast together');
  await submitCode(group.code);

  expect(await screen.findByText('Ruth')).toBeOnTheScreen();
  expect(screen.getByText('Naomi')).toBeOnTheScreen();
});

test('acceptance 10: a wrong code shows "Group not found"', async () => {
  await renderSignedIn({url: GROUP_LIST_URL});
  await screen.findByText('Fast together');
  await submitCode('000000');

  expect(await screen.findByText('Group not found')).toBeOnTheScreen();
});

test('acceptance 12: a deleted account disappears from the open group', async () => {
  const {group, leader, member} = await createGroupWithMember();
  await renderGroup(group, leader);
  await screen.findByText('Boaz');

  await act(() => member.call('deleteAccount', {}));

  await waitFor(() => expect(screen.queryByText('Boaz')).toBeNull());
});

test('acceptance 12: when the leader deletes the account, the earliest member leads', async () => {
  const {group, leader, member} = await createGroupWithMember();
  await insertMembers(group.id, [{displayName: 'Abigail'}]);
  await renderSignedIn({account: leader, url: '/account/delete'});
  await fillField('Password', leader.password);
  await pressControl('Delete my account');
  await pressControl('Delete for good');
  await screen.findByText('Your account is deleted');
  screen.unmount();

  await renderGroup(group, member);

  expect(screen.getByText('You · Leader')).toBeOnTheScreen();
  expect(screen.queryByText('Naomi')).toBeNull();
  expect((await readGroup(group)).memberIds).not.toContain(leader.userId);
});
