import {z} from 'zod';

import {BOOKS, getBook} from '@/lib/scripture/books';
import {parsePassage} from '@/lib/scripture/passage';
import {createTextSchema} from '@contracts/text';
import {epochMsSchema} from '@contracts/time';

export const MAX_NOTE_LENGTH = 1000;
/** The length of Psalm 119. */
const MAX_VERSE = 176;

export const HIGHLIGHT_COLORS = [
  'yellow',
  'green',
  'blue',
  'purple',
  'pink',
  'orange',
] as const;

export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export const verseReferenceSchema = z
  .object({
    book: z.enum(BOOKS.map(book => book.id)),
    chapter: z.int().min(1),
    verse: z.int().min(1).max(MAX_VERSE),
  })
  .refine(({book, chapter}) => chapter <= getBook(book).chapterCount, {
    path: ['chapter'],
    error: 'chapter must not exceed the chapter count of book',
  });

/** A row of `highlights`. */
export const highlightSchema = verseReferenceSchema.safeExtend({
  color: z.enum(HIGHLIGHT_COLORS),
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
});

/** A row of `bookmarks`. */
export const bookmarkSchema = z.object({
  id: z.uuid(),
  reference: z.string().refine(osis => parsePassage(osis) !== null, {
    error: 'reference must be an OSIS passage',
  }),
  note: createTextSchema({max: MAX_NOTE_LENGTH}),
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
});

export type Highlight = z.infer<typeof highlightSchema>;
export type Bookmark = z.infer<typeof bookmarkSchema>;
