import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
} from 'firebase/firestore';

import {COLLECTIONS} from '@contracts/collections';
import type {FeedPost} from '@contracts/feed';

import {FEED_PAGE_SIZE} from './feedPages';

/** Returns one page of the visible posts, newest first, starting after the post `cursor`. */
export function createFeedQuery(
  firestore: Firestore,
  now: number,
  cursor?: FeedPost,
) {
  return query(
    collection(firestore, COLLECTIONS.feedPosts),
    where('hidden', '==', false),
    where('expiresAt', '>', now),
    orderBy('createdAt', 'desc'),
    orderBy('expiresAt', 'desc'),
    // Posts of the same millisecond need the id to keep their order across pages.
    orderBy(documentId(), 'desc'),
    ...(cursor
      ? [startAfter(cursor.createdAt, cursor.expiresAt, cursor.id)]
      : []),
    limit(FEED_PAGE_SIZE),
  );
}

/** Returns the prays of `userId` among `postIds`, which holds 1 to 30 ids. */
export function createPraysQuery(
  firestore: Firestore,
  userId: string,
  postIds: string[],
) {
  return query(
    collection(firestore, COLLECTIONS.prays),
    where('userId', '==', userId),
    where('postId', 'in', postIds),
  );
}
