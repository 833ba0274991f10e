import { THEME_COLORS } from '@guide/design/theme';
import type { MapCluster, MapMarker, MapPolygon } from './map-component';

/** The appearance that the bundled marker images and the browser's map share. Sizes are in dp. */
export const COUNT_BADGE_APPEARANCE = {
  height: 18,
  // Round, since a number in a rectangle reads as a road number.
  cornerRadius: 9,
  outlineWidth: 1,
  fontSize: 11,
  fill: THEME_COLORS.light.background,
  outline: THEME_COLORS.light.outline,
  textColor: THEME_COLORS.light.text,
};
export const TEXT_LABEL_APPEARANCE = {
  height: 20,
  padding: 6,
  cornerRadius: 4,
  fontSize: 12,
  fill: THEME_COLORS.light.primary,
  textColor: THEME_COLORS.light.onPrimary,
  zIndex: 2,
};
/** Each marker has a transparent margin up to this size. */
export const MARKER_TOUCH_SIZE_DP = 44;
const USER_POSITION_COLOR = '#1A73E8';
/** The dot lies below road events, or it would hide the one that the user has just reported. */
export const USER_POSITION_Z_INDEXES = { dot: 3, arrow: 6 };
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

export function getCountBadgeWidth(count: number): number {
  return 12 + 6 * formatClusterCount(count).length;
}

/** Road events are larger than places and lie above them. The parked car also covers the user. */
export function getMarkerLayout({ kind }: Pick<MapMarker, 'kind'>): {
  size: number;
  zIndex: number;
} {
  if (kind === 'car') return { size: 38, zIndex: USER_POSITION_Z_INDEXES.arrow + 1 };
  return kind.startsWith('place:') ? { size: 28, zIndex: 1 } : { size: 38, zIndex: 4 };
}

/** The count is offset right and up by `offsetDp`, onto the corner of the cluster's icon. */
export function getCountBadgeLayout({ kind }: MapCluster): { offsetDp: number; zIndex: number } {
  return kind
    ? { offsetDp: 13, zIndex: getMarkerLayout({ kind }).zIndex + 1 }
    : { offsetDp: 0, zIndex: 0 };
}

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
