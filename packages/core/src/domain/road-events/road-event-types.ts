import { z } from 'zod';
import { HOUR_MS } from '../../lib/time';

interface RoadEventTraits {
  /** Counts from the start or the latest confirmation, unless the report states an end. */
  lifetimeMs: number;
  /** Whether a report states its own `validTo`. Such an event needs no confirmations. */
  reportedEnd: 'none' | 'optional' | 'required';
  /** A camera enforces a speed limit, and can be fixed. */
  isCamera: boolean;
  /** Cameras at one site share an alert, which prefers a type with this trait. */
  hasSitePriority: boolean;
  /** App Store rule 1.4.4 forbids publishing sobriety checkpoints, which a note could identify. */
  isNotePublic: boolean;
}

const DEFAULTS = {
  reportedEnd: 'none',
  isCamera: false,
  hasSitePriority: false,
  isNotePublic: true,
} as const;

/** Every rule that differs between the types, in display order. Other code compares no type. */
export const ROAD_EVENT_TRAITS = {
  speedcam: { ...DEFAULTS, lifetimeMs: 2 * HOUR_MS, isCamera: true },
  superSpeedcam: { ...DEFAULTS, lifetimeMs: 2 * HOUR_MS, isCamera: true, hasSitePriority: true },
  police: { ...DEFAULTS, lifetimeMs: 2 * HOUR_MS, isNotePublic: false },
  authorityCheck: { ...DEFAULTS, lifetimeMs: 2 * HOUR_MS, isNotePublic: false },
  accident: { ...DEFAULTS, lifetimeMs: 3 * HOUR_MS },
  closure: { ...DEFAULTS, lifetimeMs: 3 * HOUR_MS, reportedEnd: 'required' },
} satisfies Record<string, RoadEventTraits>;

export type RoadEventType = keyof typeof ROAD_EVENT_TRAITS;
type CameraType = {
  [T in RoadEventType]: (typeof ROAD_EVENT_TRAITS)[T]['isCamera'] extends true ? T : never;
}[RoadEventType];

export const ROAD_EVENT_TYPES = Object.keys(ROAD_EVENT_TRAITS) as readonly RoadEventType[];
export const roadEventTypeSchema = z.enum(ROAD_EVENT_TYPES);
export const cameraTypeSchema = z.enum(ROAD_EVENT_TYPES.filter(isCameraType));

export function isCameraType(type: RoadEventType): type is CameraType {
  return ROAD_EVENT_TRAITS[type].isCamera;
}

export function isNotePublic(type: RoadEventType): boolean {
  return ROAD_EVENT_TRAITS[type].isNotePublic;
}

export function hasReportedEnd(type: RoadEventType): boolean {
  return ROAD_EVENT_TRAITS[type].reportedEnd !== 'none';
}
