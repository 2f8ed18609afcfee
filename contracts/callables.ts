import {z} from 'zod';

import {
  createGroupRequestSchema,
  groupSchema,
  joinGroupRequestSchema,
  updateGroupRequestSchema,
} from './groups';
import {idSchema} from './identifiers';
import {
  syncPresenceRequestSchema,
  syncPresenceResponseSchema,
} from './presence';
import {saveProfileRequestSchema, userProfileSchema} from './profile';

const emptySchema = z.strictObject({});
const groupIdRequestSchema = z.strictObject({groupId: idSchema});
const groupResponseSchema = z.object({group: groupSchema});

const schemas = {
  /** Creates the profile on the first call. The other callables need one, except `deleteAccount`. */
  saveProfile: {
    request: saveProfileRequestSchema,
    response: z.object({profile: userProfileSchema}),
  },
  /** Needs a sign-in within the last 5 minutes. */
  deleteAccount: {request: emptySchema, response: emptySchema},
  syncPresence: {
    request: syncPresenceRequestSchema,
    response: syncPresenceResponseSchema,
  },
  createGroup: {
    request: createGroupRequestSchema,
    response: groupResponseSchema,
  },
  joinGroupByCode: {
    request: joinGroupRequestSchema,
    response: groupResponseSchema,
  },
  /** The caller leaves the group. */
  deleteMembership: {request: groupIdRequestSchema, response: emptySchema},
  /** Leader only. */
  updateGroup: {
    request: updateGroupRequestSchema,
    response: groupResponseSchema,
  },
  /** Leader only. */
  removeMember: {
    request: z.strictObject({groupId: idSchema, userId: idSchema}),
    response: emptySchema,
  },
  /** Leader only. */
  deleteGroup: {request: groupIdRequestSchema, response: emptySchema},
};

export type CallableName = keyof typeof schemas;
export type CallableRequest<Name extends CallableName> = z.infer<
  (typeof schemas)[Name]['request']
>;
export type CallableResponse<Name extends CallableName> = z.infer<
  (typeof schemas)[Name]['response']
>;

/**
 * Every callable function by name. Each needs a signed-in user and is safe to repeat.
 * The mapped type keeps `CALLABLES[name]` typed for a generic `name`.
 */
export const CALLABLES: {
  [Name in CallableName]: {
    request: z.ZodType<CallableRequest<Name>>;
    response: z.ZodType<CallableResponse<Name>>;
  };
} = schemas;
