import {useSetting} from '@/services/storage';
import {useTheme} from '@/styles/useTheme';

import {
  READER_PREFERENCES_SETTING,
  type ReaderPreferences,
} from './readerPreferences';
import {getReaderTheme, type ReaderTheme} from './readerThemes';

export interface ReaderAppearance {
  preferences: ReaderPreferences;
  theme: ReaderTheme;
}

export function useReaderAppearance(): ReaderAppearance {
  const [preferences] = useSetting(READER_PREFERENCES_SETTING);
  const {scheme} = useTheme();
  return {preferences, theme: getReaderTheme(preferences.theme, scheme)};
}
