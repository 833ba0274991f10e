import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, realpath, rename, rm } from 'node:fs/promises';
import path from 'node:path';

/**
 * Calls `writeFiles` with a staging directory that replaces `directory` only on success. A
 * directory with an entry outside `fileNames` is rejected, so a mistyped path deletes nothing.
 */
export async function replaceDirectory<TResult>(
  directory: string,
  fileNames: readonly string[],
  writeFiles: (stagingDirectory: string, temporaryDirectory: string) => Promise<TResult>,
): Promise<TResult> {
  const isReplacement = existsSync(directory);
  const targetPath = isReplacement ? await realpath(directory) : path.resolve(directory);
  const unexpectedName = (isReplacement ? await readdir(targetPath) : []).find(
    (name) => !fileNames.includes(name) && name !== '.DS_Store',
  );
  if (unexpectedName !== undefined) {
    throw new Error(
      `Cannot replace ${directory}: it contains the unrelated entry "${unexpectedName}". Choose a new or empty output directory.`,
    );
  }

  // A sibling is on the same file system, where a rename is atomic.
  await mkdir(path.dirname(targetPath), { recursive: true });
  const temporaryDirectory = await mkdtemp(`${targetPath}.tmp-`);
  const stagingDirectory = path.join(temporaryDirectory, 'staging');
  try {
    await mkdir(stagingDirectory);
    const result = await writeFiles(stagingDirectory, temporaryDirectory);
    if (isReplacement) await rename(targetPath, path.join(temporaryDirectory, 'previous'));
    await rename(stagingDirectory, targetPath);
    return result;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
