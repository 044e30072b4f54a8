import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';

import { dependencies } from '../package.json';
import { android as arabicStrings } from '../src/i18n/ar/native.json';
import { fontFamilies } from '../src/theme/tokens';
import { setUpPrebuild } from '../test/setUpPrebuild';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const FONT_FILE_NAMES = [`${fontFamilies.regular}.ttf`, `${fontFamilies.semiBold}.ttf`];

const { readOutput, resolveOutput } = setUpPrebuild('android');

/** Merges the permissions of the app and its npm packages, as Gradle does. */
async function listAndroidPermissions() {
  const manifestPaths = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .concat(resolveOutput(MANIFEST));
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const elements = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

test.each([
  ['fullBackupContent', 'backup_rules'],
  ['dataExtractionRules', 'data_extraction_rules'],
])('%s names rules that do not restrict the backup to a list', (attribute, resourceName) => {
  expect(readOutput(MANIFEST)).toContain(`android:${attribute}="@xml/${resourceName}"`);
  expect(readOutput(`${RESOURCES}/xml/${resourceName}.xml`)).not.toContain('<include');
});

test('the manifest declares the widget receiver', async () => {
  const manifestPath = resolveOutput(MANIFEST);
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).receiver).toMatchObject([
    {
      $: { 'android:name': '.widget.TodayWidget', 'android:label': '@string/app_name' },
      'meta-data': [{ $: { 'android:resource': '@xml/widgetprovider_todaywidget' } }],
    },
  ]);
});

test('the widget is resizable, periodic, and allowed on the home screen and the keyguard', async () => {
  const xml = readOutput(`${RESOURCES}/xml/widgetprovider_todaywidget.xml`);
  expect((await XML.parseXMLAsync(xml))['appwidget-provider']).toMatchObject({
    $: {
      'android:resizeMode': 'horizontal|vertical',
      'android:updatePeriodMillis': '1800000',
      'android:widgetCategory': 'home_screen|keyguard',
    },
  });
});

test("the widget's fonts are assets", () => {
  const fileNames = readdirSync(resolveOutput('android/app/src/main/assets/fonts'));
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

test.each(Object.entries(arabicStrings))('%s has its Arabic text', (name, text) => {
  expect(readOutput(`${RESOURCES}/values-b+ar/strings.xml`)).toContain(
    `<string name="${name}">"${text}"`,
  );
});

test('the translatable strings are exactly those that have an Arabic text', () => {
  const names = readOutput(`${RESOURCES}/values/strings.xml`).match(
    /(?<=<string name=")\w+(?=">)/g,
  );
  expect(names).toEqual(Object.keys(arabicStrings));
});

test('expo-localization is not configured to overwrite the layout direction', () => {
  expect(readOutput(`${RESOURCES}/values/strings.xml`)).not.toMatch(/ExpoLocalization_\w+RTL/);
});

test('the app allows a right-to-left layout', () => {
  expect(readOutput(MANIFEST)).toContain('android:supportsRtl="true"');
});

test('autolinking finds the audio output module', () => {
  const output = execFileSync(
    'node_modules/.bin/expo-modules-autolinking',
    ['resolve', '--platform=android', '--json'],
    { encoding: 'utf8' },
  );
  expect(output).toContain('app.dawr.audiooutput.AudioOutputModule');
});
