import {
  doc,
  getDocFromServer,
  setDoc,
  updateDoc,
  type Firestore,
} from 'firebase/firestore';

import {COLLECTIONS} from '@contracts/collections';

import {ServerError, toServerError} from './serverError';
import {awaitRequest} from './timeout';

/** Resolves with false when the rules deny `request`. Rejects on any other failure. */
async function isAllowed(request: Promise<unknown>): Promise<boolean> {
  try {
    await awaitRequest(request);
    return true;
  } catch (error) {
    if (toServerError(error).reason === 'permission_denied') return false;
    throw error;
  }
}

/** Creates a pray or report. The rules deny without a reason, so further requests find the cause. */
export async function writePostAction(
  firestore: Firestore,
  {path, data}: {path: string; data: {postId: string}},
): Promise<void> {
  const actionRef = doc(firestore, path);
  const {postId} = data;
  if (await isAllowed(setDoc(actionRef, data))) return;

  // This update changes nothing, and is allowed only when an earlier attempt created the document.
  if (await isAllowed(updateDoc(actionRef, {postId}))) return;

  const isPostVisible = await isAllowed(
    getDocFromServer(doc(firestore, COLLECTIONS.feedPosts, postId)),
  );
  throw new ServerError(
    isPostVisible ? 'account_suspended' : 'post_unavailable',
  );
}
