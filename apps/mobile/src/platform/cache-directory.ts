import { Directory, Paths } from 'expo-file-system';

/** Deletes the subdirectory `name` of the app's cache with its contents, if it exists. */
export function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
