import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const inputDirectory = path.join(projectRoot, 'plugins/androidBackup');
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res/xml');
      await cp(inputDirectory, outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);

const withRuleAttributes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

/** Replaces expo-secure-store's backup rules, which omit the database and so a guest's history. */
const withAndroidBackup: ConfigPlugin = (config) =>
  withPlugins(config, [withRuleFiles, withRuleAttributes]);

export default withAndroidBackup;
