import { randomUUID } from 'node:crypto';
import {
  createSession,
  transitionSession,
  type ParkingRequest,
  type ParkingSession,
  type ParkingZone,
  type SessionEvent,
} from '../src/domain/parking';
import { getBoundingBox, type Coordinates, type MultiPolygon } from '../src/lib/geo';

export const ZONE_CENTER: Coordinates = { lat: 47.5, lon: 19.05 };

export function createSquare(center: Coordinates, halfSideMeters: number): MultiPolygon {
  const { minLat, minLon, maxLat, maxLon } = getBoundingBox(center, halfSideMeters);
  const ring: [number, number][] = [
    [minLon, minLat],
    [maxLon, minLat],
    [maxLon, maxLat],
    [minLon, maxLat],
    [minLon, minLat],
  ];
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}

export function createTestZone(overrides: Partial<ParkingZone> = {}): ParkingZone {
  return {
    id: randomUUID(),
    code: 'Z1',
    city: 'Budapest',
    polygon: createSquare(ZONE_CENTER, 100),
    smsNumber: '+12025550101',
    tariffPerHour: 600,
    ...overrides,
  };
}

export function createTestRequest(overrides: Partial<ParkingRequest> = {}): ParkingRequest {
  const zone = overrides.zone ?? createTestZone();
  return {
    plate: 'ABC123',
    zone,
    smsNumber: zone.smsNumber,
    plannedEndAt: null,
    ...overrides,
  };
}

/** Returns a session that started at `timeMs`, with `events` applied at the same instant. */
export function createTestSession(
  timeMs: number,
  request: Partial<ParkingRequest> = {},
  events: SessionEvent[] = [{ type: 'messageCompleted', result: 'sent' }],
): ParkingSession {
  return events.reduce(
    (session, event) => transitionSession(session, event, { timeMs, swappedDays: [] }),
    createSession(randomUUID(), createTestRequest(request), timeMs),
  );
}
