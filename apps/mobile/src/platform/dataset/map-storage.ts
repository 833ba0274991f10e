import type { ByteSource } from '@guide/streets';

/**
 * A directory for downloaded map files. No system backup includes it, and the system may delete its
 * files when the disk is nearly full.
 */
export interface MapStorage {
  /** The size of each file in bytes, by its name. */
  listFileSizes(): Promise<Map<string, number>>;
  /** `Infinity` if the system does not report it. */
  getFreeBytes(): Promise<number>;
  /** Creates the file if necessary. On a full disk it rejects, possibly after writing a part. */
  writeBytes(fileName: string, offset: number, bytes: Uint8Array): Promise<void>;
  /** The source stays readable after the file is deleted. */
  openFile(fileName: string): Promise<ByteSource>;
  deleteFile(fileName: string): Promise<void>;
  /** Returns lower-case hexadecimal. It occupies the JavaScript thread, so pass at most 1 MB. */
  computeSha256(bytes: Uint8Array): Promise<string>;
}

export function formatDigest(digest: ArrayBuffer): string {
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
