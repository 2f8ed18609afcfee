import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} from 'expo/config-plugins';

const RULES_RESOURCE_NAME = 'data_extraction_rules';

// Android matches each domain separately: `root` does not cover the others.
// expo-sqlite and expo-file-system write to `file`, AsyncStorage to `database`.
const ANDROID_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const EXCLUDE_ELEMENTS = ANDROID_DOMAINS.map(
  domain => `    <exclude domain="${domain}" path="." />`,
).join('\n');

const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ELEMENTS}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ELEMENTS}
  </device-transfer>
</data-extraction-rules>
`;

// expo-sqlite and expo-file-system write under Documents. The attribute covers
// a directory's contents, and is set at each launch as file operations can reset it.
const EXCLUDE_DOCUMENTS_SWIFT = `    do {
      var documentsURL = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsURL.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents: %@", error.localizedDescription)
    }`;

const withDataExtractionRulesFile: ConfigPlugin = config =>
  withDangerousMod(config, [
    'android',
    async modConfig => {
      const outputDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      await mkdir(outputDirectory, {recursive: true});
      await writeFile(
        path.join(outputDirectory, `${RULES_RESOURCE_NAME}.xml`),
        DATA_EXTRACTION_RULES,
      );
      return modConfig;
    },
  ]);

// From Android 12, `allowBackup: false` no longer stops device-to-device transfer.
const withDataExtractionRulesAttribute: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    application.$['android:dataExtractionRules'] =
      `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });

const withDocumentsExclusion: ConfigPlugin = config =>
  withAppDelegate(config, modConfig => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      tag: 'horeb-backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

const withAsyncStorageExclusion: ConfigPlugin = config =>
  withInfoPlist(config, modConfig => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return modConfig;
  });

/** Excludes the database, documents and AsyncStorage from Android and iOS backups. */
const withBackupExclusion: ConfigPlugin = config =>
  withPlugins(config, [
    withDataExtractionRulesFile,
    withDataExtractionRulesAttribute,
    withDocumentsExclusion,
    withAsyncStorageExclusion,
  ]);

export default withBackupExclusion;
