import {
  collection,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type Firestore,
} from 'firebase/firestore';

import {COLLECTIONS} from '@contracts/collections';
import type {FeedPost} from '@contracts/feed';

export const FEED_PAGE_SIZE = 20;

export type FeedCursor = Pick<FeedPost, 'createdAt' | 'expiresAt'>;

/** Returns one page of the visible posts, newest first. */
export function createFeedQuery(
  firestore: Firestore,
  now: number,
  cursor?: FeedCursor,
) {
  return query(
    collection(firestore, COLLECTIONS.feedPosts),
    where('hidden', '==', false),
    where('expiresAt', '>', now),
    orderBy('createdAt', 'desc'),
    orderBy('expiresAt', 'desc'),
    ...(cursor ? [startAfter(cursor.createdAt, cursor.expiresAt)] : []),
    limit(FEED_PAGE_SIZE),
  );
}
