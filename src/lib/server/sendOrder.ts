import {ACTION_CATEGORIES, type Action} from './actions';
import type {QueueEntry} from './queueStorage';
import type {ServerErrorReason} from './serverError';

/** After this many retryable failures, an entry no longer blocks the later ones of its category. */
export const STALL_FAILURE_COUNT = 3;

/** A retryable failure in the current flush. */
export interface Failure {
  entry: QueueEntry;
  reason: ServerErrorReason;
}

export function isStalled({failureCount = 0}: QueueEntry): boolean {
  return failureCount >= STALL_FAILURE_COUNT;
}

export function listCategoryFailures(
  {action}: QueueEntry,
  failures: Failure[],
): Failure[] {
  return failures.filter(
    ({entry}) =>
      ACTION_CATEGORIES[entry.action.type] === ACTION_CATEGORIES[action.type],
  );
}

/** Returns whether the server would accept `later` ahead of `earlier`, but with a wrong result. */
function dependsOnAction(later: Action, earlier: Action): boolean {
  switch (earlier.type) {
    // The server publishes no post until the profile has `shareInFeed`.
    case 'updateProfile':
      return (
        earlier.request.shareInFeed &&
        later.type === 'syncPresence' &&
        later.request.fast?.isShared === true
      );
    // The server picks the next leader itself when the leader leaves.
    case 'updateGroup':
      return (
        earlier.request.change.type === 'transfer_leadership' &&
        later.type === 'deleteMembership' &&
        later.request.groupId === earlier.request.groupId
      );
    // A code does not name its group, so the join could undo the leaving of any group.
    case 'joinGroupByCode':
      return later.type === 'deleteMembership';
    default:
      return false;
  }
}

/**
 * Returns the oldest entry that has not failed in this flush and is not blocked. A category
 * without failures goes first, so that it never waits through the timeouts of stalled entries.
 */
export function findNextEntry(
  entries: QueueEntry[],
  failures: Failure[],
): QueueEntry | undefined {
  return (
    entries.find(entry => listCategoryFailures(entry, failures).length === 0) ??
    entries.find(entry =>
      listCategoryFailures(entry, failures).every(
        ({entry: failedEntry}) =>
          failedEntry !== entry &&
          isStalled(failedEntry) &&
          !dependsOnAction(entry.action, failedEntry.action),
      ),
    )
  );
}
