import type {Transaction} from 'firebase-admin/firestore';

import {getPostId} from '@contracts/identifiers';

import type {Account} from '../lib/documents';
import {feedPosts} from '../lib/firestore';

/** Returns the snapshot of the user's one post, or undefined when there is none. */
export async function readOpenPost(
  transaction: Transaction,
  userId: string,
  {openFast}: Account,
) {
  if (!openFast) return undefined;
  const post = await transaction.get(
    feedPosts.doc(getPostId(userId, openFast.fastId)),
  );
  return post.exists ? post : undefined;
}
