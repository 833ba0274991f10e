import { DAY_MS, HOUR_MS } from '../../lib/time';
import type { RoadEvent, RoadEventType } from './road-event';

const LIFETIMES_MS: Record<Exclude<RoadEventType, 'closure'>, number> = {
  speedcam: 2 * HOUR_MS,
  superSpeedcam: 2 * HOUR_MS,
  police: 2 * HOUR_MS,
  authorityCheck: 2 * HOUR_MS,
  accident: 3 * HOUR_MS,
};
const MAX_UNREVIEWED_CLOSURE_MS = 7 * DAY_MS;
const STALE_AGE_MS = 2 * HOUR_MS;

export interface ExpiryInput extends Pick<
  RoadEvent,
  'type' | 'isFixed' | 'isReviewed' | 'validFrom'
> {
  lastConfirmedAt?: string | null;
  /** The end that the reporter gave a closure. */
  requestedValidTo?: string | null;
}

export function isRoadEventActive(
  event: Pick<RoadEvent, 'status' | 'validFrom' | 'validTo'>,
  timeMs: number,
): boolean {
  return (
    event.status === 'active' &&
    Date.parse(event.validFrom) <= timeMs &&
    (event.validTo === undefined || timeMs < Date.parse(event.validTo))
  );
}

/**
 * Classifies an event by a client's clock. A clock that is behind the event's creation is slow, and
 * must not make a report of the present look planned.
 */
export function getRoadEventPhase(
  event: Pick<RoadEvent, 'status' | 'createdAt' | 'validFrom' | 'validTo'>,
  clientTimeMs: number,
): 'planned' | 'active' | 'ended' {
  const timeMs = Math.max(clientTimeMs, Date.parse(event.createdAt));
  if (isRoadEventActive(event, timeMs)) return 'active';
  return event.status === 'active' && timeMs < Date.parse(event.validFrom) ? 'planned' : 'ended';
}

/** Returns the start or the latest confirmation, whichever is later. */
function getLastSeenTimeMs({
  validFrom,
  lastConfirmedAt,
}: Pick<ExpiryInput, 'validFrom' | 'lastConfirmedAt'>): number {
  return Math.max(Date.parse(validFrom), Date.parse(lastConfirmedAt ?? validFrom));
}

/** Returns when the event expires without further votes, or `null` for a reviewed fixed camera. */
export function getExpiryTimeMs(event: ExpiryInput): number | null {
  if (event.type !== 'closure') {
    return event.isFixed && event.isReviewed
      ? null
      : getLastSeenTimeMs(event) + LIFETIMES_MS[event.type];
  }
  const unreviewedLimitMs = Date.parse(event.validFrom) + MAX_UNREVIEWED_CLOSURE_MS;
  const requestedMs = event.requestedValidTo
    ? Date.parse(event.requestedValidTo)
    : unreviewedLimitMs;
  return event.isReviewed ? requestedMs : Math.min(requestedMs, unreviewedLimitMs);
}

/** Whether approval would extend the event: an unreviewed fixed camera, or closure of over 7 days. */
export function isApprovalRequired(event: ExpiryInput): boolean {
  return getExpiryTimeMs(event) !== getExpiryTimeMs({ ...event, isReviewed: true });
}

/**
 * Whether the pin is grey. Fixed cameras and closures need no confirmations, so they are only as
 * old as the client's copy: `lastSyncTimeMs` is its last successful sync, or `null` before the first.
 */
export function isRoadEventStale(
  event: Pick<RoadEvent, 'type' | 'isFixed' | 'validFrom' | 'lastConfirmedAt'>,
  nowMs: number,
  lastSyncTimeMs: number | null,
): boolean {
  const knownTimeMs =
    event.isFixed || event.type === 'closure' ? lastSyncTimeMs : getLastSeenTimeMs(event);
  return knownTimeMs === null || nowMs - knownTimeMs > STALE_AGE_MS;
}
