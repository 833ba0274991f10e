import { getDistanceMeters, type BoundingBox, type Coordinates } from '@guide/core/geo';
import type { ParkingZone, ZoneIndex } from '@guide/core/parking';
import { getLonDegreesPerDp } from '../../../platform/map/map-geometry';

/** Larger than a label, so that no two labels overlap. */
const CELL_WIDTH_DP = 112;
const CELL_HEIGHT_DP = 32;
/** The cosine of Hungary's latitude. A constant keeps the grid fixed while the map pans. */
const LAT_DEGREES_PER_LON_DEGREE = 0.68;

/** Lists the multiples of `step` that lie at least half a step inside the range. */
function listGridLines(min: number, max: number, step: number): number[] {
  const firstIndex = Math.ceil(min / step + 0.5);
  const length = Math.floor(max / step - 0.5) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * step);
}

function findCentralPoint(points: readonly Coordinates[]): Coordinates {
  const center = {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  };
  return points.reduce((nearest, point) =>
    getDistanceMeters(point, center) < getDistanceMeters(nearest, center) ? point : nearest,
  );
}

/**
 * Returns a position in the visible part of each zone, clear of `excludedPositions`. A centroid can lie
 * off the screen, or in another zone. A zone that contains no grid point gets no label.
 */
export function placeZoneLabels(
  index: ZoneIndex,
  { bounds, zoom }: { bounds: BoundingBox; zoom: number },
  excludedPositions: readonly Coordinates[] = [],
): { zone: ParkingZone; position: Coordinates }[] {
  const lonDegreesPerDp = getLonDegreesPerDp(Math.floor(zoom));
  const lonStep = CELL_WIDTH_DP * lonDegreesPerDp;
  const latStep = CELL_HEIGHT_DP * lonDegreesPerDp * LAT_DEGREES_PER_LON_DEGREE;
  const pointsByZone = new Map<ParkingZone, Coordinates[]>();
  for (const lat of listGridLines(bounds.minLat, bounds.maxLat, latStep)) {
    const rowPositions = excludedPositions.filter(
      (position) => Math.abs(lat - position.lat) < latStep * 0.9,
    );
    for (const lon of listGridLines(bounds.minLon, bounds.maxLon, lonStep)) {
      const isExcluded = rowPositions.some(
        (position) => Math.abs(lon - position.lon) < lonStep * 0.7,
      );
      const zone = isExcluded ? null : index.findNearestZone({ lat, lon }, 0)?.zone;
      if (zone) pointsByZone.set(zone, [...(pointsByZone.get(zone) ?? []), { lat, lon }]);
    }
  }
  return [...pointsByZone].map(([zone, points]) => ({ zone, position: findCentralPoint(points) }));
}
