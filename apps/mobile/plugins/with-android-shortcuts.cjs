const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  withStringsXml,
  XML,
} = require('expo/config-plugins');

const NAMESPACE = { 'xmlns:android': 'http://schemas.android.com/apk/res/android' };
/**
 * A static shortcut clears its target's task, which would discard the app's open screens. So it
 * targets this activity of the framework, which starts the intent in its metadata and finishes.
 * Android 11 deprecated it in favour of a subclass of Activity, which would be native code of ours.
 */
const TRAMPOLINE_CLASS = 'android.app.AliasActivity';

function qualifyAttributes(attributes) {
  return Object.fromEntries(
    Object.entries(attributes).map(([name, value]) => [`android:${name}`, value]),
  );
}

function createElement(attributes, children = {}) {
  return { $: qualifyAttributes(attributes), ...children };
}

/** Prebuild can run again on a manifest that already has `element`. */
function upsertElement(parent, tagName, element) {
  const otherElements = (parent[tagName] ?? []).filter(
    ({ $ }) => $['android:name'] !== element.$['android:name'],
  );
  parent[tagName] = [...otherElements, element];
}

function withManifestEntries(config, shortcuts) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    upsertElement(
      AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults),
      'meta-data',
      createElement({ name: 'android.app.shortcuts', resource: '@xml/shortcuts' }),
    );
    const trampoline = createElement({
      name: TRAMPOLINE_CLASS,
      excludeFromRecents: 'true',
      exported: 'false',
      taskAffinity: '',
      theme: '@android:style/Theme.NoDisplay',
    });
    upsertElement(application, 'activity', trampoline);
    for (const { aliasName, resourceName } of shortcuts) {
      const metadata = createElement({
        name: 'android.app.alias',
        resource: `@xml/${resourceName}`,
      });
      // Automation apps start a shortcut's intent themselves.
      const alias = createElement(
        { name: aliasName, exported: 'true', targetActivity: TRAMPOLINE_CLASS },
        { 'meta-data': [metadata] },
      );
      upsertElement(application, 'activity-alias', alias);
    }
    return modConfig;
  });
}

function withDefaultTitles(config, shortcuts) {
  return withStringsXml(config, (modConfig) => {
    const items = shortcuts.map(({ resourceName, title }) =>
      AndroidConfig.Resources.buildResourceItem({ name: resourceName, value: title }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });
}

/** Returns the documents of `res/xml` by their resource names. */
function createDocuments(targetPackage, shortcuts) {
  const createIntent = (attributes) =>
    createElement({ action: 'android.intent.action.VIEW', targetPackage, ...attributes });
  const documents = { shortcuts: { shortcuts: { $: NAMESPACE, shortcut: [] } } };
  for (const { aliasName, resourceName, url } of shortcuts) {
    const label = `@string/${resourceName}`;
    documents.shortcuts.shortcuts.shortcut.push(
      createElement(
        { shortcutId: resourceName, icon: '@mipmap/ic_launcher', shortcutShortLabel: label },
        { intent: createIntent({ targetClass: aliasName }) },
      ),
    );
    const intent = createIntent({ targetClass: `${targetPackage}.MainActivity`, data: url });
    documents[resourceName] = { alias: { $: NAMESPACE, intent } };
  }
  return documents;
}

function withXmlResources(config, shortcuts) {
  async function writeDocuments(modConfig) {
    const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    for (const [name, xml] of Object.entries(createDocuments(config.android.package, shortcuts))) {
      await XML.writeXMLAsync({ path: path.join(directory, `${name}.xml`), xml });
    }
    return modConfig;
  }
  return withDangerousMod(config, ['android', writeDocuments]);
}

/**
 * Declares the icon's shortcuts as static ones that open links. Each item of `shortcuts` has a
 * `route`, a default `title`, and the `resourceName` under which `locales` translates the title.
 */
module.exports = function withAndroidShortcuts(config, shortcuts) {
  const resolvedShortcuts = shortcuts.map((shortcut) => ({
    ...shortcut,
    aliasName: `${config.android.package}.${shortcut.resourceName}`,
    url: `${config.scheme}://${shortcut.route}`,
  }));
  return withPlugins(
    config,
    [withManifestEntries, withDefaultTitles, withXmlResources].map((plugin) => [
      plugin,
      resolvedShortcuts,
    ]),
  );
};
