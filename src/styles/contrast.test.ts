import {getContrastRatio} from '@test/contrast';

import {COVER_GRADIENTS, THEMES} from './themes';

const TONES = ['primary', 'amber', 'emerald', 'rose', 'sky'];
const SURFACES = ['background', 'surface', 'sheet'];

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'textTertiary', ...TONES].flatMap(foreground =>
    SURFACES.map(background => [foreground, background]),
  ),
  ...TONES.flatMap(tone =>
    [tone, 'text', 'textSecondary'].map(foreground => [
      foreground,
      `${tone}Tint`,
    ]),
  ),
  ['onPrimary', 'primary'],
  ['onHeaderButton', 'headerButton'],
];

describe.each(Object.values(THEMES))(
  '$scheme theme',
  ({colors, headerGradient}) => {
    test.each(TEXT_PAIRS)(
      '%s on %s has a contrast of at least 4.5',
      (foreground, background) => {
        expect(
          getContrastRatio(colors[foreground], colors[background]),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );

    test.each(headerGradient)(
      'header text on %s has a contrast of at least 4.5',
      background => {
        expect(
          getContrastRatio(colors.onHeaderSecondary, background),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );

    test('switchTrack on surface has a contrast of at least 3', () => {
      expect(
        getContrastRatio(colors.switchTrack, colors.surface),
      ).toBeGreaterThanOrEqual(3);
    });
  },
);

test.each(Object.values(COVER_GRADIENTS).flat())(
  'white on cover color %s has a contrast of at least 4.5',
  background => {
    expect(getContrastRatio('#ffffff', background)).toBeGreaterThanOrEqual(4.5);
  },
);
