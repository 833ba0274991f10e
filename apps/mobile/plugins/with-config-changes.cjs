const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** The app needs no new activity for these. A Bluetooth device can change `navigation`. */
const CONFIG_CHANGES = ['colorMode', 'fontScale', 'fontWeightAdjustment', 'navigation'];

/**
 * Keeps Android from recreating the activity, which discards every open screen and leaves
 * expo-image-picker unable to launch until the process ends.
 */
module.exports = function withConfigChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const names = new Set([...attributes['android:configChanges'].split('|'), ...CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...names].join('|');
    return modConfig;
  });
};
