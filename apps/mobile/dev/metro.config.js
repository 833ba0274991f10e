const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite and the barcode decoder.
config.resolver.assetExts.push('wasm');

module.exports = config;
