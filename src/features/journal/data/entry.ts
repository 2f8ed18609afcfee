import {z} from 'zod';

import {parsePassage} from '@/lib/scripture/passage';
import {idSchema} from '@contracts/identifiers';
import {createTextSchema} from '@contracts/text';
import {epochMsSchema} from '@contracts/time';

export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 10_000;
export const MAX_ANSWER_NOTE_LENGTH = 500;
export const MAX_REFERENCE_COUNT = 20;

export const ENTRY_TYPES = ['prayer', 'reflection', 'answered'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const referenceSchema = z
  .string()
  .refine(osis => parsePassage(osis) !== null);

export const answerNoteSchema = createTextSchema({max: MAX_ANSWER_NOTE_LENGTH});

/** The fields that the editor changes. */
export const entryContentSchema = z.object({
  title: createTextSchema({max: MAX_TITLE_LENGTH}),
  body: createTextSchema({max: MAX_BODY_LENGTH}),
  type: z.enum(ENTRY_TYPES),
  promptId: idSchema.nullable(),
  fastId: idSchema.nullable(),
  verseRefs: z.array(referenceSchema).max(MAX_REFERENCE_COUNT),
});

export const journalEntrySchema = entryContentSchema
  .extend({
    id: idSchema,
    answeredAt: epochMsSchema.nullable(),
    /** Kept, but neither shown nor searched, while `type` is not `answered`. */
    answerNote: answerNoteSchema,
    createdAt: epochMsSchema,
    updatedAt: epochMsSchema,
  })
  .refine(
    ({type, answeredAt}) => (type === 'answered') === (answeredAt !== null),
    {
      path: ['answeredAt'],
      error: 'answeredAt must be set if and only if type is "answered"',
    },
  );

/** Unsaved editor content. `id` is the entry that it edits or will create. Its text has no limit. */
export const journalDraftSchema = entryContentSchema.extend({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  updatedAt: epochMsSchema,
});

export type EntryContent = z.infer<typeof entryContentSchema>;
export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type JournalDraft = z.infer<typeof journalDraftSchema>;

export function hasText({
  title,
  body,
}: Pick<EntryContent, 'title' | 'body'>): boolean {
  return title.trim() !== '' || body.trim() !== '';
}
