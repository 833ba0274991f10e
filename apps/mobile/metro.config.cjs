const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The street file.
config.resolver.assetExts.push('bin');

module.exports = config;
