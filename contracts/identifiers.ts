import {z} from 'zod';

/** A user, fast or group id. It excludes `/`, and the `_` that joins compound ids. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** A slug instead of an enum, so that a new plan needs no server deployment. */
export const planIdSchema = z.string().regex(/^[a-z0-9-]{1,40}$/);

export function getPostId(userId: string, fastId: string): string {
  return `${userId}_${fastId}`;
}

/** Returns the document id in `prays` and `reports`, which allows one per user and post. */
export function getPostActionId(postId: string, userId: string): string {
  return `${postId}_${userId}`;
}

export function getPostAuthorId(postId: string): string {
  return postId.replace(/_.*/, '');
}
