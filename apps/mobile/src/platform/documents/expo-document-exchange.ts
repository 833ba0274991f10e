import { processChunks, runStepsInSlices } from '@guide/core/async';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteCacheDirectory } from '../cache-directory';
import type { DocumentExchange } from './document-exchange';

const SHARE_DIRECTORY_NAME = 'shared-document';
const WRITE_CHUNK_BYTES = 1024 * 1024;

/** Every write of expo-file-system is synchronous, and a card export can have 200 MB. */
async function writeFileInChunks(file: File, bytes: Uint8Array): Promise<void> {
  const handle = file.open();
  try {
    await runStepsInSlices(
      processChunks(bytes.length, WRITE_CHUNK_BYTES, (start, end) =>
        handle.writeBytes(bytes.slice(start, end)),
      ),
    );
  } finally {
    handle.close();
  }
}

export function createExpoDocumentExchange(): DocumentExchange {
  return {
    async pickDocument(maxSizeBytes) {
      const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return { status: 'cancelled' };
      const file = new File(asset.uri);
      try {
        if (file.size > maxSizeBytes) return { status: 'oversized' };
        return { status: 'picked', bytes: await file.bytes() };
      } finally {
        // `file` is the picker's copy in the cache, which can be large and holds private data.
        file.delete();
      }
    },
    async shareDocument({ fileName, mediaType, bytes }) {
      // The receiving app can read the file after the sheet has closed, so the next share deletes it.
      deleteCacheDirectory(SHARE_DIRECTORY_NAME);
      const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
      directory.create();
      const file = new File(directory, fileName);
      file.create();
      await writeFileInChunks(file, bytes);
      await shareAsync(file.uri, { mimeType: mediaType });
    },
  };
}
