import {z} from 'zod';

import {COLLECTIONS} from './collections';
import {getPostActionId, idSchema, planIdSchema} from './identifiers';
import {countrySchema} from './profile';
import {createPublicTextSchema} from './publicText';
import {epochMsSchema} from './time';

export const POST_MESSAGE_LIMITS = {max: 140};

/** The rules refuse a feed query with a larger `limit`, or with none. */
export const MAX_FEED_QUERY_LIMIT = 50;

export const postMessageSchema = createPublicTextSchema(POST_MESSAGE_LIMITS);

/** `feedPosts/{getPostId(uid, fastId)}`. The author can read it while it is hidden. */
export const feedPostSchema = z.object({
  id: z.string(),
  userId: idSchema,
  displayName: z.string(),
  country: countrySchema,
  planId: planIdSchema,
  /** The day at the last refresh. `getPostDay` returns the current one. */
  day: z.int().positive(),
  nextDayAt: epochMsSchema,
  message: z.string().nullable(),
  prayCount: z.int().nonnegative(),
  reportCount: z.int().nonnegative(),
  hidden: z.boolean(),
  createdAt: epochMsSchema,
  expiresAt: epochMsSchema,
});
export type FeedPost = z.infer<typeof feedPostSchema>;

/** A post lasts at most 24 h, so its day advances at most once. */
export function getPostDay(post: FeedPost, now: number): number {
  const hasAdvanced = post.nextDayAt <= now && post.nextDayAt < post.expiresAt;
  return hasAdvanced ? post.day + 1 : post.day;
}

/** `stats/fastingNow`. The document does not exist before the first post. */
export const fastingCountSchema = z.object({
  fastingCount: z.int().nonnegative(),
  updatedAt: epochMsSchema,
});

/** `prays/{postId_uid}`, without its `createdAt` timestamp. */
export const praySchema = z.object({postId: z.string(), userId: idSchema});

/** firestore.rules lists the same values. */
export const reportReasonSchema = z.enum([
  'inappropriate',
  'harassment',
  'unsafe',
  'spam',
  'other',
]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

/** Returns the path and data for `setDoc`. `serverTime` is the SDK's `serverTimestamp()`. */
export function createPrayWrite<ServerTime>(
  {postId, userId}: z.infer<typeof praySchema>,
  serverTime: ServerTime,
) {
  return {
    path: `${COLLECTIONS.prays}/${getPostActionId(postId, userId)}`,
    data: {postId, userId, createdAt: serverTime},
  };
}

/** Returns the path and data for `setDoc`. `serverTime` is the SDK's `serverTimestamp()`. */
export function createReportWrite<ServerTime>(
  report: {postId: string; reporterId: string; reason: ReportReason},
  serverTime: ServerTime,
) {
  const {postId, reporterId, reason} = report;
  return {
    path: `${COLLECTIONS.reports}/${getPostActionId(postId, reporterId)}`,
    data: {postId, reporterId, reason, at: serverTime},
  };
}
