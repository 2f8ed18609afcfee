import {findNextEntry, STALL_FAILURE_COUNT} from './sendOrder';

const createProfileUpdate = shareInFeed => ({
  type: 'updateProfile',
  request: {country: null, shareInFeed},
});
const createPresence = fast => ({type: 'syncPresence', request: {fast}});
const createLeave = groupId => ({type: 'deleteMembership', request: {groupId}});
const createChange = change => ({
  type: 'updateGroup',
  request: {groupId: 'chapel', change},
});
const TRANSFER = createChange({type: 'transfer_leadership', userId: 'boaz'});

/** Returns the action to send after `stalledAction` has failed again. */
function findNextAction(stalledAction, laterAction) {
  const entry = {action: stalledAction, failureCount: STALL_FAILURE_COUNT};
  const failures = [{entry, reason: 'timeout'}];
  return findNextEntry([entry, {action: laterAction}], failures)?.action;
}

test.each([
  [
    'a post',
    'opt-in to sharing',
    createProfileUpdate(true),
    createPresence({isShared: true}),
  ],
  ['leaving', 'transfer of leadership', TRANSFER, createLeave('chapel')],
  [
    'leaving',
    'join',
    {type: 'joinGroupByCode', request: {code: 'ABCDEF'}},
    createLeave('chapel'),
  ],
])(
  '%s waits for a stalled %s',
  (_laterTitle, _stalledTitle, stalled, later) => {
    expect(findNextAction(stalled, later)).toBeUndefined();
  },
);

test.each([
  [
    'a withdrawal',
    'opt-in to sharing',
    createProfileUpdate(true),
    createPresence(null),
  ],
  [
    'an unshared fast',
    'opt-in to sharing',
    createProfileUpdate(true),
    createPresence({isShared: false}),
  ],
  [
    'leaving another group',
    'transfer of leadership',
    TRANSFER,
    createLeave('youth'),
  ],
  [
    'leaving',
    'rename',
    createChange({type: 'rename', name: 'Hope'}),
    createLeave('chapel'),
  ],
])('%s passes a stalled %s', (_laterTitle, _stalledTitle, stalled, later) => {
  expect(findNextAction(stalled, later)).toBe(later);
});
