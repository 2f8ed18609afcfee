import {createContext, use} from 'react';
import {StyleSheet} from 'react-native';
import {z} from 'zod';

import {defineSetting} from '@/lib/settings/setting';

import {THEMES, type Theme} from './themes';

export const THEME_SETTING = defineSetting(
  'preference',
  'theme',
  z.enum(['system', 'light', 'dark']),
  'system',
);

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds one style sheet per scheme, and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (theme: Theme) => Styles): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
