import { z } from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../lib/time';
import type { RoadEventSubtype } from './subtypes';

interface RoadEventTraits {
  /** From the start or the latest confirmation. With a stated end, it bounds a provisional report. */
  lifetimeMs: number;
  /** Whether a report states its own `validTo`. Such an event needs no confirmations. */
  reportedEnd: 'none' | 'optional' | 'required';
  /** A longer reported period requires a moderator's approval. */
  maxUnreviewedDurationMs: number;
  /** A camera enforces a speed limit, and can be fixed. */
  isCamera: boolean;
  /** Cameras at one site share an alert, which prefers a type with this trait. */
  hasSitePriority: boolean;
  /** App Store rule 1.4.4 forbids publishing sobriety checkpoints, which a note could identify. */
  isNotePublic: boolean;
  /** The reporter states the subtype. Each is a different object, so no two subtypes merge. */
  hasReportedSubtype: boolean;
  /** It can last for weeks, and a commuter would otherwise hear it on every drive. */
  isSpokenWeekly: boolean;
  /** Worth a detour, so it is announced early on a usual route. */
  isDisruptive: boolean;
}

const DEFAULTS = {
  reportedEnd: 'none',
  maxUnreviewedDurationMs: Infinity,
  isCamera: false,
  hasSitePriority: false,
  isNotePublic: true,
  hasReportedSubtype: false,
  isSpokenWeekly: false,
  isDisruptive: false,
} as const;

/** Every rule that differs between the types, in display order. Other code compares no type. */
export const ROAD_EVENT_TRAITS = {
  speedcam: { ...DEFAULTS, lifetimeMs: 2 * HOUR_MS, isCamera: true },
  superSpeedcam: { ...DEFAULTS, lifetimeMs: 2 * HOUR_MS, isCamera: true, hasSitePriority: true },
  police: { ...DEFAULTS, lifetimeMs: 2 * HOUR_MS, isNotePublic: false },
  authorityCheck: { ...DEFAULTS, lifetimeMs: 2 * HOUR_MS, isNotePublic: false },
  accident: { ...DEFAULTS, lifetimeMs: 3 * HOUR_MS, isDisruptive: true },
  closure: {
    ...DEFAULTS,
    lifetimeMs: 3 * HOUR_MS,
    reportedEnd: 'required',
    maxUnreviewedDurationMs: 7 * DAY_MS,
    isDisruptive: true,
  },
  roadworks: {
    ...DEFAULTS,
    lifetimeMs: DAY_MS,
    reportedEnd: 'optional',
    maxUnreviewedDurationMs: 30 * DAY_MS,
    isSpokenWeekly: true,
  },
  congestion: { ...DEFAULTS, lifetimeMs: 30 * MINUTE_MS, isDisruptive: true },
  hazard: { ...DEFAULTS, lifetimeMs: 2 * HOUR_MS, hasReportedSubtype: true },
} satisfies Record<string, RoadEventTraits>;

/** Where a subtype differs from its type. */
const SUBTYPE_TRAITS: Partial<Record<RoadEventSubtype, Partial<RoadEventTraits>>> = {
  pothole: { lifetimeMs: 14 * DAY_MS, isSpokenWeekly: true },
  // It also alerts the drivers who stay on the main road.
  rampClosure: { isSpokenWeekly: true, isDisruptive: false },
};

export type RoadEventType = keyof typeof ROAD_EVENT_TRAITS;
type CameraType = {
  [T in RoadEventType]: (typeof ROAD_EVENT_TRAITS)[T]['isCamera'] extends true ? T : never;
}[RoadEventType];

export const ROAD_EVENT_TYPES = Object.keys(ROAD_EVENT_TRAITS) as readonly RoadEventType[];
export const roadEventTypeSchema = z.enum(ROAD_EVENT_TYPES);
export const cameraTypeSchema = z.enum(ROAD_EVENT_TYPES.filter(isCameraType));

/** Returns the entry of a report menu that `type` falls under. The kind of camera is a detail. */
export function getMenuType(type: RoadEventType): RoadEventType {
  return isCameraType(type) ? 'speedcam' : type;
}

export const REPORT_MENU_TYPES = [...new Set(ROAD_EVENT_TYPES.map(getMenuType))];

export function getRoadEventTraits(event: {
  type: RoadEventType;
  subtype?: RoadEventSubtype | null;
}): RoadEventTraits {
  return { ...ROAD_EVENT_TRAITS[event.type], ...(event.subtype && SUBTYPE_TRAITS[event.subtype]) };
}

export function isCameraType(type: RoadEventType): type is CameraType {
  return ROAD_EVENT_TRAITS[type].isCamera;
}

export function isNotePublic(type: RoadEventType): boolean {
  return ROAD_EVENT_TRAITS[type].isNotePublic;
}

export function hasReportedEnd(type: RoadEventType): boolean {
  return ROAD_EVENT_TRAITS[type].reportedEnd !== 'none';
}
