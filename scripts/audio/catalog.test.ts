import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {mediaCatalogSchema} from '@contracts/mediaCatalog';

import {MEDIA_DIRECTORY} from '../media/catalog';
import {createCatalogItem} from './catalogItem';
import {DURATION_RANGES, MAX_TOTAL_BYTES} from './limits';
import {HYMNS} from './sources/hymns';
import {PRAYERS} from './sources/prayers';

function readMediaFile(remotePath) {
  return readFileSync(path.join(MEDIA_DIRECTORY, remotePath));
}

/** Reads the timescale and duration fields of an MP4 file's version 0 `mvhd` box. */
function readDurationSec(bytes) {
  const typeOffset = bytes.indexOf('mvhd');
  return (
    bytes.readUInt32BE(typeOffset + 20) / bytes.readUInt32BE(typeOffset + 16)
  );
}

const tracks = mediaCatalogSchema
  .parse(JSON.parse(readMediaFile('catalog.json').toString()))
  .items.filter(item => item.kind === 'music' || item.kind === 'prayer');

describe('the audio catalog', () => {
  it.each([
    ['music', 10],
    ['prayer', 8],
  ])('has at least the minimum count of %s tracks, %d', (kind, minCount) => {
    const trackCount = tracks.filter(track => track.kind === kind).length;

    expect(trackCount).toBeGreaterThanOrEqual(minCount);
  });

  it('lists each file in media/audio exactly once', () => {
    const expectedPaths = readdirSync(path.join(MEDIA_DIRECTORY, 'audio')).map(
      fileName => `audio/${fileName}`,
    );

    expect(tracks.map(track => track.remotePath).sort()).toEqual(
      expectedPaths.sort(),
    );
  });

  it('matches the sources and the size, checksum and duration of the files', () => {
    const expectedTracks = [...HYMNS, ...PRAYERS].map(source =>
      createCatalogItem(
        source,
        readDurationSec(readMediaFile(`audio/${source.id}.m4a`)),
      ),
    );

    expect(tracks).toEqual(expectedTracks);
  });

  it('totals at most MAX_TOTAL_BYTES', () => {
    const totalBytes = tracks.reduce((sum, track) => sum + track.sizeBytes, 0);

    expect(totalBytes).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
  });
});

describe.each(tracks)('the track $id', track => {
  it('has a duration within the range of its kind', () => {
    const {minSec, maxSec} = DURATION_RANGES[track.kind];

    expect(track.durationSec).toBeGreaterThanOrEqual(minSec);
    expect(track.durationSec).toBeLessThanOrEqual(maxSec);
  });

  it('stores the moov box before the mdat box (faststart)', () => {
    const bytes = readMediaFile(track.remotePath);

    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });
});

describe('createCatalogItem', () => {
  it('labels a recorded prayer as not synthesized and uses its credit', () => {
    const audio = {fileName: 'prayer.flac', credit: 'Recorded for Horeb.'};

    expect(createCatalogItem({...PRAYERS[0], audio}, 90)).toMatchObject({
      isVoiceSynthesized: false,
      credit: 'Recorded for Horeb.',
    });
  });
});
