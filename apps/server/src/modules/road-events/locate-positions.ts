import type { Coordinates } from '@guide/core/geo';
import type { SqlExecutor } from '../../infrastructure/database';
import { ProblemError } from '../../infrastructure/http';
import { filterCoveredPositions, findNearestStreets } from '../dataset';
import type { RoadEventRow } from './tables';

type EventPosition = Coordinates & { heading?: number };

/** Throws a 422 problem outside the coverage, since camera warnings are illegal in some countries. */
export type LocationLookup = (
  position: EventPosition,
) => Pick<RoadEventRow, 'lat' | 'lon' | 'street' | 'settlement'>;

/**
 * Returns a lookup for the objects in `positions`. `street` is input to text-to-speech, so it comes
 * from the dataset and never from the client.
 */
export async function locatePositions(
  executor: SqlExecutor,
  positions: readonly EventPosition[],
): Promise<LocationLookup> {
  const coveredPositions = await filterCoveredPositions(executor, positions);
  const streets =
    coveredPositions.length > 0 ? await findNearestStreets(executor, coveredPositions) : [];
  return (position) => {
    const { lat, lon } = position;
    const result = streets[coveredPositions.indexOf(position)];
    if (result) return { lat, lon, street: result.street, settlement: result.settlement ?? null };
    const detail = `lat ${lat}, lon ${lon} is outside the coverage`;
    throw new ProblemError(422, 'outside-coverage', detail);
  };
}
