import { afterAll, describe, expect, test } from 'vitest';
import { BACKUP_DATABASE_NAME } from './src/features/wallet/service/backup-records';
import { trip as englishTexts } from './src/i18n/locales/en/trip';
import { trip as hungarianTexts } from './src/i18n/locales/hu/trip';
import { NAVIGATOR_LINKS } from './src/platform/links/navigators';
import { SHORTCUT_IDS, SHORTCUT_PATHS } from './src/platform/shortcuts/shortcut-menu';
import {
  ANDROID_MAIN_DIRECTORY,
  generateNativeProjects,
  IOS_TARGET_DIRECTORY,
} from './test/native-projects';

const { readPlist, readText, readXml, runCommand, deleteProjects } = await generateNativeProjects({
  APPLICATION_ID: 'test.guide',
  GOOGLE_MAPS_API_KEY: 'maps-key',
});
afterAll(deleteProjects);

function listNavigatorSchemes(system: 'android' | 'ios'): string[] {
  return Object.values(NAVIGATOR_LINKS[system]).map(({ probeUrl }) => probeUrl.split(':')[0]);
}

describe('the iOS project', async () => {
  const infoPlist = await readPlist(`${IOS_TARGET_DIRECTORY}/Info.plist`);

  test('adopts the scene life cycle, which Xcode 27 requires', async () => {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
    const appDelegate = await readText(`${IOS_TARGET_DIRECTORY}/AppDelegate.swift`);
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('UIWindow(frame:');
  });

  test.each(['Camera', 'LocationWhenInUse', 'Motion', 'PhotoLibrary'])(
    'explains the %s permission, in Hungarian too',
    async (name) => {
      const key = `NS${name}UsageDescription`;
      expect(infoPlist[key]).toMatch(/\.$/);
      expect(
        await readText(`${IOS_TARGET_DIRECTORY}/Supporting/hu.lproj/InfoPlist.strings`),
      ).toContain(key);
    },
  );

  test('may alert in the background and in a Focus mode', async () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'location']));
    expect(await readPlist(`${IOS_TARGET_DIRECTORY}/TrafficGuide.entitlements`)).toMatchObject({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('opens its URL scheme', () => {
    expect(infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: expect.arrayContaining(['trafficguide']),
    });
  });

  test('links the patched shortcut module, which keeps the shortcut that launches a scene', async () => {
    const { stdout } = await runCommand`expo-modules-autolinking resolve --platform apple --json`;
    expect(JSON.parse(stdout).modules).toContainEqual(
      expect.objectContaining({ appDelegateSubscribers: ['ExpoQuickActionsAppDelegate'] }),
    );
    expect(await readText('../../node_modules/expo-quick-actions/ios/AppDelegate.swift')).toContain(
      'initialAction = shortcutItem',
    );
  });

  test('may ask which navigation apps are installed', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(listNavigatorSchemes('ios'));
  });
});

describe('the Android project', async () => {
  const { manifest } = await readXml(`${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`);
  const [application] = manifest.application;
  const [mainActivity] = application.activity;
  const { stdout } = await runCommand`expo-modules-autolinking resolve --platform android --json`;
  const { configuration, modules } = JSON.parse(stdout);
  const linkedProjects = modules.flatMap(({ projects = [] }) => projects);

  test('has the application id and the Maps key', async () => {
    expect(await readText('android/app/build.gradle')).toContain("applicationId 'test.guide'");
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  test('may run a location service without the background permission', () => {
    const names = manifest['uses-permission'].map(({ $ }) => $['android:name']);
    expect(names).toContain('android.permission.FOREGROUND_SERVICE_LOCATION');
    expect(names).not.toContain('android.permission.ACCESS_BACKGROUND_LOCATION');
  });

  test('backs up the cards alone: no token, position, session, search or learned route', async () => {
    const readRules = (attribute: string) =>
      readXml(`${ANDROID_MAIN_DIRECTORY}/res/${application.$[attribute].slice(1)}.xml`);
    const rules = {
      include: ['', '-journal'].map((suffix) => ({
        $: { domain: 'file', path: `SQLite/${BACKUP_DATABASE_NAME}${suffix}` },
      })),
    };

    expect(application.$['android:allowBackup']).toBe('true');
    expect(await readRules('android:fullBackupContent')).toEqual({ 'full-backup-content': rules });
    expect(await readRules('android:dataExtractionRules')).toEqual({
      'data-extraction-rules': { 'cloud-backup': [rules], 'device-transfer': [rules] },
    });
    expect(
      await readText(
        '../../node_modules/expo-sqlite/android/src/main/java/expo/modules/sqlite/SQLiteModule.kt',
      ),
    ).toContain('context.filesDir.canonicalPath + File.separator + "SQLite"');
  });

  test('opens its URL scheme', () => {
    expect(mainActivity['intent-filter'].flatMap(({ data = [] }) => data)).toContainEqual({
      $: { 'android:scheme': 'trafficguide' },
    });
  });

  test('may ask which navigation apps are installed', () => {
    const schemes = manifest.queries[0].intent.map(({ data }) => data[0].$['android:scheme']);
    expect(schemes).toEqual(['https', ...listNavigatorSchemes('android')]);
  });

  test('hands a link or a shortcut to its one activity', () => {
    expect(mainActivity.$).toMatchObject({
      'android:exported': 'true',
      'android:launchMode': 'singleTask',
    });
  });

  test('does not link the shortcut module, which loses a shortcut that recreates the activity', () => {
    expect(linkedProjects.map(({ name }) => name)).not.toContain('expo-quick-actions');
  });

  test.each(SHORTCUT_IDS)(
    'opens the link of the shortcut %s from a task of its own',
    async (id) => {
      const findByName = (elements, name: string) =>
        elements.find(({ $ }) => ($['android:name'] ?? $.name) === name);
      const readResource = (name: string) => readXml(`${ANDROID_MAIN_DIRECTORY}/res/${name}.xml`);
      const readMetadata = (component, name: string) =>
        readResource(findByName(component['meta-data'], name).$['android:resource'].slice(1));

      const { shortcuts } = await readMetadata(mainActivity, 'android.app.shortcuts');
      const shortcut = shortcuts.shortcut[SHORTCUT_IDS.indexOf(id)];
      const { $: target } = shortcut.intent[0];
      const alias = findByName(application['activity-alias'], target['android:targetClass']);

      expect(target['android:targetPackage']).toBe('test.guide');
      expect(findByName(application.activity, alias.$['android:targetActivity']).$).toMatchObject({
        'android:name': 'android.app.AliasActivity',
        'android:taskAffinity': '',
      });
      // Android rejects an alias that precedes its target.
      expect(Object.keys(application).filter((name) => name.startsWith('activity'))).toEqual([
        'activity',
        'activity-alias',
      ]);
      expect((await readMetadata(alias, 'android.app.alias')).alias.intent[0].$).toEqual({
        'android:action': 'android.intent.action.VIEW',
        'android:data': `trafficguide:/${SHORTCUT_PATHS[id]}`,
        'android:targetPackage': 'test.guide',
        'android:targetClass': `test.guide${mainActivity.$['android:name']}`,
      });
      expect(shortcut.$['android:icon']).toBe(application.$['android:icon']);

      const labelName = shortcut.$['android:shortcutShortLabel'].replace('@string/', '');
      const readLabel = async (directory: string) =>
        findByName((await readResource(`${directory}/strings`)).resources.string, labelName)._;
      expect(await readLabel('values')).toBe(englishTexts.shortcuts[id]);
      expect(await readLabel('values-b+hu')).toBe(`"${hungarianTexts.shortcuts[id]}"`);
    },
  );

  test('keeps its activity when the font size or the language changes', () => {
    expect(mainActivity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['fontScale', 'locale', 'orientation']),
    );
  });

  test('compiles the patched expo-speech instead of linking the prebuilt one', async () => {
    expect(configuration.buildFromSource).toEqual(['expo-speech']);
    expect(linkedProjects).toContainEqual(expect.objectContaining({ name: 'expo-speech' }));
    expect(
      await readText(
        '../../node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt',
      ),
    ).not.toContain('OnActivityDestroys');
  });
});
