import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import {
  getBoundingBox,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type BoundingBox,
  type Coordinates,
  type MultiPolygon,
} from '../../lib/geo';
import type { ParkingZone } from './parking-zone';

/** Covers the width of a street and the inaccuracy of the zone outlines. */
export const NEIGHBOR_MARGIN_METERS = 25;

type Rings = MultiPolygon['coordinates'][number];

export interface ZoneDetection {
  /** The zone that contains the position. Of overlapping ones, the one with the smallest extent. */
  zone: ParkingZone | null;
  /** The zones with other codes within the accuracy plus the margin, nearest first. */
  neighbors: ParkingZone[];
}

export interface ZoneIndex {
  detectZone(position: Coordinates, accuracyMeters: number): ZoneDetection;
  /** Returns the zone that contains `position`, or else the nearest one within `radiusMeters`. */
  findNearestZone(
    position: Coordinates,
    radiusMeters: number,
  ): { zone: ParkingZone; distanceMeters: number } | null;
  listPolygonsInBox(box: BoundingBox): ZonePolygon[];
  /** Ignores case. Of several zones with the code, returns the one nearest to `position`. */
  findZoneByCode(code: string, position: Coordinates | null): ParkingZone | null;
}

function getRingsBoundingBox(rings: Rings): BoundingBox {
  const box = { minLat: Infinity, minLon: Infinity, maxLat: -Infinity, maxLon: -Infinity };
  for (const [lon, lat] of rings[0] ?? []) {
    box.minLat = Math.min(box.minLat, lat);
    box.minLon = Math.min(box.minLon, lon);
    box.maxLat = Math.max(box.maxLat, lat);
    box.maxLon = Math.max(box.maxLon, lon);
  }
  return box;
}

/** Measures on the tangent plane at `position`, without the per-edge allocations of Turf. */
function getBoundaryDistanceMeters(rings: Rings, { lat, lon }: Coordinates): number {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let minSquaredDistance = Infinity;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index += 1) {
      const start = ring[index - 1];
      const end = ring[index];
      if (!start || !end) break;
      const startX = (start[0] - lon) * lonScale;
      const startY = start[1] - lat;
      const edgeX = (end[0] - start[0]) * lonScale;
      const edgeY = end[1] - start[1];
      const projection = -(startX * edgeX + startY * edgeY) / (edgeX * edgeX + edgeY * edgeY || 1);
      const fraction = Math.max(0, Math.min(1, projection));
      const nearestX = startX + fraction * edgeX;
      const nearestY = startY + fraction * edgeY;
      const squaredDistance = nearestX * nearestX + nearestY * nearestY;
      if (squaredDistance < minSquaredDistance) minSquaredDistance = squaredDistance;
    }
  }
  return Math.sqrt(minSquaredDistance) * METERS_PER_DEGREE;
}

function isInsidePolygon(rings: Rings, { lat, lon }: Coordinates): boolean {
  return booleanPointInPolygon([lon, lat], { type: 'Polygon', coordinates: rings });
}

function getPolygonDistanceMeters(rings: Rings, position: Coordinates): number {
  return isInsidePolygon(rings, position) ? 0 : getBoundaryDistanceMeters(rings, position);
}

interface ZonePolygon {
  zone: ParkingZone;
  /** The index of `rings` among the zone's polygons. */
  partIndex: number;
  rings: Rings;
  box: BoundingBox;
}

function getExtent({ minLat, minLon, maxLat, maxLon }: BoundingBox): number {
  return (maxLat - minLat) * (maxLon - minLon);
}

function sortByDistance(polygons: readonly ZonePolygon[], position: Coordinates) {
  return polygons
    .map(({ zone, rings, box }) => ({
      zone,
      extent: getExtent(box),
      distanceMeters: getPolygonDistanceMeters(rings, position),
    }))
    .sort(
      (first, second) =>
        first.distanceMeters - second.distanceMeters || first.extent - second.extent,
    );
}

function createPolygonSearch(
  polygons: readonly ZonePolygon[],
): (box: BoundingBox) => ZonePolygon[] {
  // Flatbush rejects an empty index.
  if (polygons.length === 0) return () => [];
  const tree = new Flatbush(polygons.length);
  for (const { box } of polygons) tree.add(box.minLon, box.minLat, box.maxLon, box.maxLat);
  tree.finish();
  return (box) =>
    tree
      .search(box.minLon, box.minLat, box.maxLon, box.maxLat)
      .flatMap((index) => polygons[index] ?? []);
}

export function createZoneIndex(zones: readonly ParkingZone[]): ZoneIndex {
  const polygons = zones.flatMap((zone) =>
    zone.polygon.coordinates.map((rings, partIndex) => ({
      zone,
      partIndex,
      rings,
      box: getRingsBoundingBox(rings),
    })),
  );
  const searchPolygons = createPolygonSearch(polygons);

  return {
    detectZone(position, accuracyMeters) {
      const radiusMeters = accuracyMeters + NEIGHBOR_MARGIN_METERS;
      const candidates = searchPolygons(getBoundingBox(position, radiusMeters));
      const matches = sortByDistance(candidates, position);
      const zonesByCode = new Map<string, ParkingZone>();
      for (const { zone, distanceMeters } of matches) {
        if (distanceMeters > radiusMeters) break;
        if (!zonesByCode.has(zone.code)) zonesByCode.set(zone.code, zone);
      }
      const zone = matches[0]?.distanceMeters === 0 ? matches[0].zone : null;
      return { zone, neighbors: [...zonesByCode.values()].filter((other) => other !== zone) };
    },
    findNearestZone(position, radiusMeters) {
      const container = searchPolygons(getBoundingBox(position, 0))
        .sort((first, second) => getExtent(first.box) - getExtent(second.box))
        .find(({ rings }) => isInsidePolygon(rings, position));
      if (container) return { zone: container.zone, distanceMeters: 0 };
      if (radiusMeters === 0) return null;
      const candidates = searchPolygons(getBoundingBox(position, radiusMeters));
      const [match] = sortByDistance(candidates, position);
      return match && match.distanceMeters <= radiusMeters ? match : null;
    },
    listPolygonsInBox: searchPolygons,
    findZoneByCode(code, position) {
      const normalizedCode = code.trim().toUpperCase();
      const matches = polygons.filter(({ zone }) => zone.code.toUpperCase() === normalizedCode);
      return (position ? sortByDistance(matches, position) : matches)[0]?.zone ?? null;
    },
  };
}
