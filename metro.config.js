const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// With inline requires, a module is evaluated on first use and not at start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Babel inlines the address in a release, and Metro's cache key does not include it by default.
config.cacheVersion = `${config.cacheVersion}:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
