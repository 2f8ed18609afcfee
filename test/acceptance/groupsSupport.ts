import {act, screen} from '@testing-library/react-native';

import {createAccount} from '../emulator/accounts';
import {readDocument} from '../emulator/adminFirestore';
import {createGroup, insertMembers} from '../emulator/groups';
import {createTestServices} from '../fakes/createTestServices';
import {fillField, pressControl} from '../renderApp';
import {renderSignedIn} from '../signIn';

export const GROUP_LIST_URL = '/community?view=groups';

/** Returns "Grace Chapel", on the 7-day Daniel plan from today, with leader Naomi and member Boaz. */
export async function createGroupWithMember(overrides = {}) {
  const [leader, member] = await Promise.all([
    createAccount({displayName: 'Naomi', shareInFeed: false}),
    createAccount({displayName: 'Boaz', shareInFeed: false}),
  ]);
  const group = await createGroup(leader, overrides);
  await insertMembers(group.id, [member]);
  return {group, leader, member};
}

/** Opens the group in UTC, the zone of `getDateFromNow`, and waits for its members. */
export async function renderGroup(group, account, options = {}) {
  const {services} = await renderSignedIn({
    account,
    url: `/group/${group.id}`,
    services: createTestServices({now: Date.now(), timeZone: 'UTC'}),
    ...options,
  });
  await screen.findByText(account.displayName);
  return services;
}

export async function submitCode(text) {
  await pressControl('Join with a code');
  await fillField('Group code', text);
  await pressControl('Join group');
}

export async function pressMenuItem(name) {
  await pressControl('Group options');
  await pressControl(name);
}

/** Reads inside `act`, because the app's listeners update the screen meanwhile. */
export function readGroup({id}) {
  return act(() => readDocument(`groups/${id}`));
}
