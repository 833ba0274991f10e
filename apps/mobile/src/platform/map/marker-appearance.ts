import { THEME_COLORS } from '@guide/design/theme';
import type { MapMarker, MapPolygon } from './map-component';

/** The appearance that the bundled marker images and the browser's map share. Sizes are in dp. */
export const COUNT_LABEL_APPEARANCE = {
  height: 22,
  // Round, since a number in a rectangle reads as a road number.
  cornerRadius: 11,
  outlineWidth: 1,
  /** The label starts at the centre of the cluster's icon, which covers this much of it. */
  coveredWidth: 14,
  fontSize: 12,
  fill: THEME_COLORS.light.background,
  outline: '#C5CEC8',
  textColor: THEME_COLORS.light.text,
};
export const TEXT_LABEL_APPEARANCE = {
  height: 22,
  padding: 8,
  cornerRadius: 11,
  outlineWidth: 1,
  fontSize: 12,
  zIndex: 2,
};
/** Up to two centred lines, which start `offset` below the position. */
export const CAPTION_APPEARANCE = {
  width: 100,
  offset: 16,
  fontSize: 12,
  lineHeight: 14,
  zIndex: 0,
};
/** Both have one colour, because Apple Maps draws lines in the order of their last update. */
export const WATCHED_ROAD_LINES = [
  { width: 22, opacity: 0.22 },
  { width: 9, opacity: 1 },
];
/** Each marker has a transparent margin up to this size. */
export const MARKER_TOUCH_SIZE_DP = 44;
/** The size of the images that lie below a pin and extend beyond it. */
export const UNDERLAY_SIZE_DP = 60;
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

export function getCountLabelWidth(count: number): number {
  return COUNT_LABEL_APPEARANCE.coveredWidth + 14 + 7 * formatClusterCount(count).length;
}

/** Road events are larger than places and lie above them. The parked car also covers the user. */
export function getMarkerLayout({ kind }: Pick<MapMarker, 'kind'>): {
  size: number;
  zIndex: number;
} {
  if (kind === 'car') return { size: 34, zIndex: USER_POSITION_Z_INDEXES.arrow + 1 };
  return kind.startsWith('place:') ? { size: 28, zIndex: 1 } : { size: 34, zIndex: 5 };
}

export function getPolygonAppearance({ isSelected }: MapPolygon) {
  return isSelected
    ? { fillOpacity: 0.16, lineOpacity: 1, lineWidth: 2 }
    : { fillOpacity: 0.05, lineOpacity: 0.35, lineWidth: 1 };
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

export const SELECTION_SVG = `<svg xmlns="http://www.w3.org/2000/svg"
  width="${UNDERLAY_SIZE_DP}" height="${UNDERLAY_SIZE_DP}" viewBox="0 0 60 60">
  <circle cx="30" cy="30" r="28" fill="#FFC53D" fill-opacity="0.4" stroke="#E8A200" stroke-width="2"/>
</svg>`;
