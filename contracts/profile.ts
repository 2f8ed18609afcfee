import {z} from 'zod';

import {idSchema} from './identifiers';
import {createPublicNameSchema} from './publicText';
import {epochMsSchema} from './time';

export const DISPLAY_NAME_LIMITS = {min: 2, max: 30};

export const displayNameSchema = createPublicNameSchema(DISPLAY_NAME_LIMITS);

/** An ISO 3166-1 alpha-2 code, or null when the user shows no country. */
export const countrySchema = z
  .string()
  .regex(/^[A-Z]{2}$/)
  .nullable();

/** `users/{uid}` */
export const userProfileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  country: countrySchema,
  shareInFeed: z.boolean(),
  createdAt: epochMsSchema,
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export const saveProfileRequestSchema = z.strictObject({
  displayName: displayNameSchema,
  country: countrySchema,
  shareInFeed: z.boolean(),
});

/** Returns the `updateDoc` payload for the two profile fields that the owner may write directly. */
export function createProfileUpdatePayload({
  country,
  shareInFeed,
}: Pick<UserProfile, 'country' | 'shareInFeed'>) {
  return {country, shareInFeed};
}
