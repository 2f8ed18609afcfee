import {rebaseEntries} from './rebaseEntries';

const groupId = 'chapel';
const createChange = (change, id = groupId) => ({
  type: 'updateGroup',
  request: {groupId: id, change},
});
const createRename = (name, id) => createChange({type: 'rename', name}, id);
const createRemoval = userId => ({
  type: 'removeMember',
  request: {groupId, userId},
});
const LEAVE = {type: 'deleteMembership', request: {groupId}};
const SENT = {status: 'sent', response: {group: {id: groupId}}};

function rebaseAction(earlierAction, laterAction, result = SENT) {
  const entries = [{key: null, action: earlierAction}];
  return rebaseEntries(entries, {action: laterAction, result})[0]?.action;
}

test.each([
  ['a rename', createRename('Grace'), createRename('Hope')],
  [
    'a removal',
    createRemoval('boaz'),
    createChange({type: 'readmit_member', userId: 'boaz'}),
  ],
  [
    'a creation',
    {type: 'createGroup', request: {groupId}},
    {type: 'deleteGroup', request: {groupId}},
  ],
  ['leaving', LEAVE, {type: 'joinGroupByCode', request: {code: 'ABCDEF'}}],
])('drops %s that would undo the later action', (_title, earlier, later) => {
  expect(rebaseAction(earlier, later)).toBeUndefined();
});

test.each([
  ['field', createRename('Grace'), createChange({type: 'set_note', text: ''})],
  ['group', createRename('Grace'), createRename('Hope', 'youth')],
  ['member', createRemoval('boaz'), createRemoval('ruth')],
  [
    'post',
    {type: 'pray', request: {postId: 'first'}},
    {type: 'pray', request: {postId: 'second'}},
  ],
])('keeps an action on another %s', (_title, earlier, later) => {
  expect(rebaseAction(earlier, later)).toBe(earlier);
});

test('keeps a deletion of the group when the leader has left it since', () => {
  const earlier = {type: 'deleteGroup', request: {groupId}};
  expect(rebaseAction(earlier, LEAVE)).toBe(earlier);
});

test('keeps an action when the later one was refused', () => {
  const earlier = createRename('Grace');
  const refusal = {status: 'refused', reason: 'blocked_text'};
  expect(rebaseAction(earlier, createRename('Hope'), refusal)).toBe(earlier);
});

test('keeps an unsent display name, with the later country and sharing choice', () => {
  const later = {country: null, shareInFeed: false};
  const request = {displayName: 'Naomi', country: 'KE', shareInFeed: true};
  expect(
    rebaseAction(
      {type: 'saveProfile', request},
      {type: 'updateProfile', request: later},
    ).request,
  ).toEqual({displayName: 'Naomi', ...later});
});
