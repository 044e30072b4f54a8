// `watchPlugins` is not valid in a project's configuration.
const { watchPlugins, ...expoPreset } = require('jest-expo/ios/jest-preset');

const projectOptions = {
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
  setupFilesAfterEnv: ['<rootDir>/test/cancelTimeouts.js'],
};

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
      ...projectOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
    {
      ...expoPreset,
      ...projectOptions,
      displayName: 'components',
      testMatch: ['**/*.test.tsx'],
      setupFiles: [...expoPreset.setupFiles, '<rootDir>/test/mockNativeModules.js'],
      transformIgnorePatterns: [
        `/node_modules/(?!${transformedPackages.join('|')})`,
        ...expoPreset.transformIgnorePatterns.slice(1),
      ],
    },
  ],
};
