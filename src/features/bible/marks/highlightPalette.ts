import type {ColorScheme} from '@/styles/themes';

import type {HighlightColor} from './markSchemas';

/** The background of highlighted text. Swatches show the light value in both schemes. */
export const HIGHLIGHT_PALETTE: Record<
  HighlightColor,
  Record<ColorScheme, string>
> = {
  yellow: {light: '#fde68a', dark: '#4d3f10'},
  green: {light: '#a7f3d0', dark: '#124636'},
  blue: {light: '#bae6fd', dark: '#123f5c'},
  purple: {light: '#ddd6fe', dark: '#472b73'},
  pink: {light: '#fecdd3', dark: '#5c2139'},
  orange: {light: '#fed7aa', dark: '#5e3013'},
};
