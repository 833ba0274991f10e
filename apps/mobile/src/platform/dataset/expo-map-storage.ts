import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { openFileSource } from './expo-file-source';
import { formatDigest, type MapStorage } from './map-storage';

export function createExpoMapStorage(): MapStorage {
  // iOS backs up the documents, and expo-file-system cannot exclude one. Android backs up only
  // the files that the app's backup rules list, whereas its users often clear the cache.
  const directory = new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'maps');

  return {
    async listFileSizes() {
      const entries = directory.exists ? directory.list() : [];
      return new Map(entries.map(({ name, size }) => [name, size ?? 0]));
    },
    // Despite its type, it is null when iOS cannot read the attributes of the file system.
    getFreeBytes: async () => Paths.availableDiskSpace ?? Infinity,
    async writeBytes(fileName, offset, bytes) {
      const file = new File(directory, fileName);
      if (!file.exists) file.create({ intermediates: true });
      // On a full disk, an appending `file.write` raises an Objective-C exception, unlike a handle.
      const handle = file.open(FileMode.ReadWrite);
      try {
        handle.offset = offset;
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    openFile: async (fileName) => openFileSource(new File(directory, fileName)),
    deleteFile: async (fileName) => new File(directory, fileName).delete(),
    computeSha256: async (bytes) =>
      formatDigest(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
  };
}
