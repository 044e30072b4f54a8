import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { runPrebuild } from '../test/runPrebuild';

const PREBUILD_TIMEOUT_MS = 300_000;
const IOS_INFO_PLIST = 'ios/Dawr/Info.plist';
const IOS_ARABIC_STRINGS = 'ios/Dawr/Supporting/ar.lproj/InfoPlist.strings';
const ANDROID_RESOURCES = 'android/app/src/main/res';

let outputDirectory: string;

beforeAll(() => {
  outputDirectory = runPrebuild();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

const readOutput = (filePath: string) => readFileSync(path.join(outputDirectory, filePath), 'utf8');

/** Omits the local network permission, which only a development build has. */
function listPermissionKeys(filePath: string) {
  return readOutput(filePath)
    .match(/NS(?!LocalNetwork)\w+UsageDescription/g)!
    .sort();
}

test.each([IOS_ARABIC_STRINGS, `${ANDROID_RESOURCES}/values-b+ar/strings.xml`])(
  '%s has the Arabic app name',
  (filePath) => {
    expect(readOutput(filePath)).toMatch(/(CFBundleDisplayName|app_name)[ "=>]+دَوْر/);
  },
);

test('each iOS permission has an Arabic text', () => {
  expect(listPermissionKeys(IOS_ARABIC_STRINGS)).toEqual(listPermissionKeys(IOS_INFO_PLIST));
});

test.each([IOS_INFO_PLIST, `${ANDROID_RESOURCES}/values/strings.xml`])(
  '%s does not make expo-localization overwrite the layout direction',
  (filePath) => {
    expect(readOutput(filePath)).not.toMatch(/ExpoLocalization_\w+RTL/);
  },
);

test('Android allows a right-to-left layout', () => {
  const manifest = readOutput('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:supportsRtl="true"');
});
