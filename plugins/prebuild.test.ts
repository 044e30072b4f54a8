import { AndroidConfig, XML } from 'expo/config-plugins';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import { fontFamilies } from '../src/theme/tokens';
import { appGroup, todayUrl } from '../src/widgets/identifiers.json';
import { runPrebuild } from '../test/runPrebuild';

const PREBUILD_TIMEOUT_MS = 300_000;
const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const IOS_INFO_PLIST = 'ios/Dawr/Info.plist';
const ANDROID_MAIN = 'android/app/src/main';
const FONT_FILE_NAMES = [`${fontFamilies.regular}.ttf`, `${fontFamilies.semiBold}.ttf`];

let outputDirectory: string;

beforeAll(() => {
  outputDirectory = runPrebuild();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

const resolveOutput = (filePath: string) => path.join(outputDirectory, filePath);
const readOutput = (filePath: string) => readFileSync(resolveOutput(filePath), 'utf8');

function listPlistKeys(filePath: string): string[] {
  return readOutput(filePath).match(/(?<=<key>)[^<]+/g) ?? [];
}

function readPlistArray(filePath: string, key: string) {
  const array = readOutput(filePath).match(new RegExp(`<key>${key}</key>.*?</array>`, 's'));
  return array?.[0].match(/(?<=<string>)[^<]+/g);
}

/** Merges the permissions of the app and its npm packages, as Gradle does. */
async function listAndroidPermissions() {
  const manifestPaths = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .concat(resolveOutput(`${ANDROID_MAIN}/AndroidManifest.xml`));
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

describe('iOS', () => {
  test('the app uses the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(listPlistKeys(IOS_INFO_PLIST)).toContain('UISceneDelegateClassName');
  });

  test('the app embeds the widget extension', () => {
    expect(readOutput('ios/Dawr.xcodeproj/project.pbxproj')).toContain(
      'TodayWidget.appex in Embed Foundation Extensions',
    );
  });

  test.each(['ios/Dawr/Dawr.entitlements', 'ios/.targets/TodayWidget/generated.entitlements'])(
    '%s holds only the App Group',
    (filePath) => {
      expect(listPlistKeys(filePath)).toEqual([APP_GROUPS_KEY]);
      expect(readPlistArray(filePath, APP_GROUPS_KEY)).toEqual([appGroup]);
    },
  );

  test('the widget target has the fonts that it registers', () => {
    expect(readdirSync(resolveOutput('targets/widget/fonts'))).toEqual(FONT_FILE_NAMES);
    expect(readPlistArray('targets/widget/Info.plist', 'UIAppFonts')).toEqual(FONT_FILE_NAMES);
  });

  test("the app handles the widget's URL scheme", () => {
    expect(readPlistArray(IOS_INFO_PLIST, 'CFBundleURLSchemes')).toContain(todayUrl.split(':')[0]);
  });

  test('the app declares exactly these permissions', () => {
    const keys = listPlistKeys(IOS_INFO_PLIST);
    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
      // expo-dev-client removes this one from a release build.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test("no permission keeps Expo's default text", () => {
    expect(readOutput(IOS_INFO_PLIST)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('audio is the only background mode', () => {
    expect(readPlistArray(IOS_INFO_PLIST, 'UIBackgroundModes')).toEqual(['audio']);
  });
});

describe('Android', () => {
  test.each([
    ['fullBackupContent', 'backup_rules'],
    ['dataExtractionRules', 'data_extraction_rules'],
  ])('%s names rules that do not restrict the backup to a list', (attribute, resourceName) => {
    expect(readOutput(`${ANDROID_MAIN}/AndroidManifest.xml`)).toContain(
      `android:${attribute}="@xml/${resourceName}"`,
    );
    expect(readOutput(`${ANDROID_MAIN}/res/xml/${resourceName}.xml`)).not.toContain('<include');
  });

  test('the manifest declares the widget receiver', async () => {
    const manifestPath = resolveOutput(`${ANDROID_MAIN}/AndroidManifest.xml`);
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).receiver).toMatchObject([
      {
        $: { 'android:name': '.widget.TodayWidget' },
        'meta-data': [{ $: { 'android:resource': '@xml/widgetprovider_todaywidget' } }],
      },
    ]);
  });

  test('the widget is resizable, periodic, and allowed on the home screen and the keyguard', async () => {
    const xml = readOutput(`${ANDROID_MAIN}/res/xml/widgetprovider_todaywidget.xml`);
    expect((await XML.parseXMLAsync(xml))['appwidget-provider']).toMatchObject({
      $: {
        'android:resizeMode': 'horizontal|vertical',
        'android:updatePeriodMillis': '1800000',
        'android:widgetCategory': 'home_screen|keyguard',
      },
    });
  });

  test("the widget's fonts are assets", () => {
    const fileNames = readdirSync(resolveOutput(`${ANDROID_MAIN}/assets/fonts`));
    expect(fileNames).toEqual(expect.arrayContaining(FONT_FILE_NAMES));
  });

  test('the app declares exactly these permissions', async () => {
    expect(await listAndroidPermissions()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'FOREGROUND_SERVICE_MICROPHONE',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });
});
