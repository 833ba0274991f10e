import { areOnSameLevel, type Edge, type EdgeProjection } from './edge';

/** Only an expressway has a higher limit, unless the street file records one. */
const MAX_ORDINARY_LIMIT_KMH = 90;
const MIN_EXPRESSWAY_LIMIT_KMH = 80;
/** A camera within this distance of a centre line was mapped on that road. */
const CENTER_LINE_METERS = 2;
const ROADSIDE_METERS = 20;

/** A carriageway of a motorway or trunk road. */
export function isExpressway({ road }: Edge): boolean {
  return !road.isLink && (road.roadClass === 'motorway' || road.roadClass === 'trunk');
}

function isLimitPlausible(edge: Edge, limitKmh: number | undefined): boolean {
  if (limitKmh === undefined || limitKmh === edge.limitKmh) return true;
  const isUnrecorded = edge.limitKmh === undefined;
  return isExpressway(edge)
    ? limitKmh > MAX_ORDINARY_LIMIT_KMH || (isUnrecorded && limitKmh >= MIN_EXPRESSWAY_LIMIT_KMH)
    : isUnrecorded && limitKmh <= MAX_ORDINARY_LIMIT_KMH;
}

/** Returns the first expressway on which a camera can enforce `limitKmh`. */
export function findExpressway(projections: EdgeProjection[], limitKmh: number | undefined) {
  return projections.find(({ edge }) => isExpressway(edge) && isLimitPlausible(edge, limitKmh));
}

/** Whether the projected position is beside `expressway` where `road` passes over or under it. */
export function isBesideOverpass(road: EdgeProjection, expressway: EdgeProjection): boolean {
  return (
    !areOnSameLevel(road.edge, expressway.edge) &&
    !expressway.edge.road.isTunnel &&
    road.distanceMeters > CENTER_LINE_METERS &&
    expressway.distanceMeters <= ROADSIDE_METERS
  );
}

/**
 * Removes the roads beside an expressway that a camera's `limitKmh` rules out. An expressway's
 * camera is often mounted at an overpass, nearer to the crossing road than to its own.
 */
export function filterRoadsByLimit(
  projections: EdgeProjection[],
  limitKmh: number | undefined,
): EdgeProjection[] {
  const expressway = limitKmh !== undefined && findExpressway(projections, limitKmh);
  if (!expressway) return projections;
  return projections.filter(
    (road) =>
      isExpressway(road.edge) ||
      isLimitPlausible(road.edge, limitKmh) ||
      (limitKmh <= MAX_ORDINARY_LIMIT_KMH && !isBesideOverpass(road, expressway)),
  );
}
