import type { LocationFix } from '@guide/core/geo';
import { ROAD_EVENT_TYPES, type RoadEvent } from '@guide/core/road-events';
import {
  createAlertEngine,
  type AlertEngine,
  type AlertEngineOptions,
  type TurnHistory,
} from '../src';

interface TestEngineOptions extends Omit<AlertEngineOptions, 'settings'> {
  events?: RoadEvent[];
  history?: TurnHistory;
  isBuiltUpModeEnabled?: boolean;
}

export function createTestEngine({
  events = [],
  history,
  isBuiltUpModeEnabled = false,
  ...options
}: TestEngineOptions): AlertEngine {
  const settings = { isBuiltUpModeEnabled, alertTypes: ROAD_EVENT_TYPES };
  const engine = createAlertEngine({ ...options, settings });
  engine.setEvents(events);
  engine.setTurnHistory(history ?? null);
  return engine;
}

/** Delivers the fixes one at a time, and collects the engine's output. */
export function feedFixes(engine: AlertEngine, fixes: LocationFix[]) {
  const updates = fixes.flatMap((fix) => engine.processFixes([fix]) ?? []);
  const alerts = updates.flatMap((update) => update.alerts);
  return {
    states: updates.map(({ state }) => state),
    alerts,
    alertedIds: alerts.map(({ event }) => event.id),
    notices: updates.flatMap(({ notice }) => notice ?? []),
    trip: engine.getTrip(),
    passedIds: updates.flatMap(({ passedEvents }) => passedEvents.map(({ id }) => id)),
  };
}

export function runDrive({ fixes, ...options }: TestEngineOptions & { fixes: LocationFix[] }) {
  return feedFixes(createTestEngine(options), fixes);
}
