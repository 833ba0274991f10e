import { runSteps } from '@guide/core/async';
import type { Coordinates } from '@guide/core/geo';
import { createBufferSource } from '@guide/streets';
import { geocodeAddress, openAddressIndex, type AddressMatch } from '@guide/streets/addresses';
import type { SqlExecutor } from '../../infrastructure/database';
import { findMapFile } from './map-release';

/**
 * Returns `geocodeAddress` on the loaded dataset, which finds nothing before the first `data:load`.
 * Each call reads the whole index, so share its result between the records of an import.
 */
export async function loadGeocoder(
  executor: SqlExecutor,
): Promise<(text: string, near?: Coordinates) => AddressMatch | undefined> {
  const bytes = await findMapFile(executor, 'addresses');
  const index = bytes && runSteps(openAddressIndex(createBufferSource(bytes)));
  return (text, near) => index && geocodeAddress(index, text, near);
}
