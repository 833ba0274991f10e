import CRC32 from 'crc-32';
import { unzipSync } from 'fflate';
import { CARD_LIMITS } from '../card';
import { CardImportError } from './import-error';

const MAX_ENTRY_COUNT = 10 * CARD_LIMITS.maxCardCount;
const MAX_DIRECTORY_BYTES = 200 * MAX_ENTRY_COUNT;
const DIRECTORY_HEADER = { signature: 0x02014b50, flagsOffset: 8, checksumOffset: 16, length: 46 };

/** fflate reports neither of these fields, and returns damaged content without an error. */
function readDirectoryHeaders(archive: Uint8Array): { isEncrypted: boolean; checksum: number }[] {
  const { signature, flagsOffset, checksumOffset, length } = DIRECTORY_HEADER;
  const tail = archive.subarray(-MAX_DIRECTORY_BYTES);
  const view = new DataView(tail.buffer, tail.byteOffset, tail.byteLength);
  const headers = [];
  for (let offset = 0; offset + length <= tail.length; offset += 1) {
    if (view.getUint32(offset, true) !== signature) continue;
    headers.push({
      isEncrypted: (view.getUint8(offset + flagsOffset) & 1) === 1,
      checksum: view.getInt32(offset + checksumOffset, true),
    });
  }
  return headers;
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b;
}

/** Extracts the entries whose base name matches `namePattern`, keyed by that name. */
export function extractZip(archive: Uint8Array, namePattern: RegExp): Map<string, Uint8Array> {
  const getBaseName = (path: string) => path.slice(path.lastIndexOf('/') + 1);
  const headers = readDirectoryHeaders(archive);
  const checksums = new Set(headers.map((header) => header.checksum));
  let entryCount = 0;
  let totalBytes = 0;
  try {
    const files = unzipSync(archive, {
      filter({ name, size, originalSize }) {
        entryCount += 1;
        totalBytes += Math.max(size, originalSize);
        if (entryCount > MAX_ENTRY_COUNT || totalBytes > CARD_LIMITS.maxArchiveBytes) {
          throw new CardImportError(
            'oversized',
            `The archive exceeds ${MAX_ENTRY_COUNT} entries or ${CARD_LIMITS.maxArchiveBytes} bytes`,
          );
        }
        return namePattern.test(getBaseName(name));
      },
    });
    return new Map(
      Object.entries(files).map(([path, bytes]) => {
        if (!checksums.has(CRC32.buf(bytes))) throw new Error(`${path} has a wrong checksum`);
        return [getBaseName(path), bytes];
      }),
    );
  } catch (cause) {
    if (cause instanceof CardImportError) throw cause;
    throw headers.some((header) => header.isEncrypted)
      ? new CardImportError('encrypted', 'The archive is encrypted', { cause })
      : new CardImportError('corrupt', 'The archive is damaged or incomplete', { cause });
  }
}
