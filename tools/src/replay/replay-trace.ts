import type { LocationFix } from '@guide/core/geo';
import { ROAD_EVENT_TYPES, type RoadEvent } from '@guide/core/road-events';
import { createAlertEngine, type StreetNetwork, type TurnHistory } from '@guide/streets';

interface ReplayInput {
  traceName: string;
  fixes: LocationFix[];
  events: RoadEvent[];
  network: StreetNetwork;
  /** Predicts the turns, and receives this trip at its end. */
  history?: TurnHistory;
  isBuiltUpModeEnabled: boolean;
}

/** Feeds a new engine one fix at a time, and yields a record for each match, alert and notice. */
export function* replayTrace(input: ReplayInput) {
  const { traceName, fixes, events, network, history, isBuiltUpModeEnabled } = input;
  const settings = { isBuiltUpModeEnabled, alertTypes: ROAD_EVENT_TYPES };
  const engine = createAlertEngine({ network, settings });
  engine.setEvents(events);
  engine.setTurnHistory(history ?? null);

  for (const fix of fixes) {
    const update = engine.processFixes([fix]);
    if (!update) continue;
    const { state, alerts, notice } = update;
    const origin = { trace: traceName, time: formatTime(fix.timestampMs) };
    // The app falls back to the forward cone, which would invalidate a measurement.
    if (state.isStreetDataUnavailable) {
      throw new Error(
        `the street file is damaged near lat=${fix.lat} lon=${fix.lon}: rebuild the dataset`,
      );
    }
    if (state.isMatched) {
      yield {
        type: 'match',
        ...origin,
        ...state.position,
        street: state.street?.name,
        speedLimitKmh: state.speedLimit?.speedKmh,
        isLimitAssumed: state.speedLimit?.isAssumed,
        isBuiltUpMode: state.isBuiltUpMode,
      };
    }
    for (const { event, mergedEventIds, streetName, distanceMeters, speedLimit } of alerts) {
      yield {
        type: 'alert',
        ...origin,
        eventId: event.id,
        mergedEventIds,
        eventType: event.type,
        eventSubtype: event.subtype,
        street: streetName,
        distanceMeters: Math.round(distanceMeters),
        speedLimitKmh: speedLimit?.speedKmh,
        isLimitAssumed: speedLimit?.isAssumed,
      };
    }
    if (notice) {
      yield {
        type: 'notice',
        ...origin,
        eventId: notice.event.id,
        eventType: notice.event.type,
        street: notice.streetName,
        distanceMeters: Math.round(notice.distanceMeters),
      };
    }
  }
  const trip = engine.getTrip();
  if (trip) history?.addTrip(trip);
}

function formatTime(timestampMs: number): string {
  return new Date(timestampMs).toISOString().replace('.000Z', 'Z');
}
