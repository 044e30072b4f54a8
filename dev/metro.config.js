const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push('wasm');
config.watchFolders.push(...['assets', 'src'].map((name) => path.resolve(__dirname, '..', name)));

module.exports = config;
