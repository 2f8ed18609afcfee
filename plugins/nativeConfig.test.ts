import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import {AndroidConfig, XML} from 'expo/config-plugins';

import {dependencies} from '../package.json';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'assets/brand',
  'plugins',
];
const PREBUILD_TIMEOUT_MS = 300_000;
const ANDROID_MAIN = 'android/app/src/main';
const LIBRARY_MANIFEST_PATH = 'android/src/main/AndroidManifest.xml';

let projectDirectory;
let manifest;
let application;
let infoPlist;

const resolveOutput = file => path.join(projectDirectory, file);
const readOutput = file => fs.readFileSync(resolveOutput(file), 'utf8');

/** Merges the manifests of the direct dependencies into the app's, as Gradle does. */
async function listMergedPermissions() {
  const libraryManifests = await Promise.all(
    Object.keys(dependencies)
      .map(name =>
        resolveOutput(`node_modules/${name}/${LIBRARY_MANIFEST_PATH}`),
      )
      .filter(file => fs.existsSync(file))
      .map(file => XML.parseXMLAsync(fs.readFileSync(file, 'utf8'))),
  );
  const elements = [manifest, ...libraryManifests].flatMap(
    document => document.manifest['uses-permission'] ?? [],
  );
  const permissions = new Set(elements.map(({$}) => $['android:name']));
  for (const {$} of elements) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  return [...permissions].sort();
}

beforeAll(async () => {
  projectDirectory = fs.mkdtempSync(path.join(tmpdir(), 'horeb-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(ROOT_DIRECTORY, input), resolveOutput(input), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    resolveOutput('node_modules'),
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    stdio: 'pipe',
    timeout: PREBUILD_TIMEOUT_MS,
  });

  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    resolveOutput(`${ANDROID_MAIN}/AndroidManifest.xml`),
  );
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  infoPlist = plist.parse(readOutput('ios/Horeb/Info.plist'));
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(projectDirectory, {recursive: true}));

describe('the generated Android project', () => {
  it('is named Horeb', () => {
    expect(readOutput(`${ANDROID_MAIN}/res/values/strings.xml`)).toContain(
      '<string name="app_name">Horeb</string>',
    );
  });

  it('has the application id app.horeb.fasting', () => {
    expect(readOutput('android/app/build.gradle')).toContain(
      "applicationId 'app.horeb.fasting'",
    );
  });

  it('opens horeb:// links', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual([
      'horeb',
    ]);
  });

  it.each(['background', 'foreground', 'monochrome'])(
    'has a %s layer in its adaptive icon',
    layer => {
      expect(
        readOutput(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`),
      ).toContain(
        `<${layer} android:drawable="@mipmap/ic_launcher_${layer}"/>`,
      );
    },
  );

  it('has an icon for local notifications', () => {
    expect(application['meta-data']).toContainEqual({
      $: {
        'android:name': 'expo.modules.notifications.default_notification_icon',
        'android:resource': '@drawable/notification_icon',
      },
    });
  });

  it('sets allowBackup to false', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    async section => {
      const resourceName = application.$['android:dataExtractionRules'].replace(
        '@',
        '',
      );
      const rules = await XML.parseXMLAsync(
        readOutput(`${ANDROID_MAIN}/res/${resourceName}.xml`),
      );

      expect(rules['data-extraction-rules'][section]).toEqual([
        {
          exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(
            domain => ({$: {domain, path: '.'}}),
          ),
        },
      ]);
    },
  );

  it('declares a foreground service for playback only', () => {
    const serviceTypes = application.service.map(
      service => service.$['android:foregroundServiceType'],
    );

    expect(serviceTypes).toEqual(['mediaPlayback']);
  });

  it('requests only permissions that the app uses, with those of its libraries', async () => {
    expect(await listMergedPermissions()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });
});

describe('the generated iOS project', () => {
  it('is named Horeb', () => {
    expect(infoPlist.CFBundleDisplayName).toBe('Horeb');
  });

  it('has the bundle identifier app.horeb.fasting', () => {
    expect(readOutput('ios/Horeb.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.horeb\.fasting"?;/,
    );
  });

  it('opens horeb:// links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('horeb');
  });

  it('has an App Store icon', () => {
    const iconSet = 'ios/Horeb/Images.xcassets/AppIcon.appiconset';
    const [image] = JSON.parse(readOutput(`${iconSet}/Contents.json`)).images;

    expect(fs.existsSync(resolveOutput(`${iconSet}/${image.filename}`))).toBe(
      true,
    );
  });

  it('excludes Documents from backups before React Native starts', () => {
    expect(readOutput('ios/Horeb/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*documentsDirectory.*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s,
    );
  });

  it('excludes AsyncStorage from backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('runs in the background for audio only', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('asks only for Face ID', () => {
    const usageKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys).toEqual(['NSFaceIDUsageDescription']);
  });
});
