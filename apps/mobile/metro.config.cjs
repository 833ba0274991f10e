const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The street file and the licences.
config.resolver.assetExts.push('bin', 'jsonl');

// A module is evaluated at its first use, so a start for a location update alone loads no screen.
// A module that is needed only for its side effects must be imported without bindings.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
