import {z} from 'zod';

import {defineSetting} from '@/lib/settings/setting';
import {idSchema} from '@contracts/identifiers';
import {userProfileSchema} from '@contracts/profile';

const memberSchema = z.object({
  userId: idSchema,
  email: z.string(),
  profile: userProfileSchema,
});
export type Member = z.infer<typeof memberSchema>;

/** The signed-in account, known without starting Firebase. Null for a guest. */
export const MEMBER_SETTING = defineSetting(
  'device',
  'member',
  memberSchema.nullable(),
  null,
);

const blockedPersonSchema = z.object({
  userId: idSchema,
  displayName: z.string(),
});
export type BlockedPerson = z.infer<typeof blockedPersonSchema>;

/** The blocked people by the user id of the account that blocked them. */
export const BLOCKED_PEOPLE_SETTING = defineSetting(
  'device',
  'blockedPeople',
  z.record(idSchema, z.array(blockedPersonSchema)),
  {},
);
