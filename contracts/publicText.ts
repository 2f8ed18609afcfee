import {z} from 'zod';

import {createTextSchema} from './text';
import {containsBlockedWord} from './wordFilter';

/** The `message` of the `custom` zod issue that the word filter raises. */
export const BLOCKED_TEXT_MESSAGE = 'blocked_text';

// Bidirectional overrides and blank filler characters. The joiners U+200C and
// U+200D stay, because Persian, Indic scripts and emoji need them.
const INVISIBLE_PATTERN =
  /[\u115F\u1160\u200B\u202A-\u202E\u2060-\u2069\u2800\u3164\uFFA0]/g;

/** Returns a schema for text that other users see. It applies the word filter. */
export function createPublicTextSchema(limits: {min?: number; max: number}) {
  return createTextSchema(limits).refine(text => !containsBlockedWord(text), {
    message: BLOCKED_TEXT_MESSAGE,
    // The filter's cost grows with the length, so over-limit text skips it.
    when: ({issues}) => issues.length === 0,
  });
}

/** Like `createPublicTextSchema`, for a single line with single spaces. */
export function createPublicNameSchema(limits: {min: number; max: number}) {
  return z
    .string()
    .overwrite(text =>
      text
        .replace(INVISIBLE_PATTERN, '')
        .replace(/^[\s\p{Cf}\p{M}]+/u, '')
        .replace(/[\s\p{Cc}]+/gu, ' '),
    )
    .pipe(createPublicTextSchema(limits));
}
