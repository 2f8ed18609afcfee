import type {Transaction} from 'firebase-admin/firestore';

import type {FeedPost} from '@contracts/feed';
import {getPostAuthorId} from '@contracts/identifiers';

import {EMPTY_ACCOUNT, type ModerationCase} from '../lib/documents';
import {accounts, feedPosts, moderationCases} from '../lib/firestore';
import {getModerationFields} from './moderationFields';

/** Stores the case that `getNextCase` returns, if any, and applies it to the post. */
export async function updateCase(
  transaction: Transaction,
  postId: string,
  getNextCase: (
    current: ModerationCase | undefined,
    post: FeedPost | undefined,
  ) => ModerationCase | undefined,
): Promise<void> {
  const [author, post, current] = await Promise.all([
    transaction.get(accounts.doc(getPostAuthorId(postId))),
    transaction.get(feedPosts.doc(postId)),
    transaction.get(moderationCases.doc(postId)),
  ]);
  const nextCase = getNextCase(current.data(), post.data());
  if (!nextCase) return;

  transaction.set(current.ref, {...nextCase, updatedAt: Date.now()});
  if (post.exists) {
    transaction.update(
      post.ref,
      getModerationFields(nextCase, author.data() ?? EMPTY_ACCOUNT),
    );
  }
}
