import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { execa } from 'execa';
import { XML } from 'expo/config-plugins';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const COPIED_PATHS = ['app.config.ts', 'package.json', 'assets', 'optional-modules', 'plugins'];
/** Prebuild derives it from the app's name. */
export const IOS_TARGET_DIRECTORY = 'ios/TrafficGuide';
export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';

/** Runs `expo prebuild` for both systems on a temporary copy of the app. It needs no SDK. */
export async function generateNativeProjects(buildSettings: Record<string, string>) {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'guide-prebuild-'));
  const projectDirectory = path.join(rootDirectory, 'apps/mobile');
  const resolvePath = (relativePath: string) => path.join(projectDirectory, relativePath);
  const readText = (relativePath: string) => readFile(resolvePath(relativePath), 'utf8');
  const runCommand = execa({
    cwd: projectDirectory,
    preferLocal: true,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...buildSettings },
  });

  await mkdir(projectDirectory, { recursive: true });
  for (const name of COPIED_PATHS) {
    await cp(path.join(APP_DIRECTORY, name), resolvePath(name), { recursive: true });
  }
  for (const name of ['node_modules', '../../node_modules']) {
    await symlink(path.join(APP_DIRECTORY, name), resolvePath(name));
  }
  await runCommand`expo prebuild --no-install --platform all`;

  return {
    runCommand,
    readText,
    /** An element's attributes are in `$`, and its children are in one array per name. */
    readXml: async (relativePath: string) => XML.parseXMLAsync(await readText(relativePath)),
    readPlist: async (relativePath: string) => plist.parse(await readText(relativePath)),
    deleteProjects: () => rm(rootDirectory, { recursive: true }),
  };
}
