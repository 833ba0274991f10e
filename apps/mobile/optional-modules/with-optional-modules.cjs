const { existsSync } = require('node:fs');
const path = require('node:path');
const { withPlugins, withSettingsGradle } = require('expo/config-plugins');

const AUTOLINKING_CALL = 'expoAutolinking.useExpoModules()';
const SEARCH_PATHS_PATTERN = /^expoAutolinking\.searchPaths = .*\n/m;

/** Links the named modules of this directory into the Android build, and applies their plugins. */
module.exports = function withOptionalModules(config, moduleNames) {
  const pluginFiles = moduleNames
    .map((name) => path.join(__dirname, name, 'app.plugin.js'))
    .filter(existsSync);

  return withSettingsGradle(withPlugins(config, pluginFiles), (modConfig) => {
    const contents = modConfig.modResults.contents.replace(SEARCH_PATHS_PATTERN, '');
    if (!contents.includes(AUTOLINKING_CALL)) {
      throw new Error(`settings.gradle does not call ${AUTOLINKING_CALL}`);
    }
    const searchPaths = JSON.stringify(moduleNames.map((name) => `../optional-modules/${name}`));
    modConfig.modResults.contents =
      moduleNames.length === 0
        ? contents
        : contents.replace(AUTOLINKING_CALL, `expoAutolinking.searchPaths = ${searchPaths}\n$&`);
    return modConfig;
  });
};
