import type { ApiClient } from '@guide/core/api';
import { yieldToEventLoop } from '@guide/core/async';
import { mapReleaseRoutes, type MapFile } from '@guide/core/contracts/map-release';
import type { MapStorage } from '../../platform/dataset/map-storage';

interface Chunk {
  fileName: string;
  offset: number;
  sizeBytes: number;
  sha256: string;
}

export function sumSizeBytes(items: readonly { sizeBytes: number }[]): number {
  return items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/**
 * Returns the chunks that are absent from the disk or fail their hash. The files are the only record
 * of a download's progress, so no interruption can leave a wrong one.
 */
export async function findMissingChunks(
  storage: MapStorage,
  files: readonly MapFile[],
): Promise<Chunk[]> {
  const sizeByName = await storage.listFileSizes();
  const missingChunks: Chunk[] = [];
  for (const { sha256: fileName, chunks } of files) {
    const source = sizeByName.has(fileName) ? await storage.openFile(fileName) : undefined;
    let offset = 0;
    for (const { sha256, sizeBytes } of chunks) {
      const bytes = source?.readBytes(offset, sizeBytes);
      const isPresent = bytes?.length === sizeBytes;
      if (isPresent) await yieldToEventLoop();
      if (!isPresent || (await storage.computeSha256(bytes)) !== sha256)
        missingChunks.push({ fileName, offset, sizeBytes, sha256 });
      offset += sizeBytes;
    }
  }
  return missingChunks;
}

export async function downloadChunk(
  api: ApiClient,
  storage: MapStorage,
  { fileName, offset, sha256 }: Chunk,
): Promise<void> {
  const bytes = await api.requestBytes(mapReleaseRoutes.getChunk, { params: { sha256 } });
  const receivedSha256 = await storage.computeSha256(bytes);
  if (receivedSha256 !== sha256)
    throw new Error(`Map chunk has sha256 ${receivedSha256}, expected ${sha256}`);
  await storage.writeBytes(fileName, offset, bytes);
}
