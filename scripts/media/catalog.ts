import {createHash} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import {mediaCatalogSchema, type MediaItem} from '@contracts/mediaCatalog';

export const MEDIA_DIRECTORY = path.resolve(__dirname, '../../media');
const CATALOG_PATH = path.join(MEDIA_DIRECTORY, 'catalog.json');

/** Returns the catalog fields that derive from the file at `remotePath` in media/. */
export function describeMediaFile(remotePath: string) {
  const bytes = readFileSync(path.join(MEDIA_DIRECTORY, remotePath));
  return {
    remotePath,
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  };
}

/** Replaces every catalog item that has the kind of one of `items`, and keeps the rest. */
export function replaceCatalogItems(items: MediaItem[]): void {
  const replacedKinds = new Set(items.map(item => item.kind));
  const catalog = mediaCatalogSchema.parse(
    JSON.parse(readFileSync(CATALOG_PATH, 'utf8')),
  );
  const keptItems = catalog.items.filter(item => !replacedKinds.has(item.kind));
  const updatedCatalog = mediaCatalogSchema.parse({
    ...catalog,
    items: [...keptItems, ...items].sort((first, second) =>
      first.kind.localeCompare(second.kind),
    ),
  });
  writeFileSync(CATALOG_PATH, `${JSON.stringify(updatedCatalog, null, 2)}\n`);
}
