import { readdirSync } from 'node:fs';

import { fontFamilies } from '../src/theme/tokens';
import { appGroup, todayUrl } from '../src/widgets/identifiers.json';
import { setUpPrebuild } from '../test/setUpPrebuild';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';
const INFO_PLIST = 'ios/Dawr/Info.plist';
const ARABIC_STRINGS = 'ios/Dawr/Supporting/ar.lproj/InfoPlist.strings';
const FONT_FILE_NAMES = [`${fontFamilies.regular}.ttf`, `${fontFamilies.semiBold}.ttf`];

const { readOutput, resolveOutput } = setUpPrebuild('ios');

function listPlistKeys(filePath: string): string[] {
  return readOutput(filePath).match(/(?<=<key>)[^<]+/g) ?? [];
}

function readPlistArray(filePath: string, key: string) {
  const array = readOutput(filePath).match(new RegExp(`<key>${key}</key>.*?</array>`, 's'));
  return array?.[0].match(/(?<=<string>)[^<]+/g);
}

test('the app uses the scene life cycle, which the iOS 27 SDK requires', () => {
  expect(listPlistKeys(INFO_PLIST)).toContain('UISceneDelegateClassName');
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
  expect(readPlistArray(INFO_PLIST, 'CFBundleURLSchemes')).toContain(todayUrl.split(':')[0]);
});

test('the app declares exactly these permissions', () => {
  const keys = listPlistKeys(INFO_PLIST);
  expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual([
    // expo-dev-client removes this one from a release build.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
  ]);
});

test("no permission keeps Expo's default text", () => {
  expect(readOutput(INFO_PLIST)).not.toContain('Allow $(PRODUCT_NAME)');
});

test('audio is the only background mode', () => {
  expect(readPlistArray(INFO_PLIST, 'UIBackgroundModes')).toEqual(['audio']);
});

test.each(['ios/Dawr/PrivacyInfo.xcprivacy', 'targets/widget/PrivacyInfo.xcprivacy'])(
  "%s gives the reason for using the App Group's UserDefaults",
  (filePath) => {
    expect(readPlistArray(filePath, 'NSPrivacyAccessedAPITypeReasons')).toEqual(['1C8F.1']);
  },
);

test('the app has an Arabic name', () => {
  expect(readOutput(ARABIC_STRINGS)).toMatch(/CFBundleDisplayName[ "=]+دَوْر/);
});

test('each permission of a release build has an Arabic text', () => {
  const listPermissionKeys = (filePath: string) =>
    readOutput(filePath)
      .match(/NS(?!LocalNetwork)\w+UsageDescription/g)!
      .sort();

  expect(listPermissionKeys(ARABIC_STRINGS)).toEqual(listPermissionKeys(INFO_PLIST));
});

test('expo-localization is not configured to overwrite the layout direction', () => {
  expect(readOutput(INFO_PLIST)).not.toMatch(/ExpoLocalization_\w+RTL/);
});
