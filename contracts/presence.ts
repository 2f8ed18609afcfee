import {z} from 'zod';

import {intervalSchema} from './fastingIntervals';
import {POST_MESSAGE_LIMITS} from './feed';
import {idSchema, planIdSchema} from './identifiers';
import {createTextSchema} from './text';
import {epochMsSchema} from './time';

const openFastSchema = z.strictObject({
  planId: planIdSchema,
  startAt: epochMsSchema,
  durationDays: z.int().min(1).max(40),
  pauseStartTimes: z.array(epochMsSchema).max(2),
  /** The Sundays of Lent, which count as paused time. */
  restIntervals: z.array(intervalSchema).max(7).optional(),
  /** The group whose members see this fast, regardless of `isShared`. */
  groupId: idSchema.nullable(),
  /** A post needs both this and the profile's `shareInFeed`. */
  isShared: z.boolean(),
  /** Not filtered here: the server publishes the post without a blocked message. */
  message: createTextSchema(POST_MESSAGE_LIMITS).nullable(),
});
export type OpenFastPresence = z.infer<typeof openFastSchema>;

/** The desired state of one fast. The server derives scheduled, paused and completed from the timestamps. */
export const syncPresenceRequestSchema = z.strictObject({
  fastId: idSchema,
  /** Increases with each state of this fast. The server ignores a lower one than it has seen. */
  revision: z.int().nonnegative(),
  /** Null once the fast has ended or was deleted. */
  fast: openFastSchema.nullable(),
});

export const syncPresenceResponseSchema = z.object({
  /** Null when this fast has no post after the call. */
  postId: z.string().nullable(),
  isHidden: z.boolean(),
  isMessageRejected: z.boolean(),
});
