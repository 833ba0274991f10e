import { hasReportedEnd } from '@guide/core/road-events';
import { DAY_MS, formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { findNearestStreet } from '../../src/modules/dataset';
import { createEventRow, saveEvent, withEventLock } from '../../src/modules/road-events';
import type { ServerContext } from '../../src/server-module';
import type { DemoUsers } from './demo-users';

/** One of each type in central Budapest, away from the route of the demo drive. */
const DEMO_EVENTS = [
  { type: 'speedcam', lat: 47.4933, lon: 19.07115, speedLimit: 50, ageMinutes: 4 },
  {
    type: 'superSpeedcam',
    lat: 47.4961,
    lon: 19.02361,
    speedLimit: 50,
    heading: 356,
    ageMinutes: 21,
  },
  { type: 'police', lat: 47.51278, lon: 19.04971, ageMinutes: 9 },
  { type: 'authorityCheck', lat: 47.47813, lon: 19.0693, ageMinutes: 17 },
  {
    type: 'accident',
    lat: 47.49363,
    lon: 19.05768,
    note: 'Minta: a külső sáv le van zárva.',
    ageMinutes: 12,
  },
  {
    type: 'closure',
    lat: 47.499,
    lon: 19.04365,
    note: 'Minta: rendezvény a hídon.',
    ageMinutes: 300,
  },
  { type: 'roadworks', lat: 47.48945, lon: 19.07068, note: 'Minta: sávszűkítés.', ageMinutes: 90 },
  { type: 'congestion', lat: 47.50055, lon: 19.08105, ageMinutes: 2 },
  { type: 'hazard', subtype: 'pothole', lat: 47.48822, lon: 19.05925, ageMinutes: 35 },
] as const;

/** Renews the events at every start, since most of them last two hours. */
export function seedDemoRoadEvents(
  { database, clock }: ServerContext,
  users: DemoUsers,
): Promise<void> {
  const nowMs = clock.getTimeMs();
  return withEventLock(database, async (transaction) => {
    for (const { ageMinutes, ...event } of DEMO_EVENTS) {
      const row = createEventRow({
        ...event,
        ...(await findNearestStreet(transaction, event)),
        id: `demo-${event.type}`,
        reporterId: users.owner.id,
        createdAt: formatTimestamp(nowMs - ageMinutes * MINUTE_MS),
        requestedValidTo: hasReportedEnd(event.type) ? formatTimestamp(nowMs + 2 * DAY_MS) : null,
      });
      await saveEvent(transaction, row, clock);
    }
  });
}
