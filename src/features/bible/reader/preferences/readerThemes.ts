import {THEMES, type ColorScheme, type Theme} from '@/styles/themes';

import type {ReaderPreferences} from './readerPreferences';

/** A Theme, so that shared components inside the reader follow it through ThemeContext. */
export interface ReaderTheme extends Theme {
  wordsOfJesus: string;
}

export const READER_THEMES = {
  paper: {
    ...THEMES.light,
    colors: {...THEMES.light.colors, background: '#fdfbf7', text: '#1c1917'},
    wordsOfJesus: '#b91c1c',
  },
  sepia: {
    ...THEMES.light,
    colors: {
      ...THEMES.light.colors,
      background: '#f4ead5',
      surface: '#fbf5e6',
      border: '#e0d1b0',
      text: '#3b2f20',
      textSecondary: '#5c4b35',
      textTertiary: '#73603f',
      primary: '#854a14',
      primaryTint: '#e9d8b4',
    },
    wordsOfJesus: '#a31d1d',
  },
  night: {
    ...THEMES.dark,
    colors: {...THEMES.dark.colors, text: '#e2e8f0'},
    wordsOfJesus: '#fca5a5',
  },
} satisfies Record<string, ReaderTheme>;

export function getReaderTheme(
  name: ReaderPreferences['theme'],
  appScheme: ColorScheme,
): ReaderTheme {
  if (name !== 'system') return READER_THEMES[name];
  return appScheme === 'dark' ? READER_THEMES.night : READER_THEMES.paper;
}
