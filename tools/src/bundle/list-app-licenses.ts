import { existsSync, readdirSync, readFileSync, realpathSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { PackageLicense } from '@guide/core/dataset';
import { z } from 'zod';

const APP_DIRECTORY = fileURLToPath(new URL('../../../apps/mobile', import.meta.url));
const LICENSE_FILE_PATTERN = /^(licen[sc]e|notice|copying)(?!.*\.[cm]?js$)/i;
/** Only the server imports it from `@guide/core`, as the export check verifies. */
const SERVER_PACKAGE_NAME = 'opening_hours';

const packageSchema = z.object({
  name: z.string(),
  version: z.string().default(''),
  private: z.boolean().optional(),
  // A few old packages have an object here. Their licence file still applies.
  license: z.string().optional().catch(undefined),
  dependencies: z.record(z.string(), z.string()).default({}),
});

/** `require.resolve` fails for a package whose `exports` omit its package.json. */
function resolvePackageDirectory(name: string, parentDirectory: string): string {
  const packageFile = createRequire(path.join(parentDirectory, 'package.json'))
    .resolve.paths(`${name}/package.json`)
    ?.map((directory) => path.join(directory, name, 'package.json'))
    .find((file) => existsSync(file));
  if (!packageFile) throw new Error(`Dependency ${name} of ${parentDirectory} is not installed`);
  return realpathSync(path.dirname(packageFile));
}

/** Removes the hard line breaks, which do not fit a phone's width. */
function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .flatMap(({ name }) => readFileSync(path.join(directory, name), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replaceAll(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}

/** Lists the installed production dependencies of the app, including the indirect ones. */
export function listAppLicenses(): PackageLicense[] {
  const licensesById = new Map<string, PackageLicense>();
  const directories = new Set([APP_DIRECTORY]);
  // The iteration also visits the directories that it adds.
  for (const directory of directories) {
    const json = readFileSync(path.join(directory, 'package.json'), 'utf8');
    const {
      dependencies,
      private: isWorkspace,
      ...metadata
    } = packageSchema.parse(JSON.parse(json));
    if (metadata.name === SERVER_PACKAGE_NAME) continue;
    if (!isWorkspace)
      licensesById.set(`${metadata.name}@${metadata.version}`, {
        ...metadata,
        text: readLicenseText(directory),
      });
    for (const name of Object.keys(dependencies))
      directories.add(resolvePackageDirectory(name, directory));
  }
  return [...licensesById.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}
