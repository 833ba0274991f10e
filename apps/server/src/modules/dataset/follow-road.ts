import {
  getBearingDegrees,
  getDistanceMeters,
  getHeadingDifferenceDegrees,
  offsetCoordinates,
  RADIANS_PER_DEGREE,
  type Coordinates,
} from '@guide/core/geo';
import { sql } from 'drizzle-orm';
import type { SqlExecutor } from '../../infrastructure/database';
import { baseMapFeatures, MIN_DETAIL_ZOOM } from './tables';

const MAX_ORIGIN_DISTANCE_METERS = 60;

/** A position that is given as a distance along a road. */
export interface RoadOffset {
  origin: Coordinates;
  meters: number;
  /** Selects one of the two directions in which the road leaves `origin`. */
  bearing: number;
}

interface RoadLine {
  /** `[lon, lat]`. Lines that meet share a position. */
  positions: [number, number][];
  /** False for an unnamed line, such as a roundabout, which can only connect parts of the road. */
  isOnRoad: boolean;
}

interface Segment {
  start: Coordinates;
  endKey: string;
  bearing: number;
  lengthMeters: number;
  isOnRoad: boolean;
}

type RoadPosition = Coordinates & { bearing: number };

/** Returns the segments of `lines` in both directions, by the position at which they start. */
function indexSegments(lines: RoadLine[]): Map<string, Segment[]> {
  const segmentsByStart = new Map<string, Segment[]>();
  for (const { positions, isOnRoad } of lines) {
    const vertices = positions.map(([lon, lat]) => ({ lat, lon, key: `${lon},${lat}` }));
    for (const [index, start] of vertices.entries()) {
      const segments = segmentsByStart.get(start.key) ?? [];
      segmentsByStart.set(start.key, segments);
      for (const end of [vertices[index - 1], vertices[index + 1]]) {
        if (!end || end.key === start.key) continue;
        const [bearing, lengthMeters] = [
          getBearingDegrees(start, end),
          getDistanceMeters(start, end),
        ];
        segments.push({ start, endKey: end.key, bearing, lengthMeters, isOnRoad });
      }
    }
  }
  return segmentsByStart;
}

function findMinimum<TItem>(items: TItem[], getValue: (item: TItem) => number): TItem | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(values.reduce((min, value) => Math.min(min, value), Infinity))];
}

function projectOntoSegment(position: Coordinates, segment: Segment) {
  const { start, bearing, lengthMeters } = segment;
  const angleRadians = (getBearingDegrees(start, position) - bearing) * RADIANS_PER_DEGREE;
  const alongMeters = getDistanceMeters(start, position) * Math.cos(angleRadians);
  const offsetMeters = Math.min(lengthMeters, Math.max(0, alongMeters));
  const gapMeters = getDistanceMeters(position, offsetCoordinates(start, bearing, offsetMeters));
  return { segment, offsetMeters, gapMeters };
}

/** Finds the points whose shortest path from `origin` is `meters` long, and returns the one most nearly ahead. */
function followLines(
  lines: RoadLine[],
  { origin, meters, bearing }: RoadOffset,
): RoadPosition | undefined {
  const segmentsByStart = indexSegments(lines);
  const projections = [...segmentsByStart.values()]
    .flat()
    .filter(
      (segment) => segment.isOnRoad && getHeadingDifferenceDegrees(segment.bearing, bearing) < 90,
    )
    .map((segment) => projectOntoSegment(origin, segment));
  const first = findMinimum(projections, ({ gapMeters }) => gapMeters);
  if (!first || first.gapMeters > MAX_ORIGIN_DISTANCE_METERS) return undefined;

  const queue = [
    { segment: first.segment, endMeters: first.segment.lengthMeters - first.offsetMeters },
  ];
  const visitedKeys = new Set([`${first.segment.start.lon},${first.segment.start.lat}`]);
  const candidates: RoadPosition[] = [];
  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    const { segment, endMeters } = entry;
    if (endMeters >= meters) {
      const position = offsetCoordinates(
        segment.start,
        segment.bearing,
        segment.lengthMeters - (endMeters - meters),
      );
      if (segment.isOnRoad) candidates.push({ ...position, bearing: segment.bearing });
    } else if (!visitedKeys.has(segment.endKey)) {
      visitedKeys.add(segment.endKey);
      for (const next of segmentsByStart.get(segment.endKey) ?? []) {
        if (!visitedKeys.has(next.endKey))
          queue.push({ segment: next, endMeters: endMeters + next.lengthMeters });
      }
      queue.sort((left, right) => right.endMeters - left.endMeters);
    }
  }
  const straightAhead = offsetCoordinates(origin, bearing, meters);
  return findMinimum(candidates, (candidate) => getDistanceMeters(candidate, straightAhead));
}

/**
 * Measures each offset along the road whose number or name is `road`. A result has the road's bearing
 * away from the origin, and is `undefined` if the dataset's road does not reach that far.
 */
export async function followRoads(
  executor: SqlExecutor,
  offsets: readonly (RoadOffset & { road: string })[],
): Promise<(RoadPosition | undefined)[]> {
  const searches = offsets.map(({ origin, meters, road }, index) => {
    const unitsPerMeter = 1 / Math.cos(origin.lat * RADIANS_PER_DEGREE);
    return {
      ...origin,
      index,
      road,
      radius: (meters + MAX_ORIGIN_DISTANCE_METERS) * unitsPerMeter,
    };
  });
  const isOnRoad = sql`(road = name OR road = ANY(string_to_array(ref, ';'))) IS TRUE`;
  const { rows } = await executor.execute<{ lines: RoadLine[] | null }>(sql`
    SELECT (
      SELECT json_agg(json_build_object(
        'positions', ST_AsGeoJSON(ST_Transform(geometry, 4326), 7)::json -> 'coordinates',
        'isOnRoad', ${isOnRoad}))
      FROM ${baseMapFeatures}
      WHERE layer = 'roads' AND min_zoom >= ${MIN_DETAIL_ZOOM}
        AND geometry && ST_Expand(ST_Transform(ST_SetSRID(ST_MakePoint(lon, lat), 4326), 3857), radius)
        AND (${isOnRoad} OR (ref IS NULL AND kind NOT IN ('minor', 'service')))
    ) AS lines
    FROM json_to_recordset(${JSON.stringify(searches)})
      AS search (index int, lat float8, lon float8, road text, radius float8)
    ORDER BY index`);
  return offsets.map((offset, index) => followLines(rows[index]?.lines ?? [], offset));
}
