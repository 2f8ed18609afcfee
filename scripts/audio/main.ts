// Usage: npm run build:audio -- [track id ...]
// Renders the given tracks (default: all) into media/audio/ and updates the catalog.
import {copyFileSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {MEDIA_DIRECTORY, replaceCatalogItems} from '../media/catalog';
import {createCatalogItem, getRemotePath} from './catalogItem';
import {assertWithinLimits, MAX_TOTAL_BYTES} from './limits';
import {getRequiredPackages, renderTrack} from './render';
import {HYMNS} from './sources/hymns';
import {PRAYERS} from './sources/prayers';
import {
  assertPackagesInstalled,
  measureLoudness,
  probeDurationSec,
} from './tools';
import type {TrackSource} from './trackSource';

const SOURCES: TrackSource[] = [...HYMNS, ...PRAYERS];

function getSource(id: string): TrackSource {
  const source = SOURCES.find(candidate => candidate.id === id);
  if (!source) throw new Error(`No track source has id "${id}"`);
  return source;
}

function getOutputPath(source: TrackSource): string {
  return path.join(MEDIA_DIRECTORY, getRemotePath(source));
}

/** Replaces the track's file in media/ only if the new one is within limits. */
function buildTrack(source: TrackSource): void {
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'horeb-audio-'));
  try {
    const trackPath = renderTrack(source, workDirectory);
    const durationSec = probeDurationSec(trackPath);
    const {loudnessLufs, truePeakDb} = measureLoudness(trackPath);
    assertWithinLimits(source, {durationSec, loudnessLufs, truePeakDb});
    copyFileSync(trackPath, getOutputPath(source));
    console.log(
      `${source.id}: ${Math.round(durationSec)} s, ${loudnessLufs} LUFS, ${truePeakDb} dBTP`,
    );
  } finally {
    rmSync(workDirectory, {recursive: true});
  }
}

function writeCatalog(): void {
  const items = SOURCES.map(source =>
    createCatalogItem(source, probeDurationSec(getOutputPath(source))),
  );
  replaceCatalogItems(items);

  const totalBytes = items.reduce((sum, item) => sum + item.sizeBytes, 0);
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new Error(
      `totalBytes must be <= ${MAX_TOTAL_BYTES}, received ${totalBytes}`,
    );
  }
  console.log(`${items.length} tracks, ${totalBytes} bytes`);
}

try {
  const ids = process.argv.slice(2);
  const selectedSources = ids.length > 0 ? ids.map(getSource) : SOURCES;
  assertPackagesInstalled(selectedSources.flatMap(getRequiredPackages));
  selectedSources.forEach(buildTrack);
  writeCatalog();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
