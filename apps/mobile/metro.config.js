const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite is WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

config.resolver.sourceExts.push('po');
config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');

// Metro's default is a single worker on a two-core machine.
config.maxWorkers = availableParallelism();

module.exports = config;
