import {z} from 'zod';

/** `String.length` counts UTF-16 code units, so it counts most emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/**
 * Returns a schema that trims a string, normalizes it to NFC and limits its
 * length in code points. It raises zod's standard `too_small` and `too_big` issues.
 */
export function createTextSchema({min = 0, max}: {min?: number; max: number}) {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .superRefine((text, context) => {
      const length = countCodePoints(text);
      const issue = {origin: 'string', inclusive: true, input: text} as const;
      if (length < min) {
        context.addIssue({...issue, code: 'too_small', minimum: min});
      } else if (length > max) {
        context.addIssue({...issue, code: 'too_big', maximum: max});
      }
    });
}
