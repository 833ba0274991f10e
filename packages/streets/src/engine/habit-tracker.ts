import type { Coordinates } from '@guide/core/geo';
import { SECOND_MS } from '@guide/core/time';
import { catchStreetFileError } from '../format/street-file-error';
import { createRoutePredictor, type RoutePredictor } from '../habits/route-predictor';
import type { Trip } from '../habits/trip';
import { createTripRecorder } from '../habits/trip-recorder';
import type { TurnHistory } from '../habits/turn-history';
import type { RoadGraph } from '../network/road-graph';
import type { RouteNotice } from './drive-state';
import type { AnchorFinder } from './event-anchors';
import { createNoticeFinder, type NoticeQuery } from './route-notices';
import type { VehicleState } from './vehicle-tracker';

/** Announcements queue, so a burst of notices would delay an alert. */
const NOTICE_INTERVAL_MS = 8 * SECOND_MS;

/** Everything in one drive that depends on the turn history. No method throws a `StreetFileError`. */
export interface HabitTracker {
  predictor: RoutePredictor;
  observeVehicle(vehicle: VehicleState): void;
  /** Returns each event at most once. */
  findNotice(query: NoticeQuery): RouteNotice | null;
  getTrip(): Trip | null;
}

interface HabitTrackerOptions {
  graph: RoadGraph;
  history: TurnHistory;
  findAnchors: AnchorFinder;
  origin: Coordinates;
  startedAtMs: number;
}

export function createHabitTracker(options: HabitTrackerOptions): HabitTracker {
  const { graph, history, findAnchors, origin, startedAtMs } = options;
  const recorder = createTripRecorder(graph);
  const predictor = createRoutePredictor(graph, history, startedAtMs);
  const findNextNotice = createNoticeFinder(predictor, findAnchors, origin);
  const noticedIds = new Set<string>();
  let noticedAtMs = -Infinity;

  return {
    predictor,

    observeVehicle({ match, isDirectionUncertain }) {
      if (!match || isDirectionUncertain) return;
      catchStreetFileError(() => {
        recorder.observeMatch(match);
        predictor.observeEdge(match.edge);
      });
    },

    findNotice(query) {
      const { timestampMs } = query.vehicle;
      if (Math.abs(timestampMs - noticedAtMs) < NOTICE_INTERVAL_MS) return null;
      const notice = catchStreetFileError(() =>
        findNextNotice({
          ...query,
          isPending: (event) => !noticedIds.has(event.id) && query.isPending(event),
        }),
      );
      if (!notice) return null;
      noticedIds.add(notice.event.id);
      noticedAtMs = timestampMs;
      return notice;
    },

    getTrip() {
      const turns = recorder.listTurns();
      return turns.length > 0 ? { startedAtMs, turns } : null;
    },
  };
}
