import {z} from 'zod';

import {i18n} from '@/i18n/i18n';
import {
  countrySchema,
  DISPLAY_NAME_LIMITS,
  displayNameSchema,
} from '@contracts/profile';
import {BLOCKED_TEXT_MESSAGE} from '@contracts/publicText';

export const MIN_AGE = 16;
export const MIN_PASSWORD_LENGTH = 8;

const t = i18n.getFixedT(null, 'account');

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({error: () => t('fields.emailInvalid')}));

/** A reset link accepts a password under MIN_PASSWORD_LENGTH, so an existing one has no minimum. */
const currentPasswordSchema = z
  .string()
  .min(1, {error: () => t('fields.passwordMissing')});

/** The server's rule with the user's messages. TextField words the upper limit itself. */
const displayNameFieldSchema = z.string().transform((text, context) => {
  const result = displayNameSchema.safeParse(text);
  if (result.success) {
    return result.data;
  }
  const isBlocked = result.error.issues.some(
    issue => issue.message === BLOCKED_TEXT_MESSAGE,
  );
  context.addIssue(
    isBlocked
      ? t('fields.displayNameBlocked')
      : t('fields.displayNameLength', DISPLAY_NAME_LIMITS),
  );
  return z.NEVER;
});

export const emailFormSchema = z.object({email: emailSchema});
export const passwordFormSchema = z.object({password: currentPasswordSchema});
export const displayNameFormSchema = z.object({
  displayName: displayNameFieldSchema,
});

export const signInFormSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const signUpFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, {
    error: () => t('fields.passwordTooShort', {min: MIN_PASSWORD_LENGTH}),
  }),
  displayName: displayNameFieldSchema,
  country: countrySchema,
  shareInFeed: z.boolean(),
  isOldEnough: z.boolean().refine(Boolean, {
    error: () => t('signUp.minimumAgeMissing', {age: MIN_AGE}),
  }),
  hasAcceptedGuidelines: z
    .boolean()
    .refine(Boolean, {error: () => t('signUp.guidelinesMissing')}),
});
export type SignUpValues = z.infer<typeof signUpFormSchema>;
