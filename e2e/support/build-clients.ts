import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { exportProject, REPOSITORY_DIRECTORY, SIMULATOR_DIRECTORY } from '@guide/tools/dev';
import { execa } from 'execa';

const WEBSITE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/web');
export const APP_BUILD_DIRECTORY = path.join(SIMULATOR_DIRECTORY, 'dist');
export const WEBSITE_BUILD_DIRECTORY = path.join(WEBSITE_DIRECTORY, 'dist');

const NON_SOURCE_NAME_PATTERN = /^(\..*|node_modules|dist|android|ios|test|.*\.test\.tsx?)$/;
const GENERATED_PATH_PATTERN = /^apps\/mobile\/(assets\/dataset|dev\/public\/(?!index\.html))/;

async function listSourceFiles(directory: string): Promise<string[]> {
  const entries = await readdir(path.join(REPOSITORY_DIRECTORY, directory), {
    withFileTypes: true,
  });
  const filePaths = entries.map(async (entry) => {
    const entryPath = `${directory}/${entry.name}`;
    if (NON_SOURCE_NAME_PATTERN.test(entry.name) || GENERATED_PATH_PATTERN.test(entryPath))
      return [];
    return entry.isDirectory() ? listSourceFiles(entryPath) : [entryPath];
  });
  return (await Promise.all(filePaths)).flat();
}

/** Runs `build` unless `outputDirectory` was built from the current sources. */
async function buildIfChanged(
  workspace: string,
  outputDirectory: string,
  build: () => Promise<unknown>,
): Promise<void> {
  const sourceFiles = await Promise.all([workspace, 'packages'].map(listSourceFiles));
  const hash = createHash('sha256');
  for (const filePath of ['package-lock.json', ...sourceFiles.flat()]) {
    hash.update(filePath).update(await readFile(path.join(REPOSITORY_DIRECTORY, filePath)));
  }
  const sourceHash = hash.digest('hex');
  const hashFile = path.join(outputDirectory, '.source-hash');
  if ((await readFile(hashFile, 'utf8').catch(() => null)) === sourceHash) return;

  console.log(`Building ${workspace}`);
  await build();
  await writeFile(hashFile, sourceHash);
}

export function buildApp(): Promise<void> {
  return buildIfChanged('apps/mobile', APP_BUILD_DIRECTORY, () =>
    exportProject(SIMULATOR_DIRECTORY, ['--platform', 'web', '--no-minify']),
  );
}

function buildWebsite(): Promise<void> {
  return buildIfChanged('apps/web', WEBSITE_BUILD_DIRECTORY, () =>
    execa('vite', ['build'], { cwd: WEBSITE_DIRECTORY, preferLocal: true }),
  );
}

/** Playwright's global setup. `E2E_BUILD` lists the clients to build. */
export default async function buildClients(): Promise<void> {
  const clientNames = (process.env.E2E_BUILD ?? 'app,website').split(',');
  await Promise.all([
    clientNames.includes('app') && buildApp(),
    clientNames.includes('website') && buildWebsite(),
  ]);
}
