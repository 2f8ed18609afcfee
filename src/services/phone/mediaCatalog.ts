import {z} from 'zod';

import {
  mediaCatalogSchema,
  mediaItemSchema,
  type MediaItem,
} from '@contracts/mediaCatalog';

const KNOWN_KINDS = new Set<string>(
  mediaItemSchema.options.map(option => option.shape.kind.value),
);

const openCatalogSchema = mediaCatalogSchema.extend({
  items: z.array(z.looseObject({kind: z.string()})),
});

/** Throws on an invalid catalog. Skips items of a kind that only a later app version knows. */
export function parseCatalog(json: unknown): MediaItem[] {
  return openCatalogSchema
    .parse(json)
    .items.filter(item => KNOWN_KINDS.has(item.kind))
    .map(item => mediaItemSchema.parse(item));
}

function isSameEntry(first: MediaItem, second: MediaItem): boolean {
  return (
    first.remotePath === second.remotePath ||
    (first.kind === second.kind && first.id === second.id)
  );
}

/** An installed item stays listed as it was downloaded, even if the catalog replaced or dropped it. */
export function mergeInstalledItems(
  catalogItems: MediaItem[],
  installedItems: MediaItem[],
): MediaItem[] {
  const currentItems = catalogItems.map(
    item =>
      installedItems.find(installed => isSameEntry(installed, item)) ?? item,
  );
  return [...new Set([...currentItems, ...installedItems])];
}
