import {getContrastRatio} from '@test/contrast';

import {HIGHLIGHT_PALETTE} from '../../marks/highlightPalette';
import {READER_THEMES} from './readerThemes';

describe.each(Object.entries(READER_THEMES))(
  'the %s theme',
  (_name, {colors, scheme, wordsOfJesus}) => {
    const textColors = {...colors, wordsOfJesus};

    test.each([
      ['text', 'background'],
      ['textSecondary', 'background'],
      ['textTertiary', 'background'],
      ['primary', 'background'],
      ['wordsOfJesus', 'background'],
      ['text', 'primaryTint'],
      ['textSecondary', 'primaryTint'],
      ['primary', 'primaryTint'],
      ['wordsOfJesus', 'primaryTint'],
      ['textSecondary', 'surface'],
      ['onPrimary', 'primary'],
    ])('has a contrast of 4.5 for %s on %s', (foreground, background) => {
      expect(
        getContrastRatio(textColors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    });

    test.each(Object.keys(HIGHLIGHT_PALETTE))(
      'has a contrast of 4.5 for text highlighted in %s',
      color => {
        expect(
          getContrastRatio(colors.text, HIGHLIGHT_PALETTE[color][scheme]),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );
  },
);
