import {
  deleteExpiredTombstones,
  finishPendingDeletions,
} from './accounts/deleteAccount';
import {recountFasting} from './feed/counts';
import {deletePostsExpiredBy} from './feed/expiry';

/** The body of the scheduled function. */
export async function runMaintenance(): Promise<void> {
  const now = Date.now();
  await recountFasting();
  await deletePostsExpiredBy(now);
  await finishPendingDeletions();
  await deleteExpiredTombstones(now);
}
