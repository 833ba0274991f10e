import type { Coordinates } from '@guide/core/geo';
import {
  getRoadEventTraits,
  ROAD_EVENT_TRAITS,
  splitEvent,
  type RoadEvent,
} from '@guide/core/road-events';
import type { RoutePredictor } from '../habits/route-predictor';
import { findAnchorOnUsualRoute, listRouteCandidates } from '../habits/usual-route';
import { describeStreet } from '../network/street-network';
import type { RouteNotice } from './drive-state';
import type { AnchorFinder } from './event-anchors';
import type { VehicleState } from './vehicle-tracker';

/** An event on an edge is at most this far from one of its ends. */
const MAX_TURN_DISTANCE_METERS = 200;
/** The work for one fix, in skipped events. Placing an event on the graph can read a tile. */
const COST_PER_FIX = 4000;
const HISTORY_LOOKUP_COST = 50;
const GRAPH_LOOKUP_COST = 2000;

export interface NoticeQuery {
  vehicle: VehicleState;
  events: readonly RoadEvent[];
  /** Whether an event, or a part of one, is active and has not been announced. */
  isPending: (event: RoadEvent) => boolean;
  /** A nearer event is left to its alert. */
  minDistanceMeters: number;
}

/**
 * The returned function looks for a disruption on the rest of the usual route. Each call continues
 * a cyclic scan of the events, and returns at the first one found.
 */
export function createNoticeFinder(
  predictor: RoutePredictor,
  findAnchors: AnchorFinder,
  origin: Coordinates,
): (query: NoticeQuery) => RouteNotice | null {
  let eventIndex = 0;

  return ({ vehicle, events, isPending, minDistanceMeters }) => {
    const { position, match, isDirectionUncertain } = vehicle;
    const edge = isDirectionUncertain ? undefined : match?.edge;
    const candidates = listRouteCandidates(predictor, { origin, position, edge });
    if (candidates.length === 0) return null;
    const trips = new Set(candidates.map(({ trip }) => trip));
    let cost = 0;

    function createNotice(event: RoadEvent): RouteNotice | undefined {
      cost += HISTORY_LOOKUP_COST;
      const isNearRoute = predictor.history
        .findTurnsNear(event, MAX_TURN_DISTANCE_METERS)
        .some((turn) => turn.trips.findLast((trip) => trips.has(trip)));
      if (!isNearRoute || !getRoadEventTraits(event).isDisruptive || !isPending(event))
        return undefined;
      cost += GRAPH_LOOKUP_COST;
      const pass = findAnchorOnUsualRoute(
        predictor,
        candidates,
        position,
        findAnchors(event) ?? [],
      );
      if (!pass || pass.distanceMeters < minDistanceMeters) return undefined;
      const streetName = event.street || describeStreet(pass.edge).name;
      return { event, distanceMeters: pass.distanceMeters, streetName };
    }

    for (let count = 0; count < events.length && count + cost < COST_PER_FIX; count++) {
      eventIndex %= events.length;
      const event = events[eventIndex++]!;
      if (!ROAD_EVENT_TRAITS[event.type].isDisruptive) continue;
      const [nearest] = splitEvent(event)
        .flatMap((part) => createNotice(part) ?? [])
        .sort((first, second) => first.distanceMeters - second.distanceMeters);
      if (nearest) return nearest;
    }
    return null;
  };
}
