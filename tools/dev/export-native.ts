// Exports the production entry for both systems, and checks what a phone would receive.
import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { systemClock } from '@guide/core/time';
import { getDatasetDirectory } from '@guide/dataset/test';
import { loadDataset, parseDatabaseUrl, runCommand, withDatabase } from '@guide/server/data';
import { createTestDatabase } from '@guide/server/test';
import { writeBundle } from '../src/bundle/write-bundle';
import { APP_DIRECTORY, exportProject } from './expo-cli';

const PLATFORMS = ['android', 'ios'] as const;
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const MAX_BYTECODE_MEGABYTES = 6;
/** The first is LGPL-licensed. The second adds 1 MB, and comes with any use of gesture-handler. */
const EXCLUDED_PACKAGES = ['opening_hours', 'react-native-reanimated'];
const DEV_OR_TEST_PATH_PATTERN = /\/(dev|test|e2e)\/|\.test\./;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

async function readOutputJson<TJson>(filePath: string): Promise<TJson> {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, filePath), 'utf8')) as TJson;
}

async function bundleSampleDataset(): Promise<void> {
  const datasetDirectory = await getDatasetDirectory('sample');
  const temporaryDatabase = await createTestDatabase();
  try {
    await withDatabase(temporaryDatabase.url, (database) =>
      loadDataset(database, datasetDirectory, { clock: systemClock, allowSample: true }),
    );
    await writeBundle({ datasetDirectory, databaseUrl: temporaryDatabase.url, allowSample: true });
  } finally {
    await temporaryDatabase.drop();
  }
}

async function checkExport(platform: Platform): Promise<void> {
  const { bundle, assets } = (await readOutputJson<ExportMetadata>('metadata.json')).fileMetadata[
    platform
  ];

  const bytecode = await readFile(path.join(OUTPUT_DIRECTORY, bundle));
  const sizeMegabytes = bytecode.length / 1e6;
  const { sources } = await readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  console.log(
    `${platform}: ${sizeMegabytes.toFixed(2)} MB of bytecode from ${sources.length} modules`,
  );
  assert.equal(bytecode.readBigUInt64LE(), HERMES_MAGIC_NUMBER, `${bundle} is not Hermes bytecode`);
  assert(sizeMegabytes < MAX_BYTECODE_MEGABYTES, `${bundle} exceeds ${MAX_BYTECODE_MEGABYTES} MB`);

  for (const packageName of EXCLUDED_PACKAGES) {
    assert(
      !sources.some((source) => source.includes(`/node_modules/${packageName}/`)),
      `${bundle} contains ${packageName}`,
    );
  }

  const ownSources = sources.filter((source) => !source.includes('/node_modules/'));
  assert(
    ownSources.includes('/apps/mobile/index.tsx'),
    `${bundle}.map does not list the production entry`,
  );
  assert.deepEqual(
    ownSources.filter((source) => DEV_OR_TEST_PATH_PATTERN.test(source)),
    [],
  );

  for (const fileName of ['public.db', 'streets.bin', 'addresses.bin', 'licenses.jsonl']) {
    // Metro names each exported asset after the MD5 hash of its content.
    const assetName = hash(
      'md5',
      await readFile(path.join(APP_DIRECTORY, 'assets/dataset', fileName)),
    );
    assert(
      assets.some((asset) => path.basename(asset.path) === assetName),
      `The ${platform} export lacks ${fileName}`,
    );
  }
}

await runCommand(async () => {
  const datasetDirectory = process.env.DATASET_DIRECTORY;
  if (datasetDirectory)
    await writeBundle({ datasetDirectory, databaseUrl: parseDatabaseUrl(process.env) });
  else await bundleSampleDataset();

  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  console.log('Compiling the Android and iOS bundles, which takes a few minutes…');
  await exportProject(APP_DIRECTORY, [...platformArguments, '--source-maps']);
  for (const platform of PLATFORMS) await checkExport(platform);
  console.log('Both exports hold the dataset, and no dev or test module.');
});
