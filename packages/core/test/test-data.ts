import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../../..', import.meta.url));

/** Returns the path of a file or directory in `TEST_DATA_DIRECTORY`, which must exist. */
export function getTestDataPath(relativePath: string): string {
  const dataDirectory = process.env.TEST_DATA_DIRECTORY ?? '../shared/data';
  const dataPath = path.resolve(REPOSITORY_DIRECTORY, dataDirectory, relativePath);
  if (!existsSync(dataPath))
    throw new Error(`${dataPath} does not exist. Set TEST_DATA_DIRECTORY.`);
  return dataPath;
}
