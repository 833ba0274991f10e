import { coordinatesSchema } from '@guide/core/geo';
import { z } from 'zod';

/** Where a trip ends: an address or a place. */
export const destinationSchema = z.object({
  name: z.string(),
  /** The settlement of an address, or the address of a place. May be empty. */
  area: z.string(),
  ...coordinatesSchema.shape,
  /** A requested house number that the map lacks. The position is then only on its street. */
  missingHouseNumber: z.string().optional(),
  /** The text of a venue that the map lacks. A navigator gets it instead of the approximate position. */
  searchText: z.string().optional(),
  placeId: z.string().optional(),
});
export type Destination = z.infer<typeof destinationSchema>;

export function isSameDestination(first: Destination, second: Destination): boolean {
  if (first.placeId ?? second.placeId) return first.placeId === second.placeId;
  return first.name === second.name && first.lat === second.lat && first.lon === second.lon;
}
