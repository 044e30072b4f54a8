import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.dawr.mobile';
const BRAND_COLOR = '#036670';
const MOTION_PURPOSE = 'Dawr reads the compass to point to the Qibla.';

const config: ExpoConfig = {
  name: 'Dawr',
  slug: 'dawr',
  scheme: 'dawr',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BRAND_COLOR,
  primaryColor: BRAND_COLOR,
  icon: './assets/images/icon.png',
  locales: { ar: './src/i18n/ar/native.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    // The app writes the widgets' timeline to the App Group's UserDefaults.
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Without it, the compass updates only five times a second.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // Push messages and the install referrer: expo-notifications links both, and Dawr uses neither.
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // An app that is built with Xcode 27 stops at launch unless it uses UIKit scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    'expo-sqlite',
    // Android recreates the activity for a new language, which loads it.
    [
      'expo-localization',
      { supportedLocales: ['en', 'ar'], allowDynamicLocaleChangesAndroid: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Dawr works out prayer times and the Qibla on this phone. It never sends your location anywhere.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: MOTION_PURPOSE,
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_PURPOSE }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withAndroidBackup.ts',
    [
      'expo-audio',
      {
        microphonePermission: 'Dawr records your recitation so that you can listen back to it.',
        enableBackgroundPlayback: true,
        enableBackgroundRecording: true,
      },
    ],
    './plugins/withoutPushEntitlement.ts',
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    './plugins/withWidgets.ts',
  ],
};

export default config;
