const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const ANDROID_SCHEMES = ['waze', 'google.navigation', 'osmand.navigation', 'om', 'geo'];
const IOS_SCHEMES = ['waze', 'comgooglemaps', 'maps', 'osmandmaps', 'om'];

function withAndroidQueries(config) {
  return withAndroidManifest(config, (modConfig) => {
    const [queries] = (modConfig.modResults.manifest.queries ??= [{}]);
    const otherIntents = (queries.intent ?? []).filter(
      ({ data }) => !ANDROID_SCHEMES.includes(data?.[0].$['android:scheme']),
    );
    queries.intent = [
      ...otherIntents,
      ...ANDROID_SCHEMES.map((scheme) => ({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      })),
    ];
    return modConfig;
  });
}

/** Both systems report a navigation app as missing unless its URL scheme is declared. */
module.exports = function withNavigatorQueries(config) {
  return withInfoPlist(withAndroidQueries(config), (modConfig) => {
    const { LSApplicationQueriesSchemes: schemes = [] } = modConfig.modResults;
    modConfig.modResults.LSApplicationQueriesSchemes = [...new Set([...schemes, ...IOS_SCHEMES])];
    return modConfig;
  });
};
