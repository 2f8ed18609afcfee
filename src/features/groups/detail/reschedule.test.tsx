import {screen} from '@testing-library/react-native';

import {
  createGroupWithMember,
  renderGroup,
} from '@test/acceptance/groupsSupport';
import {failTableWrites} from '@test/databaseFaults';
import {getDateFromNow} from '@test/emulator/groups';
import {createFast, insertFasts} from '@test/fixtures/fasts';
import {SAVE_FAILED_TEXT} from '@test/queueFaults';
import {pressControl} from '@test/renderApp';

const GROUP_DATE = getDateFromNow(12);

/** Opens a Daniel group that starts on `groupDate`, for a member with a linked fast. */
async function renderLinkedFast({
  planId = 'daniel-7',
  startDate,
  groupDate = GROUP_DATE,
}) {
  const {group, member} = await createGroupWithMember({startDate: groupDate});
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

test('a move that cannot be stored is reported and offered again', async () => {
  const {databaseFiles} = await renderLinkedFast({
    startDate: getDateFromNow(5),
  });
  await failTableWrites(databaseFiles.userConnection, 'UPDATE', 'fasts');
  await pressControl(/^Move it to/);

  await screen.findByText(SAVE_FAILED_TEXT);
  expect(
    await screen.findByRole('button', {name: /^Move it to/, disabled: false}),
  ).toBeOnTheScreen();
});

test('a fast scheduled on the earlier plan leads to the group’s new plan', async () => {
  await renderLinkedFast({planId: 'first-fast', startDate: GROUP_DATE});
  await screen.findByText('Your own fast is set for another plan.');

  expect(
    screen.getByRole('button', {name: 'Fast with the group'}),
  ).toBeOnTheScreen();
});

test.each([
  ['a running fast', {startDate: getDateFromNow(-1)}],
  [
    'a late start',
    {startDate: getDateFromNow(2), groupDate: getDateFromNow(-1)},
  ],
])('%s stays as it is', async (_title, dates) => {
  await renderLinkedFast(dates);

  expect(
    await screen.findByRole('button', {name: 'Open my fast'}),
  ).toBeOnTheScreen();
});
