import {screen} from '@testing-library/react-native';

import {
  createGroupWithMember,
  renderGroup,
} from '@test/acceptance/groupsSupport';
import {getDateFromNow} from '@test/emulator/groups';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {pressControl} from '@test/renderApp';

const GROUP_DATE = getDateFromNow(12);

/** Opens a Daniel group that starts on GROUP_DATE, for a member with a linked fast. */
async function renderLinkedFast({planId = 'daniel-7', startDate}) {
  const {group, member} = await createGroupWithMember({startDate: GROUP_DATE});
  const fast = createFast({
    planId,
    startAt: Date.parse(startDate),
    userId: member.userId,
    groupId: group.id,
  });
  return renderGroup(group, member, {
    seed: transaction => insertFasts(transaction, [fast]),
  });
}

test('one tap moves a scheduled fast to the group’s new date', async () => {
  const services = await renderLinkedFast({startDate: getDateFromNow(5)});
  await pressControl(/^Move it to/);
  await screen.findByRole('button', {name: 'Open my fast'});

  expect(
    await services.databaseFiles.userConnection.getAll(
      'SELECT startAt FROM fasts',
    ),
  ).toEqual([{startAt: Date.parse(GROUP_DATE)}]);
});

test('a fast scheduled on the earlier plan leads to the group’s new plan', async () => {
  await renderLinkedFast({planId: 'first-fast', startDate: GROUP_DATE});
  await screen.findByText('Your own fast is set for another plan.');

  expect(
    screen.getByRole('button', {name: 'Fast with the group'}),
  ).toBeOnTheScreen();
});

test('a running fast stays as it is', async () => {
  await renderLinkedFast({startDate: getDateFromNow(-1)});

  expect(
    await screen.findByRole('button', {name: 'Open my fast'}),
  ).toBeOnTheScreen();
});
