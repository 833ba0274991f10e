import type { MapMarker, MapPolygon } from './map-component';

/** The appearance that the bundled marker images and the browser's map share. Sizes are in dp. */
export const CLUSTER_APPEARANCE = { size: 32, outlineWidth: 2, fontSize: 12, color: '#14603C' };
const USER_POSITION_COLOR = '#1A73E8';
export const PENDING_MARKER_OPACITY = 0.6;

/** A phone draws clusters from bundled images, so counts are rounded down to these steps. */
export const CLUSTER_COUNT_STEPS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 99, 1000];

export function roundClusterCount(count: number): number {
  return Math.max(2, ...CLUSTER_COUNT_STEPS.filter((step) => step <= count));
}

export function formatClusterCount(count: number): string {
  const step = roundClusterCount(count);
  if (step < 10) return String(step);
  return step < 1000 ? `${step}+` : `${step / 1000}k+`;
}

/** Road events and the parked car are larger than places and clusters, and lie above them. */
export function getMarkerLayout({ kind }: Pick<MapMarker, 'kind'>): {
  size: number;
  zIndex: number;
} {
  return kind.startsWith('place:') ? { size: 30, zIndex: 1 } : { size: 38, zIndex: 2 };
}

export const USER_POSITION_Z_INDEX = 3;

export function getPolygonAppearance({ isSelected }: MapPolygon) {
  return isSelected ? { fillOpacity: 0.2, lineWidth: 2.5 } : { fillOpacity: 0.06, lineWidth: 1 };
}

/** 44 dp square SVG documents. */
export const USER_POSITION_SVG = {
  dot: `<svg xmlns="http://www.w3.org/2000/svg" width="44" height="44">
    <circle cx="22" cy="22" r="22" fill="${USER_POSITION_COLOR}" opacity="0.18"/>
    <circle cx="22" cy="22" r="9" fill="${USER_POSITION_COLOR}" stroke="white" stroke-width="3"/>
  </svg>`,
  arrow: `<svg xmlns="http://www.w3.org/2000/svg" width="44" height="44">
    <circle cx="22" cy="22" r="20" fill="${USER_POSITION_COLOR}" stroke="white" stroke-width="3"/>
    <path d="M22 10 31 31 22 26 13 31Z" fill="white"/>
  </svg>`,
};
