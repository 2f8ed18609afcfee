import {THEMES} from '@/styles/themes';
import {getContrastRatio} from '@test/contrast';

import catalog from '../../../../media/catalog.json';
import {getScene} from './scenes';

const tracks = catalog.items.filter(item => 'durationSec' in item);

test('gives each track in the catalog its own combination of palette, terrain and motif', () => {
  const combinations = tracks.map(({id}) =>
    JSON.stringify({...getScene(id), seed: 0}),
  );
  expect(new Set(combinations).size).toBe(tracks.length);
});

test('derives different scenes for tracks added after the release', () => {
  expect(getScene('new-hymn-1').palette).not.toBe(
    getScene('new-hymn-2').palette,
  );
});

test('keeps the player’s byline readable on the nearest land color', () => {
  const ratios = tracks.map(({id}) =>
    getContrastRatio(
      THEMES.light.colors.onHeaderSecondary,
      getScene(id).palette.land[2],
    ),
  );
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});
