import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import createAppConfig from './app.config';
import withOptionalModules from './optional-modules/with-optional-modules.cjs';

const SETTINGS_GRADLE = "expoAutolinking.useExpoModules()\n\ninclude ':app'\n";

async function runJsonCommand(command: string[], options = {}) {
  const run = execa({ cwd: import.meta.dirname, preferLocal: true, ...options });
  return JSON.parse((await run`${command} --json`).stdout);
}

async function introspectConfig(env = {}) {
  const config = await runJsonCommand(['expo', 'config', '--type', 'introspect'], { env });
  const { android, ios } = config._internal.modResults;
  const permissions: Record<string, string>[] = android.manifest.manifest['uses-permission'].map(
    (element: { $: object }) => element.$,
  );
  const listPermissions = (isRemoved: boolean) =>
    permissions
      .filter((attributes) => (attributes['tools:node'] === 'remove') === isRemoved)
      .map((attributes) => attributes['android:name']);
  return {
    requested: listPermissions(false),
    removed: listPermissions(true),
    infoPlist: ios.infoPlist,
  };
}

/** Returns the Android source directories that Gradle would link. */
async function resolveLinkedDirectories(searchPaths: string[]): Promise<string[]> {
  const { modules } = await runJsonCommand(
    ['expo-modules-autolinking', 'resolve', ...searchPaths, '--platform', 'android'],
    // Gradle runs the command in android/, which is also one level below the app.
    { cwd: path.join(import.meta.dirname, 'src') },
  );
  return modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir));
}

function selectOwnDirectories(directories: string[]): string[] {
  return directories
    .filter((directory) => !directory.includes('node_modules'))
    .map((directory) => path.relative(import.meta.dirname, directory));
}

async function applyPlugin(contents: string, moduleNames: string[]): Promise<string> {
  const config = withOptionalModules(
    { _internal: { projectRoot: import.meta.dirname } },
    moduleNames,
  );
  const result = await config.mods.android.settingsGradle({
    ...config,
    modRequest: {},
    modResults: { contents },
  });
  return result.modResults.contents;
}

describe('a default build', async () => {
  const { requested, removed, infoPlist } = await introspectConfig();
  const linkedDirectories = await resolveLinkedDirectories([]);

  test('requests exactly these Android permissions, including those of its libraries', async () => {
    const permissions = new Set(requested);
    for (const directory of linkedDirectories) {
      const manifest = await readFile(
        path.join(directory, 'src/main/AndroidManifest.xml'),
        'utf8',
      ).catch(() => '');
      for (const [, name] of manifest.matchAll(/<uses-permission[^>]+android:name="(.+?)"/g)) {
        permissions.add(name);
      }
    }

    expect([...permissions].filter((name) => !removed.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('declares exactly these iOS permissions and background modes', () => {
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-client removes this one from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(infoPlist.UIBackgroundModes.sort()).toEqual(['audio', 'fetch', 'location']);
  });

  test('links no native code of this repository', async () => {
    expect(await applyPlugin(SETTINGS_GRADLE, [])).toBe(SETTINGS_GRADLE);
    expect(linkedDirectories).toContainEqual(expect.stringContaining('expo-location'));
    expect(selectOwnDirectories(linkedDirectories)).toEqual([]);
  });
});

describe('OPTIONAL_MODULES', () => {
  test.each(['direct-sms', 'navigation-audio'])(
    'links %s alone, until it is removed',
    async (name) => {
      const contents = await applyPlugin(SETTINGS_GRADLE, [name]);
      const searchPaths = JSON.parse(contents.match(/^expoAutolinking\.searchPaths = (.*)/)![1]!);

      expect(selectOwnDirectories(await resolveLinkedDirectories(searchPaths))).toEqual([
        `optional-modules/${name}/android`,
      ]);
      expect(await applyPlugin(contents, [])).toBe(SETTINGS_GRADLE);
    },
  );
});

describe('a release build', () => {
  afterEach(() => vi.unstubAllEnvs());

  async function createReleaseConfig(overrides = {}, manifest: object = { isPublishable: true }) {
    const projectRoot = await mkdtemp(path.join(tmpdir(), 'guide-app-'));
    onTestFinished(() => rm(projectRoot, { recursive: true }));
    await mkdir(path.join(projectRoot, 'assets/dataset'), { recursive: true });
    await writeFile(
      path.join(projectRoot, 'assets/dataset/manifest.json'),
      JSON.stringify(manifest),
    );
    const environment = {
      NODE_ENV: 'production',
      APPLICATION_ID: 'test.guide',
      EXPO_PUBLIC_API_URL: 'https://api.example.com/',
      GOOGLE_MAPS_API_KEY: 'maps-key',
      ...overrides,
    };
    for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
    return createAppConfig({ projectRoot });
  }

  test('accepts HTTPS and a real dataset', async () => {
    expect((await createReleaseConfig()).extra).toMatchObject({
      apiUrl: 'https://api.example.com',
    });
  });

  test.each([
    ['EXPO_PUBLIC_API_URL', 'http://api.example.com'],
    ['APPLICATION_ID', 'com.example.guide'],
    ['GOOGLE_MAPS_API_KEY', undefined],
  ])('rejects %s=%s', async (name, value) => {
    await expect(createReleaseConfig({ [name]: value })).rejects.toThrow(name);
  });

  test.each([
    ['the sample dataset', { isSample: true, isPublishable: false }],
    ['demo content on a real dataset', { isSample: false, isPublishable: false }],
    ['a bundle of unknown content', { isSample: false }],
  ])('rejects %s, unless it is for no store', async (_, manifest) => {
    await expect(createReleaseConfig({}, manifest)).rejects.toThrow('sample or demo');
    await expect(createReleaseConfig({ STORE_BUILD: 'false' }, manifest)).resolves.toBeDefined();
  });
});
