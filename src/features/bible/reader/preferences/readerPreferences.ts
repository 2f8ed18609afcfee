import {z} from 'zod';

import {defineSetting} from '@/lib/settings/setting';
import {FONTS} from '@/styles/typography';

export const MIN_FONT_SIZE = 14;
export const MAX_FONT_SIZE = 30;

export const readerPreferencesSchema = z.object({
  font: z.enum(['serif', 'sans', 'hyperlegible']),
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE),
  lineSpacing: z.enum(['compact', 'normal', 'relaxed']),
  theme: z.enum(['system', 'paper', 'sepia', 'night']),
  hasRedLetters: z.boolean(),
  shouldKeepAwake: z.boolean(),
  // Preferences stored by version 1.0.0 lack this field.
  speechSpeed: z.enum(['slow', 'normal', 'fast']).default('normal'),
});

export type ReaderPreferences = z.infer<typeof readerPreferencesSchema>;

export const READER_PREFERENCES_SETTING = defineSetting(
  'preference',
  'reader',
  readerPreferencesSchema,
  {
    font: 'serif',
    fontSize: 19,
    lineSpacing: 'normal',
    theme: 'system',
    hasRedLetters: true,
    shouldKeepAwake: false,
    speechSpeed: 'normal',
  },
);

/** Italics are families of their own: iOS does not slant a loaded font for `fontStyle`. */
export const READER_FONTS = {
  serif: {regular: FONTS.serif, italic: FONTS.serifItalic},
  sans: {regular: FONTS.regular, italic: FONTS.regularItalic},
  hyperlegible: {regular: FONTS.hyperlegible, italic: FONTS.hyperlegibleItalic},
} as const;

/** Multiples of the synthesizer's default rate. */
export const SPEECH_RATES = {slow: 0.8, normal: 1, fast: 1.2};

const LINE_HEIGHT_RATIOS = {compact: 1.4, normal: 1.63, relaxed: 1.9};

export function getLineHeight({
  fontSize,
  lineSpacing,
}: ReaderPreferences): number {
  return Math.round(fontSize * LINE_HEIGHT_RATIOS[lineSpacing]);
}
