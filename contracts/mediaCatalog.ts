import {z} from 'zod';

/** A relative path of the form `directory/file.ext`, which cannot leave the media directory. */
const mediaPathSchema = z.string().regex(/^[a-z]+\/[a-z0-9-]+\.[a-z0-9]+$/);

const mediaFileSchema = z.object({
  id: z.string().min(1),
  title: z.string().min(1),
  remotePath: mediaPathSchema,
  sizeBytes: z.int().positive(),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  credit: z.string().min(1),
});

const trackSchema = mediaFileSchema.extend({
  durationSec: z.int().positive(),
  /** OSIS reference of the passage shown with the track. */
  reference: z.string(),
});

export const mediaItemSchema = z.discriminatedUnion('kind', [
  mediaFileSchema.extend({
    kind: z.literal('translation'),
    abbreviation: z.string(),
    /** BCP 47 language tag. */
    language: z.string(),
  }),
  mediaFileSchema.extend({kind: z.literal('topics')}),
  trackSchema.extend({
    kind: z.literal('music'),
    author: z.string(),
    year: z.int(),
    meditation: z.string(),
  }),
  trackSchema.extend({
    kind: z.literal('prayer'),
    paragraphs: z.array(z.string()),
    isVoiceSynthesized: z.boolean(),
  }),
]);

/** The format of media/catalog.json. */
export const mediaCatalogSchema = z.object({
  version: z.literal(1),
  items: z.array(mediaItemSchema),
});

export type MediaItem = z.infer<typeof mediaItemSchema>;
