import {blendColors, getContrastRatio} from '@test/contrast';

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

/** Icons and the parts of a switch, for which WCAG asks 3. */
const GRAPHIC_PAIRS = [
  ...SURFACES.map(background => ['switchTrack', background]),
  ['switchThumb', 'switchTrack'],
  // A progress bar on its track, and a toast's icons.
  ['primary', 'border'],
  ['rose', 'primaryTint'],
  ['emerald', 'primaryTint'],
];

/** `fill` is a translucent color between the foreground and the header's gradient. */
const HEADER_PAIRS = [
  {foreground: 'onHeader', minRatio: 4.5},
  {foreground: 'onHeaderSecondary', minRatio: 4.5},
  {foreground: 'onHeader', fill: 'headerControl', minRatio: 4.5},
  {foreground: 'onHeader', fill: 'headerTrack', minRatio: 4.5},
  {foreground: 'ringProgress', minRatio: 3},
  {foreground: 'ringProgress', fill: 'headerControl', minRatio: 3},
];

test('every color but the scrim is in a pair', () => {
  const pairedNames = [
    ...TEXT_PAIRS,
    ...GRAPHIC_PAIRS,
    ...HEADER_PAIRS.map(({foreground, fill}) => [foreground, fill]),
  ].flat();

  expect(
    Object.keys(THEMES.light.colors).filter(
      name => !pairedNames.includes(name),
    ),
  ).toEqual(['scrim']);
});

describe.each(Object.values(THEMES))(
  '$scheme theme',
  ({colors, headerGradient}) => {
    test.each([
      ...TEXT_PAIRS.map(pair => [...pair, 4.5]),
      ...GRAPHIC_PAIRS.map(pair => [...pair, 3]),
    ])(
      '%s on %s has a contrast of at least %d',
      (foreground, background, minRatio) => {
        expect(
          getContrastRatio(colors[foreground], colors[background]),
        ).toBeGreaterThanOrEqual(minRatio);
      },
    );

    describe.each(headerGradient)('on the header at %s', gradientColor => {
      test.each(HEADER_PAIRS)(
        '$foreground with fill $fill has a contrast of at least $minRatio',
        ({foreground, fill, minRatio}) => {
          const background = fill
            ? blendColors(colors[fill], gradientColor)
            : gradientColor;

          expect(
            getContrastRatio(colors[foreground], background),
          ).toBeGreaterThanOrEqual(minRatio);
        },
      );
    });

    // Gold text sits only in the upper half of a gradient.
    test.each(headerGradient.slice(0, 2))(
      'ringProgress as text on %s has a contrast of at least 4.5',
      background => {
        expect(
          getContrastRatio(colors.ringProgress, background),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );
  },
);

test.each(Object.values(COVER_GRADIENTS).flat())(
  'white on cover color %s has a contrast of at least 4.5',
  background => {
    expect(getContrastRatio('#ffffff', background)).toBeGreaterThanOrEqual(4.5);
  },
);
