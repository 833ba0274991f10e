import {
  containsCoordinates,
  getBoundingBox,
  type BoundingBox,
  type Coordinates,
} from '@guide/core/geo';
import {
  isInActivePeriod,
  listActivePeriods,
  splitEvent,
  type ActivePeriod,
  type RoadEvent,
} from '@guide/core/road-events';

/** The car drives about this far between two scans of all events. */
const SCAN_MARGIN_METERS = 1000;

interface EventIndex {
  /** Searches the bounding box of the circle. The parts of an event are listed with its id. */
  findActiveEvents(position: Coordinates, radiusMeters: number, timeMs: number): RoadEvent[];
}

interface ScannedEvent {
  event: RoadEvent;
  /** Parsed when the event first comes within range. */
  periods: ActivePeriod[] | undefined;
}

/**
 * Keeps the events around the car. The list is replaced every few seconds, and a scan costs far
 * less than building a spatial tree that would answer only a handful of queries.
 */
export function createEventIndex(events: readonly RoadEvent[]): EventIndex {
  let scannedBox: BoundingBox | undefined;
  let scannedEvents: ScannedEvent[] = [];

  return {
    findActiveEvents(position, radiusMeters, timeMs) {
      const box = getBoundingBox(position, radiusMeters);
      if (!scannedBox || !containsBox(scannedBox, box)) {
        const wideBox = getBoundingBox(position, radiusMeters + SCAN_MARGIN_METERS);
        // A national feed has thousands of parts, so only the events that have one nearby are split.
        scannedEvents = filterEventsInBox(events, wideBox)
          .flatMap(splitEvent)
          .map((event) => ({ event, periods: undefined }));
        scannedBox = wideBox;
      }
      const activeEvents: RoadEvent[] = [];
      for (const scanned of scannedEvents) {
        if (!containsCoordinates(box, scanned.event)) continue;
        scanned.periods ??= listActivePeriods(scanned.event);
        if (isInActivePeriod(scanned.periods, timeMs)) activeEvents.push(scanned.event);
      }
      return activeEvents;
    },
  };
}

function filterEventsInBox(events: readonly RoadEvent[], box: BoundingBox): RoadEvent[] {
  const { minLat, minLon, maxLat, maxLon } = box;
  return events.filter(({ lat, lon, parts }) =>
    parts
      ? parts.some((part) => containsCoordinates(box, part))
      : lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon,
  );
}

function containsBox(outer: BoundingBox, inner: BoundingBox): boolean {
  return (
    outer.minLat <= inner.minLat &&
    outer.maxLat >= inner.maxLat &&
    outer.minLon <= inner.minLon &&
    outer.maxLon >= inner.maxLon
  );
}
