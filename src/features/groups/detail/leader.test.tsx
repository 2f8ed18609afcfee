import {screen, waitFor} from '@testing-library/react-native';

import {getLentDates} from '@/features/fasting/lent';
import {
  createGroupWithMember,
  pressMenuItem,
  readGroup,
  renderGroup,
} from '@test/acceptance/groupsSupport';
import {readDocument} from '@test/emulator/adminFirestore';
import {getDateFromNow} from '@test/emulator/groups';
import {setOnline} from '@test/feed';
import {fillField, pressControl} from '@test/renderApp';

async function renderAsLeader() {
  const {group, leader, member} = await createGroupWithMember();
  const services = await renderGroup(group, leader);
  return {group, member, services};
}

function expectStoredGroup(group, expectedFields) {
  return waitFor(async () =>
    expect(await readDocument(`groups/${group.id}`)).toMatchObject(
      expectedFields,
    ),
  );
}

async function saveText(menuItem, label, text) {
  await pressMenuItem(menuItem);
  await fillField(label, text);
  await pressControl('Save');
}

async function choosePlan(name) {
  await pressMenuItem('Change plan or date');
  await pressControl(/^Plan, /);
  await pressControl(name, 'radio');
}

test('renames the group', async () => {
  await renderAsLeader();
  await saveText('Rename the group', 'Group name', '  Hope   Church ');

  expect(
    await screen.findByRole('heading', {name: 'Hope Church'}),
  ).toBeOnTheScreen();
});

test('refuses a name of 2 characters', async () => {
  await renderAsLeader();
  await saveText('Rename the group', 'Group name', 'Hi');

  expect(await screen.findByText('Use 3 to 40 characters.')).toBeOnTheScreen();
});

test('posts a note', async () => {
  await renderAsLeader();
  await saveText('Post a note', 'Note', 'We pray at noon.');

  expect(await screen.findByText('We pray at noon.')).toBeOnTheScreen();
});

test('refuses a note with a link and keeps its text', async () => {
  await renderAsLeader();
  await saveText('Post a note', 'Note', 'See https://example.com');

  await screen.findByText('Links and offensive words aren’t allowed.');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(
    'See https://example.com',
  );
});

test('sets a new plan and date', async () => {
  const {group} = await renderAsLeader();
  const startDate = getDateFromNow(90);
  await choosePlan(/^Esther Fast/);
  await fillField('Start date', startDate);
  await pressControl('Save');

  await expectStoredGroup(group, {planId: 'esther-3', startDate});
});

test('a Lent group starts on Ash Wednesday', async () => {
  const {group} = await renderAsLeader();
  await choosePlan(/Lent/);
  await pressControl('Save');

  const startDate = getLentDates(getDateFromNow(0)).ashWednesday;
  await expectStoredGroup(group, {planId: 'lent', startDate});
});

test('refuses a start more than a year ahead', async () => {
  await renderAsLeader();
  await pressMenuItem('Change plan or date');
  await fillField('Start date', getDateFromNow(400));
  await pressControl('Save');

  expect(
    await screen.findByText('Choose a date within the next year.'),
  ).toBeOnTheScreen();
});

test('replaces the code', async () => {
  const {group} = await renderAsLeader();
  await pressMenuItem('Replace the code');
  await pressControl('Replace code');
  await screen.findByText('The group has a new code');

  const {code} = await readGroup(group);
  expect(code).not.toBe(group.code);
  await screen.findByRole('img', {name: `Group code ${[...code].join(' ')}`});
});

test('removes a member and readmits them', async () => {
  const {group, member} = await renderAsLeader();
  await pressControl('Boaz');
  await pressControl('Remove from the group');
  await pressControl('Remove');
  await expectStoredGroup(group, {memberIds: [group.leaderId]});

  await pressMenuItem(/^Manage members/);
  await pressControl('Removed', 'radio');
  await pressControl('Readmit Boaz');

  await expectStoredGroup(group, {memberIds: [group.leaderId, member.userId]});
});

test('hands over leadership and loses the leader’s controls', async () => {
  const {group, member} = await renderAsLeader();
  await pressControl('Boaz');
  await pressControl('Make leader');
  await pressControl('Hand over');
  await expectStoredGroup(group, {leaderId: member.userId});

  await pressControl('Group options');
  await waitFor(() =>
    expect(screen.queryByText('Delete the group')).toBeNull(),
  );
  expect(screen.getByText('Leave the group')).toBeOnTheScreen();
});

test('deletes the group', async () => {
  const {group} = await renderAsLeader();
  await pressMenuItem('Delete the group');
  await pressControl('Delete for everyone');

  await screen.findByText('Fast together');
  expect(await readGroup(group)).toBeUndefined();
});

test('an offline change shows as pending until it is sent', async () => {
  const {services} = await renderAsLeader();
  await setOnline(services, false);
  await saveText('Rename the group', 'Group name', 'Hope Church');
  await screen.findByText('Rename to “Hope Church”');

  await setOnline(services, true);

  await screen.findByRole('heading', {name: 'Hope Church'});
  await waitFor(() =>
    expect(screen.queryByText('Rename to “Hope Church”')).toBeNull(),
  );
});

test('shares an invite that holds the link and the code', async () => {
  const {group, services} = await renderAsLeader();
  await pressControl('Share invite');

  expect(services.sharing.sharedTexts).toEqual([
    expect.stringContaining(
      `://join/${group.code} or enter the code ${group.code}`,
    ),
  ]);
});
