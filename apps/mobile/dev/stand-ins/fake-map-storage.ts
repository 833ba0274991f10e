import { createBufferSource } from '@guide/streets';
import { createStore } from 'zustand/vanilla';
import { formatDigest, type MapStorage } from '../../src/platform/dataset/map-storage';

/** Keeps the files in memory, so a page reload acts as the system's clearing of the cache. */
export function createFakeMapStorage() {
  /** `capacityBytes` is the free space of the disk without these files. */
  const store = createStore(() => ({ capacityBytes: 8e9 }));
  const files = new Map<string, Uint8Array>();

  function getFreeBytes(): number {
    const usedBytes = [...files.values()].reduce((sum, { length }) => sum + length, 0);
    return Math.max(0, store.getState().capacityBytes - usedBytes);
  }

  function getFile(fileName: string): Uint8Array {
    const content = files.get(fileName);
    if (!content) throw new Error(`ENOENT: ${fileName} does not exist`);
    return content;
  }

  const storage: MapStorage = {
    listFileSizes: async () => new Map([...files].map(([name, { length }]) => [name, length])),
    getFreeBytes: async () => getFreeBytes(),
    async writeBytes(fileName, offset, bytes) {
      const previousContent = files.get(fileName) ?? new Uint8Array();
      const maxSizeBytes = previousContent.length + getFreeBytes();
      const content = new Uint8Array(Math.max(previousContent.length, offset + bytes.length));
      content.set(previousContent);
      content.set(bytes, offset);
      files.set(fileName, content.subarray(0, maxSizeBytes));
      if (content.length > maxSizeBytes) throw new Error('ENOSPC: no space left on device');
    },
    openFile: async (fileName) => createBufferSource(getFile(fileName)),
    async deleteFile(fileName) {
      getFile(fileName);
      files.delete(fileName);
    },
    computeSha256: async (bytes) =>
      formatDigest(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>)),
  };

  return { ...storage, store, files };
}
