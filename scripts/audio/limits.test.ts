import {assertWithinLimits} from './limits';

const hymn = {id: 'hymn', kind: 'music'} as const;
const measurement = {durationSec: 150, loudnessLufs: -18, truePeakDb: -3};

describe('assertWithinLimits', () => {
  it('accepts a measurement within every limit', () => {
    expect(() => assertWithinLimits(hymn, measurement)).not.toThrow();
  });

  it.each([
    ['durationSec', 119],
    ['durationSec', 241],
    ['loudnessLufs', -19.5],
    ['loudnessLufs', -16.5],
    ['truePeakDb', -0.5],
  ])('rejects a hymn whose %s is %d', (field, value) => {
    expect(() =>
      assertWithinLimits(hymn, {...measurement, [field]: value}),
    ).toThrow(`hymn: ${field} must be`);
  });
});
