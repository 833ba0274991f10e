const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config.cjs');

const config = getDefaultConfig(__dirname);
// SQLite and the barcode decoder.
config.resolver.assetExts.push('wasm');
// Modules are evaluated as lazily as on a phone, so a missing side effect also fails in a browser.
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
