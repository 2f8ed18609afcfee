import {z} from 'zod';

import {intervalSchema} from './fastingIntervals';
import {groupCodeSchema} from './groupCode';
import {idSchema, planIdSchema} from './identifiers';
import {createPublicNameSchema, createPublicTextSchema} from './publicText';
import {epochMsSchema} from './time';

export const GROUP_NAME_LIMITS = {min: 3, max: 40};
export const GROUP_NOTE_LIMITS = {max: 500};

/** Includes the leader. */
export const MAX_MEMBER_COUNT = 200;
export const MAX_GROUPS_PER_USER = 20;

export const MAX_START_DAYS_AHEAD = 366;
/** The length of Lent, so that a group can form during the season. */
export const MAX_START_DAYS_AGO = 46;

export const groupNameSchema = createPublicNameSchema(GROUP_NAME_LIMITS);
export const groupNoteSchema = createPublicTextSchema(GROUP_NOTE_LIMITS);

/** A local date, `YYYY-MM-DD`. */
const startDateSchema = z.iso.date();

/** `groups/{id}`. Members list theirs with `where('memberIds', 'array-contains', uid)`. */
export const groupSchema = z.object({
  id: idSchema,
  name: z.string(),
  code: z.string(),
  leaderId: idSchema,
  planId: planIdSchema,
  startDate: startDateSchema,
  /** In order of joining. */
  memberIds: z.array(idSchema),
  note: z
    .object({text: z.string(), authorId: idSchema, postedAt: epochMsSchema})
    .nullable(),
  createdAt: epochMsSchema,
});
export type Group = z.infer<typeof groupSchema>;

/** `groups/{id}/members/{uid}` */
export const groupMemberSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  joinedAt: epochMsSchema,
  /** The input of `getFastingDay`. Empty unless an open fast is linked to this group. */
  fastingIntervals: z.array(intervalSchema),
});
export type GroupMember = z.infer<typeof groupMemberSchema>;

/** `groups/{id}/removals/{uid}`, which only the leader can read. */
export const groupRemovalSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  removedAt: epochMsSchema,
});
export type GroupRemoval = z.infer<typeof groupRemovalSchema>;

export const createGroupRequestSchema = z.strictObject({
  /** A UUID from the client, so that a repeated call returns the same group. */
  groupId: idSchema,
  name: groupNameSchema,
  planId: planIdSchema,
  startDate: startDateSchema,
});

export const joinGroupRequestSchema = z.strictObject({code: groupCodeSchema});

const groupChangeSchema = z.discriminatedUnion('type', [
  z.strictObject({type: z.literal('rename'), name: groupNameSchema}),
  z.strictObject({
    type: z.literal('set_plan'),
    planId: planIdSchema,
    startDate: startDateSchema,
  }),
  // Empty text clears the note.
  z.strictObject({type: z.literal('set_note'), text: groupNoteSchema}),
  // `currentCode` keeps a repeated call from replacing the code twice.
  z.strictObject({
    type: z.literal('replace_code'),
    currentCode: groupCodeSchema,
  }),
  z.strictObject({type: z.literal('transfer_leadership'), userId: idSchema}),
  // Makes a removed user a member again.
  z.strictObject({type: z.literal('readmit_member'), userId: idSchema}),
]);
export type GroupChange = z.infer<typeof groupChangeSchema>;

export const updateGroupRequestSchema = z.strictObject({
  groupId: idSchema,
  change: groupChangeSchema,
});
