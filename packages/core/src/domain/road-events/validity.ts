import { formatTimestamp, HOUR_MS } from '../../lib/time';
import type { RoadEvent } from './road-event';
import { getRoadEventTraits, hasReportedEnd } from './road-event-types';

const STALE_AGE_MS = 2 * HOUR_MS;

export interface ExpiryInput extends Pick<
  RoadEvent,
  'type' | 'isFixed' | 'isReviewed' | 'validFrom'
> {
  subtype?: RoadEvent['subtype'] | null;
  lastConfirmedAt?: string | null;
  /** The `validTo` of the report. */
  requestedValidTo?: string | null;
  /** Its reporter had no confirmed report, so `requestedValidTo` applies only after a confirmation. */
  isProvisional?: boolean;
  /** The other mailboxes that confirmed the event while this report was part of it. */
  earnedConfirmations?: number;
}

export function isRoadEventActive(
  event: Pick<RoadEvent, 'status' | 'validFrom' | 'validTo' | 'parts'>,
  timeMs: number,
): boolean {
  return (
    event.status === 'active' &&
    (event.parts ?? [event]).some(
      ({ validFrom, validTo }) =>
        Date.parse(validFrom) <= timeMs && (validTo === undefined || timeMs < Date.parse(validTo)),
    )
  );
}

type ValidityFields = Pick<RoadEvent, 'status' | 'createdAt' | 'validFrom' | 'validTo' | 'parts'>;

/** Includes `startMs`, and excludes `endMs`. */
export interface ActivePeriod {
  startMs: number;
  endMs: number;
}

/**
 * Returns when `event` is active by a client's clock. A clock that is behind the event's creation is
 * slow, so every time up to the creation counts as past.
 */
export function listActivePeriods(event: ValidityFields): ActivePeriod[] {
  if (event.status !== 'active') return [];
  const createdAtMs = Date.parse(event.createdAt);
  const parseBound = (timestamp: string) => {
    const timeMs = Date.parse(timestamp);
    return timeMs <= createdAtMs ? -Infinity : timeMs;
  };
  return (event.parts ?? [event]).map(({ validFrom, validTo }) => ({
    startMs: parseBound(validFrom),
    endMs: validTo === undefined ? Infinity : parseBound(validTo),
  }));
}

export function isInActivePeriod(periods: readonly ActivePeriod[], timeMs: number): boolean {
  return periods.some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
}

export function getRoadEventPhase(
  event: ValidityFields,
  clientTimeMs: number,
): 'planned' | 'active' | 'ended' {
  const periods = listActivePeriods(event);
  if (isInActivePeriod(periods, clientTimeMs)) return 'active';
  return periods.some(({ startMs }) => clientTimeMs < startMs) ? 'planned' : 'ended';
}

/**
 * Returns the start or the latest confirmation, whichever is later, so that a fresh duplicate does
 * not expire with the old report.
 */
function getLastSeenTimeMs({
  validFrom,
  lastConfirmedAt,
}: Pick<ExpiryInput, 'validFrom' | 'lastConfirmedAt'>): number {
  return Math.max(Date.parse(validFrom), Date.parse(lastConfirmedAt ?? validFrom));
}

/** Returns when the event expires without further votes, or `null` for a reviewed fixed camera. */
export function getExpiryTimeMs(event: ExpiryInput): number | null {
  if (event.isFixed && event.isReviewed) return null;
  const { lifetimeMs, maxUnreviewedDurationMs } = getRoadEventTraits(event);
  if (!event.requestedValidTo || !hasReportedEnd(event.type))
    return getLastSeenTimeMs(event) + lifetimeMs;
  const requestedMs = Date.parse(event.requestedValidTo);
  const isUnconfirmed = event.isProvisional && !event.earnedConfirmations;
  const unreviewedLimitMs =
    Date.parse(event.validFrom) + (isUnconfirmed ? lifetimeMs : maxUnreviewedDurationMs);
  return event.isReviewed ? requestedMs : Math.min(requestedMs, unreviewedLimitMs);
}

/** Whether only approval would extend the event: a fixed camera, or a long closure or roadworks. */
export function isApprovalRequired(event: ExpiryInput): boolean {
  return (
    getExpiryTimeMs({ ...event, isProvisional: false }) !==
    getExpiryTimeMs({ ...event, isReviewed: true })
  );
}

export function isConfirmationRequired(event: ExpiryInput): boolean {
  return getExpiryTimeMs(event) !== getExpiryTimeMs({ ...event, isProvisional: false });
}

/**
 * Whether the pin is grey. Fixed cameras, closures and official events need no confirmations, so they
 * are only as old as the client's copy: `lastSyncTimeMs` is its last sync, or `null` before the first.
 */
export function isRoadEventStale(
  event: Pick<RoadEvent, 'type' | 'isFixed' | 'source' | 'validFrom' | 'lastConfirmedAt'>,
  nowMs: number,
  lastSyncTimeMs: number | null,
): boolean {
  const knownTimeMs =
    event.isFixed || event.source || hasReportedEnd(event.type)
      ? lastSyncTimeMs
      : getLastSeenTimeMs(event);
  return knownTimeMs === null || nowMs - knownTimeMs > STALE_AGE_MS;
}

/**
 * Gives each open-ended official incident its type's lifetime, from the client's last sync. An offline
 * phone would otherwise announce an accident until it next connects.
 */
export function limitOpenEnds(
  events: readonly RoadEvent[],
  lastSyncTimeMs: number,
): readonly RoadEvent[] {
  const isOpenIncident = ({ source, validTo, type }: RoadEvent) =>
    source !== undefined && validTo === undefined && !hasReportedEnd(type);
  if (!events.some(isOpenIncident)) return events;
  return events.map((event) => {
    if (!isOpenIncident(event)) return event;
    const validTo = formatTimestamp(lastSyncTimeMs + getRoadEventTraits(event).lifetimeMs);
    const parts = event.parts?.map((part) => ({ ...part, validTo: part.validTo ?? validTo }));
    return { ...event, validTo, parts };
  });
}
