import {z} from 'zod';

/** Digits and capitals without 0, O, 1 and I. */
export const GROUP_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const GROUP_CODE_LENGTH = 6;

/** Ignores case, character width, spaces, dashes and invisible characters. */
function normalizeGroupCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '')
    .toUpperCase();
}

/** Accepts 0, O, 1 and I, so that a misread code gets `group_not_found` like any wrong code. */
export const groupCodeSchema = z
  .string()
  .overwrite(normalizeGroupCode)
  .length(GROUP_CODE_LENGTH)
  .regex(/^[A-Z0-9]*$/);
