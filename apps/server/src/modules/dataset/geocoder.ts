import { runSteps } from '@guide/core/async';
import type { Coordinates } from '@guide/core/geo';
import { DATASET_FILE_NAMES } from '@guide/dataset';
import { createBufferSource } from '@guide/streets';
import { geocodeAddress, openAddressIndex, type AddressMatch } from '@guide/streets/addresses';
import { eq } from 'drizzle-orm';
import type { SqlExecutor } from '../../infrastructure/database';
import { datasetFiles } from './tables';

/**
 * Returns `geocodeAddress` on the loaded dataset, which finds nothing before the first `data:load`.
 * Each call reads the whole index, so share its result between the records of an import.
 */
export async function loadGeocoder(
  executor: SqlExecutor,
): Promise<(text: string, near?: Coordinates) => AddressMatch | undefined> {
  const [file] = await executor
    .select({ content: datasetFiles.content })
    .from(datasetFiles)
    .where(eq(datasetFiles.name, DATASET_FILE_NAMES.addresses));
  const index = file && runSteps(openAddressIndex(createBufferSource(file.content)));
  return (text, near) => index && geocodeAddress(index, text, near);
}
