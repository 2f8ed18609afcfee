import {READER_PREFERENCES_SETTING} from '@/features/bible/reader/preferences/readerPreferences';
import {READING_POSITION_SETTING} from '@/features/bible/reader/readingPosition';
import {TRANSLATION_SETTING} from '@/features/bible/translations/translation';
import {NOTIFICATION_SETTING} from '@/features/fasting/notifications/notificationSettings';
import {parseSetting, type Setting} from '@/lib/settings/setting';
import type {StoredSettings} from '@/lib/settings/settingsStore';
import {THEME_SETTING} from '@/styles/useTheme';

const PREFERENCES: Setting<unknown>[] = [
  NOTIFICATION_SETTING,
  READER_PREFERENCES_SETTING,
  READING_POSITION_SETTING,
  THEME_SETTING,
  TRANSLATION_SETTING,
];

export function getPreferences(settings: StoredSettings): StoredSettings {
  return Object.fromEntries(
    PREFERENCES.map(setting => [
      setting.key,
      parseSetting(setting, settings[setting.key]),
    ]),
  );
}

/** Returns the valid preferences of `imported` that differ from `settings`, and no other key. */
export function getPreferenceChanges(
  settings: StoredSettings,
  imported: StoredSettings,
): StoredSettings {
  const currentPreferences = getPreferences(settings);
  return Object.fromEntries(
    PREFERENCES.flatMap(({key, schema}) => {
      const {success, data} = schema.safeParse(imported[key]);
      const isChanged =
        success &&
        JSON.stringify(data) !== JSON.stringify(currentPreferences[key]);
      return isChanged ? [[key, data]] : [];
    }),
  );
}
