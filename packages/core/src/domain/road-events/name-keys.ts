import { getCompassPoint } from '../../lib/geo';
import type { RoadEvent } from './road-event';

/** Returns the key of an event's name: that of its subtype, else that of its type. */
export function getEventNameKey({ type, subtype }: Pick<RoadEvent, 'type' | 'subtype'>) {
  return subtype ? (`subtypes.${subtype}` as const) : (`types.${type}` as const);
}

/** Returns the key in `directions` for an event's heading. */
export function getDirectionName(heading: number | undefined) {
  return heading === undefined ? 'both' : getCompassPoint(heading);
}
