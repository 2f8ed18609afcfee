import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {z} from 'zod';

import type {AppExport} from './analysis';

const metadataSchema = z.object({
  fileMetadata: z.record(z.string(), z.object({bundle: z.string()})),
});
const assetMapSchema = z.record(
  z.string(),
  z.object({files: z.array(z.string())}),
);
const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});

/** Reads the output of `expo export --source-maps --dump-assetmap` for one platform. */
export function readExport(
  outputDirectory: string,
  platform: string,
): AppExport {
  const readJson = (file: string): unknown =>
    JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));

  const metadata = metadataSchema.parse(readJson('metadata.json'));
  const bundle = metadata.fileMetadata[platform]?.bundle;
  if (!bundle) {
    throw new Error(`${outputDirectory} has no bundle for ${platform}`);
  }
  const sourceMap = sourceMapSchema.parse(readJson(`${bundle}.map`));
  const assetMap = assetMapSchema.parse(readJson('assetmap.json'));

  return {
    bundleByteCount: statSync(path.join(outputDirectory, bundle)).size,
    sources: sourceMap.sources.map((source, index) => ({
      name: source.replace(/^\//, ''),
      byteCount: Buffer.byteLength(sourceMap.sourcesContent[index] ?? ''),
    })),
    assets: Object.values(assetMap)
      .flatMap(asset => asset.files)
      .map(file => ({
        name: path.relative('.', file),
        byteCount: statSync(file).size,
      })),
  };
}
