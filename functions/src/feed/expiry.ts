import {GrpcStatus, type QueryDocumentSnapshot} from 'firebase-admin/firestore';

import {feedPosts, ignoreErrorCode} from '../lib/firestore';

const PAGE_SIZE = 300;

/** The precondition spares a post that was refreshed after `post` was read. */
export function deleteIfUnchanged(
  post: QueryDocumentSnapshot<unknown>,
): Promise<void> {
  return ignoreErrorCode(
    GrpcStatus.FAILED_PRECONDITION,
    post.ref.delete({lastUpdateTime: post.updateTime}),
  );
}

export async function deletePostsExpiredBy(
  now: number,
  pageSize = PAGE_SIZE,
): Promise<void> {
  let query = feedPosts
    .where('expiresAt', '<=', now)
    .orderBy('expiresAt')
    .limit(pageSize);
  for (;;) {
    const {docs} = await query.get();
    await Promise.all(docs.map(deleteIfUnchanged));
    if (docs.length < pageSize) return;
    query = query.startAfter(docs.at(-1));
  }
}
