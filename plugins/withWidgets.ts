import {
  type ConfigPlugin,
  withDangerousMod,
  withFinalizedMod,
  withPlugins,
  withStringsXml,
} from 'expo/config-plugins';
import { cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ResourcePath, WithAndroidWidgetsParams } from 'react-native-android-widget';

import { appGroup, widgetName } from '../src/widgets/identifiers.json';

const FONT_DIRECTORY = './node_modules/@expo-google-fonts/readex-pro';
const FONT_PATHS: ResourcePath[] = [
  `${FONT_DIRECTORY}/400Regular/ReadexPro_400Regular.ttf`,
  `${FONT_DIRECTORY}/600SemiBold/ReadexPro_600SemiBold.ttf`,
];

const androidWidgetParams: WithAndroidWidgetsParams = {
  fonts: FONT_PATHS,
  widgets: [
    {
      name: widgetName,
      label: '@string/app_name',
      description: 'Today’s revision, the next prayer and the Qibla.',
      previewImage: './assets/images/widget-preview.png',
      minWidth: '110dp',
      minHeight: '50dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      // The shortest period that Android allows.
      updatePeriodMillis: 30 * 60_000,
    },
  ],
};

/** The app and its iOS widget target share the timeline through this App Group. */
const withAppGroup: ConfigPlugin = (config) => {
  const entitlements = {
    ...config.ios?.entitlements,
    'com.apple.security.application-groups': [appGroup],
  };
  return { ...config, ios: { ...config.ios, entitlements } };
};

/** An app extension loads only the fonts of its own bundle. */
const withIosWidgetFonts: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const fontPath of FONT_PATHS) {
        const outputPath = path.join(projectRoot, 'targets/widget/fonts', path.basename(fontPath));
        await cp(path.join(projectRoot, fontPath), outputPath);
      }
      return modConfig;
    },
  ]);

/** Allows the Android widget on the lock screen. The library writes only `home_screen`. */
const withKeyguardCategory: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'android',
    async (modConfig) => {
      const providerPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        `app/src/main/res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`,
      );
      const xml = await readFile(providerPath, 'utf8');
      await writeFile(providerPath, xml.replace('"home_screen"', '"home_screen|keyguard"'));
      return modConfig;
    },
  ]);

/**
 * Lets src/i18n/ar/native.json translate the description, which the library marks untranslatable.
 * List it before the library, because mods run in reverse order.
 */
const withTranslatableDescription: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const name = `widget_${widgetName.toLowerCase()}_description`;
    const description = modConfig.modResults.resources.string?.find(({ $ }) => $.name === name);
    if (!description) throw new Error(`strings.xml has no string named ${name}`);
    delete description.$.translatable;
    return modConfig;
  });

const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    withAppGroup,
    withIosWidgetFonts,
    '@bacons/apple-targets',
    withTranslatableDescription,
    ['react-native-android-widget', androidWidgetParams],
    withKeyguardCategory,
  ]);

export default withWidgets;
