import {useActionOutcome} from '@/features/account/useActionQueue';

import {GROUP_ACTION_TYPES} from './data/groupActions';
import {useUnlinkFast} from './data/useFastLink';
import {useOutcomeToast} from './data/useGroupActions';

/** Handles the results of queued group actions, which can arrive on any screen. */
export function GroupSync() {
  const showOutcome = useOutcomeToast();
  const {mutate: unlinkFast} = useUnlinkFast();

  useActionOutcome(GROUP_ACTION_TYPES, ({action, result, isAwaited}) => {
    if (!isAwaited) showOutcome(action, result);
  });
  useActionOutcome(['deleteMembership', 'deleteGroup'], ({action, result}) => {
    if (result.status === 'sent') unlinkFast(action.request.groupId);
  });

  return null;
}
