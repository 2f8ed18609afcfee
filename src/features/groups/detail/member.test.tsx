import {act, screen, waitFor} from '@testing-library/react-native';

import {DAY_MS, HOUR_MS} from '@contracts/time';
import {
  createGroupWithMember,
  GROUP_LIST_URL,
  pressMenuItem,
  renderGroup,
} from '@test/acceptance/groupsSupport';
import {readDocument} from '@test/emulator/adminFirestore';
import {getDateFromNow, insertMembers} from '@test/emulator/groups';
import {setOnline} from '@test/feed';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {fillField, pressControl, restartApp} from '@test/renderApp';
import {renderSignedIn} from '@test/signIn';

async function renderAsMember(overrides = {}) {
  const result = await createGroupWithMember(overrides);
  const services = await renderGroup(result.group, result.member);
  return {...result, services};
}

/** Opens the group on day 3 of the member's own Daniel fast. */
async function renderWhileFasting({isLinked}) {
  const {group, leader, member} = await createGroupWithMember();
  const fast = createFast({
    startAt: Date.now() - 50 * HOUR_MS,
    ...(isLinked && {userId: member.userId, groupId: group.id}),
  });
  const services = await renderGroup(group, member, {
    seed: transaction => insertFasts(transaction, [fast]),
  });
  if (isLinked) await screen.findByText('You · Fasting, day 3');
  return {group, leader, member, services};
}

function expectOpenUnlinkedFast(services) {
  return waitFor(async () =>
    expect(
      await services.databaseFiles.userConnection.getAll(
        'SELECT status, groupId FROM fasts',
        [],
      ),
    ).toEqual([{status: 'active', groupId: null}]),
  );
}

describe('fasting with the group', () => {
  test('a late member can take the group’s start', async () => {
    await renderAsMember({startDate: getDateFromNow(-2)});
    await pressControl('Fast with the group');
    await screen.findByText(/The group sees only your name/);
    await pressControl('Start fast');
    await pressControl(/^Fasting with, Grace Chapel/);

    expect(await screen.findByText('You · Fasting, day 3')).toBeOnTheScreen();
  });

  test('the feed preview of a late member shows the group’s day', async () => {
    await renderAsMember({startDate: getDateFromNow(-2)});
    await pressControl('Fast with the group');
    await pressControl('Share in the feed', 'switch');

    expect(
      await screen.findByText(/^Others see.*Day 3 of 7$/),
    ).toBeOnTheScreen();
  });

  test('a late member can start their own day 1', async () => {
    await renderAsMember({startDate: getDateFromNow(-2)});
    await pressControl('Fast with the group');
    await pressControl('My own day 1', 'radio');
    await pressControl('Start fast');
    await pressControl(/^Fasting with, Grace Chapel/);

    expect(await screen.findByText('You · Fasting, day 1')).toBeOnTheScreen();
  });

  test('a future start schedules the fast for the group’s date', async () => {
    const startDate = getDateFromNow(5);
    const {group, member} = await renderAsMember({startDate});
    await pressControl('Fast with the group');
    await pressControl('Schedule fast');

    await waitFor(async () => {
      const stored = await readDocument(
        `groups/${group.id}/members/${member.userId}`,
      );
      expect(stored.fastingIntervals[0]?.startAt).toBe(Date.parse(startDate));
    });
  });

  test('a water fast shows the safety notice', async () => {
    await renderAsMember({planId: 'water-3'});
    await pressControl('Fast with the group');
    await pressControl('Start fast');

    expect(await screen.findByText('Before you begin')).toBeOnTheScreen();
  });

  test('a start more than 30 days ahead cannot be scheduled yet', async () => {
    await renderAsMember({startDate: getDateFromNow(60)});

    await screen.findByText(/You can schedule your fast from/);
    expect(screen.queryByText('Fast with the group')).toBeNull();
  });

  test('a running fast on the same plan can be linked', async () => {
    await renderWhileFasting({isLinked: false});
    await pressControl('Link my fast');
    await pressControl('Link fast');

    expect(await screen.findByText('You · Fasting, day 3')).toBeOnTheScreen();
  });

  test('the timer shows the linked group', async () => {
    await renderWhileFasting({isLinked: true});
    await pressControl('Open my fast');

    expect(await screen.findByText('1 of 2 fasting now')).toBeOnTheScreen();
  });

  test('unlinking hides the fast from the group', async () => {
    await renderWhileFasting({isLinked: true});
    await pressMenuItem(/^Unlink my fast/);

    await waitFor(() => expect(screen.queryByText(/Fasting, day/)).toBeNull());
  });
});

describe('the end of a membership', () => {
  test('a member who leaves keeps the fast', async () => {
    const {services} = await renderWhileFasting({isLinked: true});
    await pressMenuItem('Leave the group');
    await pressControl('Leave');

    await screen.findByText('Fast together');
    await expectOpenUnlinkedFast(services);
  });

  test('a removed member is told and keeps the fast', async () => {
    const {group, leader, member, services} = await renderWhileFasting({
      isLinked: true,
    });
    await act(() =>
      leader.call('removeMember', {groupId: group.id, userId: member.userId}),
    );

    await screen.findByText('You’re not in this group');
    await expectOpenUnlinkedFast(services);
  });
});

describe('the cached copy', () => {
  test('shows the group and its members offline after a restart', async () => {
    const {group, services} = await renderAsMember();
    await setOnline(services, false);
    await restartApp(services, `/group/${group.id}`);

    await screen.findByText('Offline');
    expect(await screen.findByText('Naomi')).toBeOnTheScreen();
  });

  test('opens a group that only the list has loaded', async () => {
    const {member} = await createGroupWithMember();
    const {services} = await renderSignedIn({
      account: member,
      url: GROUP_LIST_URL,
    });
    await screen.findByText('Grace Chapel');
    await setOnline(services, false);
    await pressControl(/^Grace Chapel/);

    expect(
      await screen.findByRole('heading', {name: 'Grace Chapel'}),
    ).toBeOnTheScreen();
  });
});

describe('the member list', () => {
  async function renderMemberList() {
    const {group, member} = await createGroupWithMember();
    const fastingIntervals = [
      {startAt: Date.now() - HOUR_MS, endAt: Date.now() + DAY_MS},
    ];
    await insertMembers(group.id, [
      ...Array(197).fill({}),
      {displayName: 'Zoë Álvarez', fastingIntervals},
    ]);
    await renderGroup(group, member, {url: `/group/${group.id}/members`});
  }

  test('finds one of 200 members by name', async () => {
    await renderMemberList();
    await fillField('Search members', 'member 197');

    expect(await screen.findByText('Member 197')).toBeOnTheScreen();
    expect(screen.queryByText('Naomi')).toBeNull();
  });

  test('filters by who is fasting now', async () => {
    await renderMemberList();
    await pressControl('Fasting now', 'radio');

    await waitFor(() => expect(screen.queryByText('Naomi')).toBeNull());
    expect(screen.getByText('Zoë Álvarez')).toBeOnTheScreen();
  });
});

test('a plan from a newer version asks for an update', async () => {
  await renderAsMember({planId: 'advent'});

  expect(screen.getByText(/Update Horeb/)).toBeOnTheScreen();
});
