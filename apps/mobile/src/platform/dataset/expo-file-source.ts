import type { ByteSource } from '@guide/streets';
import { FileMode, type File } from 'expo-file-system';

/**
 * The handle keeps the content readable even if the file is deleted, and closes when the source is
 * garbage collected.
 */
export function openFileSource(file: File): ByteSource {
  const handle = file.open(FileMode.ReadOnly);
  const sizeBytes = handle.size ?? 0;
  return {
    readBytes(offset, length) {
      if (offset >= sizeBytes) return new Uint8Array();
      handle.offset = offset;
      return handle.readBytes(Math.min(length, sizeBytes - offset));
    },
  };
}
