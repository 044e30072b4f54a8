// `watchPlugins` is not valid in a project's configuration.
const { watchPlugins, ...expoPreset } = require('jest-expo/ios/jest-preset');

const roots = ['<rootDir>'];
const modulePathIgnorePatterns = ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'];

// These packages ship ES modules or untranspiled React Native source.
const transformedPackages = [
  '(@|jest-)?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      roots,
      modulePathIgnorePatterns,
      testMatch: ['**/*.test.ts'],
      testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
    {
      ...expoPreset,
      displayName: 'components',
      roots,
      modulePathIgnorePatterns,
      testMatch: ['**/*.test.tsx'],
      setupFiles: [...expoPreset.setupFiles, '<rootDir>/test/mockNativeModules.js'],
      transformIgnorePatterns: [
        `/node_modules/(?!${transformedPackages.join('|')})`,
        ...expoPreset.transformIgnorePatterns.slice(1),
      ],
    },
  ],
};
