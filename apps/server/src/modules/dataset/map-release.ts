import { hash } from 'node:crypto';
import {
  MAP_FILE_TYPES,
  type MapFile,
  type MapFileType,
  type MapRelease,
  type MapStatus,
} from '@guide/core/contracts/map-release';
import { datasetMetadataSchema } from '@guide/core/dataset';
import { DAY_MS, formatTimestamp, SECOND_MS, type Clock } from '@guide/core/time';
import type { Dataset } from '@guide/dataset';
import { eq, sql } from 'drizzle-orm';
import type { SqlExecutor, Transaction } from '../../infrastructure/database';
import { mapChunks, mapRelease } from './tables';

/** A phone hashes this in a few milliseconds, and receives it within the API timeout at 70 kbit/s. */
const CHUNK_BYTES = 256 * 1024;
/** Allows for a monthly refresh. */
const MAX_CURRENT_AGE_MS = 40 * DAY_MS;

function splitIntoChunks(bytes: Uint8Array): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
}

function describeContent(bytes: Uint8Array) {
  return { sha256: hash('sha256', bytes), sizeBytes: bytes.length };
}

function describeFile(bytes: Uint8Array): MapFile {
  return { ...describeContent(bytes), chunks: splitIntoChunks(bytes).map(describeContent) };
}

/** Offers the dataset's files to phones. An unchanged map keeps its release. */
export async function publishMap(
  transaction: Transaction,
  { manifest, mapFiles }: Pick<Dataset, 'manifest' | 'mapFiles'>,
  clock: Clock,
): Promise<void> {
  const content = {
    ...datasetMetadataSchema.parse(manifest),
    files: { streets: describeFile(mapFiles.streets), addresses: describeFile(mapFiles.addresses) },
  };
  if ((await transaction.$count(mapRelease, eq(mapRelease.content, content))) > 0) return;

  const [previousRelease] = await transaction.delete(mapRelease).returning();
  // Phones would ignore a release from a machine whose clock is behind that of the previous one.
  const minTimeMs = previousRelease ? Date.parse(previousRelease.publishedAt) + 1 : 0;
  const publishedAt = formatTimestamp(Math.max(clock.getTimeMs(), minTimeMs));
  await transaction.insert(mapRelease).values({ publishedAt, content });

  await transaction.delete(mapChunks);
  for (const fileType of MAP_FILE_TYPES) {
    for (const [chunkIndex, bytes] of splitIntoChunks(mapFiles[fileType]).entries()) {
      const { sha256 } = content.files[fileType].chunks[chunkIndex]!;
      await transaction
        .insert(mapChunks)
        .values({ fileType, chunkIndex, sha256, content: Buffer.from(bytes) });
    }
  }
}

export async function findMapRelease(
  executor: SqlExecutor,
  publishedAfterMs = 0,
): Promise<MapRelease | null> {
  const [row] = await executor
    .select()
    .from(mapRelease)
    .where(sql`extract(epoch FROM ${mapRelease.publishedAt}) * 1000 > ${publishedAfterMs}`);
  return row ? { ...row.content, publishedAt: row.publishedAt } : null;
}

export async function findMapStatus(
  executor: SqlExecutor,
  clock: Clock,
): Promise<MapStatus | null> {
  const release = await findMapRelease(executor);
  if (!release) return null;
  const { dataDate, publishedAt, isSample } = release;
  const ageMs = Math.max(0, clock.getTimeMs() - Date.parse(dataDate ?? publishedAt));
  return {
    dataDate,
    publishedAt,
    ageSeconds: Math.round(ageMs / SECOND_MS),
    isStale: !isSample && ageMs > MAX_CURRENT_AGE_MS,
  };
}

export async function findMapChunk(
  executor: SqlExecutor,
  sha256: string,
): Promise<Buffer | undefined> {
  const [chunk] = await executor
    .select({ content: mapChunks.content })
    .from(mapChunks)
    .where(eq(mapChunks.sha256, sha256))
    .limit(1);
  return chunk?.content;
}

export async function findMapFile(
  executor: SqlExecutor,
  fileType: MapFileType,
): Promise<Buffer | undefined> {
  const chunks = await executor
    .select({ content: mapChunks.content })
    .from(mapChunks)
    .where(eq(mapChunks.fileType, fileType))
    .orderBy(mapChunks.chunkIndex);
  return chunks.length > 0 ? Buffer.concat(chunks.map(({ content }) => content)) : undefined;
}
