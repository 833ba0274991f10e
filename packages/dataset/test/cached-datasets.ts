import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, readFile, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { getTestDataPath, REPOSITORY_DIRECTORY } from '@guide/core/test/test-data';
import { buildDataset } from '../src/build/build-dataset';

const CACHE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.cache/test-datasets');
/** Everything besides the extract that decides the content of a dataset. */
const INPUT_DIRECTORIES = [
  'data',
  'packages/dataset/src/build',
  'packages/core/src/domain/dataset',
  'packages/streets/src/addresses/file',
  'packages/streets/src/encoder',
  'packages/streets/src/format',
  'packages/streets/src/network',
];
const OSM_FILES = {
  budapest: 'osm/budapest.osm.pbf',
  hungary: 'osm/hungary.osm.pbf',
  recorded: 'drives/recorded/roads.osm.pbf',
};

async function hashInputs(osmFile: string | undefined): Promise<string> {
  const hash = createHash('sha256').update(osmFile ? await readFile(osmFile) : '');
  for (const directory of INPUT_DIRECTORIES.map((name) => path.join(REPOSITORY_DIRECTORY, name))) {
    for (const name of (await readdir(directory, { recursive: true })).sort()) {
      const inputPath = path.join(directory, name);
      if ((await stat(inputPath)).isFile()) hash.update(await readFile(inputPath));
    }
  }
  return hash.digest('hex').slice(0, 12);
}

/** Returns a built dataset, which tests share and must not change. It is rebuilt when an input changes. */
export async function getDatasetDirectory(
  name: 'sample' | keyof typeof OSM_FILES,
): Promise<string> {
  const osmFile = name === 'sample' ? undefined : getTestDataPath(OSM_FILES[name]);
  const directory = path.join(CACHE_DIRECTORY, `${name}-${await hashInputs(osmFile)}`);
  if (existsSync(directory)) return directory;

  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const draftDirectory = await mkdtemp(`${directory}-draft-`);
  try {
    await buildDataset({ osmFile, outputDirectory: draftDirectory });
    await rename(draftDirectory, directory);
  } catch (error) {
    // The rename fails when a parallel test has finished the same build first.
    if (!existsSync(directory)) throw error;
  } finally {
    await rm(draftDirectory, { recursive: true, force: true });
  }
  return directory;
}
