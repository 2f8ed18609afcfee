import type {TrackSource} from './trackSource';

export const DURATION_RANGES = {
  music: {minSec: 120, maxSec: 240},
  prayer: {minSec: 60, maxSec: 180},
};
export const TARGET_LOUDNESS_LUFS = -18;
export const MAX_TOTAL_BYTES = 22_000_000;

const LOUDNESS_TOLERANCE_LU = 1;
const MAX_TRUE_PEAK_DB = -1;

export interface Measurement {
  durationSec: number;
  loudnessLufs: number;
  truePeakDb: number;
}

/** Throws if the duration, loudness or true peak of a track is out of range. */
export function assertWithinLimits(
  {id, kind}: Pick<TrackSource, 'id' | 'kind'>,
  {durationSec, loudnessLufs, truePeakDb}: Measurement,
): void {
  const {minSec, maxSec} = DURATION_RANGES[kind];
  if (durationSec < minSec || durationSec > maxSec) {
    throw new Error(
      `${id}: durationSec must be ${minSec} to ${maxSec}, received ${durationSec}`,
    );
  }
  if (Math.abs(loudnessLufs - TARGET_LOUDNESS_LUFS) > LOUDNESS_TOLERANCE_LU) {
    throw new Error(
      `${id}: loudnessLufs must be within ${LOUDNESS_TOLERANCE_LU} of ${TARGET_LOUDNESS_LUFS}, received ${loudnessLufs}`,
    );
  }
  if (truePeakDb > MAX_TRUE_PEAK_DB) {
    throw new Error(
      `${id}: truePeakDb must be <= ${MAX_TRUE_PEAK_DB}, received ${truePeakDb}`,
    );
  }
}
