import type {Transaction} from 'firebase-admin/firestore';

import {getFastingIntervals} from '@contracts/fastingIntervals';
import type {FeedPost} from '@contracts/feed';
import {getPostId} from '@contracts/identifiers';
import type {OpenFastPresence} from '@contracts/presence';
import {containsBlockedWord} from '@contracts/wordFilter';

import {readCaller, type Caller} from '../accounts/caller';
import {consumeRateLimit} from '../accounts/rateLimits';
import type {CallableHandler} from '../lib/callable';
import type {Account, FastRecord} from '../lib/documents';
import {
  accounts,
  feedPosts,
  firestore,
  moderationCases,
} from '../lib/firestore';
import {getModerationFields} from '../moderation/moderationFields';
import {countPrays} from './counts';
import {updateGroupLink} from './groupLink';
import {getPostTiming} from './postTiming';

const MAX_RECENT_FAST_COUNT = 10;

function addFastRecord(account: Account, record: FastRecord): Account {
  const others = account.recentFasts.filter(
    ({fastId}) => fastId !== record.fastId,
  );
  return {
    ...account,
    recentFasts: [record, ...others].slice(0, MAX_RECENT_FAST_COUNT),
  };
}

/** Returns the post that `fast` should have, or undefined when it should have none. */
async function buildPost(
  transaction: Transaction,
  {account, profile}: Caller,
  fast: OpenFastPresence,
  post: {id: string; createdAt: number; prayCount: number | undefined},
  now: number,
): Promise<FeedPost | undefined> {
  const timing = getPostTiming(getFastingIntervals(fast), now);
  if (!timing || !fast.isShared || !profile.shareInFeed) return undefined;

  const moderationCase = (
    await transaction.get(moderationCases.doc(post.id))
  ).data();
  return {
    id: post.id,
    userId: profile.id,
    displayName: profile.displayName,
    country: profile.country,
    planId: fast.planId,
    message: fast.message || null,
    prayCount: post.prayCount ?? (await countPrays(post.id)),
    createdAt: post.createdAt,
    ...timing,
    ...getModerationFields(moderationCase, account),
  };
}

export const handleSyncPresence: CallableHandler<'syncPresence'> = (
  request,
  {userId, now},
) => {
  const {fastId, revision} = request;
  const isMessageRejected = containsBlockedWord(request.fast?.message ?? '');
  const fast =
    request.fast && isMessageRejected
      ? {...request.fast, message: null}
      : request.fast;
  const postRef = feedPosts.doc(getPostId(userId, fastId));
  const createResponse = (post: FeedPost | undefined) => ({
    postId: post?.id ?? null,
    isHidden: post?.hidden ?? false,
    isMessageRejected: isMessageRejected && post !== undefined,
  });

  return firestore.runTransaction(async transaction => {
    const caller = await readCaller(transaction, userId);
    const {openFast, recentFasts} = caller.account;
    const storedPost = (await transaction.get(postRef)).data();
    const record = recentFasts.find(recent => recent.fastId === fastId);
    if (record && revision < record.revision) return createResponse(storedPost);

    const firstPostedAt = record?.firstPostedAt ?? null;
    const post = fast
      ? await buildPost(
          transaction,
          caller,
          fast,
          {
            id: postRef.id,
            createdAt: firstPostedAt ?? now,
            prayCount: storedPost?.prayCount,
          },
          now,
        )
      : undefined;
    let account = addFastRecord(caller.account, {
      fastId,
      revision,
      firstPostedAt: post?.createdAt ?? firstPostedAt,
    });

    // The late end of an earlier fast must leave the open one alone.
    if (fast || openFast?.fastId === fastId) {
      await updateGroupLink(
        transaction,
        userId,
        openFast?.groupId ?? null,
        fast,
      );
      if (openFast && openFast.fastId !== fastId) {
        transaction.delete(feedPosts.doc(getPostId(userId, openFast.fastId)));
      }
      account = {...account, openFast: fast && {fastId, groupId: fast.groupId}};
    }

    if (post) {
      // Only publishing is limited, so a post can always be withdrawn.
      account = consumeRateLimit(account, 'publishPost', now);
      transaction.set(postRef, post);
    } else if (storedPost) {
      transaction.delete(postRef);
    }
    transaction.set(accounts.doc(userId), account);
    return createResponse(post);
  });
};
