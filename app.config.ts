import type {ExpoConfig} from 'expo/config';

import {description, version} from './package.json';

const APPLICATION_ID = 'app.horeb.fasting';

/** Permissions that the Expo template or a native library declares and the app never uses. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Remote push, declared by firebase-messaging through expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  // Install attribution, declared by installreferrer through expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badge counts, declared by ShortcutBadger through expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** `rootDirectory` is the path from the Expo project root to the repository root. */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const brandDirectory = `${rootDirectory}/assets/brand`;

  return {
    name: 'Horeb',
    slug: 'horeb',
    scheme: 'horeb',
    description,
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${brandDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: {usesNonExemptEncryption: false},
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      // Without it, Android 12 and later may deliver a reminder up to an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${brandDirectory}/adaptive-foreground.png`,
        backgroundImage: `${brandDirectory}/adaptive-background.png`,
        monochromeImage: `${brandDirectory}/adaptive-monochrome.png`,
      },
    },
    updates: {enabled: false},
    experiments: {typedRoutes: false},
    plugins: [
      ['expo-router', {sitemap: false}],
      'expo-asset',
      'expo-sharing',
      'expo-sqlite',
      '@react-native-community/datetimepicker',
      [
        'expo-audio',
        {
          enableBackgroundPlayback: true,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-local-authentication',
        {faceIDPermission: 'Horeb uses Face ID to unlock your journal.'},
      ],
      ['expo-localization', {supportedLocales: ['en']}],
      [
        'expo-notifications',
        {icon: `${brandDirectory}/notification.png`, color: '#4f46e5'},
      ],
      [
        'expo-splash-screen',
        {
          image: `${brandDirectory}/splash.png`,
          imageWidth: 180,
          backgroundColor: '#1e1b4b',
          dark: {backgroundColor: '#0a0d1a'},
        },
      ],
      `${rootDirectory}/plugins/withBackupExclusion`,
    ],
  };
}

export default createAppConfig('.');
