import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useMemo, type PropsWithChildren} from 'react';
import {useColorScheme} from 'react-native';

import {useServices} from '@/services/ServicesContext';
import {useSetting} from '@/services/storage';
import {THEMES} from '@/styles/themes';
import {THEME_SETTING, ThemeContext} from '@/styles/useTheme';

export function ThemeProvider({children}: PropsWithChildren) {
  const {setNativeColorScheme} = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference] = useSetting(THEME_SETTING);
  const theme = THEMES[preference === 'system' ? systemScheme : preference];

  useEffect(() => {
    setNativeColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference, setNativeColorScheme]);

  // The native stack shows this background behind the screens during a transition.
  const navigationTheme = useMemo(() => {
    const baseTheme = theme.scheme === 'dark' ? DarkTheme : DefaultTheme;
    const {background} = theme.colors;
    return {...baseTheme, colors: {...baseTheme.colors, background}};
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      {/* Headers are dark in both schemes. */}
      <StatusBar style="light" />
      <NavigationThemeProvider value={navigationTheme}>
        {children}
      </NavigationThemeProvider>
    </ThemeContext>
  );
}
