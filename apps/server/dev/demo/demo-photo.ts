import { randomUUID } from 'node:crypto';
import { formatTimestamp, type Clock } from '@guide/core/time';
import type { SqlExecutor } from '../../src/infrastructure/database';
import { encodePhotoVariants } from '../../src/modules/photos';
import { photos } from '../../src/modules/photos/tables';

/** Resolves to the id of the stored photo. */
export async function insertDemoPhoto(
  executor: SqlExecutor,
  { bytes, authorId }: { bytes: Buffer; authorId?: string },
  clock: Clock,
): Promise<string> {
  const id = randomUUID();
  const createdAt = formatTimestamp(clock.getTimeMs());
  await executor
    .insert(photos)
    .values({ id, authorId, createdAt, ...(await encodePhotoVariants(bytes)) });
  return id;
}
