import type { Coordinates } from '@guide/core/geo';

export interface Street {
  /** The name, else the road number. Empty when the road has neither. */
  name: string;
  roadNumber?: string;
  settlement?: string;
}

export interface StreetQuery extends Coordinates {
  /** The direction of travel, which selects among the roads at a junction or flyover. */
  heading?: number;
  /** A camera's limit in km/h, which selects between a motorway and a road that crosses it. */
  speedLimit?: number;
}

export interface StreetLookup {
  /**
   * Returns the nearest street, preferring one with a name or number, or `null` when no road lies
   * within `radiusMeters` (100 by default).
   */
  findStreet(query: StreetQuery, radiusMeters?: number): Street | null;
}
