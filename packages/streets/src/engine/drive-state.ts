import type { Coordinates } from '@guide/core/geo';
import type { RoadEvent, RoadEventType } from '@guide/core/road-events';
import type { RoadClass } from '../format/road-class';
import type { Street } from '../street-lookup';

export interface AlertSettings {
  isBuiltUpModeEnabled: boolean;
  /** The event types that alert. */
  alertTypes: readonly RoadEventType[];
}

export interface SpeedLimit {
  speedKmh: number;
  /** The default of built-up mode, or a conditional limit that may not apply now. */
  isAssumed: boolean;
}

/** One event, or a site of cameras. */
export interface UpcomingEvent {
  /** For a site, its `subtype` covers all the cameras. */
  event: RoadEvent;
  /** The other cameras of the site. */
  mergedEventIds: string[];
  /** Along the road, or in a straight line for an event that the forward cone found. */
  distanceMeters: number;
  /** The event's own street, else that of the road at the event. Empty when neither is known. */
  streetName: string;
  /** The limit that applies at the event, or the lowest one of the site. */
  speedLimit: SpeedLimit | null;
}

interface AnnouncedEvent extends UpcomingEvent {
  /** The distance at the time of the alert. */
  alertDistanceMeters: number;
}

/** A closure, accident or jam on the rest of the driver's usual route. */
export type RouteNotice = Pick<UpcomingEvent, 'event' | 'distanceMeters' | 'streetName'>;

export interface DriveState {
  /** The time of the latest accepted fix. */
  timestampMs: number;
  /** On the road when `isMatched`, else as measured. */
  position: Coordinates;
  isMatched: boolean;
  /** `null` until it is measured or can be derived from two fixes. */
  speedKmh: number | null;
  /** Keeps its last value while the car stands. */
  headingDegrees: number | null;
  /** The last matched street. */
  street: Street | null;
  /** The class of `street`. */
  roadClass: RoadClass | null;
  /** Whether `street` is in a built-up area, at any speed and with any settings. */
  isOnBuiltUpRoad: boolean;
  /**
   * The limit that `nextEvent` states, else the road's, else that of built-up mode. A higher limit
   * of an event applies only once the car is in the event's zone.
   */
  speedLimit: SpeedLimit | null;
  isBuiltUpMode: boolean;
  /** The nearest announced event that is still ahead. */
  nextEvent: AnnouncedEvent | null;
  /** The nearest event beyond `nextEvent` that is announced or lies on `roadAhead`. */
  followingEvent: UpcomingEvent | null;
  /** The most likely path from the car, as far as it is watched. Empty while alerts use the cone. */
  roadAhead: Coordinates[];
  /** The street file is missing, unreadable or too slow to read here, so alerts use the forward cone. */
  isStreetDataUnavailable: boolean;
}

export interface DriveUpdate {
  state: DriveState;
  /** The events to announce now, nearest first. Each appears once per pass. */
  alerts: UpcomingEvent[];
  /** To announce now, early enough for a detour. Each event appears once per drive. */
  notice: RouteNotice | null;
  /** The announced events that the car has just driven past. */
  passedEvents: RoadEvent[];
}
