const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

/** A database that was killed during a write is consistent only together with its journal. */
const INCLUDED_PATHS = ['SQLite/card-backup.db', 'SQLite/card-backup.db-journal'];
const RULES = {
  include: INCLUDED_PATHS.map((filePath) => ({ $: { domain: 'file', path: filePath } })),
};

/** Android 11 and older read the first, and later versions the second. */
const RULE_FILES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { 'full-backup-content': RULES },
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES } },
  },
];

function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const { name, xml } of RULE_FILES) {
        await XML.writeXMLAsync({ path: path.join(directory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);
}

/**
 * Limits Android's backup and device transfer to the cards. With any `include`, Android leaves out
 * everything else: `user.db`, the tokens, and the reminders of a running parking session.
 */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$;
    for (const { attribute, name } of RULE_FILES) attributes[attribute] = `@xml/${name}`;
    return modConfig;
  });
};
