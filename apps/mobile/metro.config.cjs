const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The street file and the licences.
config.resolver.assetExts.push('bin', 'jsonl');
// Without `module`, @hookform/resolvers is CommonJS and requires a second copy of react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

// A module is evaluated at its first use, so a start for a location update alone loads no screen.
// A module that is needed only for its side effects must be imported without bindings.
config.transformer.getTransformOptions = async () => ({
  // Expo's experimental transform gives every export a getter, which costs 0.2 MB of bytecode.
  transform: { experimentalImportSupport: false, inlineRequires: true },
});

module.exports = config;
