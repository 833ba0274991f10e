import type { Coordinates } from '@guide/core/geo';
import type { ConditionalLimit } from '../format/conditional-limit';
import type { RoadClass } from '../format/road-class';

/** A drivable way. Two roads are connected wherever they share a vertex. */
export interface Road {
  /** GeoJSON positions, `[lon, lat]`. A one-way road is driven in this order. */
  coordinates: readonly (readonly number[])[];
  roadClass: RoadClass;
  name?: string;
  /** For example `M7`. Several numbers are separated by semicolons. */
  roadNumber?: string;
  /** The limit in the order of `coordinates`. */
  forwardLimitKmh?: number;
  backwardLimitKmh?: number;
  forwardConditionalLimits?: readonly ConditionalLimit[];
  backwardConditionalLimits?: readonly ConditionalLimit[];
  isOneWay?: boolean;
  /** A ramp or slip road. `roadClass` is that of the road it serves. */
  isLink?: boolean;
  isRoundabout?: boolean;
  isTunnel?: boolean;
  isBridge?: boolean;
}

export interface SettlementLookup {
  /** Returns the settlement whose administrative area, farmland included, contains `position`. */
  findSettlementName(position: Coordinates): string | undefined;
  isBuiltUp(position: Coordinates): boolean;
}
