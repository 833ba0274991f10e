import type { PlaceCategory } from '@guide/core/places';
import type { RoadEvent, RoadEventType } from '@guide/core/road-events';

/**
 * The prefix distinguishes a police station from a police check. `car` is the user's parked car.
 */
export type LegendKind =
  | `place:${PlaceCategory}`
  | `event:${RoadEventType | 'averageSpeed' | 'redLight'}`
  | 'car'
  | 'address';

/**
 * `color` is the same in both themes, and has a contrast of at least 4.5 with white. `iconName` is a
 * Lucide component.
 */
export const LEGEND = {
  'place:atm': { color: '#0B7285', iconName: 'Banknote' },
  'place:tobacco': { color: '#7A5230', iconName: 'Cigarette' },
  'place:pharmacy': { color: '#1B7F45', iconName: 'Cross' },
  'place:police': { color: '#27408B', iconName: 'Shield' },
  'place:shop': { color: '#B0306F', iconName: 'ShoppingBag' },
  'place:carpark': { color: '#1668C7', iconName: 'SquareParking' },
  'place:fuel': { color: '#9A5B00', iconName: 'Fuel' },
  'place:attraction': { color: '#7443B6', iconName: 'Landmark' },
  'place:cycling': { color: '#5E7410', iconName: 'Bike' },
  'event:speedcam': { color: '#C0201E', iconName: 'Camera' },
  'event:superSpeedcam': { color: '#7E1037', iconName: 'Cctv' },
  'event:averageSpeed': { color: '#7E1037', iconName: 'Timer' },
  'event:redLight': { color: '#C0201E', iconName: 'Hand' },
  'event:police': { color: '#1F4FC4', iconName: 'Siren' },
  'event:authorityCheck': { color: '#5B3FA0', iconName: 'ClipboardCheck' },
  'event:accident': { color: '#B85200', iconName: 'TriangleAlert' },
  'event:closure': { color: '#3A4540', iconName: 'Construction' },
  'event:roadworks': { color: '#856100', iconName: 'TrafficCone' },
  'event:congestion': { color: '#00696E', iconName: 'Car' },
  'event:hazard': { color: '#A3218B', iconName: 'OctagonAlert' },
  address: { color: '#3A4540', iconName: 'MapPin' },
  car: { color: '#007048', iconName: 'CarFront' },
} as const satisfies Record<LegendKind, { color: string; iconName: string }>;

/** A camera that enforces more than the speed at one point has a key of its own. */
export function getEventLegendKind({
  type,
  subtype,
}: Pick<RoadEvent, 'type' | 'subtype'>): LegendKind {
  if (subtype === 'averageSpeed') return 'event:averageSpeed';
  return subtype === 'redLight' || subtype === 'speedAndRedLight'
    ? 'event:redLight'
    : `event:${type}`;
}

/** Replaces the legend colour of a road event that may be out of date. */
export const STALE_LEGEND_COLOR = '#6B7671';

export const LEGEND_GLYPH_COLOR = '#FFFFFF';

/** Returns the proportions of an icon: round for a road event, like a sign, and otherwise square. */
export function getCategoryIconGeometry(kind: LegendKind, size: number) {
  return {
    cornerRadius: kind.startsWith('event:') ? size / 2 : size * 0.3,
    outlineWidth: size / 16,
    glyphSize: Math.round(size * 0.58),
  };
}
