import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
} from 'firebase-admin/firestore';

import {praySchema} from '@contracts/feed';

import {
  countMatches,
  fastingCountRef,
  feedPosts,
  ignoreErrorCode,
  prays,
} from '../lib/firestore';

const MAX_RECOUNT_WRITES = 5;

export function countPrays(postId: string): Promise<number> {
  return countMatches(prays.where('postId', '==', postId));
}

/**
 * Stores a count without a lock. A concurrent recount can overwrite a newer
 * value, so each write is followed by another comparison: the last writer
 * always checks its own result.
 */
async function storeCount(counter: {
  ref: DocumentReference<unknown>;
  field: string;
  calculate: () => Promise<number>;
  write: (count: number) => Promise<unknown>;
}): Promise<void> {
  for (let writeCount = 0; writeCount < MAX_RECOUNT_WRITES; writeCount++) {
    const stored = await counter.ref.get();
    const count = await counter.calculate();
    if (stored.get(counter.field) === count) return;
    await counter.write(count);
  }
}

export function recountPrays(postId: string): Promise<void> {
  const ref = feedPosts.doc(postId);
  return ignoreErrorCode(
    GrpcStatus.NOT_FOUND,
    storeCount({
      ref,
      field: 'prayCount',
      calculate: () => countPrays(postId),
      write: prayCount => ref.update({prayCount}),
    }),
  );
}

export function recountFasting(): Promise<void> {
  return storeCount({
    ref: fastingCountRef,
    field: 'fastingCount',
    calculate: () =>
      countMatches(
        feedPosts
          .where('hidden', '==', false)
          .where('expiresAt', '>', Date.now()),
      ),
    write: fastingCount =>
      fastingCountRef.set({fastingCount, updatedAt: Date.now()}),
  });
}

export function handlePrayChange(
  before?: DocumentData,
  after?: DocumentData,
): Promise<void> {
  return recountPrays(praySchema.parse(after ?? before).postId);
}

/** Skips the recount for refreshes and pray counts, which are most writes. */
export async function handlePostChange(
  before?: DocumentData,
  after?: DocumentData,
): Promise<void> {
  const now = Date.now();
  const isCounted = (post?: DocumentData) =>
    post?.hidden === false && post.expiresAt > now;
  if (isCounted(before) !== isCounted(after)) await recountFasting();
}
