import type { PlaceCategory } from '@guide/core/places';
import type { RoadEventType } from '@guide/core/road-events';

/** The prefix tells a police station from a police check. `car` is the user's parked car. */
export type LegendKind = `place:${PlaceCategory}` | `event:${RoadEventType}` | 'car';

/** The same in both themes. Each has a contrast of at least 4.5 with white. */
export const LEGEND_COLORS: Record<LegendKind, string> = {
  'place:atm': '#0B7285',
  'place:tobacco': '#7A5230',
  'place:pharmacy': '#1B7F45',
  'place:police': '#27408B',
  'place:shop': '#B0306F',
  'place:carpark': '#1668C7',
  'place:attraction': '#7443B6',
  'place:cycling': '#5E7410',
  'event:speedcam': '#C0201E',
  'event:superSpeedcam': '#7E1037',
  'event:police': '#1F4FC4',
  'event:authorityCheck': '#5B3FA0',
  'event:accident': '#B85200',
  'event:closure': '#3A4540',
  car: '#14603C',
};

/** Replaces the legend colour of a road event that may be out of date. */
export const STALE_LEGEND_COLOR = '#6B7671';

/** Lucide component names. */
export const LEGEND_ICON_NAMES = {
  'place:atm': 'Banknote',
  'place:tobacco': 'Cigarette',
  'place:pharmacy': 'Cross',
  'place:police': 'Shield',
  'place:shop': 'ShoppingBag',
  'place:carpark': 'SquareParking',
  'place:attraction': 'Landmark',
  'place:cycling': 'Bike',
  'event:speedcam': 'Camera',
  'event:superSpeedcam': 'Cctv',
  'event:police': 'Siren',
  'event:authorityCheck': 'ClipboardCheck',
  'event:accident': 'TriangleAlert',
  'event:closure': 'Construction',
  car: 'CarFront',
} as const satisfies Record<LegendKind, string>;

export const LEGEND_GLYPH_COLOR = '#FFFFFF';

/** Returns the proportions of a key: round for a road event, like a sign, and otherwise square. */
export function getCategoryIconGeometry(kind: LegendKind, size: number) {
  return {
    cornerRadius: kind.startsWith('event:') ? size / 2 : size / 6,
    outlineWidth: size / 16,
    glyphSize: Math.round(size * 0.58),
  };
}
